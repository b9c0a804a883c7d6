import { findNamedBankCode } from './issuer';
import { MARKERS } from './markers';

const MASK_SOURCES = [
    // X-4417, xxx648135x, 0099XXXX4417, xxx-x-x2441-x, **** **** 6437
    /(?:(?<![a-z\d*])|(?<=a\/c|acct))(?:\d[\d-]{0,8})?(?:[x*•]{4} ){0,3}[x*•][x*•-]{0,15}(?:(?<=[x*•]{4}) )?\d[\d-]{1,9}\d(?:-?[x*]+)?/,
    /\b(?:UOB|KTC)-\d{4}/,
    /(?<=(?:ending(?: in| with)?|ลงท้าย(?:ด้วย)?|หมายเลข|บัญชี|บ\/?ช\.?|a\/c|acct|account|card no\.?) ?)\d{4,12}(?![\d,]|\.\d| ?(?:บาท|บ\.|thb|baht))/,
].map((pattern) => pattern.source);
const MASK_PATTERN = new RegExp(MASK_SOURCES.join('|'), 'gi');

const LABEL_LENGTH = 32;
const ROLE_PATTERN = /(?<source>จาก|หัก|\bfrom\b)|เข้า|ไป|ให้|\b(?:in)?to\b/gi;
const CARD_LABEL_PATTERN = /(?:บัตร|card|be1st|visa|ktc|uob-)(?!.*(?:บัญชี|บ\/?ช|a\/c|acc))/i;

/** `precedingText` ends where the mask starts. Its last words say whether money left or reached the account. */
function describeAccount(mask, precedingText) {
    const label = precedingText
        .split(/§|\d(?!st)/)
        .pop()
        .slice(-LABEL_LENGTH);
    const roleMatch = [...label.matchAll(ROLE_PATTERN)].pop();
    const roleIfLabelled = roleMatch?.groups.source ? 'source' : 'destination';
    const nearestLabel = label.slice(roleMatch?.index ?? 0);
    const bankCode = findNamedBankCode(nearestLabel + mask);
    return {
        mask,
        suffix: mask.replaceAll('-', '').match(/\d+/g).pop(),
        role: roleMatch ? roleIfLabelled : 'subject',
        isCard: CARD_LABEL_PATTERN.test(nearestLabel + mask),
        bankCode,
        hasBankLabel: bankCode !== null || /[A-Z]{3}[ /]$/.test(nearestLabel),
    };
}

/** Lists each distinct account or card. Its `role` is source, destination or subject. */
export function extractAccounts(text) {
    const accounts = [...text.matchAll(MASK_PATTERN)]
        .map((match) => describeAccount(match[0], text.slice(0, match.index)))
        .filter((account, index, all) => index === 0 || !account.isCard || account.mask !== all[0].mask);
    return { accounts, markedText: text.replace(MASK_PATTERN, MARKERS.account) };
}

/** Tells the user's account from the other party's. Either is undefined when the alert does not print it. */
export function selectParties(accounts, direction) {
    const [ownRole, otherRole] = direction === 'in' ? ['destination', 'source'] : ['source', 'destination'];
    const ownAccount =
        accounts.find((account) => account.role === ownRole) ??
        accounts.find((account) => account.role === 'subject') ??
        accounts.find((account) => account.isCard);
    return {
        ownAccount,
        otherAccount: accounts.find((account) => account !== ownAccount && account.role === otherRole),
    };
}

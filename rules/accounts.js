/**
 * Account identifiers as slips and alerts print them. A party is one side of a payment:
 * `{ name, bankCode, mask, type }`, where `mask` holds digits and an "x" for each hidden one, and `type` is
 * 'account', 'card', 'wallet', 'cash', 'proxy' (a PromptPay or biller ID) or null when nothing identifies it.
 */
import { BANKS, isWalletCode, WALLETS } from './banks';
import { normalizeText } from './text';

export const MIN_MATCHING_DIGITS = 3;
/** Two digits match by chance for 1 account in 100, so they need further evidence, such as the same bank. */
export const MIN_PARTIAL_DIGITS = 2;
const MIN_DIGITS_ACROSS_TYPES = 4;

const MAX_ACCOUNT_LENGTH = 12;
const CARD_NUMBER_LENGTH = 16;
const PHONE_PATTERN = /^(?:[\dx]{3}[- ][\dx]{3}[- ][\dx]{4}|0[689]\d{8})$/;
const TRUEMONEY_ID_PATTERN = /^140[\dx]{12}$/;

function normalizeAccountText(accountText) {
    return normalizeText(accountText ?? '')
        .toLowerCase()
        .replace(/[*•×]/g, 'x');
}

/** "xxx-x-x5678-x" gives "xxxxx5678x". Null when no digit is visible. */
export function parseMask(accountText) {
    const mask = normalizeAccountText(accountText).replace(/[^\dx]/g, '');
    return /\d/.test(mask) ? mask : null;
}

export function getLastVisibleDigits(mask) {
    return mask.match(/\d+/g).at(-1);
}

/** The code of the bank or wallet that `text` names, or null. */
export function findBankCodeInText(text) {
    const lowerCaseText = normalizeText(text ?? '').toLowerCase();
    const isNamed = (bank) => bank.aliases.some((alias) => lowerCaseText.includes(alias));
    return [...WALLETS, ...BANKS].find(isNamed)?.code ?? null;
}

function inferAccountType(accountText, mask, bankCode) {
    if (isWalletCode(bankCode)) return 'wallet';
    if (mask === null) return bankCode === null ? null : 'account';
    if (mask.length === CARD_NUMBER_LENGTH) return 'card';
    const isProxy = mask.length > MAX_ACCOUNT_LENGTH || PHONE_PATTERN.test(normalizeAccountText(accountText));
    return isProxy ? 'proxy' : 'account';
}

export function createParty({ name = null, accountText = null, bankCode = null }) {
    const mask = parseMask(accountText);
    const partyBankCode = TRUEMONEY_ID_PATTERN.test(mask ?? '') ? 'truemoney' : bankCode;
    return { name, bankCode: partyBankCode, mask, type: inferAccountType(accountText, mask, partyBankCode) };
}

/**
 * Compares two masks position by position from the right, since alerts shorten the hidden part.
 * Leading digits have a known position only when both masks have the same length.
 */
export function compareMasks(firstMask, secondMask) {
    const [first, second] = [firstMask, secondMask].map((mask) =>
        firstMask.length === secondMask.length ? mask : mask.replace(/^\d+(?=x+\d)/, ''),
    );
    const comparison = { matchCount: 0, conflictCount: 0 };
    for (let offset = 1; offset <= Math.min(first.length, second.length); offset += 1) {
        if (first.at(-offset) !== 'x' && second.at(-offset) !== 'x') {
            if (first.at(-offset) === second.at(-offset)) {
                comparison.matchCount += 1;
            } else {
                comparison.conflictCount += 1;
            }
        }
    }
    return comparison;
}

export function doBanksConflict(first, second) {
    return first.bankCode !== null && second.bankCode !== null && first.bankCode !== second.bankCode;
}

export function haveSameBank(first, second) {
    return first.bankCode !== null && first.bankCode === second.bankCode;
}

/** Whether two parties hold the 'same' account or a 'different' one, or it is 'unknown'. */
export function compareAccounts(first, second) {
    if (doBanksConflict(first, second)) return 'different';
    if (first.mask === null || second.mask === null) {
        const isWalletAgainstOther = [first.type, second.type].filter((type) => type === 'wallet').length === 1;
        const areTypesKnown = [first.type, second.type].every((type) => type !== null && type !== 'proxy');
        return isWalletAgainstOther && areTypesKnown ? 'different' : 'unknown';
    }

    // OCR can miscount the hidden digits, which shifts the visible ones.
    const [firstDigits, secondDigits] = [first.mask, second.mask].map((mask) => mask.replaceAll('x', ''));
    if (firstDigits === secondDigits && firstDigits.length >= MIN_DIGITS_ACROSS_TYPES) return 'same';

    const { matchCount, conflictCount } = compareMasks(first.mask, second.mask);
    if (first.type !== second.type) {
        if (conflictCount === 0 && matchCount >= MIN_DIGITS_ACROSS_TYPES) return 'same';
        // A proxy ID can refer to any account.
        return [first.type, second.type].includes('proxy') ? 'unknown' : 'different';
    }
    if (conflictCount > 0) return 'different';
    return matchCount >= (haveSameBank(first, second) ? MIN_PARTIAL_DIGITS : MIN_MATCHING_DIGITS) ? 'same' : 'unknown';
}

import { findBankCodeInText } from '../../rules/accounts';
import { BANKS, WALLETS } from '../../rules/banks';
import { APP_NAMES, ISSUER_CODE_BY_SENDER_TEMPLATE } from '../layouts/issuers';
import { BANK_NAME_AFFIXES, PROMPTPAY_NAMES } from '../layouts/vocabulary';
import { parseAccount } from './account';
import { equalsPhrase, toSkeleton } from './fuzzyText';
import { findReferenceShape } from './reference';

const MAX_LOGO_LENGTH = 15;
const AFFIX_SOURCE = BANK_NAME_AFFIXES.map(toSkeleton).join('|');
const PREFIX_PATTERN = new RegExp(`^(?:${AFFIX_SOURCE})`);
const SUFFIX_PATTERN = new RegExp(`(?:${AFFIX_SOURCE})$`);

/** The code of the bank or wallet whose name is the whole of `line`, or null. */
export function parseBankLine({ skeleton }) {
    const spellings = [skeleton, skeleton.replace(PREFIX_PATTERN, '')].flatMap((text) => [
        text,
        text.replace(SUFFIX_PATTERN, ''),
    ]);
    const uniqueSpellings = [...new Set(spellings)];
    const isNamed = (bank) =>
        [bank.th, bank.en, ...bank.aliases].some((name) => uniqueSpellings.some((text) => equalsPhrase(text, name)));
    return [...BANKS, ...WALLETS].find(isNamed)?.code ?? null;
}

/** Whether `line` names only the bank or the payment network of a party. */
export function isInstitutionLine(line) {
    return (
        /^(?:ธ\.|ธนาคาร)/.test(line.text) ||
        PROMPTPAY_NAMES.some((name) => equalsPhrase(line.skeleton, name)) ||
        parseBankLine(line) !== null
    );
}

function parseBrandLine(line) {
    const isCredit = line.skeleton.length <= MAX_LOGO_LENGTH || /by\b|โดย/i.test(line.text);
    const appCode = APP_NAMES.find(({ name }) => line.skeleton.startsWith(name))?.code;
    return appCode ?? parseBankLine(line) ?? (isCredit ? findBankCodeInText(line.text) : null);
}

/** The issuer that a logo or footer names. Pass only lines outside the parties, where the recipient's bank appears. */
export function findBrandCode(lines) {
    return (
        lines
            .filter((line) => line.role === null && !/\d\d/.test(line.text))
            .map(parseBrandLine)
            .find(Boolean) ?? null
    );
}

/** The issuer of a slip without a QR, from locateFields' result. The recipient's bank is never evidence. */
export function findIssuerCode({ sender, brandCode }, referenceText) {
    const senderAccount = sender.accountLine && parseAccount(sender.accountLine.value)?.account;
    return (
        sender.bankCode ??
        brandCode ??
        findReferenceShape(referenceText ?? '')?.code ??
        ISSUER_CODE_BY_SENDER_TEMPLATE[senderAccount?.replace(/\d/g, '#')] ??
        null
    );
}

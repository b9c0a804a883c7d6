import { findBankCodeInText } from '../../rules/accounts';
import { BANKS, WALLETS } from '../../rules/banks';
import { APP_NAMES } from '../layouts/issuers';
import { BANK_NAME_AFFIXES, PROMPTPAY_NAMES } from '../layouts/vocabulary';
import { equalsPhrase, toSkeleton } from './fuzzyText';

const MAX_BRAND_LENGTH = 28;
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

/** The issuer that a logo or footer names. Pass only lines outside the parties, where the recipient's bank appears. */
export function findBrandCode(lines) {
    const codes = lines
        .filter((line) => line.role === null && line.skeleton.length <= MAX_BRAND_LENGTH && !/\d\d/.test(line.text))
        .map(
            (line) =>
                APP_NAMES.find(({ name }) => line.skeleton.startsWith(name))?.code ??
                findBankCodeInText(line.text) ??
                parseBankLine(line),
        );
    return codes.find(Boolean) ?? null;
}

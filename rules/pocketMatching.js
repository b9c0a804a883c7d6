/** Maps a party (see accounts.js) to pockets. A pocket here is its row plus `aliases`. */
import {
    compareMasks,
    doBanksConflict,
    findBankCodeInText,
    haveSameBank,
    MIN_MATCHING_DIGITS,
    MIN_PARTIAL_DIGITS,
} from './accounts';

/** From weakest to strongest. Only `digits` and `alias` show by themselves that an account is the user's. */
export const MATCH_STRENGTH = { none: 0, kind: 1, bank: 2, partialDigits: 3, digits: 4, alias: 5 };

export const POCKET_KIND_BY_ACCOUNT_TYPE = {
    account: 'bank',
    proxy: 'bank',
    card: 'card',
    wallet: 'ewallet',
    cash: 'cash',
};

const KBANK_CODE = '004';

function countMatchingDigits(firstMask, secondMask) {
    const { matchCount, conflictCount } = compareMasks(firstMask, secondMask);
    return conflictCount === 0 ? matchCount : 0;
}

/** A typed suffix is the end of the number, or what a slip shows of it. KBank's slips hide the last digit. */
function countSuffixDigits(party, accountSuffix) {
    const canHideLastDigit = party.mask.endsWith('x') || party.bankCode === KBANK_CODE;
    const shiftedCount = canHideLastDigit ? countMatchingDigits(party.mask, `${accountSuffix}x`) : 0;
    return Math.max(
        countMatchingDigits(party.mask, accountSuffix),
        shiftedCount >= MIN_MATCHING_DIGITS ? shiftedCount : 0,
    );
}

function countPocketDigits(party, pocket, aliases) {
    const aliasCounts = aliases.map((alias) => countMatchingDigits(party.mask, alias.mask));
    // An alias that contains the suffix gives its exact position, so a conflict with that alias excludes the suffix.
    const isSuffixContradicted = aliases.some(
        (alias) =>
            pocket.accountSuffix &&
            countSuffixDigits(alias, pocket.accountSuffix) >= MIN_PARTIAL_DIGITS &&
            compareMasks(party.mask, alias.mask).conflictCount > 0,
    );
    const canUseSuffix =
        Boolean(pocket.accountSuffix) &&
        !isSuffixContradicted &&
        party.type !== 'proxy' &&
        pocket.kind === POCKET_KIND_BY_ACCOUNT_TYPE[party.type] &&
        !doBanksConflict(party, pocket);
    return Math.max(0, ...aliasCounts, canUseSuffix ? countSuffixDigits(party, pocket.accountSuffix) : 0);
}

function getStrengthWithoutDigits(party, pocket, aliases) {
    const namedPocket = { bankCode: pocket.bankCode ?? findBankCodeInText(pocket.name) };
    if (pocket.kind !== POCKET_KIND_BY_ACCOUNT_TYPE[party.type ?? 'account'] || doBanksConflict(party, namedPocket)) {
        return MATCH_STRENGTH.none;
    }
    if ([null, 'proxy', 'cash'].includes(party.type)) return MATCH_STRENGTH.kind;
    const hasOtherDigits = party.mask !== null && (Boolean(pocket.accountSuffix) || aliases.length > 0);
    // Card issuers such as KTC have no bank code.
    const isSameIssuer = haveSameBank(party, namedPocket) || party.type === 'card';
    return isSameIssuer && !hasOtherDigits ? MATCH_STRENGTH.bank : MATCH_STRENGTH.none;
}

export function getMatchStrength(party, pocket) {
    const aliases = pocket.aliases.filter((alias) => alias.type === party.type && !doBanksConflict(alias, party));
    if (party.mask !== null) {
        if (aliases.some((alias) => alias.mask === party.mask)) return MATCH_STRENGTH.alias;
        const digitCount = countPocketDigits(party, pocket, aliases);
        if (digitCount >= MIN_MATCHING_DIGITS) return MATCH_STRENGTH.digits;
        if (digitCount >= MIN_PARTIAL_DIGITS) return MATCH_STRENGTH.partialDigits;
    }
    return getStrengthWithoutDigits(party, pocket, aliases);
}

/**
 * `{ strength, pocketIds }` of the pockets that best fit `parties`, which are descriptions of one account.
 * An archived pocket counts only by its digits, and only when no active pocket fits as well.
 */
export function findMatchingPockets(parties, pockets) {
    const matches = pockets
        .map((pocket) => ({
            pocket,
            strength: Math.max(0, ...parties.map((party) => getMatchStrength(party, pocket))),
        }))
        .filter(
            ({ pocket, strength }) => strength >= (pocket.isArchived ? MATCH_STRENGTH.digits : MATCH_STRENGTH.kind),
        );
    const strength = Math.max(MATCH_STRENGTH.none, ...matches.map((match) => match.strength));
    const bestPockets = matches.filter((match) => match.strength === strength).map((match) => match.pocket);
    const activePockets = bestPockets.filter((pocket) => !pocket.isArchived);
    return { strength, pocketIds: (activePockets.length > 0 ? activePockets : bestPockets).map(({ id }) => id) };
}

/**
 * Whether confirming a payment of `party` in `pocket` shows that the account belongs to that pocket.
 * False when `party` matches only another pocket's suffix: the user has reassigned that one payment.
 */
export function shouldLearnAlias(party, pocket, pockets) {
    if (party.mask === null || pocket.kind === 'cash' || doBanksConflict(party, pocket)) return false;
    if (getMatchStrength(party, pocket) === MATCH_STRENGTH.alias) return false;
    const hasSuffix = (candidate) => getMatchStrength(party, { ...candidate, aliases: [] }) === MATCH_STRENGTH.digits;
    return hasSuffix(pocket) || !pockets.some(hasSuffix);
}

/** The active pocket that confirming an equal proposal has already created, or null. */
export function findProposedPocket({ name, kind }, pockets) {
    return pockets.find((pocket) => !pocket.isArchived && pocket.name === name && pocket.kind === kind) ?? null;
}

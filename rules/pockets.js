import { getLastVisibleDigits, parseMask } from './accounts';
import { AppError } from './AppError';
import { BANKS, WALLETS } from './banks';
import { MINUTE_MS } from './dates';
import { parseBalance, sumSatang } from './money';
import { normalizeDashes, normalizeText } from './text';

const MIN_SUFFIX_LENGTH = 3;
export const MAX_SUFFIX_LENGTH = 4;

/** Cards and pay-later accounts hold debt as a negative balance. */
export function isCreditKind(pocketKind) {
    return pocketKind === 'card' || pocketKind === 'paylater';
}

/** Whether the pocket's balance is part of left to spend. */
export function isSpendable(pocket) {
    return !pocket.isBusiness && !pocket.isSavings;
}

/** 'spending', 'savings' or 'business'. */
export function getPocketGroup(pocket) {
    if (isSpendable(pocket)) return 'spending';
    return pocket.isBusiness ? 'business' : 'savings';
}

/** A debt may contain the principal of an instalment plan. */
export function hasDebt(pocket) {
    return isCreditKind(pocket.kind) && pocket.balanceSatang < 0;
}

/** Whether the amount owed on `pocket` was typed after `expense` and is large enough to contain it. */
export function isInTypedDebt(expense, pocket) {
    const isTypedLater = pocket.balanceAsOf !== null && pocket.balanceAsOf >= expense.occurredAt;
    return isCreditKind(pocket.kind) && isTypedLater && -pocket.openingBalanceSatang >= expense.amountSatang;
}

/** The first spendable bank account, or else any spendable pocket that holds no debt, or null. */
export function getDefaultPayingPocketId(pockets) {
    const candidates = pockets.filter((pocket) => isSpendable(pocket) && !isCreditKind(pocket.kind));
    return (candidates.find((pocket) => pocket.kind === 'bank') ?? candidates[0])?.id ?? null;
}

/** Every bank and wallet, with those that suit the kind first. */
export function listBanksForKind(pocketKind) {
    return pocketKind === 'ewallet' || pocketKind === 'paylater' ? [...WALLETS, ...BANKS] : [...BANKS, ...WALLETS];
}

export function sumSpendableBalances(pockets) {
    return sumSatang(pockets.filter(isSpendable), (pocket) => pocket.balanceSatang);
}

/** The last three or four digits of a typed suffix, mask or whole account number. Blank text gives null. */
export function parseAccountSuffix(text) {
    const normalizedText = normalizeText(text ?? '');
    if (normalizedText === '') return null;

    const mask = /^[-\dx*•×. ]+$/i.test(normalizeDashes(normalizedText)) ? parseMask(normalizedText) : null;
    const digits = mask ? getLastVisibleDigits(mask) : '';
    if (digits.length < MIN_SUFFIX_LENGTH) {
        throw new AppError('pockets.errors.suffix', `accountSuffix must have at least ${MIN_SUFFIX_LENGTH} digits`);
    }
    return digits.slice(-MAX_SUFFIX_LENGTH);
}

/** For a card or pay-later pocket the text is the amount owed, which becomes a negative balance. */
export function parsePocketBalance(text, pocketKind) {
    const satang = parseBalance(text);
    if (!isCreditKind(pocketKind) || satang === 0) return satang;
    if (satang < 0) {
        throw new AppError('pockets.errors.owedNegative', 'The amount owed must not be negative');
    }
    return -satang;
}

/**
 * The `balanceAsOf` of a balance typed at `now`. Slips print no seconds, so a payment made just after typing would
 * look earlier than `now`. The current minute therefore counts as later, up to the last transaction already known.
 */
export function getBalanceTimestamp(now, lastKnownTransactionAt) {
    const previousMinuteEnd = Math.floor(now / MINUTE_MS) * MINUTE_MS - 1;
    return Math.max(previousMinuteEnd, lastKnownTransactionAt ?? previousMinuteEnd);
}

/** Plan principal stays outside pocket balances, because each instalment is reserved when it falls due. */
export function subtractPlanPrincipal(owedSatang, principalSatang) {
    if (principalSatang > owedSatang) {
        throw new AppError(
            'plans.errors.principalExceedsDebt',
            `principalSatang ${principalSatang} exceeds owedSatang ${owedSatang}`,
        );
    }
    return owedSatang - principalSatang;
}

export function assertDifferentPockets(fromPocketId, toPocketId) {
    if (fromPocketId != null && fromPocketId === toPocketId) {
        throw new AppError('pockets.errors.samePocket', `fromPocketId and toPocketId are both ${fromPocketId}`);
    }
}

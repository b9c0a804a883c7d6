import { compareAccounts } from '../accounts';
import { DAY_MS, MINUTE_MS } from '../dates';
import { findMinBy } from '../lookups';

export const COPY_WINDOW_MS = 2 * MINUTE_MS;
export const MERGE_WINDOW_MS = 10 * MINUTE_MS;
/** A card issuer's alert, or the user's tick, can follow a payment by a whole weekend. */
export const LATE_RECORD_WINDOW_MS = 3 * DAY_MS;

/** Infinity when either time is missing. */
export function getTimeDifference(first, second) {
    if (first.occurredAt === null || second.occurredAt === null) return Infinity;
    return Math.abs(first.occurredAt - second.occurredAt);
}

/** Most slips and alerts print no seconds. */
export function haveSameMinute(first, second) {
    return getTimeDifference(first, second) < MINUTE_MS;
}

/** An alert or a typed entry may include the fee that a slip prints separately. */
export function doAmountsMatch(first, second) {
    if (first.amountSatang === null || second.amountSatang === null) return false;
    return (
        first.amountSatang === second.amountSatang ||
        first.amountSatang + first.feeSatang === second.amountSatang + second.feeSatang
    );
}

/** Like compareAccounts, but also compares the `pocketIds` that each identifier, such as a PromptPay ID, maps to. */
export function compareOwnAccounts(first, second) {
    if (first.pocketIds.some((pocketId) => second.pocketIds.includes(pocketId))) return 'same';
    const comparison = compareAccounts(first, second);
    const areBothInPockets = first.pocketIds.length > 0 && second.pocketIds.length > 0;
    return comparison === 'unknown' && areBothInPockets ? 'different' : comparison;
}

export function findMinCostCandidate(candidates) {
    return findMinBy(candidates, (candidate) => candidate.cost);
}

/** Prefers a payment without an open question, so that equal payments are each compared with a different one. */
export function findCandidateToAsk(candidates) {
    return (
        findMinCostCandidate(candidates.filter(({ payment }) => !payment.isQuestioned)) ??
        findMinCostCandidate(candidates)
    );
}

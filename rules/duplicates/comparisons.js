import { compareAccounts } from '../accounts';
import { DAY_MS, MINUTE_MS } from '../dates';

export const COPY_WINDOW_MS = 2 * MINUTE_MS;
export const MERGE_WINDOW_MS = 10 * MINUTE_MS;
/** A card issuer confirms a payment, or the user ticks it off, as late as after a weekend. */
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

/** Like compareAccounts, but two identifiers of one pocket, such as its number and its PromptPay ID, are the same. */
export function compareOwnAccounts(first, second) {
    const sharesPocket = first.pocketIds.some((pocketId) => second.pocketIds.includes(pocketId));
    return sharesPocket ? 'same' : compareAccounts(first, second);
}

/** The candidate with the lowest `cost`, or null. The earliest wins a tie. */
export function findCheapest(candidates) {
    return candidates.reduce(
        (best, candidate) => (best === null || candidate.cost < best.cost ? candidate : best),
        null,
    );
}

/** Like findCheapest, but spreads questions one to one over a burst of equal payments. */
export function findCandidateToAsk(candidates) {
    return findCheapest(candidates.filter(({ payment }) => !payment.isQuestioned)) ?? findCheapest(candidates);
}

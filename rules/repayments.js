/**
 * Matches a payment against the open shares of split bills.
 * A repayment is `{ senderName, amountSatang, paidAt, isPersonalDeposit }`. A null `paidAt` fits a bill of any date.
 */
import { DAY_MS } from './dates';
import { groupEvidence } from './drafts';
import { doNamesMatch } from './names';
import { resolveTransactionRoute } from './paymentFields';

// The ratios to `owedSatang` that include a partial or rounded-up repayment.
const MIN_SIMILAR_AMOUNT_RATIO = 0.5;
const MAX_SIMILAR_AMOUNT_RATIO = 1.1;

/** A bill that was typed in has the time of the tap, which can be hours after the friends paid. */
export function getEarliestRepaymentAt({ billPaidAt }) {
    return billPaidAt - DAY_MS;
}

function isDirectionAssumed(transaction, evidence, pockets) {
    const isUndecided = transaction.status === 'pending' && !transaction.lockedFields.includes('direction');
    return isUndecided && evidence.all.length > 0 && resolveTransactionRoute(transaction, evidence, pockets).isAssumed;
}

/** The repayment that a stored payment would be, or null when it cannot be money from a friend. */
export function toRepayment({ transaction, drafts }, pockets) {
    const { amountSatang, direction, purpose, source, status } = transaction;
    if (amountSatang === null || source === 'payday' || ['refund', 'adjustment'].includes(purpose)) return null;
    const evidence = groupEvidence(drafts);
    if (direction !== 'in' && !isDirectionAssumed(transaction, evidence, pockets)) return null;

    const printedName = evidence.all.map((draft) => draft.payer.name).find(Boolean);
    const pocket = pockets.find(({ id }) => id === transaction.pocketId);
    return {
        senderName: printedName ?? (direction === 'in' ? transaction.counterparty : null),
        amountSatang,
        // The user has just chosen a shared slip, so its date is not checked.
        paidAt: source === 'share' && status === 'pending' ? null : transaction.occurredAt,
        isPersonalDeposit: direction === 'in' && !pocket?.isBusiness,
    };
}

function filterSharesByDate(openShares, { paidAt }) {
    return openShares.filter((share) => paidAt === null || paidAt >= getEarliestRepaymentAt(share));
}

function isSentByFriend(share, { senderName }) {
    return [share.friendName, ...share.aliases].some((name) => doNamesMatch(name, senderName));
}

/** The only share that matches `repayment` by both sender and amount, or null when none or several do. */
export function findUniqueShare(openShares, repayment) {
    const matches = filterSharesByDate(openShares, repayment).filter(
        (share) => share.owedSatang === repayment.amountSatang && isSentByFriend(share, repayment),
    );
    return matches.length === 1 ? matches[0] : null;
}

/** The shares that match `repayment` by sender, followed by those that match it by amount. */
export function listLikelyShares(openShares, repayment) {
    const shares = filterSharesByDate(openShares, repayment);
    const senderShares = shares.filter((share) => isSentByFriend(share, repayment));
    const amountShares = shares.filter((share) => share.owedSatang === repayment.amountSatang);
    return [...new Set([...senderShares, ...amountShares])];
}

/** The shares to ask about. A merely similar amount does not count for a sale or an assumed expense. */
export function listCandidateShares(openShares, repayment) {
    const likelyShares = listLikelyShares(openShares, repayment);
    if (!repayment.isPersonalDeposit) return likelyShares;
    const similarShares = filterSharesByDate(openShares, repayment).filter((share) => {
        const amountRatio = repayment.amountSatang / share.owedSatang;
        return amountRatio >= MIN_SIMILAR_AMOUNT_RATIO && amountRatio <= MAX_SIMILAR_AMOUNT_RATIO;
    });
    return [...new Set([...likelyShares, ...similarShares])];
}

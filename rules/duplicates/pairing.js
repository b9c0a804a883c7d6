/**
 * Pairs slips, wallet receipts and alerts one to one. An alert is reassigned when a lower-cost partner appears, so the
 * pairs do not depend on the order of arrival.
 */
import { compareAccounts } from '../accounts';
import { OPPOSITE_SIDE } from '../drafts';
import { OWN_SIDES_BY_DIRECTION } from '../routing';
import { findCandidateToAsk, findMinCostCandidate, getTimeDifference, MERGE_WINDOW_MS } from './comparisons';
import { compareAlerts, compareAlertWithSlip, compareReceiptWithSlip } from './evidenceFit';

/** Larger than any time difference within a pair, so that the kind of evidence takes precedence over the time. */
const COST_STEP = MERGE_WINDOW_MS + 1;

function compareEvidence(first, second) {
    if (first.kind === 'alert') {
        return second.kind === 'alert' ? compareAlerts(first, second) : compareAlertWithSlip(first, second);
    }
    if (second.kind === 'alert') return compareAlertWithSlip(second, first);
    return first.isReceipt ? compareReceiptWithSlip(first, second) : compareReceiptWithSlip(second, first);
}

function getPairCost(first, second) {
    const alert = [first, second].find((draft) => draft.kind === 'alert');
    const counterpartySide = OPPOSITE_SIDE[alert?.ownSide ?? 'payee'];
    const hasSameCounterparty = compareAccounts(first[counterpartySide], second[counterpartySide]) === 'same';
    const areBothAlerts = first.kind === 'alert' && second.kind === 'alert';
    const stepCount = (areBothAlerts ? 2 : 0) + (hasSameCounterparty ? 0 : 1);
    return stepCount * COST_STEP + getTimeDifference(first, second);
}

/** The evidence of `payment` that has the role which `draft` would take, or null. */
function findEvidenceInSameRole(draft, { evidence }) {
    if (draft.kind === 'alert') return evidence.alerts.find((alert) => alert.ownSide === draft.ownSide) ?? null;
    return draft.isReceipt ? evidence.receipt : evidence.slip;
}

/** An import may add the other end of a transfer, unless that overrides the user or creates a pocket unconfirmed. */
function needsApproval(draft, { transaction }) {
    if (draft.ownSide === null || OWN_SIDES_BY_DIRECTION[transaction.direction].includes(draft.ownSide)) return false;
    const needsNewPocket = transaction.status !== 'pending' && draft[draft.ownSide].pocketIds.length === 0;
    return needsNewPocket || transaction.lockedFields.includes('direction');
}

function createCandidate(draft, payment) {
    const sameRoleEvidence = findEvidenceInSameRole(draft, payment);
    const others = payment.evidence.all.filter((evidence) => evidence !== sameRoleEvidence);
    // A slip identifies both parties, so a payment that has one is compared by its slip alone.
    const partners = others[0]?.kind === 'slip' ? [others[0]] : others;
    const results = partners.map((partner) => compareEvidence(draft, partner));
    if (results.length === 0 || results.includes('different')) return null;

    const cost = Math.min(...partners.map((partner) => getPairCost(draft, partner)));
    const result = results.includes('same') ? 'same' : results[0];
    if (sameRoleEvidence === null) {
        return { payment, cost, result: result === 'same' && needsApproval(draft, payment) ? 'otherEnd' : result };
    }
    const canDisplace =
        result === 'same' &&
        draft.kind === 'alert' &&
        !sameRoleEvidence.isPinned &&
        cost < getPairCost(sameRoleEvidence, partners[0]);
    return canDisplace ? { payment, cost, result, displacedAlert: sameRoleEvidence } : null;
}

/**
 * The payments that `draft` can join, as `{ partner, possiblePartner }`. Each is null or
 * `{ payment, cost, result, displacedAlert? }`, where a possible partner's `result` is the reason to ask.
 */
export function findPartners(draft, payments) {
    const candidates = payments
        .filter((payment) => !payment.isDeleted)
        .map((payment) => createCandidate(draft, payment))
        .filter(Boolean);
    return {
        partner: findMinCostCandidate(candidates.filter(({ result }) => result === 'same')),
        possiblePartner: findCandidateToAsk(candidates.filter(({ result }) => result !== 'same')),
    };
}

/** `{ payment, alert, cost }` for the best alert that fits `slip` better than it fits its current payment, or null. */
export function findReassignableAlert(slip, payments, { sides }) {
    const candidates = payments
        .filter((payment) => !payment.isDeleted)
        .flatMap((payment) =>
            payment.evidence.alerts
                .filter((alert) => sides.includes(alert.ownSide) && !alert.isPinned)
                .filter((alert) => compareAlertWithSlip(alert, slip) === 'same')
                .map((alert) => ({ payment, alert, cost: getPairCost(alert, slip) })),
        )
        .filter(({ payment, alert, cost }) => {
            const currentPartner = payment.evidence.all.find((evidence) => evidence !== alert);
            return currentPartner === undefined || cost < getPairCost(alert, currentPartner);
        });
    return findMinCostCandidate(candidates);
}

/** For a payment that has only an unpaired alert, finds the unpaired alert of the transfer's other account. */
function findOppositeAlert(payment, otherPayments) {
    const isUnpairedAlert = ({ evidence, transaction }) =>
        evidence.all.length === 1 &&
        evidence.alerts.some((alert) => !alert.isPinned) &&
        !transaction.lockedFields.includes('direction');
    if (!isUnpairedAlert(payment)) return null;
    const candidates = otherPayments.filter(
        (other) => isUnpairedAlert(other) && !needsApproval(other.evidence.alerts[0], payment),
    );
    const { partner } = findPartners(payment.evidence.alerts[0], candidates);
    return partner && { ...partner, alert: partner.payment.evidence.alerts[0] };
}

/** The alert to reassign from one of `otherPayments` to `payment`, as for findReassignableAlert. */
export function findAlertForPayment(payment, otherPayments) {
    const { slip, alerts } = payment.evidence;
    if (slip === null) return findOppositeAlert(payment, otherPayments);
    const sides = OWN_SIDES_BY_DIRECTION[payment.transaction.direction].filter(
        (side) => !alerts.some((alert) => alert.ownSide === side),
    );
    return findReassignableAlert(slip, otherPayments, { sides });
}

import { groupEvidence, SIDES } from '../drafts';
import { addRouteToDraft } from '../routing';
import { findMinCostCandidate, getTimeDifference, haveSameMinute } from './comparisons';
import { findPartners, findReassignableAlert } from './pairing';
import { findProvenCopy, findSimilarSlips } from './slipCopies';
import { findTypedMatch } from './typedEntries';

/** Adds the pockets and the grouped `evidence` that matching needs to a payment `{ id, transaction, drafts }`. */
export function preparePayment(payment, pockets) {
    const addRoute = (draft) => draft && addRouteToDraft(draft, pockets, payment.transaction);
    const group = groupEvidence(payment.drafts);
    const slip = addRoute(group.slip);
    const receipt = addRoute(group.receipt);
    const alerts = group.alerts.map(addRoute);
    return {
        ...payment,
        drafts: payment.drafts.map(addRoute),
        evidence: { slip, receipt, alerts, all: [slip, receipt, ...alerts].filter(Boolean) },
    };
}

function createDiscardDecision(payment, reason) {
    return { action: 'discard', paymentId: payment.id, isPaymentDeleted: payment.isDeleted, reason };
}

function createMergeDecision({ payment, displacedAlert = null }) {
    return { action: 'merge', paymentId: payment.id, displacedAlert };
}

function decideNewPayment(draft, payments, possibleMatch) {
    if (possibleMatch) return { action: 'ask', paymentId: possibleMatch.payment.id, reason: possibleMatch.result };
    const typedMatch = findTypedMatch(draft, payments);
    return typedMatch
        ? { action: 'ask', paymentId: typedMatch.payment.id, reason: 'typedEntry' }
        : { action: 'create' };
}

function decideSlip(slip, payments) {
    const provenCopy = findProvenCopy(slip, payments);
    if (provenCopy) return createDiscardDecision(provenCopy.payment, provenCopy.reason);

    const { copy, possibleCopy } = findSimilarSlips(slip, payments);
    const { partner, possiblePartner } = findPartners(slip, payments);
    // An unpaired alert indicates a separate payment, so merging takes precedence over discarding, unless `slip` has
    // the same minute as the similar slip and a different minute from that alert.
    const isLikelyCopy = (similarSlip) =>
        similarSlip !== null &&
        (partner === null ||
            (haveSameMinute(slip, similarSlip.original) &&
                !partner.payment.evidence.all.some((evidence) => haveSameMinute(slip, evidence))));
    if (isLikelyCopy(copy) || (copy && copy.payment === partner.payment)) {
        return createDiscardDecision(copy.payment, 'sameDetails');
    }
    if (isLikelyCopy(possibleCopy)) return decideNewPayment(slip, payments, possibleCopy);

    const reassignment = findReassignableAlert(slip, payments, { sides: SIDES });
    if (partner && (reassignment === null || partner.cost <= reassignment.cost)) return createMergeDecision(partner);
    return decideNewPayment(slip, payments, reassignment === null ? possiblePartner : null);
}

function findAlertWithSameText(alert, payments) {
    const candidates = payments.flatMap((payment) =>
        payment.drafts
            .filter((stored) => stored.alertText === alert.alertText)
            .map((stored) => ({ payment, cost: getTimeDifference(alert, stored) })),
    );
    // Text that prints only a time of day, or no year, parses to a different instant when it is received later.
    const isRepeat = ({ payment, cost }) => (alert.alert.hasPrintedTime ? cost === 0 : !payment.isDeleted);
    return findMinCostCandidate(candidates.filter(isRepeat));
}

function decideAlert(alert, payments) {
    const repeat = findAlertWithSameText(alert, payments);
    if (repeat) {
        return alert.alert.hasPrintedTime
            ? createDiscardDecision(repeat.payment, 'sameAlert')
            : { action: 'ask', paymentId: repeat.payment.id, reason: 'repeatedAlert' };
    }
    const { partner, possiblePartner } = findPartners(alert, payments);
    return partner ? createMergeDecision(partner) : decideNewPayment(alert, payments, possiblePartner);
}

/**
 * Decides how to import a draft from any source, given the stored payments that could be related to it.
 *
 * - `{ action: 'create' }`: a new payment.
 * - `{ action: 'ask', paymentId, reason }`: a new payment, with a "Same payment?" question about `paymentId`.
 * - `{ action: 'merge', paymentId, displacedAlert }`: further evidence of `paymentId`. The caller decides again for
 *   `displacedAlert`, the higher-cost alert that `draft` replaces.
 * - `{ action: 'discard', paymentId, isPaymentDeleted, reason }`: a copy of evidence that `paymentId` already has.
 */
export function decideImport(draft, { payments, pockets }) {
    const preparedPayments = payments.map((payment) => preparePayment(payment, pockets));
    if (draft.kind === 'entry') return decideNewPayment(draft, preparedPayments, null);
    const routedDraft = addRouteToDraft(draft, pockets);
    return draft.kind === 'slip'
        ? decideSlip(routedDraft, preparedPayments)
        : decideAlert(routedDraft, preparedPayments);
}

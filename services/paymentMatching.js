/** Matches a stored payment against the rest of the ledger, after it was created or its route has changed. */
import { selectPocketsWithAliases } from '../database/accountQueries';
import { loadPayment, moveAlert, selectRelatedPayments } from '../database/paymentQueries';
import { hasOpenQuestion } from '../database/reviewQueries';
import { preparePayment } from '../rules/duplicates/decideImport';
import { findAlertForPayment } from '../rules/duplicates/pairing';
import { refreshTransaction } from './derivedFields';
import { replaceExpectedSalary } from './expectedSalary';
import { mergeTransactions } from './mergeTransactions';
import { findShareForPayment, settleShare } from './splitSettlement';

async function findReassignment(sql, transactionId) {
    const pockets = await selectPocketsWithAliases(sql);
    const payment = preparePayment(await loadPayment(sql, transactionId), pockets);
    if (payment.evidence.all.length === 0) return null;
    const otherPayments = (await selectRelatedPayments(sql, payment.evidence.all[0]))
        .filter(({ id }) => id !== transactionId)
        .map((otherPayment) => preparePayment(otherPayment, pockets));
    return findAlertForPayment(payment, otherPayments);
}

/**
 * Assigns the lowest-cost stored alerts to a payment. An alert's previous payment is matched again, or merged into
 * this one if it has no other evidence. Resolves to the payment's id, which changes only under `keepsCountedIds`: then
 * a counted transaction keeps its id in such a merge, because the caller may be holding it.
 */
export async function assignAlerts(services, sql, transactionId, { keepsCountedIds = false } = {}) {
    const reassignment = await findReassignment(sql, transactionId);
    if (reassignment === null) return transactionId;

    const { id: previousId, evidence, transaction } = reassignment.payment;
    if (evidence.all.length === 1) {
        const keepsPreviousId = keepsCountedIds && transaction.status !== 'pending';
        const [keptId, removedId] = keepsPreviousId ? [previousId, transactionId] : [transactionId, previousId];
        await mergeTransactions(services, sql, { keptId, removedId });
        return assignAlerts(services, sql, keptId, { keepsCountedIds });
    }
    await moveAlert(sql, reassignment.alert, transactionId);
    await refreshTransaction(services, sql, previousId, {
        releasedSide: evidence.slip ? null : reassignment.alert.ownSide,
    });
    await refreshTransaction(services, sql, transactionId);
    await matchDeposit(services, sql, await assignAlerts(services, sql, previousId, { keepsCountedIds }));
    return assignAlerts(services, sql, transactionId, { keepsCountedIds });
}

/** Settles a share with a stored payment. An assumed expense thereby becomes a deposit, and takes its bank alert. */
export async function applyRepayment(services, sql, { shareId, transactionId }) {
    await settleShare(sql, shareId, transactionId);
    await refreshTransaction(services, sql, transactionId);
    await assignAlerts(services, sql, transactionId);
}

/** Lets a deposit settle a friend's share or replace an expected salary. A possible duplicate does neither. */
export async function matchDeposit(services, sql, transactionId) {
    if (await hasOpenQuestion(sql, transactionId)) return;
    const payment = await loadPayment(sql, transactionId);
    const share = await findShareForPayment(sql, payment);
    if (share) {
        await applyRepayment(services, sql, { shareId: share.id, transactionId });
    } else if (payment.transaction.direction === 'in') {
        await replaceExpectedSalary(sql, transactionId);
    }
}

import { selectPocketsWithAliases } from '../database/accountQueries';
import { repointReferences } from '../database/foreignKeys';
import { loadPayment } from '../database/paymentQueries';
import { deleteQuestionsInvolving } from '../database/reviewQueries';
import { evidenceTable, transactionsTable } from '../database/tables';
import { getChangedFields, isReviewed } from '../rules/paymentFields';
import { findUnresolvedColumn } from '../rules/routing';
import { findRedundantDrafts, getMergedFields } from '../rules/transactionMerging';
import { deriveRouteFields, refreshTransaction } from './derivedFields';
import { activateProposedPlan } from './planService';
import { applyPocketChanges } from './pocketChanges';

/** A merge can turn a confirmed payment into a transfer to an account that has no pocket yet. */
async function completeReviewedRoute(services, sql, transactionId) {
    const payment = await loadPayment(sql, transactionId);
    if (!isReviewed(payment.transaction) || payment.drafts.length === 0) return;
    const route = deriveRouteFields(services, payment, await selectPocketsWithAliases(sql));
    const transaction = { ...payment.transaction, ...route };
    if (findUnresolvedColumn(transaction) !== null) return;

    const { routeFields } = await applyPocketChanges(services, sql, { ...payment, transaction });
    await transactionsTable.update(sql, transactionId, { ...route, ...routeFields });
}

/** Moves the evidence, user-set values and references of `removedId` to `keptId`, then deletes `removedId`. */
export async function mergeTransactions(services, sql, { keptId, removedId }) {
    const kept = await loadPayment(sql, keptId);
    const removed = await loadPayment(sql, removedId);
    for (const draft of findRedundantDrafts(kept, removed)) {
        await evidenceTable.update(sql, draft.id, { duplicateReason: 'userAnswer', isDismissed: true });
    }
    await transactionsTable.update(sql, keptId, getChangedFields(kept.transaction, getMergedFields(kept, removed)));
    await deleteQuestionsInvolving(sql, removedId);
    await repointReferences(sql, 'transactions', { fromId: removedId, toId: keptId });
    await transactionsTable.remove(sql, removedId);
    await completeReviewedRoute(services, sql, keptId);
    await refreshTransaction(services, sql, keptId);
    if ([kept.transaction, removed.transaction].some(isReviewed)) await activateProposedPlan(services, sql, keptId);
}

/** Ledger operations that run inside the caller's database transaction. */
import { selectPocketsWithAliases } from '../database/accountQueries';
import { repointReferences } from '../database/foreignKeys';
import { moveEvidenceToTombstone, selectPayment } from '../database/paymentQueries';
import { deleteQuestionsInvolving, hasOpenQuestion } from '../database/reviewQueries';
import { deletedPaymentsTable, evidenceTable, transactionsTable } from '../database/tables';
import { AppError } from '../rules/AppError';
import { getChangedFields, isReviewed } from '../rules/paymentFields';
import { findUnresolvedColumn } from '../rules/routing';
import { assertConfirmable, assertValidFields } from '../rules/transactionChecks';
import { findRedundantDrafts, getMergedFields } from '../rules/transactionMerging';
import { reassignPendingTransactions } from './accountService';
import { getSuggestedCategoryId } from './categoryService';
import { deriveRouteFields, refreshTransaction } from './derivedFields';
import { activateProposedPlan } from './planService';
import { applyPocketChanges } from './pocketChanges';

export { insertQuestion as askSamePayment } from '../database/reviewQueries';

/** The payment of an existing transaction. Throws when an import or another screen has merged or deleted it. */
export async function loadPayment(sql, transactionId) {
    const payment = await selectPayment(sql, transactionId);
    if (payment === null || payment.isDeleted) {
        throw new AppError('ledger.errors.transactionMissing', `no transaction has id ${transactionId}`);
    }
    return payment;
}

/** Resolves to the new id. By default the transaction is manual, confirmed, made now and in the suggested category. */
export async function insertTransaction(services, sql, fields) {
    assertValidFields(fields);
    const now = services.clock.now();
    const defaults = { id: services.crypto.createId(), source: 'manual', status: 'confirmed', occurredAt: now };
    const categoryId = fields.categoryId ?? (await getSuggestedCategoryId(sql, fields));
    const transaction = { ...defaults, createdAt: now, ...fields, categoryId };
    await transactionsTable.insert(sql, transaction);
    return transaction.id;
}

/** Resolves to the pocket changes that it made, or to null when the transaction is not pending. */
export async function confirmPending(services, sql, transactionId) {
    const payment = await loadPayment(sql, transactionId);
    if (payment.transaction.status !== 'pending') return null;
    const hasQuestion = await hasOpenQuestion(sql, transactionId);
    assertConfirmable(payment.transaction, { now: services.clock.now(), hasQuestion });

    const { routeFields, pocketChanges } = await applyPocketChanges(services, sql, payment);
    await transactionsTable.update(sql, transactionId, { ...routeFields, status: 'confirmed' });
    await activateProposedPlan(services, sql, transactionId);
    if (pocketChanges.length > 0) await reassignPendingTransactions(services, sql);
    return pocketChanges;
}

/** An imported payment always leaves a tombstone, so that no rescan brings it back. */
export async function removeTransaction(services, sql, transactionId, { isRestorable = false } = {}) {
    const { transaction, drafts } = await loadPayment(sql, transactionId);
    if (isRestorable || drafts.length > 0) {
        const { id, pocketId, toPocketId, ...snapshot } = transaction;
        await deletedPaymentsTable.insert(sql, { id, pocketId, toPocketId, snapshot });
        await moveEvidenceToTombstone(sql, id);
    }
    await transactionsTable.remove(sql, transactionId);
}

/** Joining two ends can make a confirmed payment a transfer to an account that has no pocket yet. */
async function completeReviewedRoute(services, sql, transactionId) {
    const payment = await loadPayment(sql, transactionId);
    if (!isReviewed(payment.transaction) || payment.drafts.length === 0) return;
    const route = deriveRouteFields(services, payment, await selectPocketsWithAliases(sql));
    const transaction = { ...payment.transaction, ...route };
    if (findUnresolvedColumn(transaction) !== null) return;

    const { routeFields } = await applyPocketChanges(services, sql, { ...payment, transaction });
    await transactionsTable.update(sql, transactionId, { ...route, ...routeFields });
    await reassignPendingTransactions(services, sql);
}

/** Makes two transactions one. The evidence, the user's values and every link of `removedId` move to `keptId`. */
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

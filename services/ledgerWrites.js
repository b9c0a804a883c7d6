/** Ledger operations that run inside the caller's database transaction. */
import { selectTickCharges } from '../database/commitmentQueries';
import { createDeletedRowLink, selectLinks } from '../database/foreignKeys';
import { loadPayment, moveEvidenceToTombstone } from '../database/paymentQueries';
import { reopenPocketsWithBalance } from '../database/pocketQueries';
import { hasOpenQuestion } from '../database/reviewQueries';
import { deletedPaymentsTable, transactionsTable } from '../database/tables';
import { assertConfirmable, assertValidFields } from '../rules/transactionChecks';
import { reassignPendingTransactions } from './accountService';
import { getSuggestedCategoryId } from './categoryService';
import { activateProposedPlan } from './planService';
import { applyPocketChanges } from './pocketChanges';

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

/** An imported payment always leaves a tombstone, so that a rescan does not import it again. */
export async function removeTransaction(services, sql, transactionId, { isRestorable = false } = {}) {
    const { transaction, drafts } = await loadPayment(sql, transactionId);
    const charges = await selectTickCharges(sql, transactionId);
    if (isRestorable || drafts.length > 0) {
        const { id, pocketId, toPocketId, ...snapshot } = transaction;
        // Charges are restored first, because their ticks refer to them.
        const chargeLinks = charges.map((charge) => createDeletedRowLink('transactions', charge));
        const links = [...chargeLinks, ...(await selectLinks(sql, 'transactions', id))];
        await deletedPaymentsTable.insert(sql, { id, pocketId, toPocketId, snapshot, links });
        await moveEvidenceToTombstone(sql, id);
    }
    await transactionsTable.remove(sql, transactionId);
    for (const charge of charges) {
        await transactionsTable.remove(sql, charge.id);
    }
    await reopenPocketsWithBalance(sql, transaction);
}

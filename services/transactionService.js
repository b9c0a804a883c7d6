import { selectPocketsWithAliases } from '../database/accountQueries';
import { restoreLinks } from '../database/foreignKeys';
import { loadPayment, moveEvidenceFromTombstone, selectPayment } from '../database/paymentQueries';
import { archivePendingImports, hasOpenQuestion, selectDeletedPayments } from '../database/reviewQueries';
import { deletedPaymentsTable, transactionsTable } from '../database/tables';
import { isReviewed, pickFields } from '../rules/paymentFields';
import { hasAllPockets } from '../rules/routing';
import { assertConfirmable } from '../rules/transactionChecks';
import { reassignPendingTransactions } from './accountService';
import { getSuggestedCategoryId, learnCategory } from './categoryService';
import { refreshTransaction } from './derivedFields';
import { checkTypedEntry } from './evidenceWrites';
import { checkPaydayCard } from './expectedSalary';
import { confirmPending, insertTransaction, removeTransaction } from './ledgerWrites';
import { assignAlerts, matchDeposit } from './paymentMatching';
import { loadCards, summarizePayment } from './paymentViews';
import { revertPocketChanges } from './pocketChanges';
import { clearUnusedColumns, editTransaction } from './transactionEdits';

const EDITABLE_FIELDS = [
    'direction',
    'amountSatang',
    'feeSatang',
    'occurredAt',
    'pocketId',
    'toPocketId',
    'taxTag',
    'purpose',
];

/** The card of a transaction in any status (see loadCards), or null when it no longer exists. */
export function getTransactionDetail(services, transactionId) {
    return services.database.read(async (sql) => {
        const payment = await selectPayment(sql, transactionId);
        if (payment === null || payment.isDeleted) return null;
        const [card] = await loadCards(services, sql, [payment]);
        return card;
    });
}

async function addManualTransaction(services, sql, fields) {
    const suggestedCategoryId = await getSuggestedCategoryId(sql, fields);
    const isCategoryCorrected = fields.categoryId !== undefined && fields.categoryId !== suggestedCategoryId;
    const transaction = clearUnusedColumns({
        occurredAt: services.clock.now(),
        ...fields,
        status: 'pending',
        lockedFields: ['direction', 'pocketId', 'toPocketId', ...(isCategoryCorrected ? ['categoryId'] : [])],
    });
    assertConfirmable(transaction, { now: services.clock.now() });
    const transactionId = await insertTransaction(services, sql, transaction);
    if (isCategoryCorrected) await learnCategory(sql, transaction);
    await checkTypedEntry(services, sql, transactionId);
    return transactionId;
}

async function updateTransaction(services, sql, transactionId, fields) {
    const { transaction: previous } = await loadPayment(sql, transactionId);
    await editTransaction(services, sql, transactionId, fields);
    const transaction = await transactionsTable.findById(sql, transactionId);
    if (fields.categoryId === undefined && transaction.direction !== previous.direction) {
        const categoryId = await getSuggestedCategoryId(sql, transaction);
        await transactionsTable.update(sql, transactionId, { categoryId });
    }
    return transactionId;
}

/**
 * Edits the transaction `values.id`, or adds a manual one. A null `pocketId` keeps the proposed pocket, and a null
 * `categoryId` leaves the category to the suggestion. Resolves to `{ transactionId, status, hasQuestion }`: one that
 * resembles another payment stays pending until the user has answered "Same payment?".
 */
export function saveTransaction(services, values, { shouldConfirm = true } = {}) {
    const fields = {
        ...pickFields(values, EDITABLE_FIELDS),
        proposedPocket: values.proposedPocket ?? undefined,
        categoryId: values.categoryId ?? undefined,
        counterparty: values.counterparty?.trim(),
        note: values.note?.trim(),
    };
    return services.database.write(async (sql) => {
        const transactionId = values.id
            ? await updateTransaction(services, sql, values.id, fields)
            : await addManualTransaction(services, sql, fields);
        const hasQuestion = await hasOpenQuestion(sql, transactionId);
        if (shouldConfirm && !hasQuestion) await confirmPending(services, sql, transactionId);
        const { status } = await transactionsTable.findById(sql, transactionId);
        return { transactionId, status, hasQuestion };
    });
}

/** Resolves to the confirmation `{ count, transactionIds, pocketChanges }` that undoConfirmation takes. */
export function confirmTransaction(services, transactionId) {
    return services.database.write(async (sql) => {
        const pocketChanges = await confirmPending(services, sql, transactionId);
        return pocketChanges === null
            ? { count: 0, transactionIds: [], pocketChanges: [] }
            : { count: 1, transactionIds: [transactionId], pocketChanges };
    });
}

/** Sets `transactionIds` back to pending and reverts `pocketChanges`. */
export function undoConfirmation(services, { transactionIds, pocketChanges }) {
    return services.database.write(async (sql) => {
        for (const transactionId of transactionIds) {
            await transactionsTable.update(sql, transactionId, { status: 'pending' });
        }
        await revertPocketChanges(sql, pocketChanges);
        if (pocketChanges.length > 0) await reassignPendingTransactions(services, sql);
    });
}

/** Resolves to `transactionId`, which restoreDeletedTransaction takes. */
export async function deleteTransaction(services, transactionId) {
    await services.database.write((sql) => removeTransaction(services, sql, transactionId, { isRestorable: true }));
    return transactionId;
}

/** Restores a deleted transaction with its edits and links, or as pending and unlinked if its pocket was deleted. */
export function restoreDeletedTransaction(services, transactionId) {
    return services.database.write(async (sql) => {
        const payment = await selectPayment(sql, transactionId);
        if (!payment?.isDeleted) return;
        const { transaction } = payment;
        const pockets = await selectPocketsWithAliases(sql);
        const isPocketGone =
            !hasAllPockets(transaction) ||
            pockets.some(
                ({ id, isArchived }) => isArchived && [transaction.pocketId, transaction.toPocketId].includes(id),
            );
        const status = isReviewed(transaction) && isPocketGone ? 'pending' : transaction.status;
        await transactionsTable.insert(sql, { ...transaction, status });
        await moveEvidenceFromTombstone(sql, transactionId);
        if (status === transaction.status) await restoreLinks(sql, payment.links);
        await deletedPaymentsTable.remove(sql, transactionId);
        await refreshTransaction(services, sql, transactionId, { keepsDirection: true });
        await assignAlerts(services, sql, transactionId);
        await matchDeposit(services, sql, transactionId);
        await checkPaydayCard(sql, transactionId);
    });
}

/** `{ deleted, hasMore }`, most recently deleted first. */
export function listDeletedTransactions(services, { limit }) {
    return services.database.read(async (sql) => {
        const payments = await selectDeletedPayments(sql, limit + 1);
        const pockets = await selectPocketsWithAliases(sql);
        const deleted = payments.slice(0, limit).map((payment) => summarizePayment(payment, pockets));
        return { deleted, hasMore: payments.length > limit };
    });
}

/** Archives the pending imports before `beforeAt` as unreviewed, so they change no balance. Resolves to their count. */
export function archiveOlderSlips(services, beforeAt) {
    return services.database.write((sql) => archivePendingImports(sql, beforeAt));
}

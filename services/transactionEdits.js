import { loadPayment } from '../database/paymentQueries';
import { reopenPocketsWithBalance } from '../database/pocketQueries';
import { transactionsTable } from '../database/tables';
import { addLockedFields, getChangedFields, isReviewed, ROUTE_FIELDS } from '../rules/paymentFields';
import { assertConfirmable, assertValidFields } from '../rules/transactionChecks';
import { reassignPendingTransactions } from './accountService';
import { learnCategory } from './categoryService';
import { refreshTransaction } from './derivedFields';
import { checkReversedSlip, checkTypedEntry } from './evidenceWrites';
import { checkPaydayCard } from './expectedSalary';
import { assignAlerts, matchDeposit } from './paymentMatching';
import { applyPocketChanges } from './pocketChanges';

/** Clears the columns that do not apply to the transaction's direction or chosen pockets. */
export function clearUnusedColumns(transaction) {
    const isTransfer = transaction.direction === 'transfer';
    const isDepositPurpose = ['refund', 'repayment'].includes(transaction.purpose);
    return {
        ...transaction,
        toPocketId: isTransfer ? transaction.toPocketId : null,
        proposedPocket: transaction.pocketId ? null : transaction.proposedPocket,
        proposedToPocket: isTransfer && !transaction.toPocketId ? transaction.proposedToPocket : null,
        purpose: isTransfer && isDepositPurpose ? 'general' : transaction.purpose,
    };
}

async function rematchPending(services, sql, previous, editedFields) {
    await refreshTransaction(services, sql, previous.id);
    await assignAlerts(services, sql, previous.id);
    const hasNewFigures = editedFields.includes('amountSatang') || editedFields.includes('occurredAt');
    if (hasNewFigures && previous.source === 'payday') {
        await checkPaydayCard(sql, previous.id);
    } else if (hasNewFigures) {
        await checkTypedEntry(services, sql, previous.id);
    } else if (editedFields.includes('direction')) {
        await checkReversedSlip(sql, previous.id);
        await matchDeposit(services, sql, previous.id);
    }
}

/** Applies the user's `values` to a transaction, and locks those that changed against later evidence. */
export async function editTransaction(services, sql, transactionId, values) {
    const payment = await loadPayment(sql, transactionId);
    const previous = payment.transaction;
    const edits = getChangedFields(previous, values);
    const editedFields = Object.keys(edits);
    const transaction = clearUnusedColumns({
        ...previous,
        ...edits,
        lockedFields: addLockedFields(previous, editedFields),
    });
    assertValidFields(transaction);
    if (previous.status !== 'pending') assertConfirmable(transaction, { now: services.clock.now() });

    const movesReviewedPayment = isReviewed(previous) && editedFields.some((field) => ROUTE_FIELDS.includes(field));
    if (movesReviewedPayment) {
        const { routeFields } = await applyPocketChanges(services, sql, { ...payment, transaction });
        Object.assign(transaction, routeFields);
    }
    await transactionsTable.update(sql, transactionId, getChangedFields(previous, transaction));
    await reopenPocketsWithBalance(sql, previous);

    if (movesReviewedPayment) await reassignPendingTransactions(services, sql);
    if (editedFields.includes('categoryId')) await learnCategory(sql, transaction);
    if (previous.status === 'pending') await rematchPending(services, sql, previous, editedFields);
}

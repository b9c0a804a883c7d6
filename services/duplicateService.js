import { loadPayment, selectPayment } from '../database/paymentQueries';
import {
    deleteQuestion,
    markAllDuplicatesDismissed,
    selectDuplicateEvidence,
    selectQuestions,
} from '../database/reviewQueries';
import { evidenceTable } from '../database/tables';
import { getCopyProof } from '../rules/duplicates/slipCopies';
import { orderForMerge } from '../rules/transactionMerging';
import { reassignPendingTransactions } from './accountService';
import { refreshTransaction } from './derivedFields';
import { createPayment } from './evidenceWrites';
import { removeTransaction } from './ledgerWrites';
import { mergeTransactions } from './mergeTransactions';
import { assignAlerts, matchDeposit } from './paymentMatching';
import { loadDuplicates } from './paymentViews';
import { removePurchaseFromTypedDebt } from './planPurchases';

/** `{ duplicates, hasMore }`: every discarded copy, dismissed or not, most recently imported first. */
export function listDuplicates(services, { limit }) {
    return services.database.read(async (sql) => {
        const rows = await selectDuplicateEvidence(sql, { limit: limit + 1, includesDismissed: true });
        return { duplicates: await loadDuplicates(sql, rows.slice(0, limit)), hasMore: rows.length > limit };
    });
}

/** A discarded copy with its `original`, or null once it has been restored. */
export function getDuplicatePair(services, evidenceId) {
    return services.database.read(async (sql) => {
        const row = await evidenceTable.findById(sql, evidenceId);
        if (!row?.duplicateReason) return null;
        const [duplicate] = await loadDuplicates(sql, [row]);
        return duplicate;
    });
}

export function dismissDuplicate(services, evidenceId) {
    return services.database.write((sql) => evidenceTable.update(sql, evidenceId, { isDismissed: true }));
}

export function dismissAllDuplicates(services) {
    return services.database.write(markAllDuplicatesDismissed);
}

function isCopyOf(first, second) {
    if (first.kind !== second.kind) return false;
    return first.kind === 'alert' ? first.alertText === second.alertText : getCopyProof(first, second) !== null;
}

/**
 * Moves a discarded copy, or a merged alert or receipt, to a new pending payment and sets its `isPinned`.
 * Resolves to its transaction id.
 */
export function markNotDuplicate(services, evidenceId) {
    return services.database.write(async (sql) => {
        const row = await evidenceTable.findById(sql, evidenceId);
        const payment = await selectPayment(sql, row.transactionId ?? row.deletedPaymentId);
        const draft = payment.drafts.find(({ id }) => id === evidenceId);
        const otherDrafts = payment.drafts.filter((other) => other !== draft);
        const originals = otherDrafts.filter((other) => !other.duplicateReason);
        if (originals.length === 0) return payment.id;

        const transactionId = await createPayment(services, sql, draft);
        await evidenceTable.update(sql, evidenceId, { isPinned: true });
        for (const copy of otherDrafts) {
            if (isCopyOf(copy, draft) && !originals.some((original) => original === copy || isCopyOf(copy, original))) {
                await evidenceTable.update(sql, copy.id, { transactionId, deletedPaymentId: null });
            }
        }
        if (!payment.isDeleted) {
            const releasesEnd = payment.transaction.direction === 'transfer' && !draft.duplicateReason;
            await refreshTransaction(services, sql, payment.id, { releasedSide: releasesEnd ? draft.ownSide : null });
        }
        await assignAlerts(services, sql, transactionId);
        await matchDeposit(services, sql, transactionId);
        return transactionId;
    });
}

/** Deletes the full-price purchase of a question about a plan. Its tombstone keeps it from being imported again. */
async function removePlanPurchase(services, sql, { transactionId, otherTransactionId, planId }) {
    const { transaction: purchase } = await loadPayment(sql, otherTransactionId ?? transactionId);
    await removePurchaseFromTypedDebt(sql, purchase, planId);
    await removeTransaction(services, sql, purchase.id, { isRestorable: true });
}

/** Deletes the question of `transactionId`, and merges its two payments when `isSame` is true. */
export function answerSamePayment(services, transactionId, isSame) {
    return services.database.write(async (sql) => {
        const [question] = await selectQuestions(sql, [transactionId]);
        if (!question) return;
        await deleteQuestion(sql, question);
        if (!isSame) {
            if (question.reason !== 'expectedSalary') await matchDeposit(services, sql, transactionId);
            return;
        }
        if (question.planId !== null) {
            await removePlanPurchase(services, sql, question);
            return;
        }
        const payments = [await loadPayment(sql, question.otherTransactionId), await loadPayment(sql, transactionId)];
        const [kept, removed] = orderForMerge(...payments);
        for (const draft of removed.drafts) {
            await evidenceTable.update(sql, draft.id, { isPinned: true });
        }
        await mergeTransactions(services, sql, { keptId: kept.id, removedId: removed.id });
        if (question.reason !== 'expectedSalary') await matchDeposit(services, sql, kept.id);
        if (question.reason === 'otherEnd') await reassignPendingTransactions(services, sql);
    });
}

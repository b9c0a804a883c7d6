import { IN_ID_LIST, selectPaymentsByQuery } from './paymentQueries';
import { evidenceTable, questionsTable, transactionsTable } from './tables';

const HAS_NO_QUESTION = 'NOT EXISTS (SELECT 1 FROM samePaymentQuestions WHERE transactionId = transactions.id)';
const IS_IMPORTED = "source IN ('slip', 'share', 'sms')";
// A slip paid from an account that no pocket is known to hold can be a customer's or a friend's.
const IS_PAYER_ASSUMED = `direction = 'out' AND source != 'sms' AND (pocketId IS NULL OR pocketId IN (
    SELECT id FROM pockets WHERE kind = 'bank' AND accountSuffix IS NULL
        AND id NOT IN (SELECT pocketId FROM pocketAliases WHERE type = 'account')
))`;

export function selectPendingSummary(sql) {
    return sql.getFirst(
        `SELECT COUNT(*) AS count, COALESCE(SUM(amountSatang), 0) AS totalSatang
         FROM transactions WHERE status = 'pending'`,
    );
}

export function selectPendingTransactions(sql) {
    return transactionsTable.select(sql, "WHERE status = 'pending'");
}

/** Newest first, after those that have no date yet. */
export function selectReviewPayments(sql, limit) {
    return selectPaymentsByQuery(
        sql,
        "SELECT id FROM transactions WHERE status = 'pending' ORDER BY occurredAt DESC NULLS FIRST, rowid DESC LIMIT ?",
        [limit],
    );
}

/** The imported cards that have no doubtful field, no assumed payer and nothing to fix, oldest first. */
export function selectFullyReadCards(sql, latestAt) {
    return sql.getAll(
        `SELECT id, direction, purpose, counterparty, amountSatang, occurredAt FROM transactions
         WHERE status = 'pending' AND occurredAt <= ? AND ${IS_IMPORTED} AND ${HAS_NO_QUESTION}
         AND amountSatang IS NOT NULL AND doubtfulFields = '[]' AND COALESCE(pocketId, proposedPocket) IS NOT NULL
         AND (direction != 'transfer' OR COALESCE(toPocketId, proposedToPocket) IS NOT NULL)
           AND NOT (${IS_PAYER_ASSUMED})
         ORDER BY occurredAt`,
        [latestAt],
    );
}

/** Resolves to the number of archived transactions. Those without an amount or with an open question stay pending. */
export async function archivePendingImports(sql, beforeAt) {
    const { changes } = await sql.run(
        `UPDATE transactions SET status = 'archived', isUnreviewed = 1
         WHERE status = 'pending' AND occurredAt < ? AND ${IS_IMPORTED} AND ${HAS_NO_QUESTION}
         AND amountSatang IS NOT NULL`,
        [beforeAt],
    );
    await sql.run('UPDATE evidence SET isDismissed = 1 WHERE duplicateReason IS NOT NULL AND occurredAt < ?', [
        beforeAt,
    ]);
    return changes;
}

export function selectQuestions(sql, transactionIds) {
    return questionsTable.select(sql, `WHERE transactionId ${IN_ID_LIST} ORDER BY +rowid`, [
        JSON.stringify(transactionIds),
    ]);
}

export async function hasOpenQuestion(sql, transactionId) {
    return (await selectQuestions(sql, [transactionId])).length > 0;
}

export async function deleteQuestion(sql, { transactionId, otherTransactionId = null, planId = null }) {
    await sql.run(
        'DELETE FROM samePaymentQuestions WHERE transactionId = ? AND +otherTransactionId IS ? AND +planId IS ?',
        [transactionId, otherTransactionId, planId],
    );
}

/** Puts "Same payment?" on the pending card `transactionId`, which cannot be confirmed until it is answered. */
export async function insertQuestion(sql, question) {
    await deleteQuestion(sql, question);
    await questionsTable.insert(sql, question);
}

export async function deleteQuestionsInvolving(sql, transactionId) {
    await sql.run('DELETE FROM samePaymentQuestions WHERE transactionId = ?1 OR otherTransactionId = ?1', [
        transactionId,
    ]);
}

/** Deletes the questions involving `transactionId` whose two transactions have different QR references. */
export async function deleteDisprovedQuestions(sql, transactionId) {
    const selectQrRef = (column) =>
        `(SELECT qrRef FROM transactions JOIN slips ON slips.id = slipId WHERE transactions.id = ${column})`;
    await sql.run(
        `DELETE FROM samePaymentQuestions WHERE (transactionId = ?1 OR otherTransactionId = ?1)
         AND ${selectQrRef('transactionId')} != ${selectQrRef('otherTransactionId')}`,
        [transactionId],
    );
}

/** Evidence rows of discarded copies, most recently imported first. */
export function selectDuplicateEvidence(sql, { limit, includesDismissed }) {
    return evidenceTable.select(
        sql,
        'WHERE duplicateReason IS NOT NULL AND isDismissed <= ? ORDER BY createdAt DESC LIMIT ?',
        [includesDismissed ? 1 : 0, limit],
    );
}

export async function markAllDuplicatesDismissed(sql) {
    await sql.run('UPDATE evidence SET isDismissed = 1 WHERE duplicateReason IS NOT NULL AND isDismissed = 0');
}

export function selectDeletedPayments(sql, limit) {
    return selectPaymentsByQuery(sql, 'SELECT id FROM deletedPayments ORDER BY rowid DESC LIMIT ?', [limit]);
}

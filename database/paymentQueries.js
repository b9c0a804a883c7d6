/**
 * A payment is `{ id, isDeleted, transaction, drafts }`: a transaction or its tombstone, with its evidence as drafts.
 */
import { AppError } from '../rules/AppError';
import { createAlertDraft, createSlipDraft } from '../rules/drafts';
import { LATE_RECORD_WINDOW_MS, MERGE_WINDOW_MS } from '../rules/duplicates/comparisons';
import { deletedPaymentsTable, evidenceTable, questionsTable, slipsTable, transactionsTable } from './tables';

/** Takes one JSON array parameter, so that the number of ids has no limit. */
export const IN_ID_LIST = 'IN (SELECT value FROM json_each(?1))';
const PAYMENT_ID = 'COALESCE(transactionId, deletedPaymentId) AS id';
const CONFIRMED_SPELLING_LIMIT = 5;
const UNDATED_CANDIDATE_LIMIT = 20;

/** The slips that `records` refer to by `slipId`. */
export function selectSlips(sql, records) {
    const slipIds = records.map((record) => record.slipId).filter(Boolean);
    return slipsTable.select(sql, `WHERE id ${IN_ID_LIST}`, [JSON.stringify(slipIds)]);
}

async function selectDrafts(sql, paymentIds) {
    const rows = await evidenceTable.select(
        sql,
        `WHERE transactionId ${IN_ID_LIST} OR deletedPaymentId ${IN_ID_LIST} ORDER BY +rowid`,
        [JSON.stringify(paymentIds)],
    );
    const slips = await selectSlips(sql, rows);
    const slipsById = new Map(slips.map((slip) => [slip.id, slip]));
    return rows.map((row) => {
        const slip = slipsById.get(row.slipId);
        return slip
            ? createSlipDraft(slip.parsed, { ...row, slip, imageHash: slip.imageHash })
            : createAlertDraft(row.parsedAlert, row);
    });
}

/** The payments with those ids, in the same order. An unknown id is skipped. */
export async function selectPayments(sql, paymentIds) {
    if (paymentIds.length === 0) return [];
    const params = [JSON.stringify(paymentIds)];
    const paymentsById = new Map();
    for (const transaction of await transactionsTable.select(sql, `WHERE id ${IN_ID_LIST}`, params)) {
        paymentsById.set(transaction.id, { id: transaction.id, isDeleted: false, transaction, drafts: [] });
    }
    for (const { snapshot, links, ...columns } of await deletedPaymentsTable.select(
        sql,
        `WHERE id ${IN_ID_LIST}`,
        params,
    )) {
        const transaction = { ...snapshot, ...columns };
        paymentsById.set(transaction.id, { id: transaction.id, isDeleted: true, transaction, links, drafts: [] });
    }
    for (const draft of await selectDrafts(sql, paymentIds)) {
        paymentsById.get(draft.transactionId ?? draft.deletedPaymentId).drafts.push(draft);
    }
    return paymentIds.map((id) => paymentsById.get(id)).filter(Boolean);
}

export async function selectPayment(sql, paymentId) {
    const [payment] = await selectPayments(sql, [paymentId]);
    return payment ?? null;
}

/** The payment of an existing transaction. Throws when an import or another screen has merged or deleted it. */
export async function loadPayment(sql, transactionId) {
    const payment = await selectPayment(sql, transactionId);
    if (payment === null || payment.isDeleted) {
        throw new AppError('ledger.errors.transactionMissing', `no transaction has id ${transactionId}`);
    }
    return payment;
}

/** `statement` selects payment ids as `id`. */
export async function selectPaymentsByQuery(sql, statement, params = []) {
    const rows = await sql.getAll(statement, params);
    return selectPayments(sql, [...new Set(rows.map((row) => row.id))]);
}

/** The payments that `draft` could duplicate or merge into. Each UNION branch reads one index range. */
export async function selectRelatedPayments(sql, draft) {
    const { imageHash = null, referenceKey = null, alertText = null, occurredAt, amountSatang, feeSatang } = draft;
    const payments = await selectPaymentsByQuery(
        sql,
        `SELECT ${PAYMENT_ID} FROM slips JOIN evidence ON slipId = slips.id WHERE imageHash = ?1
         UNION ALL SELECT ${PAYMENT_ID} FROM evidence WHERE referenceKey = ?2
         UNION ALL SELECT * FROM (
             SELECT transactionId FROM evidence WHERE alertText = ?3 AND +transactionId IS NOT NULL
             ORDER BY rowid DESC LIMIT 1)
         UNION ALL SELECT ${PAYMENT_ID} FROM evidence
             WHERE occurredAt BETWEEN ?4 - ${MERGE_WINDOW_MS} AND ?4 + ${MERGE_WINDOW_MS}
         UNION ALL SELECT id FROM transactions
             WHERE amountSatang IN (?5, ?5 + ?6)
             AND occurredAt BETWEEN ?4 - ${LATE_RECORD_WINDOW_MS} AND ?4 + ${LATE_RECORD_WINDOW_MS}
         UNION ALL SELECT id FROM transactions WHERE amountSatang = ?5 AND occurredAt IS NULL
         UNION ALL SELECT * FROM (
             SELECT id FROM transactions WHERE amountSatang = ?5 AND ?4 IS NULL
             ORDER BY occurredAt DESC LIMIT ${UNDATED_CANDIDATE_LIMIT})`,
        [imageHash, referenceKey, alertText, occurredAt, amountSatang, feeSatang],
    );
    const questions = await questionsTable.select(
        sql,
        `WHERE transactionId ${IN_ID_LIST} OR otherTransactionId ${IN_ID_LIST}`,
        [JSON.stringify(payments.map(({ id }) => id))],
    );
    const questionedIds = questions.flatMap((question) => [question.transactionId, question.otherTransactionId]);
    return payments.map((payment) => ({ ...payment, isQuestioned: questionedIds.includes(payment.id) }));
}

export function selectPendingPayments(sql) {
    return selectPaymentsByQuery(sql, "SELECT id FROM transactions WHERE status = 'pending'");
}

/** The reading of a fully read slip with that file hash, or null. */
export async function selectReadingByHash(sql, imageHash) {
    const [slip] = await slipsTable.select(sql, "WHERE imageHash = ? AND readState = 'read' LIMIT 1", [imageHash]);
    return slip?.parsed ?? null;
}

/** The reading of a fully read slip with that QR reference, or null. */
export async function selectReadingByReference(sql, { qrRef, referenceKey }) {
    const [slip] = await slipsTable.select(
        sql,
        "WHERE id IN (SELECT slipId FROM evidence WHERE referenceKey = ?) AND qrRef = ? AND readState = 'read' LIMIT 1",
        [referenceKey, qrRef],
    );
    return slip?.parsed ?? null;
}

/** `{ confirmedName, readName }` of the latest payments to that account which the user has reviewed. */
export function selectConfirmedSpellings(sql, payeeMask) {
    return sql.getAll(
        `SELECT counterparty AS confirmedName, parsed ->> 'recipientName' AS readName
         FROM evidence CROSS JOIN transactions ON transactions.id = transactionId
         CROSS JOIN slips ON slips.id = evidence.slipId
         WHERE payeeMask = ? AND status != 'pending' AND isUnreviewed = 0 AND direction = 'out' AND counterparty != ''
         ORDER BY evidence.occurredAt DESC LIMIT ${CONFIRMED_SPELLING_LIMIT}`,
        [payeeMask],
    );
}

/** Moves a stored alert, with its discarded copies, to another transaction. */
export async function moveAlert(sql, alert, transactionId) {
    await sql.run('UPDATE evidence SET transactionId = ? WHERE transactionId = ? AND alertText = ?', [
        transactionId,
        alert.transactionId,
        alert.alertText,
    ]);
}

export async function moveEvidenceToTombstone(sql, paymentId) {
    await sql.run(
        'UPDATE evidence SET transactionId = NULL, deletedPaymentId = ?1, isDismissed = 1 WHERE transactionId = ?1',
        [paymentId],
    );
}

export async function moveEvidenceFromTombstone(sql, paymentId) {
    await sql.run('UPDATE evidence SET transactionId = ?1, deletedPaymentId = NULL WHERE deletedPaymentId = ?1', [
        paymentId,
    ]);
}

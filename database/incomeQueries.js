import { incomeSourcesTable } from './tables';

/** Bounds the input of income detection, since a shop can have thousands of deposits. */
const DETECTION_ROW_LIMIT = 200;

const DEPOSITS = `
    SELECT transactions.id, pocketId, amountSatang, occurredAt, counterparty, note, status, slipId, isBusiness
    FROM transactions LEFT JOIN pockets ON pockets.id = pocketId
    WHERE direction = 'in' AND purpose = 'general' AND +amountSatang IS NOT NULL AND occurredAt IS NOT NULL`;
const REAL_DEPOSITS = `${DEPOSITS} AND source != 'payday'`;

const IS_UNLINKED = 'NOT EXISTS (SELECT 1 FROM expectedSalaries WHERE transactionId = transactions.id)';

export function selectIncomeSources(sql) {
    return incomeSourcesTable.select(sql, 'ORDER BY createdAt, rowid');
}

/** Null when the transaction is not a real deposit, or is already linked to a payday. */
export function selectUnlinkedDeposit(sql, transactionId) {
    return sql.getFirst(`${REAL_DEPOSITS} AND transactions.id = ? AND ${IS_UNLINKED}`, [transactionId]);
}

/** The newest and the largest deposits since `startAt`, newest first. Pending ones are included. */
export function selectDepositsForDetection(sql, startAt) {
    const selectTopRows = (column) =>
        `SELECT * FROM (${REAL_DEPOSITS} AND occurredAt >= ? ORDER BY ${column} DESC LIMIT ${DETECTION_ROW_LIMIT})`;
    return sql.getAll(
        `${selectTopRows('occurredAt')} UNION ${selectTopRows('+amountSatang')} ORDER BY occurredAt DESC`,
        [startAt, startAt],
    );
}

/** The deposits in the range that are not linked to a payday, largest first. A deleted salary's cards are included. */
export function selectUnlinkedDeposits(sql, { startAt, endAt }) {
    return sql.getAll(
        `${DEPOSITS} AND occurredAt BETWEEN ? AND ? AND ${IS_UNLINKED}
         ORDER BY +amountSatang DESC LIMIT ${DETECTION_ROW_LIMIT}`,
        [startAt, endAt],
    );
}

/**
 * The payday cards that no real deposit has replaced, pending or confirmed, oldest first. `id`, `incomeSourceId` and
 * `scheduledDate` are null for a card whose salary was deleted.
 */
export function selectPaydayCards(sql) {
    return sql.getAll(
        `SELECT expectedSalaries.id, incomeSourceId, scheduledDate, transactions.id AS transactionId,
                status, occurredAt, amountSatang, pocketId
         FROM transactions LEFT JOIN expectedSalaries ON transactions.id = expectedSalaries.transactionId
         WHERE source = 'payday' ORDER BY occurredAt`,
    );
}

/** The scheduled date of the last handled payday of one income source, or null. */
export async function selectLastHandledDate(sql, incomeSourceId) {
    const { scheduledDate } = await sql.getFirst(
        'SELECT MAX(scheduledDate) AS scheduledDate FROM expectedSalaries WHERE incomeSourceId = ?',
        [incomeSourceId],
    );
    return scheduledDate;
}

import { getRecord } from '../rules/lookups';
import { pocketsTable } from './tables';

// Must equal the condition of the two balance indexes, or SQLite will not use them.
const MOVES_BALANCE = "status != 'pending' AND isUnreviewed = 0";
const TOUCHES_POCKET = '?1 IN (pocketId, toPocketId)';

/** The net change of one pocket after an instant. Both arguments are SQL expressions. */
function toNetChangeExpression(pocketId, afterAt) {
    return `(SELECT COALESCE(SUM(IIF(direction = 'in', amountSatang, -amountSatang - feeSatang)), 0)
             FROM transactions INDEXED BY transactions_for_source_balance
             WHERE pocketId = ${pocketId} AND occurredAt > ${afterAt} AND ${MOVES_BALANCE})
          + (SELECT COALESCE(SUM(amountSatang), 0)
             FROM transactions INDEXED BY transactions_for_destination_balance
             WHERE toPocketId = ${pocketId} AND occurredAt > ${afterAt} AND ${MOVES_BALANCE})`;
}

const BALANCE_EXPRESSION = `openingBalanceSatang
    + ${toNetChangeExpression('pockets.id', `COALESCE(balanceAsOf, ${Number.MIN_SAFE_INTEGER})`)}`;

export function selectActivePockets(sql) {
    return pocketsTable.select(sql, 'WHERE isArchived = 0 ORDER BY createdAt, rowid');
}

/** The active pockets, each with its derived `balanceSatang`. */
export async function selectPocketBalances(sql) {
    const rows = await sql.getAll(
        `SELECT *, ${BALANCE_EXPRESSION} AS balanceSatang
         FROM pockets WHERE isArchived = 0 ORDER BY createdAt, rowid`,
    );
    return rows.map(pocketsTable.decodeRow);
}

/**
 * Unarchives `pocketId` and `toPocketId` if their balance is not zero, because totals exclude archived pockets.
 */
export async function reopenPocketsWithBalance(sql, { pocketId, toPocketId }) {
    await sql.run(
        `UPDATE pockets SET isArchived = 0 WHERE id IN (?, ?) AND isArchived = 1 AND ${BALANCE_EXPRESSION} != 0`,
        [pocketId, toPocketId],
    );
}

export async function selectNetChangeSatang(sql, pocketId, afterAt) {
    const row = await sql.getFirst(`SELECT ${toNetChangeExpression('?1', '?2')} AS satang`, [pocketId, afterAt]);
    return row.satang;
}

/** The time of the pocket's last transaction in the range, pending or not, or null. */
export async function selectLastTransactionAt(sql, pocketId, { startAt, endAt }) {
    const row = await sql.getFirst(
        `SELECT MAX(occurredAt) AS occurredAt FROM transactions WHERE occurredAt BETWEEN ?2 AND ?3 AND ${TOUCHES_POCKET}`,
        [pocketId, startAt, endAt],
    );
    return row.occurredAt;
}

/** `{ id, source, occurredAt }` of the pocket's pending transactions. */
export function selectPendingOfPocket(sql, pocketId) {
    return sql.getAll(
        `SELECT id, source, occurredAt FROM transactions WHERE status = 'pending' AND ${TOUCHES_POCKET}`,
        [pocketId],
    );
}

export async function hasTransactions(sql, pocketId) {
    return (
        (await sql.getFirst('SELECT 1 FROM transactions WHERE pocketId = ?1 OR toPocketId = ?1 LIMIT 1', [
            pocketId,
        ])) !== null
    );
}

/** The names of the bills, plans, allocations and income sources that `reassignPocketCommitments` would move. */
export async function selectPocketCommitmentNames(sql, pocketId) {
    const rows = await sql.getAll(
        `SELECT name FROM bills WHERE pocketId = ?1
         UNION ALL SELECT name FROM plans WHERE ?1 IN (pocketId, payingPocketId)
         UNION ALL SELECT name FROM allocations JOIN pockets ON pockets.id = toPocketId WHERE fromPocketId = ?1
         UNION ALL SELECT name FROM incomeSources WHERE pocketId = ?1`,
        [pocketId],
    );
    return rows.map((row) => row.name);
}

const REASSIGNED_COLUMNS = [
    ['bills', 'pocketId'],
    ['plans', 'pocketId'],
    ['plans', 'payingPocketId'],
    ['allocations', 'fromPocketId'],
    ['incomeSources', 'pocketId'],
];

/** Statements of the pocket and allocations into it are deleted, because they have no meaning for another pocket. */
export async function reassignPocketCommitments(sql, pocketId, replacementPocketId) {
    await sql.run('DELETE FROM bills WHERE cardPocketId = ?', [pocketId]);
    for (const [tableName, column] of REASSIGNED_COLUMNS) {
        await sql.run(`UPDATE ${tableName} SET ${column} = ? WHERE ${column} = ?`, [replacementPocketId, pocketId]);
    }
    await sql.run('DELETE FROM allocations WHERE toPocketId IN (?, fromPocketId)', [pocketId]);
}

export async function loadPocketBalance(sql, pocketId) {
    return getRecord(await selectPocketBalances(sql), pocketId);
}

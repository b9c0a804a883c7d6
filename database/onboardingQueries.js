import { slipsTable } from './tables';

/** The newest transactions that have a slip and a time, each with that `slip`. */
export async function selectRecentSlipPayments(sql, limit) {
    const rows = await sql.getAll(
        `SELECT slips.*, direction, amountSatang, occurredAt, counterparty, categoryId, pocketId
         FROM transactions JOIN slips ON slips.id = transactions.slipId
         WHERE occurredAt IS NOT NULL ORDER BY occurredAt DESC LIMIT ?`,
        [limit],
    );
    return rows.map(({ direction, amountSatang, occurredAt, counterparty, categoryId, pocketId, ...slipRow }) => ({
        direction,
        amountSatang,
        occurredAt,
        counterparty,
        categoryId,
        pocketId,
        slip: slipsTable.decodeRow(slipRow),
    }));
}

/** `{ olderCount, currentCount }`: the pending slips that can be archived as older than `startAt`, and the others. */
export function selectPendingSlipCounts(sql, startAt) {
    return sql.getFirst(
        `SELECT COUNT(*) FILTER (WHERE isOlder) AS olderCount, COUNT(*) FILTER (WHERE isOlder IS NOT TRUE) AS currentCount
         FROM (SELECT occurredAt < ? AND amountSatang IS NOT NULL AS isOlder
               FROM transactions WHERE status = 'pending' AND slipId IS NOT NULL)`,
        [startAt],
    );
}

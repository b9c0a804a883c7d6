export function selectPendingSummary(sql) {
    return sql.getFirst(
        `SELECT COUNT(*) AS count, COALESCE(SUM(amountSatang), 0) AS totalSatang
         FROM transactions WHERE status = 'pending'`,
    );
}

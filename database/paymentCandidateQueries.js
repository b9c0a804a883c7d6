/** A payment candidate is an expense or transfer, pending or counted, that no tick uses yet. */
const CANDIDATES = `
    SELECT id, direction, amountSatang, occurredAt, counterparty, pocketId, toPocketId, status,
           (SELECT json_extract(parsed, '$.senderName') FROM slips WHERE slips.id = slipId) AS senderName,
           EXISTS (SELECT 1 FROM rejectedMatches WHERE transactionId = transactions.id) AS isRejected
    FROM transactions
    WHERE direction != 'in' AND purpose = 'general' AND isUnreviewed = 0
      AND amountSatang IS NOT NULL AND occurredAt IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM ticks WHERE transactionId = transactions.id)
      AND NOT EXISTS (SELECT 1 FROM ticks WHERE chargeTransactionId = transactions.id)
      AND NOT EXISTS (SELECT 1 FROM plans WHERE proposedByTransactionId = transactions.id)`;

export function selectCandidate(sql, transactionId) {
    return sql.getFirst(`${CANDIDATES} AND id = ?`, [transactionId]);
}

/** The candidates from `startAt` on that are within the amount bounds or go to `toPocketId`. */
export function selectCandidatesWithinBounds(sql, { minSatang, maxSatang, startAt, toPocketId }) {
    return sql.getAll(
        `${CANDIDATES} AND occurredAt >= ?1 AND amountSatang BETWEEN ?2 AND ?3
         UNION ${CANDIDATES} AND occurredAt >= ?1 AND toPocketId = ?4`,
        [startAt, minSatang, maxSatang, toPocketId],
    );
}

export function selectCandidatesNearestInAmount(sql, { amountSatang, startAt, limit }) {
    return sql.getAll(`${CANDIDATES} AND occurredAt >= ? ORDER BY ABS(amountSatang - ?), occurredAt DESC LIMIT ?`, [
        startAt,
        amountSatang,
        limit,
    ]);
}

export function insertRejectedMatch(sql, transactionId) {
    return sql.run('INSERT INTO rejectedMatches (transactionId) VALUES (?)', [transactionId]);
}

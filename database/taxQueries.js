import { getDayEnd, getDayStart } from '../rules/dates';

const TAGGED_TRANSACTIONS = `
    FROM transactions INDEXED BY transactions_for_tax WHERE taxTag IS NOT NULL AND status != 'pending'`;

export function selectTaxSums(sql, { startDate, endDate }) {
    return sql.getAll(
        `SELECT taxTag, direction, SUM(amountSatang) AS amountSatang, COUNT(*) AS transactionCount
         ${TAGGED_TRANSACTIONS} AND occurredAt BETWEEN ? AND ? GROUP BY taxTag, direction`,
        [getDayStart(startDate), getDayEnd(endDate)],
    );
}

/** The instant of the oldest tagged transaction, or null. */
export async function selectFirstTaggedAt(sql) {
    const { firstTaggedAt } = await sql.getFirst(`SELECT MIN(occurredAt) AS firstTaggedAt ${TAGGED_TRANSACTIONS}`);
    return firstTaggedAt;
}

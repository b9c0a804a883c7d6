import { selectListedTransactions } from './searchQueries';

// A debt is derived from its deposits, so that editing or deleting one reopens it.
const SHARE_BALANCES = `(
    SELECT *, IIF(isClosed, 0, MAX(0, amountSatang - repaidSatang)) AS owedSatang FROM (
        SELECT splitShares.*, splitShares.rowid AS position, splits.title AS splitTitle,
            MIN(splits.createdAt, COALESCE(expense.occurredAt, splits.createdAt)) AS billPaidAt, (
            SELECT COALESCE(SUM(transactions.amountSatang), 0)
            FROM shareRepayments CROSS JOIN transactions ON transactions.id = shareRepayments.transactionId
            WHERE shareRepayments.shareId = splitShares.id AND transactions.direction = 'in'
        ) AS repaidSatang
        FROM splitShares JOIN splits ON splits.id = splitShares.splitId
        LEFT JOIN transactions AS expense ON expense.id = splits.expenseId
    )
) AS shares`;

export function selectShare(sql, shareId) {
    return sql.getFirst(`SELECT * FROM ${SHARE_BALANCES} WHERE id = ?`, [shareId]);
}

export function selectSharesOfSplit(sql, splitId) {
    return sql.getAll(
        `SELECT shares.*, EXISTS (
            SELECT 1 FROM shareRepayments CROSS JOIN transactions ON transactions.id = shareRepayments.transactionId
            WHERE shareRepayments.shareId = shares.id AND transactions.status = 'pending'
         ) AS hasPendingDeposit
         FROM ${SHARE_BALANCES} WHERE splitId = ? ORDER BY position`,
        [splitId],
    );
}

/** The unsettled shares, oldest first, each with its split's title and the friend's remembered bank names. */
export async function selectOpenShares(sql) {
    const rows = await sql.getAll(
        `SELECT shares.*, (
            SELECT json_group_array(senderName) FROM friendAliases WHERE friendAliases.friendName = shares.friendName
         ) AS aliases
         FROM ${SHARE_BALANCES} WHERE owedSatang > 0 ORDER BY position`,
    );
    return rows.map((row) => ({ ...row, aliases: JSON.parse(row.aliases) }));
}

export function selectShareRepaidBy(sql, transactionId) {
    return sql.getFirst(
        `SELECT splitShares.* FROM shareRepayments JOIN splitShares ON splitShares.id = shareRepayments.shareId
         WHERE shareRepayments.transactionId = ?`,
        [transactionId],
    );
}

/** Every split with its debt totals: the open ones first, then the newest. */
export function selectSplitSummaries(sql) {
    return sql.getAll(
        `SELECT splits.*, COUNT(*) AS shareCount, SUM(shares.owedSatang = 0) AS settledCount,
                SUM(shares.owedSatang) AS owedSatang
         FROM splits JOIN ${SHARE_BALANCES} ON shares.splitId = splits.id
         GROUP BY splits.id ORDER BY SUM(shares.owedSatang) = 0, splits.createdAt DESC, splits.rowid DESC`,
    );
}

export async function selectRecentFriendNames(sql, limit) {
    const rows = await sql.getAll(
        'SELECT friendName FROM splitShares GROUP BY friendName COLLATE NOCASE ORDER BY MAX(rowid) DESC LIMIT ?',
        [limit],
    );
    return rows.map((row) => row.friendName);
}

/**
 * The newest transactions since `sinceAt` that belong to no split. A null `direction` or `amountSatang` matches any.
 */
export function selectUnlinkedTransactions(sql, { sinceAt, direction = null, amountSatang = null, limit }) {
    return selectListedTransactions(
        sql,
        `WHERE transactions.occurredAt >= ? AND transactions.direction = COALESCE(?, transactions.direction)
            AND transactions.amountSatang = COALESCE(?, transactions.amountSatang)
            AND transactions.source != 'payday' AND transactions.purpose != 'adjustment'
            AND NOT EXISTS (SELECT 1 FROM splits WHERE expenseId = transactions.id)
            AND NOT EXISTS (SELECT 1 FROM shareRepayments WHERE shareRepayments.transactionId = transactions.id)
         ORDER BY transactions.occurredAt DESC LIMIT ?`,
        [sinceAt, direction, amountSatang, limit],
    );
}

/** `hasEvidence` is 1 when a slip or bank alert proves the deposit. */
export function selectRepayments(sql, shareId) {
    return sql.getAll(
        `SELECT shareRepayments.*, transactions.counterparty AS senderName,
                EXISTS (SELECT 1 FROM evidence WHERE evidence.transactionId = transactions.id) AS hasEvidence
         FROM shareRepayments JOIN transactions ON transactions.id = shareRepayments.transactionId
         WHERE shareId = ?`,
        [shareId],
    );
}

export async function deleteRepayments(sql, shareId) {
    await sql.run('DELETE FROM shareRepayments WHERE shareId = ?', [shareId]);
}

export async function insertFriendAlias(sql, { friendName, senderName }) {
    await sql.run('INSERT OR IGNORE INTO friendAliases (friendName, senderName) VALUES (?, ?)', [
        friendName,
        senderName,
    ]);
}

export async function deleteFriendAlias(sql, { friendName, senderName }) {
    await sql.run('DELETE FROM friendAliases WHERE friendName = ? AND senderName = ?', [friendName, senderName]);
}

export function selectSplitByExpense(sql, expenseId) {
    return sql.getFirst('SELECT * FROM splits WHERE expenseId = ?', [expenseId]);
}

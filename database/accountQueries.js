import { pocketAliasesTable, pocketsTable } from './tables';

/** All pockets, archived ones included, oldest first, each with its `aliases`. */
export async function selectPocketsWithAliases(sql) {
    const pockets = await pocketsTable.select(sql, 'ORDER BY createdAt, rowid');
    const aliases = await pocketAliasesTable.select(sql);
    return pockets.map((pocket) => ({ ...pocket, aliases: aliases.filter((alias) => alias.pocketId === pocket.id) }));
}

export function selectPromptPayLink(sql) {
    return sql.getFirst('SELECT mask AS promptPayId, pocketId FROM pocketAliases WHERE isPromptPayId = 1');
}

export async function deletePromptPayLink(sql) {
    await sql.run('DELETE FROM pocketAliases WHERE isPromptPayId = 1');
}

/** Replaces `pocketId` with `proposedPocket` in the pending transactions that refer to it. */
export async function replacePendingPocket(sql, pocketId, proposedPocket) {
    const params = [JSON.stringify(proposedPocket), pocketId];
    await sql.run(
        "UPDATE transactions SET pocketId = NULL, proposedPocket = ? WHERE pocketId = ? AND status = 'pending'",
        params,
    );
    await sql.run(
        "UPDATE transactions SET toPocketId = NULL, proposedToPocket = ? WHERE toPocketId = ? AND status = 'pending'",
        params,
    );
}

export async function hasCountedTransactions(sql, pocketId) {
    const row = await sql.getFirst(
        "SELECT 1 FROM transactions WHERE (pocketId = ?1 OR toPocketId = ?1) AND status != 'pending' LIMIT 1",
        [pocketId],
    );
    return row !== null;
}

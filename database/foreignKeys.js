import { quoteIdentifier } from './defineTable';

/** Every column that refers to `parentTableName`, read from the schema so that no new table can be forgotten. */
async function selectReferringColumns(sql, parentTableName) {
    const rows = await sql.getAll(
        `SELECT tables.name AS tableName, foreignKeys."from" AS columnName
         FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS foreignKeys
         WHERE tables.type = 'table' AND foreignKeys."table" = ?`,
        [parentTableName],
    );
    return rows.map((row) => ({ table: quoteIdentifier(row.tableName), column: quoteIdentifier(row.columnName) }));
}

/** A link that `toId` already has under a unique key is not repeated: it stays behind, to be deleted with `fromId`. */
export async function repointReferences(sql, parentTableName, { fromId, toId }) {
    for (const { table, column } of await selectReferringColumns(sql, parentTableName)) {
        await sql.run(`UPDATE OR IGNORE ${table} SET ${column} = ? WHERE ${column} = ?`, [toId, fromId]);
    }
}

export async function hasReferences(sql, parentTableName, id) {
    for (const { table, column } of await selectReferringColumns(sql, parentTableName)) {
        if (await sql.getFirst(`SELECT 1 FROM ${table} WHERE ${column} = ? LIMIT 1`, [id])) return true;
    }
    return false;
}

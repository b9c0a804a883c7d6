/** Operations on every reference to a row. Foreign keys come from the schema, so new tables need no change here. */
import { createPlaceholders, quoteIdentifier } from './defineTable';

async function selectForeignKeys(sql) {
    const rows = await sql.getAll(
        `SELECT tables.name AS tableName, keys."from" AS columnName, keys."table" AS parentTableName,
             keys.on_delete AS onDelete
         FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS keys
         WHERE tables.type = 'table'`,
    );
    return rows.map((row) => ({
        ...row,
        table: quoteIdentifier(row.tableName),
        column: quoteIdentifier(row.columnName),
    }));
}

async function selectReferringColumns(sql, parentTableName) {
    return (await selectForeignKeys(sql)).filter((foreignKey) => foreignKey.parentTableName === parentTableName);
}

/** A row whose update would violate a unique key keeps `fromId`, and is deleted with that parent row. */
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

/** The rows that deleting `id` would delete or unlink, as the JSON values that restoreLinks takes. */
export async function selectLinks(sql, parentTableName, id) {
    const links = [];
    for (const { table, column, tableName, columnName, onDelete } of await selectReferringColumns(
        sql,
        parentTableName,
    )) {
        if (onDelete === 'CASCADE' || onDelete === 'SET NULL') {
            const rows = await sql.getAll(`SELECT * FROM ${table} WHERE ${column} = ?`, [id]);
            links.push(...rows.map((row) => ({ tableName, columnName, onDelete, row })));
        }
    }
    return links;
}

/** A link that makes restoreLinks insert `row` again, for a row that the caller deletes itself. */
export function createDeletedRowLink(tableName, row) {
    return { tableName, columnName: 'id', onDelete: 'CASCADE', row };
}

async function hasAllParents(sql, { tableName, row }) {
    const foreignKeys = (await selectForeignKeys(sql)).filter(
        (foreignKey) => foreignKey.tableName === tableName && row[foreignKey.columnName] !== null,
    );
    for (const { parentTableName, columnName } of foreignKeys) {
        const statement = `SELECT 1 FROM ${quoteIdentifier(parentTableName)} WHERE id = ?`;
        if ((await sql.getFirst(statement, [row[columnName]])) === null) return false;
    }
    return true;
}

/** Skips a row whose other parent was deleted, or whose column was set again, after selectLinks. */
export async function restoreLinks(sql, links) {
    for (const link of links) {
        const { row, columnName } = link;
        const [table, column] = [link.tableName, columnName].map(quoteIdentifier);
        if (link.onDelete === 'SET NULL') {
            await sql.run(`UPDATE ${table} SET ${column} = ? WHERE id = ? AND ${column} IS NULL`, [
                row[columnName],
                row.id,
            ]);
        } else if (await hasAllParents(sql, link)) {
            const columns = Object.keys(row).map(quoteIdentifier);
            await sql.run(
                `INSERT OR IGNORE INTO ${table} (${columns.join(', ')}) VALUES (${createPlaceholders(columns)})`,
                Object.values(row),
            );
        }
    }
}

/**
 * Single-row operations on one table. Column names equal property names; the listed columns are converted between
 * SQLite's integers and text and JavaScript's booleans and JSON values. Properties set to undefined are skipped.
 */
export function defineTable(tableName, { booleanColumns = [], jsonColumns = [] } = {}) {
    function encodeValue(column, value) {
        if (value === null) return null;
        if (booleanColumns.includes(column)) return value ? 1 : 0;
        if (jsonColumns.includes(column)) return JSON.stringify(value);
        return value;
    }

    function encodeRecord(record) {
        const columns = Object.keys(record).filter((column) => record[column] !== undefined);
        return {
            quotedColumns: columns.map(quoteIdentifier),
            values: columns.map((column) => encodeValue(column, record[column])),
        };
    }

    function decodeRow(row) {
        const record = { ...row };
        for (const column of booleanColumns) {
            if (row[column] != null) record[column] = row[column] === 1;
        }
        for (const column of jsonColumns) {
            if (row[column] != null) record[column] = JSON.parse(row[column]);
        }
        return record;
    }

    /** `clauses` is the SQL after the table name, such as "WHERE pocketId = ? ORDER BY dueDay". */
    async function select(sql, clauses = '', params = []) {
        const rows = await sql.getAll(`SELECT * FROM ${tableName} ${clauses}`, params);
        return rows.map(decodeRow);
    }

    async function findById(sql, id) {
        const [record] = await select(sql, 'WHERE id = ?', [id]);
        return record ?? null;
    }

    async function insert(sql, record) {
        const { quotedColumns, values } = encodeRecord(record);
        await sql.run(
            `INSERT INTO ${tableName} (${quotedColumns.join(', ')}) VALUES (${createPlaceholders(values)})`,
            values,
        );
    }

    async function update(sql, id, changes) {
        const { quotedColumns, values } = encodeRecord(changes);
        if (values.length > 0) {
            const assignments = quotedColumns.map((column) => `${column} = ?`).join(', ');
            await sql.run(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [...values, id]);
        }
    }

    async function remove(sql, id) {
        await sql.run(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
    }

    return { select, findById, insert, update, remove, decodeRow };
}

export function quoteIdentifier(identifier) {
    return `"${identifier.replaceAll('"', '""')}"`;
}

export function createPlaceholders(values) {
    return values.map(() => '?').join(', ');
}

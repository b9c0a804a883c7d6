/**
 * Copies the whole database out and back in. Tables come from the schema, so a new table needs no change here.
 * A chunk is `{ tableName, columnNames, rowCount, bytes }`, where `bytes` is a UTF-8 JSON array of row arrays.
 * SQLite writes and parses that JSON itself, off the JavaScript thread.
 */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../rules/AppError';
import { scaleProgress } from '../utils/progress';
import { createPlaceholders, quoteIdentifier } from './defineTable';
import { applyMigrations, MIGRATIONS } from './migrations';

const CHUNK_ROW_COUNT = 250;

function selectSchemaObjects(sql, types) {
    return sql.getAll(
        `SELECT type, name, sql AS definition FROM sqlite_schema
         WHERE type IN (${createPlaceholders(types)}) AND name NOT GLOB 'sqlite_*' ORDER BY rowid`,
        types,
    );
}

/** Rows are copied in `keyNames` order, which preserves the insertion order that lists rely on. */
async function describeTable(sql, tableName) {
    const columns = await sql.getAll('SELECT name, pk AS keyPosition FROM pragma_table_info(?)', [tableName]);
    const { isWithoutRowId } = await sql.getFirst('SELECT wr AS isWithoutRowId FROM pragma_table_list(?)', [tableName]);
    const keyColumns = columns
        .filter((column) => column.keyPosition > 0)
        .sort((first, second) => first.keyPosition - second.keyPosition);
    return {
        tableName,
        columnNames: columns.map((column) => column.name),
        keyNames: isWithoutRowId ? keyColumns.map((column) => column.name) : ['rowid'],
    };
}

/** Returns `{ rowCount, json, lastKeyJson }` for the rows after `previousKey`, or from the start when it is null. */
function selectRowsAfter(sql, { tableName, columnNames, keyNames }, previousKey) {
    const keyList = keyNames.map(quoteIdentifier).join(', ');
    const descendingKeyList = keyNames.map((name) => `${quoteIdentifier(name)} DESC`).join(', ');
    const selectedList = [...new Set([...keyNames, ...columnNames])].map(quoteIdentifier).join(', ');
    return sql.getFirst(
        `WITH chunkRows (${selectedList}) AS (
            SELECT ${selectedList} FROM ${quoteIdentifier(tableName)}
            ${previousKey ? `WHERE (${keyList}) > (${createPlaceholders(previousKey)})` : ''}
            ORDER BY ${keyList} LIMIT ${CHUNK_ROW_COUNT}
         )
         SELECT COUNT(*) AS rowCount,
                json_group_array(json_array(${columnNames.map(quoteIdentifier).join(', ')})) AS json,
                (SELECT json_array(${keyList}) FROM chunkRows ORDER BY ${descendingKeyList} LIMIT 1) AS lastKeyJson
         FROM chunkRows`,
        previousKey ?? [],
    );
}

async function countAllRows(sql, tables) {
    const counts = tables.map(({ name }) => `(SELECT COUNT(*) FROM ${quoteIdentifier(name)})`);
    const { rowCount } = await sql.getFirst(`SELECT ${counts.join(' + ')} AS rowCount`);
    return rowCount;
}

/** Resolves to the chunks of every table. Run it in one task, so that the chunks are consistent with each other. */
export async function selectSnapshot(sql, onProgress) {
    const tables = await selectSchemaObjects(sql, ['table']);
    const totalRowCount = await countAllRows(sql, tables);
    const chunks = [];
    let copiedRowCount = 0;
    for (const { name: tableName } of tables) {
        const table = await describeTable(sql, tableName);
        let rows = await selectRowsAfter(sql, table, null);
        while (rows.rowCount > 0) {
            chunks.push({
                tableName,
                columnNames: table.columnNames,
                rowCount: rows.rowCount,
                bytes: utf8ToBytes(rows.json),
            });
            copiedRowCount += rows.rowCount;
            onProgress(copiedRowCount / totalRowCount);
            rows = await selectRowsAfter(sql, table, JSON.parse(rows.lastKeyJson));
        }
    }
    return chunks;
}

async function runSteps(items, runStep, onProgress) {
    for (const [index, item] of items.entries()) {
        await runStep(item);
        onProgress((index + 1) / items.length);
    }
}

function toDropStatement({ type, name }) {
    return `DROP ${type} ${quoteIdentifier(name)};`;
}

/** Creates the tables of `schemaVersion` without rows, indexes or triggers, and returns the last two. */
async function createBareTables(sql, schemaVersion) {
    await sql.exec(MIGRATIONS.slice(0, schemaVersion).join('\n'));
    await sql.exec(`PRAGMA user_version = ${schemaVersion}`);
    const indexesAndTriggers = await selectSchemaObjects(sql, ['index', 'trigger']);
    await sql.exec(indexesAndTriggers.map(toDropStatement).join('\n'));
    const tables = await selectSchemaObjects(sql, ['table']);
    await sql.exec(tables.map(({ name }) => `DELETE FROM ${quoteIdentifier(name)};`).join('\n'));
    return indexesAndTriggers;
}

/** Without MATERIALIZED, json_each would render a row's JSON again for each of its columns. */
function insertChunk(sql, { tableName, columnNames, bytes }) {
    return sql.run(
        `WITH chunkRows (value) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(CAST(? AS TEXT)))
         INSERT INTO ${quoteIdentifier(tableName)} (${columnNames.map(quoteIdentifier).join(', ')})
         SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM chunkRows`,
        [bytes],
    );
}

/**
 * Replaces the database with `chunks` in the schema of `schemaVersion`, then migrates it to the current version.
 * Run it through `database.rebuild`.
 */
export async function replaceWithSnapshot(sql, { schemaVersion, chunks }, onProgress) {
    const currentTables = await selectSchemaObjects(sql, ['table', 'view']);
    await runSteps(currentTables, (table) => sql.exec(toDropStatement(table)), scaleProgress(onProgress, 0, 0.2));
    // A trigger would add rows that the chunks already hold, and an index is built faster after its rows.
    const indexesAndTriggers = await createBareTables(sql, schemaVersion);
    await runSteps(chunks, (chunk) => insertChunk(sql, chunk), scaleProgress(onProgress, 0.2, 0.7));
    await runSteps(indexesAndTriggers, ({ definition }) => sql.exec(definition), scaleProgress(onProgress, 0.7, 0.95));
    await applyMigrations(sql);
    const violation = await sql.getFirst('PRAGMA foreign_key_check');
    if (violation) {
        throw new AppError('backup.errors.altered', `A row of ${violation.table} refers to a missing row`);
    }
}

import { getDayEnd, getDayStart } from '../rules/dates';
import { parseSearchTerms } from '../rules/search';
import { pocketsTable, transactionsTable } from './tables';

/** A condition is `{ clause, params }`. */
function joinConditions(conditions, operator) {
    return {
        clause: `(${conditions.map(({ clause }) => clause).join(` ${operator} `)})`,
        params: conditions.flatMap(({ params }) => params),
    };
}

/** LIKE ignores the case of Latin letters. Thai has no case, and instr finds it faster. */
function createSpellingCondition(spelling) {
    if (!/[a-z]/i.test(spelling)) {
        return { clause: 'instr(counterparty, ?) OR instr(note, ?)', params: [spelling, spelling] };
    }
    const pattern = `%${spelling.replace(/[\\%_]/g, '\\$&')}%`;
    return { clause: "counterparty LIKE ? ESCAPE '\\' OR note LIKE ? ESCAPE '\\'", params: [pattern, pattern] };
}

function createTermCondition({ spellings, amountSatang }) {
    const alternatives = spellings.map(createSpellingCondition);
    if (amountSatang !== null) {
        alternatives.push({ clause: 'amountSatang = ?', params: [amountSatang] });
    }
    return joinConditions(alternatives, 'OR');
}

/** INDEXED BY keeps the planner from choosing a narrower index, which would read and sort every row of a pocket. */
function createMatchSource({ text, startDate, endDate, pocketId, categoryId, taxTag }, cursor) {
    const conditions = [
        { clause: "status != 'pending'", params: [] },
        cursor && { clause: '(occurredAt, rowid) < (?, ?)', params: [cursor.occurredAt, cursor.rowId] },
        startDate && { clause: 'occurredAt >= ?', params: [getDayStart(startDate)] },
        endDate && !cursor && { clause: 'occurredAt <= ?', params: [getDayEnd(endDate)] },
        categoryId && { clause: 'categoryId = ?', params: [categoryId] },
        taxTag && { clause: 'taxTag = ?', params: [taxTag] },
        pocketId && { clause: '? IN (pocketId, toPocketId)', params: [pocketId] },
        ...parseSearchTerms(text ?? '').map(createTermCondition),
    ];
    const { clause, params } = joinConditions(conditions.filter(Boolean), 'AND');
    return { clause: `FROM transactions INDEXED BY transactions_for_search WHERE ${clause}`, params };
}

/** Transactions with the names that lists and exports show. `clauses` follows the joins. */
export async function selectListedTransactions(sql, clauses, params) {
    const rows = await sql.getAll(
        `SELECT transactions.*, transactions.rowid AS rowId, pockets.name AS pocketName, toPockets.name AS toPocketName,
                categories.name AS categoryName, categories.icon AS categoryIcon, slips.qrRef
         FROM transactions
         LEFT JOIN categories ON categories.id = transactions.categoryId
         LEFT JOIN pockets ON pockets.id = transactions.pocketId
         LEFT JOIN pockets AS toPockets ON toPockets.id = transactions.toPocketId
         LEFT JOIN slips ON slips.id = transactions.slipId
         ${clauses}`,
        params,
    );
    return rows.map(transactionsTable.decodeRow);
}

/** The newest `limit` matches. `cursor` is the last row of the previous page. */
export function selectMatchingTransactions(sql, filters, { limit, cursor }) {
    const { clause, params } = createMatchSource(filters, cursor);
    return selectListedTransactions(
        sql,
        `WHERE transactions.rowid IN (SELECT rowid ${clause} ORDER BY occurredAt DESC, rowid DESC LIMIT ?)
         ORDER BY transactions.occurredAt DESC, transactions.rowid DESC`,
        [...params, limit],
    );
}

export async function countMatchingTransactions(sql, filters) {
    const { clause, params } = createMatchSource(filters);
    const { matchCount } = await sql.getFirst(`SELECT COUNT(*) AS matchCount ${clause}`, params);
    return matchCount;
}

export function selectSearchablePockets(sql) {
    return pocketsTable.select(sql, 'ORDER BY isArchived, createdAt, rowid');
}

import { categoriesTable } from './tables';

export function selectCategories(sql) {
    return categoriesTable.select(sql, 'ORDER BY rowid');
}

export async function selectLearnedCategoryId(sql, counterpartyKey) {
    const row = await sql.getFirst('SELECT categoryId FROM learnedCategories WHERE counterpartyKey = ?', [
        counterpartyKey,
    ]);
    return row?.categoryId ?? null;
}

export async function upsertLearnedCategory(sql, counterpartyKey, categoryId) {
    await sql.run('INSERT OR REPLACE INTO learnedCategories (counterpartyKey, categoryId) VALUES (?, ?)', [
        counterpartyKey,
        categoryId,
    ]);
}

import { selectCategories, selectLearnedCategoryId, upsertLearnedCategory } from '../database/categoryQueries';
import { selectPendingTransactions } from '../database/reviewQueries';
import { transactionsTable } from '../database/tables';
import { getCounterpartyKey, suggestCategory } from '../rules/categories';

export function listCategories(services) {
    return services.database.read(selectCategories);
}

/** The stored category of the counterparty, or else one inferred from keywords and `slipKind`. */
export async function getSuggestedCategoryId(sql, transaction, slipKind) {
    const counterpartyKey = getCounterpartyKey(transaction);
    const learnedCategoryId = counterpartyKey && (await selectLearnedCategoryId(sql, counterpartyKey));
    return learnedCategoryId ?? suggestCategory(transaction, slipKind);
}

/** Stores the transaction's category for its counterparty, and applies it to that party's pending transactions. */
export async function learnCategory(sql, transaction) {
    const counterpartyKey = getCounterpartyKey(transaction);
    if (counterpartyKey === null) return;
    await upsertLearnedCategory(sql, counterpartyKey, transaction.categoryId);
    for (const pending of await selectPendingTransactions(sql)) {
        if (getCounterpartyKey(pending) === counterpartyKey && !pending.lockedFields.includes('categoryId')) {
            await transactionsTable.update(sql, pending.id, { categoryId: transaction.categoryId });
        }
    }
}

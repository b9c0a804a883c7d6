import { selectCategories, selectLearnedCategoryId, upsertLearnedCategory } from '../database/categoryQueries';
import { selectPendingTransactions } from '../database/reviewQueries';
import { transactionsTable } from '../database/tables';
import { getCounterpartyKey, suggestCategory } from '../rules/categories';

export function listCategories(services) {
    return services.database.read(selectCategories);
}

/** What the user taught for this counterparty, or else a guess from keywords and the kind of slip. */
export async function getSuggestedCategoryId(sql, transaction, slipKind) {
    const counterpartyKey = getCounterpartyKey(transaction);
    const learnedCategoryId = counterpartyKey && (await selectLearnedCategoryId(sql, counterpartyKey));
    return learnedCategoryId ?? suggestCategory(transaction, slipKind);
}

/** Remembers a corrected category for the transaction's counterparty, and applies it to that party's waiting cards. */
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

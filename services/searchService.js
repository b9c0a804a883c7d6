import { selectMatchingTransactions, selectSearchablePockets } from '../database/searchQueries';

/**
 * Returns `{ transactions, hasMore }`: the newest `limit` confirmed or archived transactions that match `filters`,
 * which is `{ text, startDate, endDate, pocketId, categoryId, taxTag }` with every member optional.
 */
export async function searchTransactions(services, filters, { limit }) {
    const rows = await services.database.read((sql) => selectMatchingTransactions(sql, filters, { limit: limit + 1 }));
    return { transactions: rows.slice(0, limit), hasMore: rows.length > limit };
}

/** Includes archived pockets, because their transactions remain in History. */
export function listSearchablePockets(services) {
    return services.database.read(selectSearchablePockets);
}

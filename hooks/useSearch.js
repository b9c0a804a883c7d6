import { useState } from 'react';
import { searchTransactions } from '../services/searchService';
import { useQuery } from './useQuery';

const PAGE_ROW_COUNT = 40;

/** The filters and paged results of History. A new `requestedFilters` object replaces whatever the user had set. */
export function useSearch(requestedFilters) {
    const createSearch = (filters) => ({ requestedFilters, filters: filters ?? {}, limit: PAGE_ROW_COUNT });
    const [search, setSearch] = useState(() => createSearch(requestedFilters));
    if (search.requestedFilters !== requestedFilters) {
        setSearch(createSearch(requestedFilters));
    }
    const { filters, limit } = search;
    const query = useQuery(searchTransactions, filters, { limit });

    function loadMore() {
        if (query.data?.hasMore && query.data.transactions.length === limit) {
            // Each page reloads the earlier ones, and doubling keeps the total work proportional to the rows shown.
            setSearch({ ...search, limit: limit * 2 });
        }
    }

    return {
        query,
        loadMore,
        filters,
        hasFilters: Object.values(filters).some(Boolean),
        updateFilters: (changes) => setSearch((current) => createSearch({ ...current.filters, ...changes })),
        clearFilters: () => setSearch(createSearch({})),
    };
}

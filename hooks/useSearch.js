import { useState } from 'react';
import { searchTransactions } from '../services/searchService';
import { usePagedQuery } from './usePagedQuery';

/** The filters and paged results of History. A new `requestedFilters` object replaces whatever the user had set. */
export function useSearch(requestedFilters) {
    const [filters, setFilters] = useState(requestedFilters ?? {});
    const [appliedRequest, setAppliedRequest] = useState(requestedFilters);
    if (appliedRequest !== requestedFilters) {
        setAppliedRequest(requestedFilters);
        setFilters(requestedFilters ?? {});
    }
    const query = usePagedQuery(searchTransactions, filters);

    return {
        query,
        filters,
        hasFilters: Object.values(filters).some(Boolean),
        updateFilters: (changes) => setFilters((currentFilters) => ({ ...currentFilters, ...changes })),
        clearFilters: () => setFilters({}),
    };
}

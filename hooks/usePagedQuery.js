import { useState } from 'react';
import { useQuery } from './useQuery';

const PAGE_SIZE = 30;

/** useQuery for a `loadPage(services, { limit })` that resolves to `{ hasMore, … }`, with a `loadMore` function. */
export function usePagedQuery(loadPage) {
    const [limit, setLimit] = useState(PAGE_SIZE);
    const query = useQuery(loadPage, { limit });

    function loadMore() {
        if (query.data?.hasMore) setLimit(limit + PAGE_SIZE);
    }

    return { ...query, loadMore };
}

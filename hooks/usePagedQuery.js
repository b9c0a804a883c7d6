import { useState } from 'react';
import { useQuery } from './useQuery';

const PAGE_SIZE = 30;

/** useQuery for a `loadPage(services, { limit })` that resolves to `{ hasMore, … }`, with a `loadMore` function. */
export function usePagedQuery(loadPage) {
    const [{ limit, previousData }, setRequest] = useState({ limit: PAGE_SIZE, previousData: null });
    const query = useQuery(loadPage, { limit });

    // A list calls this again at each render near its end, and each new limit would cancel the running load.
    function loadMore() {
        if (query.data?.hasMore && query.data !== previousData) {
            setRequest({ limit: limit + PAGE_SIZE, previousData: query.data });
        }
    }

    return { ...query, loadMore };
}

import { useState } from 'react';
import { useQuery } from './useQuery';

const INITIAL_LIMIT = 30;

/**
 * useQuery for a `loadPage(services, ...args, { limit })` that resolves to `{ hasMore, … }`, plus `loadMore()`.
 * A change of `args` resets the limit.
 */
export function usePagedQuery(loadPage, ...args) {
    const serializedArgs = JSON.stringify(args);
    // `staleData` is the result that was on screen when the request was made.
    const [request, setRequest] = useState({ serializedArgs, limit: INITIAL_LIMIT, staleData: null });
    const query = useQuery(loadPage, ...args, { limit: request.limit });
    if (request.serializedArgs !== serializedArgs) {
        setRequest({ serializedArgs, limit: INITIAL_LIMIT, staleData: query.data });
    }

    // A list calls this again at each render near its end, and each new limit would cancel the running load.
    function loadMore() {
        if (query.data?.hasMore && query.data !== request.staleData) {
            // Each load repeats the earlier rows, and doubling keeps the total work proportional to the rows shown.
            setRequest({ serializedArgs, limit: request.limit * 2, staleData: query.data });
        }
    }

    return { ...query, loadMore };
}

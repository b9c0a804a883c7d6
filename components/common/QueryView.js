import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders the loading and error states of a useQuery result, and `children(data)` once it has data. */
export const QueryView = ({ query, children }) => {
    if (query.error) {
        return <ErrorState error={query.error} onRetry={query.reload} />;
    }
    return query.isLoading ? <LoadingState /> : children(query.data);
};

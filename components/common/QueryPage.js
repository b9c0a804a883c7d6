import { Page } from './Page';
import { QueryView } from './QueryView';

/** For a screen that needs its data before it can render, such as a form: `children(data)` returns the real Page. */
export const QueryPage = ({ query, title, children }) => {
    if (query.isLoading || query.error) {
        return (
            <Page title={title}>
                <QueryView query={query} />
            </Page>
        );
    }
    return children(query.data);
};

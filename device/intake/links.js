import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { parseLink } from '../../rules/links';

/** Calls `listener` with each URL that `isRelevant` accepts, starting with the one that launched the app. */
export function subscribeToUrls(isRelevant, listener) {
    function deliverUrl(url) {
        if (!url || !isRelevant(url)) return;
        // The native module keeps the latest URL, which the next subscriber would receive again.
        clearInitialURL();
        listener(url);
    }

    const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
    deliverUrl(getLinkingURL());
    return () => subscription.remove();
}

export const links = {
    subscribe: (listener) => subscribeToUrls((url) => parseLink(url) !== null, listener),
};

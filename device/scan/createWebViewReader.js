import { Asset } from 'expo-asset';
import { createRef, useEffect, useState } from 'react';
import { create } from 'zustand';
import readerPageAsset from '../../generated/readerPage.html';
import { createReaderClient } from '../../reader/host/createReaderClient';
import { ReaderWebView } from './ReaderWebView';

/** Resolves the page to a local file, then shows it. In a release build the "download" copies it out of the app. */
const ReaderPage = ({ webViewRef, onMessage, onCrash }) => {
    const [pageUri, setPageUri] = useState(null);

    useEffect(() => {
        Asset.fromModule(readerPageAsset)
            .downloadAsync()
            .then(
                (asset) => setPageUri(asset.localUri),
                (error) => onCrash(`The reader page asset is unavailable: ${error.message}`),
            );
    }, [onCrash]);

    return pageUri && <ReaderWebView ref={webViewRef} pageUri={pageUri} onMessage={onMessage} onCrash={onCrash} />;
};

/** Returns the `reader` service and `ReaderHost`, the component that mounts its WebView while the page is open. */
export function createWebViewReader() {
    const usePageStore = create(() => ({ openCount: 0, pageProps: null }));

    function openPage({ onMessage, onCrash }) {
        const webViewRef = createRef();
        usePageStore.setState(({ openCount }) => ({
            openCount: openCount + 1,
            pageProps: { webViewRef, onMessage, onCrash },
        }));
        return {
            postMessage: (message) => webViewRef.current.postMessage(message),
            close: () => usePageStore.setState({ pageProps: null }),
        };
    }

    const ReaderHost = () => {
        const { openCount, pageProps } = usePageStore();
        // The key replaces a crashed WebView, which Android cannot reuse, when closing and opening share one render.
        return pageProps && <ReaderPage key={openCount} {...pageProps} />;
    };

    return { reader: createReaderClient(openPage), ReaderHost };
}

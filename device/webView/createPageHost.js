import { Asset } from 'expo-asset';
import { createRef, useEffect, useState } from 'react';
import { create } from 'zustand';
import { HiddenWebView } from './HiddenWebView';

/** Resolves the page to a local file, then shows it. In a release build the "download" copies it out of the app. */
const AssetPage = ({ pageAsset, webViewRef, onMessage, onCrash }) => {
    const [pageUri, setPageUri] = useState(null);

    useEffect(() => {
        Asset.fromModule(pageAsset)
            .downloadAsync()
            .then(
                (asset) => setPageUri(asset.localUri),
                (error) => onCrash(`The page asset is unavailable: ${error.message}`),
            );
    }, [pageAsset, onCrash]);

    return pageUri && <HiddenWebView ref={webViewRef} pageUri={pageUri} onMessage={onMessage} onCrash={onCrash} />;
};

/**
 * Runs the HTML asset `pageAsset` in a hidden WebView. `openPage({ onMessage, onCrash })` starts loading it and returns
 * `{ postMessage, close }`. `PageHost` is the component that mounts the WebView while the page is open.
 */
export function createPageHost(pageAsset) {
    const usePageStore = create(() => ({ openCount: 0, pageProps: null }));

    function openPage({ onMessage, onCrash }) {
        const webViewRef = createRef();
        usePageStore.setState(({ openCount }) => ({
            openCount: openCount + 1,
            pageProps: { pageAsset, webViewRef, onMessage, onCrash },
        }));
        return {
            postMessage: (message) => webViewRef.current.postMessage(message),
            close: () => usePageStore.setState({ pageProps: null }),
        };
    }

    const PageHost = () => {
        const { openCount, pageProps } = usePageStore();
        // The key replaces a crashed WebView, which Android cannot reuse, when closing and opening share one render.
        return pageProps && <AssetPage key={openCount} {...pageProps} />;
    };

    return { openPage, PageHost };
}

import readerPageAsset from '../../generated/readerPage.html';
import { createReaderClient } from '../../reader/host/createReaderClient';
import { createPageHost } from '../webView/createPageHost';

/** Returns the `reader` service and `ReaderHost`, the component that mounts its WebView while the page is open. */
export function createWebViewReader() {
    const { openPage, PageHost } = createPageHost(readerPageAsset);
    return { reader: createReaderClient(openPage), ReaderHost: PageHost };
}

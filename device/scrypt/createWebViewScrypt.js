import scryptPageAsset from '../../generated/scryptPage.html';
import { createPageHost } from '../webView/createPageHost';
import { createScryptClient } from './createScryptClient';

/**
 * Returns the `scrypt` service and `ScryptHost`, the component that mounts its WebView while a key is being derived.
 * A WebView compiles JavaScript to machine code. Hermes interprets it, which makes scrypt about 30 times slower.
 */
export function createWebViewScrypt() {
    const { openPage, PageHost } = createPageHost(scryptPageAsset);
    return { scrypt: createScryptClient(openPage), ScryptHost: PageHost };
}

/**
 * The script of the scrypt page, which runs in a WebView. Each message is a JSON string.
 *
 * To the page:   { passphrase, saltBase64, options }
 * From the page: { type: 'ready' }, then { type: 'progress', value: fraction } repeatedly,
 *                then { type: 'key', value: base64 } or { type: 'error', value: description }
 */
import { scrypt } from '@noble/hashes/scrypt.js';
import { decodeBase64, encodeBase64 } from '../../utils/base64';

const MIN_PROGRESS_STEP = 0.05;

function postToApp(type, value) {
    globalThis.ReactNativeWebView.postMessage(JSON.stringify({ type, value }));
}

function handleRequest({ data }) {
    const { passphrase, saltBase64, options } = JSON.parse(data);
    let reportedFraction = 0;

    function reportProgress(fraction) {
        if (fraction - reportedFraction < MIN_PROGRESS_STEP) return;
        reportedFraction = fraction;
        postToApp('progress', fraction);
    }

    try {
        // The asynchronous form yields through timers, which the system may throttle in an invisible page.
        const key = scrypt(passphrase, decodeBase64(saltBase64), { ...options, onProgress: reportProgress });
        postToApp('key', encodeBase64(key));
    } catch (error) {
        postToApp('error', String(error));
    }
}

export function startScryptPage() {
    // Android dispatches messages on the document and iOS on the window; the capture phase receives both.
    globalThis.addEventListener('message', handleRequest, { capture: true });
    postToApp('ready');
}

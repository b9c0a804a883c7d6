import { decodeBase64, encodeBase64 } from '../../utils/base64';
import { createTaskQueue } from '../../utils/createTaskQueue';

export const MESSAGE_TIMEOUT_MS = 30_000;

/** Opens the page for one request. startScryptPage.js describes the messages. */
function requestKey(openPage, request, onProgress) {
    let page;
    let timeoutTimer;

    const keyResponse = new Promise((resolve, reject) => {
        const handleFailure = (description) => reject(new Error(`The scrypt page failed: ${description}`));

        function restartTimeout() {
            clearTimeout(timeoutTimer);
            timeoutTimer = setTimeout(handleFailure, MESSAGE_TIMEOUT_MS, `No message within ${MESSAGE_TIMEOUT_MS} ms`);
        }

        function handleMessage(message) {
            const { type, value } = JSON.parse(message);
            restartTimeout();
            if (type === 'ready') page.postMessage(JSON.stringify(request));
            if (type === 'progress') onProgress?.(value);
            if (type === 'key') resolve(decodeBase64(value));
            if (type === 'error') handleFailure(value);
        }

        page = openPage({ onMessage: handleMessage, onCrash: handleFailure });
        restartTimeout();
    });

    return keyResponse.finally(() => {
        clearTimeout(timeoutTimer);
        page.close();
    });
}

/** Returns a function with the signature of @noble/hashes' scryptAsync, which runs in the page that `openPage` opens. */
export function createScryptClient(openPage) {
    const enqueue = createTaskQueue();

    return function deriveKey(passphrase, salt, { onProgress, ...options }) {
        return enqueue(() => requestKey(openPage, { passphrase, saltBase64: encodeBase64(salt), options }, onProgress));
    };
}

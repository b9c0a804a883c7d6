import { AppError } from '../../rules/AppError';
import { encodeRequest, READER_ERROR_CODES, STARTUP_REQUEST_ID } from './protocol';

export const RESPONSE_TIMEOUT_MS = 60_000;

/**
 * Opens the reader page once and matches its responses to requests.
 * A failure of the reader itself closes the session, because the state of its WebAssembly memory is then unknown.
 */
export function createPageSession(openPage) {
    const pendingRequests = new Map();
    let lastRequestId = STARTUP_REQUEST_ID;
    let closeError = null;

    function close(error) {
        if (closeError) return;
        closeError = error;
        page.close();
        pendingRequests.forEach(({ reject }) => reject(error));
    }

    function handleCrash(description) {
        const isStarting = pendingRequests.has(STARTUP_REQUEST_ID);
        close(new AppError(isStarting ? READER_ERROR_CODES.unavailable : READER_ERROR_CODES.crashed, description));
    }

    function handleMessage(message) {
        const { id, result, error } = JSON.parse(message);
        if (!error) {
            pendingRequests.get(id)?.resolve(result);
        } else if (Object.values(READER_ERROR_CODES).includes(error.code)) {
            close(new AppError(error.code, error.message));
        } else {
            pendingRequests.get(id)?.reject(new AppError(error.code, error.message));
        }
    }

    async function waitForResponse(requestId) {
        const timeoutTimer = setTimeout(
            () => handleCrash(`No response to request ${requestId} within ${RESPONSE_TIMEOUT_MS} ms`),
            RESPONSE_TIMEOUT_MS,
        );
        try {
            return await new Promise((resolve, reject) => pendingRequests.set(requestId, { resolve, reject }));
        } finally {
            clearTimeout(timeoutTimer);
            pendingRequests.delete(requestId);
        }
    }

    const page = openPage({ onMessage: handleMessage, onCrash: handleCrash });
    const startupResponse = waitForResponse(STARTUP_REQUEST_ID);

    return {
        async callMethod(methodName, args) {
            await startupResponse;
            if (closeError) throw closeError;
            lastRequestId += 1;
            page.postMessage(encodeRequest({ id: lastRequestId, methodName, args }));
            return waitForResponse(lastRequestId);
        },
        isClosed: () => closeError !== null,
        close: () => close(new Error('The reader page session is closed')),
    };
}

import { createTaskQueue } from '../../utils/createTaskQueue';
import { ENGINE_METHOD_NAMES } from '../engineMethods';
import { createPageSession } from './createPageSession';

export const IDLE_TIMEOUT_MS = 30_000;

/**
 * A proxy of the engine that runs in the reader page. The page opens on the first call, opens again after a failure,
 * and closes when idle to release its memory.
 *
 * `openPage({ onMessage, onCrash })` starts loading the page and returns `{ postMessage, close }`.
 */
export function createReaderClient(openPage) {
    const enqueue = createTaskQueue();
    let session = null;
    let idleTimer = null;

    async function callMethod(methodName, args) {
        clearTimeout(idleTimer);
        if (session === null || session.isClosed()) {
            session = createPageSession(openPage);
        }
        try {
            return await session.callMethod(methodName, args);
        } finally {
            idleTimer = setTimeout(session.close, IDLE_TIMEOUT_MS);
        }
    }

    return Object.fromEntries(
        ENGINE_METHOD_NAMES.map((methodName) => [methodName, (...args) => enqueue(() => callMethod(methodName, args))]),
    );
}

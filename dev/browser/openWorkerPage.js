import { Asset } from 'expo-asset';
import readerPageAsset from '../../generated/readerPage.html';

/** The `openPage` argument of createReaderClient for a browser. */
export function openWorkerPage({ onMessage, onCrash }) {
    const worker = new Worker(new URL('./readerWorker', window.location.href));
    worker.addEventListener('message', (event) => onMessage(event.data));
    worker.addEventListener('error', (event) => {
        event.preventDefault();
        onCrash(`The reader worker failed: ${event.message}`);
    });
    worker.postMessage(new URL(Asset.fromModule(readerPageAsset).uri, window.location.href).href);

    return { postMessage: (message) => worker.postMessage(message), close: () => worker.terminate() };
}

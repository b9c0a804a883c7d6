import { readFile, stat } from 'node:fs/promises';
import { MAX_ALERT_LENGTH } from '../../rules/alerts';
import { importAlert, importImage } from '../../services/importService';
import { assertImageSize } from '../../utils/assertImageSize';
import { createNodeServices } from './createNodeServices';

const MAX_UTF8_BYTES_PER_CHARACTER = 4;

async function getFileSize(filePath) {
    const stats = await stat(filePath);
    if (!stats.isFile()) throw new Error('path is not a regular file');
    return stats.size;
}

async function readAlertText(filePath) {
    const maxByteCount = MAX_ALERT_LENGTH * MAX_UTF8_BYTES_PER_CHARACTER;
    if ((await getFileSize(filePath)) > maxByteCount) {
        throw new Error(`file is larger than ${maxByteCount} bytes, the limit for one alert`);
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
}

/**
 * Sends files through the app's import service into an empty in-memory ledger, as a library scan would.
 * `getReader` is called when the first image arrives, since alerts need no engine.
 */
export async function createFileImporter(getReader) {
    const filePathsByAssetId = new Map();
    const firstFilePathsByTransactionId = new Map();
    const images = {
        async load({ assetId }) {
            const filePath = filePathsByAssetId.get(assetId);
            assertImageSize({ byteCount: await getFileSize(filePath) });
            const bytes = new Uint8Array(await readFile(filePath));
            return { bytes, imageHash: await services.crypto.hashSha256(bytes) };
        },
        getDisplayUri: async ({ assetId }) => filePathsByAssetId.get(assetId),
    };
    const services = await createNodeServices({ images });

    return {
        /** Resolves to the import's result plus `duplicateOf`: the earlier file of the same payment, or null. */
        async importImageFile(filePath) {
            services.reader ??= await getReader();
            const assetId = String(filePathsByAssetId.size);
            filePathsByAssetId.set(assetId, filePath);
            const result = await importImage(services, { assetId }, { origin: 'scan' });
            if (!firstFilePathsByTransactionId.has(result.transactionId)) {
                firstFilePathsByTransactionId.set(result.transactionId, filePath);
            }
            const isDuplicate = result.outcome === 'duplicate';
            return {
                ...result,
                duplicateOf: isDuplicate ? firstFilePathsByTransactionId.get(result.transactionId) : null,
            };
        },

        importAlertFile: async (filePath) => importAlert(services, await readAlertText(filePath)),
    };
}

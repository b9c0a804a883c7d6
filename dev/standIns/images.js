import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { crypto } from '../../device/crypto';
import { assertImageSize } from '../../utils/assertImageSize';
import { encodeJpeg, fetchBlob, toDataUri } from './blobs';
import { photoCatalog } from './photoLibrary';

const copyStore = createStore('slipjai.dev.slipCopies', 'copies');
/** One object URL an image, so that a repeated query does not make it load again. */
const objectUrlsByKey = new Map();

async function loadSourceBlob({ assetId, uri }) {
    return uri ? fetchBlob(uri) : (await photoCatalog.openPhoto(assetId)).blob;
}

async function findSlipBlob({ assetId, fileName }) {
    const copyBlob = fileName ? await get(fileName, copyStore) : null;
    const photo = assetId ? await photoCatalog.findPhoto(assetId) : null;
    return copyBlob ?? photo?.blob ?? null;
}

/** The `images` service (see device/scan/createImages.js) over IndexedDB. */
export const images = {
    async load(source) {
        const blob = await loadSourceBlob(source);
        assertImageSize({ byteCount: blob.size });
        const bytes = new Uint8Array(await blob.arrayBuffer());
        return { bytes, imageHash: await crypto.hashSha256(bytes) };
    },

    async saveCopy(source) {
        const fileName = crypto.createId();
        await set(fileName, await loadSourceBlob(source), copyStore);
        return fileName;
    },

    listCopies: () => keys(copyStore),

    removeCopy: (fileName) => del(fileName, copyStore),

    removeAllCopies: () => clear(copyStore),

    async getDisplayUri(slip) {
        const blob = await findSlipBlob(slip);
        if (blob === null) return null;
        const key = slip.fileName ?? slip.assetId;
        if (!objectUrlsByKey.has(key)) objectUrlsByKey.set(key, URL.createObjectURL(blob));
        return objectUrlsByKey.get(key);
    },

    async exportJpeg(slip) {
        const blob = await findSlipBlob(slip);
        // An image that cannot be decoded counts as missing.
        const bitmap = blob && (await createImageBitmap(blob).catch(() => null));
        if (bitmap === null) return null;
        const uri = await toDataUri(await encodeJpeg(bitmap));
        return { uri, base64: uri.slice(uri.indexOf(',') + 1) };
    },

    removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

    // Object URLs and data URIs end with the page, so there are no temporary files.
    clearTemporaryFiles: async () => {},
};

import { Directory, File, Paths } from 'expo-file-system';
import { MAX_IMAGE_BYTES } from '../../config/imageLimits';
import { readImageSize } from '../../reader/readImageSize';
import { AppError } from '../../rules/AppError';
import { assertImageSize } from '../../utils/assertImageSize';
import { crypto } from '../crypto';
import { convertToJpeg } from './convertToJpeg';
import { createQrScanner } from './createQrScanner';
import { doesPhotoExist, getPhotoFileUri } from './photoFiles';

/** Saved slips are within these limits and reach the reader unchanged. Camera photos are larger. */
const MAX_UNCONVERTED_BYTES = 1_000_000;
const MAX_UNCONVERTED_PIXELS = 4_500_000;
/** Where expo-image-picker and expo-image-manipulator write, within the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function getCopyDirectory() {
    return new Directory(Paths.document, 'slips');
}

function getCopyFile(fileName) {
    return new File(getCopyDirectory(), Paths.basename(fileName));
}

function deleteIfPresent(fileOrDirectory) {
    if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** iOS localises its error messages, so a full disk is recognised by the free space and not by the message. */
function throwImageError(cause) {
    const code = Paths.availableDiskSpace < MAX_IMAGE_BYTES ? 'errors.diskFull' : 'scan.errors.imageUnreadable';
    throw new AppError(code, cause.message, { cause });
}

/** `width` is undefined for a format other than JPEG, PNG or WebP, such as HEIC, which a WebView may not decode. */
function needsConversion({ byteCount, width, height }) {
    return width === undefined || width * height > MAX_UNCONVERTED_PIXELS || byteCount > MAX_UNCONVERTED_BYTES;
}

async function getSourceFile({ assetId, uri }) {
    return new File(uri ?? (await getPhotoFileUri(assetId)));
}

async function createJpegFile(uri) {
    return new File(await convertToJpeg(uri).catch(throwImageError));
}

async function getDisplayUri({ assetId, fileName }) {
    const copyFile = fileName ? getCopyFile(fileName) : null;
    if (copyFile?.exists) return copyFile.uri;
    // An asset id is a ph:// or content:// URI.
    return assetId && (await doesPhotoExist(assetId)) ? assetId : null;
}

/** Resolves to null when the slip's image is gone or cannot be decoded, so that an export continues without it. */
async function exportJpeg(slip) {
    const displayUri = await getDisplayUri(slip);
    if (displayUri === null) return null;
    try {
        const jpegFile = await createJpegFile(displayUri);
        return { uri: jpegFile.uri, base64: await jpegFile.base64() };
    } catch (error) {
        if (error.code === 'scan.errors.imageUnreadable') return null;
        throw error;
    }
}

/** The `images` service. A `source` is `{ assetId }` for a library photo or `{ uri }` for a picked or shared file. */
export function createImages() {
    const scanQr = createQrScanner();

    return {
        /** `bytes` are an image that the reader's WebView can decode; `imageHash` is the original file's SHA-256. */
        async load(source) {
            const file = await getSourceFile(source);
            assertImageSize({ byteCount: file.size });
            const originalBytes = await file.bytes();
            const size = { byteCount: originalBytes.length, ...readImageSize(originalBytes) };
            assertImageSize(size);
            const imageHash = await crypto.hashSha256(originalBytes);
            if (!needsConversion(size)) {
                return { bytes: originalBytes, imageHash, qrText: await scanQr(file.uri) };
            }
            const jpegFile = await createJpegFile(file.uri);
            try {
                return { bytes: await jpegFile.bytes(), imageHash, qrText: await scanQr(jpegFile.uri) };
            } finally {
                deleteIfPresent(jpegFile);
            }
        },

        async saveCopy(source) {
            const file = await getSourceFile(source);
            const fileName = crypto.createId() + file.extension;
            getCopyDirectory().create({ idempotent: true });
            await file.copy(getCopyFile(fileName)).catch(throwImageError);
            return fileName;
        },

        async listCopies() {
            const directory = getCopyDirectory();
            return directory.exists ? directory.list().map((file) => file.name) : [];
        },

        removeCopy: async (fileName) => deleteIfPresent(getCopyFile(fileName)),

        removeAllCopies: async () => deleteIfPresent(getCopyDirectory()),

        getDisplayUri,

        exportJpeg,

        /** A URI outside the cache directory can be the user's original photo, so it is left alone. */
        async removeTemporaryFile(uri) {
            if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
        },

        async clearTemporaryFiles() {
            TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
        },
    };
}

import { scanFromURLAsync } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync } from 'expo-media-library';
import { MAX_IMAGE_BYTES } from '../../config/imageLimits';
import { createImages } from '../../device/scan/createImages';
import { QR_SCAN_TIMEOUT_MS } from '../../device/scan/createQrScanner';

const SLIP_URI = 'file:///photos/slip.png';
const SLIP_BYTES = createPngHeader({ width: 990, height: 1237 });
const HEIC_BYTES = Uint8Array.of(1, 2, 3);
const CONVERTED_URI = 'file:///cache/ImageManipulator/converted.jpg';
const CONVERTED_BYTES = Uint8Array.of(9);

const mockBytesByUri = new Map();
const mockImage = { width: 3024, height: 4032, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: class {}, getPermissionsAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: () => mockContext },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../device/crypto', () => ({
    crypto: { createId: () => 'copy', hashSha256: async (bytes) => `hash of ${bytes.length} bytes` },
}));
jest.mock('expo-file-system', () => {
    const { basename, extname } = require('node:path');
    const joinUri = (parts) => parts.map((part) => part.uri?.replace(/\/$/, '') ?? part).join('/');

    function File(...parts) {
        const uri = joinUri(parts);
        return {
            uri,
            name: basename(uri),
            extension: extname(uri),
            exists: mockBytesByUri.has(uri),
            size: mockBytesByUri.get(uri)?.length ?? 0,
            bytes: async () => mockBytesByUri.get(uri),
            copy: async (destination) => mockBytesByUri.set(destination.uri, mockBytesByUri.get(uri)),
            delete: () => mockBytesByUri.delete(uri),
        };
    }
    function Directory(...parts) {
        const uri = `${joinUri(parts)}/`;
        const files = [...mockBytesByUri.keys()].filter((key) => key.startsWith(uri)).map((key) => File(key));
        return {
            uri,
            exists: files.length > 0,
            create: () => {},
            list: () => files,
            delete: () => files.forEach((file) => file.delete()),
        };
    }
    return {
        File,
        Directory,
        Paths: { basename, cache: { uri: 'file:///cache/' }, document: { uri: 'file:///documents/' } },
    };
});

let images;

function createPngHeader({ width, height }) {
    const header = Buffer.alloc(32);
    header.write('\x89PNG', 'latin1');
    header.writeUInt32BE(width, 16);
    header.writeUInt32BE(height, 20);
    return header;
}

function addFile(uri, bytes = SLIP_BYTES) {
    mockBytesByUri.set(uri, bytes);
    return { uri };
}

beforeEach(() => {
    jest.resetAllMocks();
    jest.useRealTimers();
    mockBytesByUri.clear();
    addFile(SLIP_URI);
    Paths.availableDiskSpace = 10_000_000_000;
    Object.assign(Asset.prototype, {
        getFilename: jest.fn(async () => 'slip.png'),
        getIsInCloud: jest.fn(async () => false),
        getUri: jest.fn(async () => SLIP_URI),
    });
    getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    scanFromURLAsync.mockResolvedValue([]);
    mockContext.renderAsync.mockResolvedValue(mockImage);
    mockContext.resize.mockReturnThis();
    mockImage.saveAsync.mockImplementation(async () => addFile(CONVERTED_URI, CONVERTED_BYTES));
    images = createImages();
});

describe('load', () => {
    test('passes a saved slip on unchanged, with the QR that the system decoded', async () => {
        scanFromURLAsync.mockResolvedValue([{ data: '0041' }]);

        const image = await images.load({ assetId: 'ph://1' });

        expect(image).toEqual({ bytes: SLIP_BYTES, imageHash: 'hash of 32 bytes', qrText: '0041' });
    });

    test('converts HEIC to JPEG and hashes the original', async () => {
        const image = await images.load(addFile('file:///photos/IMG_1.HEIC', HEIC_BYTES));

        expect(image).toMatchObject({ bytes: CONVERTED_BYTES, imageHash: 'hash of 3 bytes' });
    });

    test('downscales a camera photo', async () => {
        await images.load(addFile('file:///photos/IMG_2.png', createPngHeader(mockImage)));

        expect(mockContext.resize).toHaveBeenCalledWith({ width: 1080 });
    });

    test('deletes the converted file', async () => {
        await images.load(addFile('file:///photos/IMG_1.HEIC', HEIC_BYTES));

        expect(mockBytesByUri.has(CONVERTED_URI)).toBe(false);
    });

    test('refuses a file above the size limit', async () => {
        const source = addFile('file:///photos/huge.jpg', { length: MAX_IMAGE_BYTES + 1 });

        await expect(images.load(source)).rejects.toMatchObject({ code: 'scan.errors.imageTooLarge' });
    });

    test('refuses too many pixels before a native decoder runs', async () => {
        const source = addFile('file:///photos/huge.png', createPngHeader({ width: 20_000, height: 20_000 }));

        await expect(images.load(source)).rejects.toMatchObject({ code: 'scan.errors.imageTooLarge' });
        expect(mockContext.renderAsync).not.toHaveBeenCalled();
    });

    test('reports a file that the system cannot decode', async () => {
        mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

        const loading = images.load(addFile('file:///photos/IMG_1.HEIC', HEIC_BYTES));

        await expect(loading).rejects.toMatchObject({ code: 'scan.errors.imageUnreadable' });
    });

    test('reports a full disk', async () => {
        Paths.availableDiskSpace = 0;
        mockImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

        const loading = images.load(addFile('file:///photos/IMG_1.HEIC', HEIC_BYTES));

        await expect(loading).rejects.toMatchObject({ code: 'errors.diskFull' });
    });

    test('does not download an iCloud-only photo', async () => {
        Asset.prototype.getIsInCloud.mockResolvedValue(true);

        await expect(images.load({ assetId: 'ph://1' })).rejects.toMatchObject({ code: 'scan.errors.photoInCloud' });
        expect(Asset.prototype.getUri).not.toHaveBeenCalled();
    });

    test('succeeds when the system QR scanner rejects', async () => {
        scanFromURLAsync.mockRejectedValue(new Error('MLKit is not available'));

        expect(await images.load({ uri: SLIP_URI })).toMatchObject({ bytes: SLIP_BYTES, qrText: null });
    });

    test('waits only once for a system QR scanner that never settles', async () => {
        jest.useFakeTimers();
        scanFromURLAsync.mockReturnValue(new Promise(() => {}));
        await Promise.all([images.load({ uri: SLIP_URI }), jest.advanceTimersByTimeAsync(QR_SCAN_TIMEOUT_MS)]);

        await images.load({ uri: SLIP_URI });

        expect(scanFromURLAsync).toHaveBeenCalledTimes(1);
    });
});

describe('getDisplayUri', () => {
    test('finds a saved copy', async () => {
        const fileName = await images.saveCopy({ uri: SLIP_URI });

        expect(await images.getDisplayUri({ assetId: null, fileName })).toBe('file:///documents/slips/copy.png');
    });

    test.each([
        ['iOS', 'Asset not found: ph://1'],
        ['Android', 'Filename not found. The asset may have been deleted or is no longer accessible.'],
    ])('gives null for a photo deleted on %s', async (platform, nativeMessage) => {
        Asset.prototype.getFilename.mockRejectedValue(new Error(nativeMessage));

        expect(await images.getDisplayUri({ assetId: 'ph://1', fileName: null })).toBeNull();
    });

    test('does not query the library before access is granted', async () => {
        getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

        await images.getDisplayUri({ assetId: 'ph://1', fileName: null });

        expect(Asset.prototype.getFilename).not.toHaveBeenCalled();
    });
});

test('exportJpeg gives null for an image that cannot be decoded', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    expect(await images.exportJpeg({ assetId: 'ph://1', fileName: null })).toBeNull();
});

describe('temporary files', () => {
    test('removeTemporaryFile deletes a picked file', async () => {
        const { uri } = addFile('file:///cache/ImagePicker/picked.jpg');

        await images.removeTemporaryFile(uri);

        expect(mockBytesByUri.has(uri)).toBe(false);
    });

    test('removeTemporaryFile never deletes an original photo', async () => {
        await images.removeTemporaryFile(SLIP_URI);

        expect(mockBytesByUri.has(SLIP_URI)).toBe(true);
    });

    test('clearTemporaryFiles deletes picked and converted files', async () => {
        addFile('file:///cache/ImagePicker/picked.jpg');
        addFile(CONVERTED_URI);

        await images.clearTemporaryFiles();

        expect([...mockBytesByUri.keys()]).toEqual([SLIP_URI]);
    });
});

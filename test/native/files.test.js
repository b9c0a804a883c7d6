import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { directoryBackupStore } from '../../dev/phone/directoryBackupStore';
import { files } from '../../device/files';
import { printer } from '../../device/printer';

const BYTES = Uint8Array.of(1, 2, 3);
const CSV_FILE = { fileName: 'list.csv', mimeType: 'text/csv', bytes: BYTES };
const CSV_URI = 'cache/exports/list.csv';

const mockEntriesByUri = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    class MockFile {
        static pickFileAsync = jest.fn();
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        get exists() {
            return mockEntriesByUri.has(this.uri);
        }
        get lastModified() {
            return mockEntriesByUri.get(this.uri).lastModified;
        }
        create = () => this.write(new Uint8Array());
        write = (bytes) => mockEntriesByUri.set(this.uri, { bytes, lastModified: Date.now() });
        bytes = async () => mockEntriesByUri.get(this.uri).bytes;
        delete = () => mockEntriesByUri.delete(this.uri);
        async move(destination) {
            destination.write(await this.bytes());
            this.delete();
        }
    }
    function Directory(...parts) {
        const uri = parts.join('/');
        const fileUris = [...mockEntriesByUri.keys()].filter((fileUri) => fileUri.startsWith(uri));
        return { uri, exists: fileUris.length > 0, list: () => fileUris.map((fileUri) => new MockFile(fileUri)) };
    }
    return { File: MockFile, Directory, Paths: { cache: 'cache', document: 'documents' } };
});

afterEach(() => {
    mockEntriesByUri.clear();
    jest.restoreAllMocks();
});

test('the share sheet receives the written file and its type', async () => {
    let sharedFile;
    shareAsync.mockImplementationOnce(async (uri, options) => {
        sharedFile = { ...options, bytes: await new File(uri).bytes() };
    });

    await files.presentShareSheet(CSV_FILE);

    expect(sharedFile).toEqual({ mimeType: 'text/csv', bytes: BYTES });
});

test('on iOS a shared file is deleted when the sheet closes', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await files.presentShareSheet(CSV_FILE);

    expect(mockEntriesByUri.has(CSV_URI)).toBe(false);
});

test.each([
    [59_000, true],
    [61_000, false],
])('on Android a shared file that is %i ms old outlives a one-minute cleanup: %s', async (ageMs, isKept) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await files.presentShareSheet(CSV_FILE);
    jest.spyOn(Date, 'now').mockReturnValue(mockEntriesByUri.get(CSV_URI).lastModified + ageMs);

    await files.clearTemporaryFiles({ minimumAgeMs: 60_000 });

    expect(mockEntriesByUri.has(CSV_URI)).toBe(isKept);
});

test('a cancelled file picker gives null', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await files.presentFilePicker()).toBeNull();
});

test('a picked file gives its size and its bytes', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: false, result: { size: 3, bytes: async () => BYTES } });

    const { byteCount, readBytes } = await files.presentFilePicker();

    expect([byteCount, await readBytes()]).toEqual([3, BYTES]);
});

test('the printer returns the PDF and leaves no file behind', async () => {
    new File('cache/Print/1.pdf').write(BYTES);
    printToFileAsync.mockResolvedValue({ uri: 'cache/Print/1.pdf' });

    expect(await printer.renderPdf('<p>report</p>')).toEqual(BYTES);
    expect(mockEntriesByUri.size).toBe(0);
});

test('the directory backup store starts empty', async () => {
    expect(await directoryBackupStore.get()).toBeNull();
});

test('the directory backup store returns what was put last', async () => {
    await directoryBackupStore.put(Uint8Array.of(9));
    await directoryBackupStore.put(BYTES);

    expect(await directoryBackupStore.get()).toEqual(BYTES);
});

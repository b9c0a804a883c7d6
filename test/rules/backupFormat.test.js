import fc from 'fast-check';
import {
    decryptFrames,
    deriveBackupKey,
    encryptFrames,
    HEADER_BYTE_COUNT,
    parseBackupHeader,
} from '../../rules/backupFormat';
import { scryptSync } from 'node:crypto';
import { scryptAsync } from '@noble/hashes/scrypt.js';

const KEYS = {
    salt: new Uint8Array(16).fill(1),
    key: new Uint8Array(32).fill(2),
    noncePrefix: new Uint8Array(20).fill(3),
};
const FRAMES = [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5, 6)];
const ENCRYPTED_FRAME_BYTE_COUNT = 4 + 3 + 16;
const FORMAT_VERSION_OFFSET = 8;

const ignoreProgress = () => {};
const decrypt = (bytes, key = KEYS.key) => decryptFrames(bytes, key, ignoreProgress);

let fileBytes;

beforeEach(async () => {
    fileBytes = await encryptFrames(FRAMES, KEYS, ignoreProgress);
});

test('decrypting returns the frames that were encrypted', async () => {
    expect(await decrypt(fileBytes)).toEqual(FRAMES);
});

test('the key is scrypt of the trimmed NFKC passphrase at the documented cost', async () => {
    const expectedKey = scryptSync('น\u0e49\u0e4d\u0e32 pass', KEYS.salt, 32, {
        N: 2 ** 16,
        r: 8,
        p: 1,
        maxmem: 2 ** 27,
    });

    const { key } = await deriveBackupKey(scryptAsync, ' น้ำ pass ', KEYS.salt);

    expect([...key]).toEqual([...expectedKey]);
});

test('another key is reported as a wrong passphrase', async () => {
    await expect(decrypt(fileBytes, new Uint8Array(32))).rejects.toMatchObject({
        code: 'backup.errors.wrongPassphrase',
    });
});

test('a file cut at any length is reported as truncated', async () => {
    for (let byteCount = 0; byteCount < fileBytes.length; byteCount += 1) {
        await expect(decrypt(fileBytes.slice(0, byteCount))).rejects.toMatchObject({ code: 'backup.errors.truncated' });
    }
});

test('a changed bit anywhere after the format version is reported as an alteration', async () => {
    for (let offset = FORMAT_VERSION_OFFSET + 1; offset < fileBytes.length; offset += 1) {
        const alteredBytes = fileBytes.with(offset, fileBytes[offset] ^ 1);

        await expect(decrypt(alteredBytes)).rejects.toMatchObject({ code: 'backup.errors.altered' });
    }
});

test('appended bytes are reported as an alteration', async () => {
    await expect(decrypt(Uint8Array.of(...fileBytes, 0))).rejects.toMatchObject({ code: 'backup.errors.altered' });
});

test('swapped frames are reported as an alteration', async () => {
    const secondFrameOffset = HEADER_BYTE_COUNT + ENCRYPTED_FRAME_BYTE_COUNT;
    const swappedBytes = Uint8Array.of(
        ...fileBytes.slice(0, HEADER_BYTE_COUNT),
        ...fileBytes.slice(secondFrameOffset),
        ...fileBytes.slice(HEADER_BYTE_COUNT, secondFrameOffset),
    );

    await expect(decrypt(swappedBytes)).rejects.toMatchObject({ code: 'backup.errors.altered' });
});

test('a later format version is reported as newer', async () => {
    await expect(decrypt(fileBytes.with(FORMAT_VERSION_OFFSET, 2))).rejects.toMatchObject({
        code: 'backup.errors.newer',
    });
});

test('another kind of file is reported as no backup', async () => {
    await expect(decrypt(new TextEncoder().encode('%PDF-1.7'))).rejects.toMatchObject({
        code: 'backup.errors.notBackup',
    });
});

test('random bytes after any part of a real header are rejected with an explanation', () => {
    fc.assert(
        fc.property(
            fc.nat(HEADER_BYTE_COUNT - 4),
            fc.uint8Array({ maxLength: 200, size: 'max' }),
            (keptByteCount, randomBytes) => {
                const bytes = Uint8Array.of(...fileBytes.slice(0, keptByteCount), ...randomBytes);

                expect(() => parseBackupHeader(bytes)).toThrow(expect.objectContaining({ name: 'AppError' }));
            },
        ),
        { numRuns: 500 },
    );
});

/** The encrypted container of a backup: a fixed header, then length-prefixed frames. See docs/export-and-backup.md. */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from './AppError';

export const MIN_PASSPHRASE_LENGTH = 8;
export const SALT_BYTE_COUNT = 16;
export const NONCE_PREFIX_BYTE_COUNT = 20;
export const HEADER_BYTE_COUNT = 73;
export const MAX_BACKUP_BYTE_COUNT = 256 * 2 ** 20;

const MAGIC = utf8ToBytes('SLIPJAIB');
const FORMAT_VERSION = 1;
// Uses 64 MiB, which a low-end phone can allocate. The format version fixes these costs, so a file cannot raise them.
const SCRYPT_OPTIONS = { N: 2 ** 16, r: 8, p: 1, dkLen: 32, asyncTick: 40 };
const UINT32_BYTE_COUNT = 4;
const KEY_CHECK_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 8;
const TAG_BYTE_COUNT = 16;

function encodeUint32(value) {
    const bytes = new Uint8Array(UINT32_BYTE_COUNT);
    createView(bytes).setUint32(0, value);
    return bytes;
}

/** Reads `bytes` in order, and throws an AppError with `overrunCode` on a read past the end. */
function createByteReader(bytes, overrunCode) {
    let offset = 0;

    function readBytes(byteCount) {
        if (offset + byteCount > bytes.length) {
            throw new AppError(overrunCode, `Cannot read ${byteCount} bytes at offset ${offset} of ${bytes.length}`);
        }
        offset += byteCount;
        return bytes.subarray(offset - byteCount, offset);
    }

    return {
        readBytes,
        readUint32: () => createView(readBytes(UINT32_BYTE_COUNT)).getUint32(0),
        getOffset: () => offset,
    };
}

function deriveSubkey(key, purpose) {
    return hmac(sha256, key, utf8ToBytes(purpose));
}

function computeKeyCheck(key) {
    return deriveSubkey(key, 'key check').subarray(0, KEY_CHECK_BYTE_COUNT);
}

/** Distinguishes a corrupt header from a wrong passphrase. The frames authenticate the header against tampering. */
function computeChecksum(headerFields) {
    return sha256(headerFields).subarray(0, CHECKSUM_BYTE_COUNT);
}

function createFrameCipher({ key, header, noncePrefix }, frameIndex) {
    const nonce = concatBytes(noncePrefix, encodeUint32(frameIndex));
    return xchacha20poly1305(deriveSubkey(key, 'encryption'), nonce, header);
}

// Part of the file format: a change here would lock users out of their backups.
function normalizePassphrase(passphrase) {
    return passphrase.normalize('NFKC').trim();
}

export function assertValidPassphrase(passphrase) {
    if (normalizePassphrase(passphrase).length < MIN_PASSPHRASE_LENGTH) {
        throw new AppError('backup.errors.passphraseShort', `passphrase needs ${MIN_PASSPHRASE_LENGTH} characters`, {
            params: { minLength: MIN_PASSPHRASE_LENGTH },
        });
    }
}

export function assertBackupSize(byteCount) {
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
        throw new AppError('backup.errors.tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`);
    }
}

/** Resolves to `{ salt, key }`. `scrypt` has the signature of @noble/hashes' scryptAsync. */
export async function deriveBackupKey(scrypt, passphrase, salt, onProgress) {
    return { salt, key: await scrypt(normalizePassphrase(passphrase), salt, { ...SCRYPT_OPTIONS, onProgress }) };
}

/** Checks everything that needs no passphrase and returns `{ salt, noncePrefix, keyCheck }`. */
export function parseBackupHeader(bytes) {
    assertBackupSize(bytes.length);
    const magicByteCount = Math.min(bytes.length, MAGIC.length);
    if (!equalBytes(bytes.subarray(0, magicByteCount), MAGIC.subarray(0, magicByteCount))) {
        throw new AppError('backup.errors.notBackup', 'bytes do not start with the backup magic number');
    }
    const reader = createByteReader(bytes, 'backup.errors.truncated');
    reader.readBytes(MAGIC.length);
    const [formatVersion] = reader.readBytes(1);
    if (formatVersion > FORMAT_VERSION) {
        throw new AppError('backup.errors.newer', `Format version ${formatVersion} is above ${FORMAT_VERSION}`);
    }
    const salt = reader.readBytes(SALT_BYTE_COUNT);
    const noncePrefix = reader.readBytes(NONCE_PREFIX_BYTE_COUNT);
    const fileByteCount = reader.readUint32();
    const keyCheck = reader.readBytes(KEY_CHECK_BYTE_COUNT);
    const expectedChecksum = computeChecksum(bytes.subarray(0, reader.getOffset()));
    if (!equalBytes(reader.readBytes(CHECKSUM_BYTE_COUNT), expectedChecksum)) {
        throw new AppError('backup.errors.altered', 'The header checksum does not match');
    }
    if (bytes.length !== fileByteCount) {
        const code = bytes.length < fileByteCount ? 'backup.errors.truncated' : 'backup.errors.altered';
        throw new AppError(code, `The header declares ${fileByteCount} bytes, but the file has ${bytes.length}`);
    }
    return { salt, noncePrefix, keyCheck };
}

/** Resolves to the file's bytes. `noncePrefix` must be random. `afterFrame(fraction)` is awaited between frames. */
export async function encryptFrames(frames, { salt, key, noncePrefix }, afterFrame) {
    const fileByteCount = frames.reduce(
        (byteCount, frame) => byteCount + UINT32_BYTE_COUNT + frame.length + TAG_BYTE_COUNT,
        HEADER_BYTE_COUNT,
    );
    assertBackupSize(fileByteCount);
    const headerFields = concatBytes(
        MAGIC,
        Uint8Array.of(FORMAT_VERSION),
        salt,
        noncePrefix,
        encodeUint32(fileByteCount),
        computeKeyCheck(key),
    );
    const header = concatBytes(headerFields, computeChecksum(headerFields));
    const bytes = new Uint8Array(fileByteCount);
    bytes.set(header);
    let offset = HEADER_BYTE_COUNT;
    for (const [frameIndex, frame] of frames.entries()) {
        const ciphertext = createFrameCipher({ key, header, noncePrefix }, frameIndex).encrypt(frame);
        bytes.set(encodeUint32(ciphertext.length), offset);
        bytes.set(ciphertext, offset + UINT32_BYTE_COUNT);
        offset += UINT32_BYTE_COUNT + ciphertext.length;
        await afterFrame(offset / fileByteCount);
    }
    return bytes;
}

/** The inverse of encryptFrames. It resolves only after every frame has been authenticated. */
export async function decryptFrames(bytes, key, afterFrame) {
    const { noncePrefix, keyCheck } = parseBackupHeader(bytes);
    if (!equalBytes(keyCheck, computeKeyCheck(key))) {
        throw new AppError('backup.errors.wrongPassphrase', 'key does not match the key check in the header');
    }
    const reader = createByteReader(bytes, 'backup.errors.altered');
    const header = reader.readBytes(HEADER_BYTE_COUNT);
    const frames = [];
    do {
        const ciphertext = reader.readBytes(reader.readUint32());
        try {
            frames.push(createFrameCipher({ key, header, noncePrefix }, frames.length).decrypt(ciphertext));
        } catch (cause) {
            throw new AppError('backup.errors.altered', `Frame ${frames.length} failed authentication`, { cause });
        }
        await afterFrame(reader.getOffset() / bytes.length);
    } while (reader.getOffset() < bytes.length);
    return frames;
}

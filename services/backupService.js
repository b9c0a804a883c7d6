import { utf8ToBytes } from '@noble/hashes/utils.js';
import { SCHEMA_VERSION } from '../database/migrations';
import { detachPhotoLibrary } from '../database/restoreQueries';
import { replaceWithSnapshot, selectSnapshot } from '../database/snapshot';
import { AppError } from '../rules/AppError';
import {
    assertBackupSize,
    assertValidPassphrase,
    decryptFrames,
    deriveBackupKey,
    encryptFrames,
    NONCE_PREFIX_BYTE_COUNT,
    parseBackupHeader,
    SALT_BYTE_COUNT,
} from '../rules/backupFormat';
import { getPortableSettings, getRestoredSettings } from '../rules/backupPolicy';
import { scaleProgress } from '../utils/progress';
import { eraseBackupKey, storeBackupKey } from './backupKey';
import { getToday } from './cycleService';

const DEVICE_ID_STORAGE_KEY = 'slipjai.deviceId';

/** A random id that tells a restore whether the backup's photo ids belong to this phone's library. */
async function ensureDeviceId({ secureStorage, crypto }) {
    const storedId = await secureStorage.getItem(DEVICE_ID_STORAGE_KEY);
    if (storedId !== null) return storedId;
    const deviceId = crypto.createId();
    await secureStorage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
    return deviceId;
}

/** Reports progress and yields to the event loop, so that the screen can draw between frames. */
function createFrameCallback(onProgress) {
    return (fraction) => {
        onProgress(fraction);
        return new Promise((resolve) => setTimeout(resolve, 0));
    };
}

export async function createBackupKey(services, passphrase, onProgress) {
    assertValidPassphrase(passphrase);
    return deriveBackupKey(services.scrypt, passphrase, services.crypto.getRandomBytes(SALT_BYTE_COUNT), onProgress);
}

/** Resolves to the encrypted bytes: a manifest frame, then one frame for each chunk of rows. */
export async function createBackup(services, backupKey, onProgress) {
    const chunks = await services.database.read((sql) => selectSnapshot(sql, scaleProgress(onProgress, 0, 0.4)));
    const manifest = {
        schemaVersion: SCHEMA_VERSION,
        createdAt: services.clock.now(),
        deviceId: await ensureDeviceId(services),
        settings: getPortableSettings(services.settings.get()),
        chunks: chunks.map(({ bytes, ...description }) => description),
    };
    return encryptFrames(
        [utf8ToBytes(JSON.stringify(manifest)), ...chunks.map((chunk) => chunk.bytes)],
        { ...backupKey, noncePrefix: services.crypto.getRandomBytes(NONCE_PREFIX_BYTE_COUNT) },
        createFrameCallback(scaleProgress(onProgress, 0.4, 1)),
    );
}

export async function createBackupFile(services, passphrase, onProgress) {
    const backupKey = await createBackupKey(services, passphrase, scaleProgress(onProgress, 0, 0.6));
    return {
        fileName: `slipjai-backup-${getToday(services)}.slipjai`,
        mimeType: 'application/octet-stream',
        bytes: await createBackup(services, backupKey, scaleProgress(onProgress, 0.6, 1)),
    };
}

/** Resolves to the bytes of the backup that the user picks, or to null when they cancel. */
export async function pickBackupFile(services) {
    const file = await services.files.presentFilePicker();
    if (file === null) return null;
    assertBackupSize(file.byteCount);
    const bytes = await file.readBytes();
    parseBackupHeader(bytes);
    return bytes;
}

/** Decrypts and verifies `bytes` without changing anything. Pass the result to restoreBackup. */
export async function openBackup(services, bytes, passphrase, onProgress) {
    const { salt } = parseBackupHeader(bytes);
    const backupKey = await deriveBackupKey(services.scrypt, passphrase, salt, scaleProgress(onProgress, 0, 0.8));
    const afterFrame = createFrameCallback(scaleProgress(onProgress, 0.8, 1));
    const [manifestFrame, ...rowFrames] = await decryptFrames(bytes, backupKey.key, afterFrame);
    const manifest = JSON.parse(new TextDecoder().decode(manifestFrame));
    if (manifest.schemaVersion > SCHEMA_VERSION) {
        throw new AppError('backup.errors.newer', `schemaVersion ${manifest.schemaVersion} is above ${SCHEMA_VERSION}`);
    }
    const chunks = manifest.chunks.map((description, index) => ({ ...description, bytes: rowFrames[index] }));
    const transactionCount = chunks
        .filter((chunk) => chunk.tableName === 'transactions')
        .reduce((count, chunk) => count + chunk.rowCount, 0);
    return { ...manifest, chunks, transactionCount, backupKey };
}

/**
 * Replaces the database in one transaction, and then the settings.
 * Automatic backups continue only with `isFromStore`, so that an old file cannot overwrite a newer stored backup.
 */
export async function restoreBackup(services, backup, { isFromStore = false, onProgress } = {}) {
    const isSameDevice = backup.deviceId === (await ensureDeviceId(services));
    await services.database.rebuild(async (sql) => {
        await replaceWithSnapshot(sql, backup, onProgress);
        if (!isSameDevice) await detachPhotoLibrary(sql);
    });
    try {
        await (isFromStore ? storeBackupKey(services, backup.backupKey) : eraseBackupKey(services));
        const hasStore = Boolean(services.backupStore);
        await services.settings.update(getRestoredSettings(services.settings.get(), backup.settings, { hasStore }));
    } catch (cause) {
        throw new AppError('backup.errors.settingsNotRestored', 'Cannot store the restored settings', { cause });
    }
}

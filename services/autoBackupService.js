/**
 * `services.backupStore` is optional. `put(bytes)` replaces the one stored backup, and `get()` resolves to its bytes
 * or null. Both reject when the user's cloud storage is unreachable or refuses.
 */
import { equalBytes } from '@noble/ciphers/utils.js';
import { AppError } from '../rules/AppError';
import { parseBackupHeader } from '../rules/backupFormat';
import { eraseBackupKey, loadBackupKey, storeBackupKey } from './backupKey';
import { createBackup, createBackupKey } from './backupService';

async function callBackupStore(services, methodName, ...args) {
    if (!services.backupStore) {
        throw new AppError('backup.errors.storeMissing', 'services.backupStore was not provided');
    }
    try {
        return await services.backupStore[methodName](...args);
    } catch (cause) {
        throw new AppError('backup.errors.storeUnreachable', `backupStore.${methodName}() failed`, { cause });
    }
}

/** True when automatic backup is enabled but has no key, as after a restore from a file. */
export async function isAutoBackupPaused(services) {
    return services.settings.get().isAutoBackupEnabled && (await loadBackupKey(services)) === null;
}

export async function loadStoredBackup(services) {
    const bytes = await callBackupStore(services, 'get');
    if (bytes === null) {
        throw new AppError('backup.errors.storeEmpty', 'backupStore.get() returned null');
    }
    parseBackupHeader(bytes);
    return bytes;
}

/** When the store already holds a backup, nothing changes unless `confirmOverwrite()` resolves to true. */
export async function enableAutoBackup(services, passphrase, { confirmOverwrite, onProgress }) {
    const hasStoredBackup = (await callBackupStore(services, 'get')) !== null;
    if (hasStoredBackup && !(await confirmOverwrite())) return;
    await storeBackupKey(services, await createBackupKey(services, passphrase, onProgress));
    await services.settings.update({ isAutoBackupEnabled: true, lastBackupAt: null, lastBackupFailedAt: null });
}

export async function disableAutoBackup(services) {
    await services.settings.update({ isAutoBackupEnabled: false, lastBackupFailedAt: null });
    await eraseBackupKey(services);
}

async function uploadBackup(services, onProgress) {
    const backupKey = await loadBackupKey(services);
    if (backupKey === null) {
        throw new AppError('backup.errors.keyMissing', 'secureStorage holds no backup key');
    }
    const bytes = await createBackup(services, backupKey, onProgress);
    // Erasing the app or restoring a file in the meantime removes the key, and `bytes` may then hold that state.
    const currentKey = await loadBackupKey(services);
    if (currentKey === null || !equalBytes(currentKey.key, backupKey.key)) return;
    await callBackupStore(services, 'put', bytes);
    await services.settings.update({ lastBackupAt: services.clock.now(), lastBackupFailedAt: null });
}

/** Backs up to the store if the user has enabled that. A failure is recorded for the notice and the retry. */
export async function runAutoBackup(services, onProgress) {
    if (!services.settings.get().isAutoBackupEnabled) return;
    try {
        await uploadBackup(services, onProgress);
    } catch (error) {
        await services.settings.update({ lastBackupFailedAt: services.clock.now() });
        throw error;
    }
}

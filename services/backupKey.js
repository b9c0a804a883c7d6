import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

const STORAGE_KEY = 'slipjai.backupKey';

/** The `{ salt, key }` for automatic backups, or null. The passphrase itself is never stored. */
export async function loadBackupKey(services) {
    const storedText = await services.secureStorage.getItem(STORAGE_KEY);
    if (storedText === null) return null;
    const { saltHex, keyHex } = JSON.parse(storedText);
    return { salt: hexToBytes(saltHex), key: hexToBytes(keyHex) };
}

export function storeBackupKey(services, { salt, key }) {
    const storedText = JSON.stringify({ saltHex: bytesToHex(salt), keyHex: bytesToHex(key) });
    return services.secureStorage.setItem(STORAGE_KEY, storedText);
}

export function eraseBackupKey(services) {
    return services.secureStorage.removeItem(STORAGE_KEY);
}

import {
    disableAutoBackup,
    enableAutoBackup,
    isAutoBackupPaused,
    loadStoredBackup,
    runAutoBackup,
} from '../../services/autoBackupService';
import { eraseBackupKey, loadBackupKey, storeBackupKey } from '../../services/backupKey';
import { openBackup, restoreBackup } from '../../services/backupService';
import { createTestServices, insertTestPocket } from '../support/testServices';

const PASSPHRASE = 'correct horse battery';

let storedBytes;
let storedBackup;

function createPhone(bytesInStore = storedBytes) {
    const backupStore = { get: jest.fn().mockResolvedValue(bytesInStore), put: jest.fn() };
    return createTestServices({ backupStore });
}

async function createBackingUpPhone() {
    const phone = await createPhone();
    await restoreBackup(phone, storedBackup, { isFromStore: true });
    return phone;
}

beforeAll(async () => {
    const firstPhone = await createPhone(null);
    await insertTestPocket(firstPhone);
    await enableAutoBackup(firstPhone, PASSPHRASE, {});
    await runAutoBackup(firstPhone);
    [storedBytes] = firstPhone.backupStore.put.mock.lastCall;
    storedBackup = await openBackup(firstPhone, storedBytes, PASSPHRASE);
});

describe('a fresh install', () => {
    test('uploads nothing, even when the keychain kept the old key', async () => {
        const phone = await createPhone();
        await storeBackupKey(phone, storedBackup.backupKey);

        await runAutoBackup(phone);

        expect(phone.backupStore.put).not.toHaveBeenCalled();
    });

    test.each([
        ['declines', false, 0],
        ['agrees', true, 1],
    ])('follows a user who %s to overwrite the stored backup', async (description, isConfirmed, expectedPutCount) => {
        const phone = await createPhone();

        await enableAutoBackup(phone, PASSPHRASE, { confirmOverwrite: async () => isConfirmed });
        await runAutoBackup(phone);

        expect(phone.backupStore.put).toHaveBeenCalledTimes(expectedPutCount);
    });

    test('cannot enable backups while the store cannot say whether it holds one', async () => {
        const phone = await createPhone();
        phone.backupStore.get.mockRejectedValue(new Error('offline'));

        await expect(enableAutoBackup(phone, PASSPHRASE, {})).rejects.toMatchObject({
            code: 'backup.errors.storeUnreachable',
        });
        expect(phone.settings.get().isAutoBackupEnabled).toBe(false);
    });
});

test('a failed upload is recorded', async () => {
    const phone = await createBackingUpPhone();
    phone.backupStore.put.mockRejectedValue(new Error('quota exceeded'));

    await expect(runAutoBackup(phone)).rejects.toMatchObject({ code: 'backup.errors.storeUnreachable' });
    expect(phone.settings.get()).toMatchObject({ lastBackupAt: null, lastBackupFailedAt: phone.clock.now() });
});

test('a successful retry clears the failure', async () => {
    const phone = await createBackingUpPhone();
    await phone.settings.update({ lastBackupFailedAt: 1 });

    await runAutoBackup(phone);

    expect(phone.settings.get()).toMatchObject({ lastBackupAt: phone.clock.now(), lastBackupFailedAt: null });
});

test('two backups of the same data under one key differ', async () => {
    const phone = await createBackingUpPhone();
    await phone.settings.update({ lastBackupAt: phone.clock.now() });

    await runAutoBackup(phone);
    await runAutoBackup(phone);

    const [firstBytes, secondBytes] = phone.backupStore.put.mock.calls.flat();
    expect(firstBytes.subarray(-32)).not.toEqual(secondBytes.subarray(-32));
});

test('restoring a file pauses automatic backups', async () => {
    const phone = await createBackingUpPhone();

    await restoreBackup(phone, storedBackup);

    expect(await isAutoBackupPaused(phone)).toBe(true);
});

test('erasing the key during a backup cancels its upload', async () => {
    const phone = await createBackingUpPhone();

    await runAutoBackup(phone, () => eraseBackupKey(phone));

    expect(phone.backupStore.put).not.toHaveBeenCalled();
});

test('disabling backups deletes the key', async () => {
    const phone = await createBackingUpPhone();

    await disableAutoBackup(phone);

    expect(await loadBackupKey(phone)).toBeNull();
});

test('an empty store is reported as such', async () => {
    await expect(loadStoredBackup(await createPhone(null))).rejects.toMatchObject({ code: 'backup.errors.storeEmpty' });
});

test('a build without a store says so', async () => {
    await expect(enableAutoBackup(await createTestServices(), PASSPHRASE, {})).rejects.toMatchObject({
        code: 'backup.errors.storeMissing',
    });
});

import { createDatabase } from '../../database/createDatabase';
import { MAX_BACKUP_BYTE_COUNT } from '../../rules/backupFormat';
import { createBackupFile, openBackup, pickBackupFile, restoreBackup } from '../../services/backupService';
import { createFaultyDriver } from '../support/createFaultyDriver';
import { fillEveryTable } from '../support/fullLedger';
import { dumpDatabase } from '../support/ledgerFixtures';
import { createTestServices, insertTestPocket, insertTestTransaction } from '../support/testServices';

const PASSPHRASE = 'ข้าวเหนียว mango 42';
const PORTABLE_SETTINGS = {
    language: 'th',
    promptPayId: '0957654321',
    variableIncome: true,
    isOnboardingComplete: true,
};

let services;
let originalDatabase;
let originalSettings;
let fileBytes;
let backup;

async function dumpWithSchema(phone) {
    const selectSchema = (sql) => sql.getAll('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
    return { schemaObjects: await phone.database.read(selectSchema), rowsByTable: await dumpDatabase(phone) };
}

beforeAll(async () => {
    services = await createTestServices();
    await fillEveryTable(services);
    await services.settings.update({ ...PORTABLE_SETTINGS, aiConsent: true, premiumUntil: 2e12 });
    originalDatabase = await dumpWithSchema(services);
    originalSettings = services.settings.get();
    fileBytes = (await createBackupFile(services, PASSPHRASE)).bytes;
    backup = await openBackup(services, fileBytes, PASSPHRASE);
});

test('the fixture leaves no table empty', () => {
    const { rowsByTable } = originalDatabase;

    expect(Object.keys(rowsByTable).filter((tableName) => rowsByTable[tableName].length === 0)).toEqual([]);
});

describe('after erasing and restoring', () => {
    beforeAll(async () => {
        await services.database.erase();
        await services.settings.reset();
        await restoreBackup(services, backup);
    });

    test('every table, index and trigger is back', async () => {
        expect(await dumpWithSchema(services)).toEqual(originalDatabase);
    });

    test('every setting but consent and premium is back', () => {
        expect(services.settings.get()).toEqual({ ...originalSettings, aiConsent: false, premiumUntil: null });
    });

    test('foreign keys are enforced again', async () => {
        await expect(insertTestTransaction(services, { pocketId: 'missing', amountSatang: 1 })).rejects.toThrow(
            'FOREIGN KEY',
        );
    });
});

test('the file holds no readable record or setting', () => {
    expect(Buffer.from(fileBytes).toString()).not.toMatch(/K PLUS|0957654321|transactions/);
});

test('consent and premium are not written to the backup', () => {
    expect([backup.settings.aiConsent, backup.settings.premiumUntil]).toEqual([undefined, undefined]);
});

test('a short passphrase is refused', async () => {
    await expect(createBackupFile(services, ' 1234567 ')).rejects.toMatchObject({
        code: 'backup.errors.passphraseShort',
    });
});

test('a wrong passphrase opens nothing', async () => {
    await expect(openBackup(services, fileBytes, 'another passphrase')).rejects.toMatchObject({
        code: 'backup.errors.wrongPassphrase',
    });
});

test('an oversized file is refused unread', async () => {
    const file = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };

    await expect(pickBackupFile({ files: { presentFilePicker: async () => file } })).rejects.toMatchObject({
        code: 'backup.errors.tooLarge',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
});

test('another phone forgets the first phone’s photo ids', async () => {
    const newPhone = await createTestServices();

    await restoreBackup(newPhone, backup);

    expect((await dumpWithSchema(newPhone)).rowsByTable).toMatchObject({ seenPhotos: [], slips: [{ assetId: null }] });
});

test('a backup with a dangling reference changes nothing', async () => {
    const newPhone = await createTestServices();
    const expectedDatabase = await dumpWithSchema(newPhone);
    const chunks = backup.chunks.filter((chunk) => chunk.tableName !== 'pockets');

    await expect(restoreBackup(newPhone, { ...backup, chunks })).rejects.toMatchObject({
        code: 'backup.errors.altered',
    });
    expect(await dumpWithSchema(newPhone)).toEqual(expectedDatabase);
});

test('a restore that is interrupted at any write leaves the old ledger or the restored one, whole', async () => {
    const driver = createFaultyDriver();
    const phone = await createTestServices({ database: createDatabase(driver), secureStorage: services.secureStorage });
    await insertTestPocket(phone, { name: 'Before the restore' });
    const wholeDatabases = [await dumpWithSchema(phone), originalDatabase];

    for (let writeIndex = 0; ; writeIndex += 1) {
        driver.failAtWrite(writeIndex);
        const [result] = await Promise.allSettled([restoreBackup(phone, backup)]);
        if (!driver.hasFailed()) break;
        expect(result.status).toBe('rejected');
        expect(wholeDatabases).toContainEqual(await dumpWithSchema(phone));
    }
    expect(await dumpWithSchema(phone)).toEqual(originalDatabase);
});

import { MIGRATIONS } from '../../database/migrations';
import * as currentApp from '../../services/backupService';
import { createTestServices, insertTestPocket } from '../support/testServices';

const PASSPHRASE = 'correct horse battery';
const LATER_MIGRATIONS = [...MIGRATIONS, 'ALTER TABLE pockets RENAME COLUMN name TO title;'];

/** Loads the backup service and test services of a later release, whose schema renames a column. */
function loadLaterApp() {
    jest.resetModules();
    jest.doMock('../../database/migrations', () => ({
        MIGRATIONS: LATER_MIGRATIONS,
        SCHEMA_VERSION: LATER_MIGRATIONS.length,
        async applyMigrations(sql) {
            const { user_version: storedVersion } = await sql.getFirst('PRAGMA user_version');
            await sql.exec(LATER_MIGRATIONS.slice(storedVersion).join('\n'));
        },
    }));
    return { ...require('../../services/backupService'), ...require('../support/testServices') };
}

test('an older backup is restored through the migrations', async () => {
    const oldPhone = await createTestServices();
    await insertTestPocket(oldPhone, { name: 'Cash' });
    const { bytes } = await currentApp.createBackupFile(oldPhone, PASSPHRASE);
    const laterApp = loadLaterApp();
    const newPhone = await laterApp.createTestServices();

    await laterApp.restoreBackup(newPhone, await laterApp.openBackup(newPhone, bytes, PASSPHRASE));

    expect(await newPhone.database.read((sql) => sql.getAll('SELECT title FROM pockets'))).toEqual([{ title: 'Cash' }]);
});

test('a backup with a newer schema is refused', async () => {
    const laterApp = loadLaterApp();
    const { bytes } = await laterApp.createBackupFile(await laterApp.createTestServices(), PASSPHRASE);

    await expect(currentApp.openBackup(await createTestServices(), bytes, PASSPHRASE)).rejects.toMatchObject({
        code: 'backup.errors.newer',
    });
});

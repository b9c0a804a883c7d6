import { createDatabase } from '../../database/createDatabase';
import { SCHEMA_VERSION } from '../../database/migrations';
import { pocketsTable } from '../../database/tables';
import { createMemoryDriver } from '../../dev/node/createMemoryDriver';
import { createFaultyDriver } from '../support/createFaultyDriver';

const CASH_POCKET = { id: 'cash', name: 'Cash', kind: 'cash', createdAt: 0 };

async function openDatabase(driver = createMemoryDriver()) {
    const database = createDatabase(driver);
    await database.open();
    return database;
}

async function listPocketIds(database) {
    const pockets = await database.read((sql) => pocketsTable.select(sql));
    return pockets.map((pocket) => pocket.id);
}

test('a failed write does not roll back an overlapping write', async () => {
    const database = await openDatabase();

    await Promise.allSettled([
        database.write(async (sql) => {
            await pocketsTable.insert(sql, { ...CASH_POCKET, id: 'rolledBack' });
            throw new Error('Task failure');
        }),
        database.write((sql) => pocketsTable.insert(sql, CASH_POCKET)),
    ]);

    expect(await listPocketIds(database)).toEqual(['cash']);
});

test('a migration interrupted at any write completes on the next open', async () => {
    let writeIndex = 0;
    for (; ; writeIndex += 1) {
        const driver = createFaultyDriver();
        const database = createDatabase(driver);
        driver.failAtWrite(writeIndex);
        await Promise.allSettled([database.open()]);
        if (!driver.hasFailed()) break;

        await database.open();

        expect(await database.read((sql) => sql.getFirst('PRAGMA user_version'))).toEqual({
            user_version: SCHEMA_VERSION,
        });
    }
    expect(writeIndex).toBeGreaterThan(3);
});

test('a database from a newer release is refused and left intact', async () => {
    const database = await openDatabase();
    await database.write((sql) => pocketsTable.insert(sql, CASH_POCKET));
    await database.write((sql) => sql.exec(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`));

    await expect(database.open()).rejects.toMatchObject({ code: 'errors.databaseNewer' });
    expect(await listPocketIds(database)).toEqual(['cash']);
});

test('a damaged database file is reported as damaged', async () => {
    const driver = createMemoryDriver(new Uint8Array(4096).fill(7));

    await expect(openDatabase(driver)).rejects.toMatchObject({ code: 'errors.databaseDamaged' });
});

test('a full disk is reported as a full disk', async () => {
    const driver = createFaultyDriver();
    const database = await openDatabase(driver);
    driver.failAtWrite(1, 'Error code 13: database or disk is full');

    await expect(database.write((sql) => pocketsTable.insert(sql, CASH_POCKET))).rejects.toMatchObject({
        code: 'errors.diskFull',
    });
});

test('erase leaves an empty, usable database', async () => {
    const database = await openDatabase();
    await database.write((sql) => pocketsTable.insert(sql, CASH_POCKET));

    await database.erase();

    expect(await listPocketIds(database)).toEqual([]);
});

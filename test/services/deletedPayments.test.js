import { listReviewCards } from '../../services/reviewService';
import {
    deleteTransaction,
    getTransactionDetail,
    listDeletedTransactions,
    restoreDeletedTransaction,
    saveTransaction,
} from '../../services/transactionService';
import { importAlert } from '../../services/importService';
import {
    createAlertText,
    createLedgerServices,
    createReading,
    dumpDatabase,
    importSlip,
    insertKBankPocket,
    listTransactions,
} from '../support/ledgerFixtures';

let services;
let pocket;

beforeEach(async () => {
    services = await createLedgerServices();
    pocket = await insertKBankPocket(services);
});

describe('a deleted slip', () => {
    const reading = createReading({ baht: 500 });
    const photo = { assetId: 'original', imageHash: 'original' };
    let transactionId;

    beforeEach(async () => {
        ({ transactionId } = await importSlip(services, reading, photo));
        await saveTransaction(services, { id: transactionId, note: 'edited' });
        await deleteTransaction(services, transactionId);
    });

    test.each([
        ['the same photo', reading, photo],
        ['an identical file', reading, { imageHash: 'original' }],
        ['a screenshot', reading, {}],
        ['a copy without its QR', { ...reading, qrRef: null }, {}],
    ])('does not return with %s', async (_, copyReading, options) => {
        await importSlip(services, copyReading, options);
        expect(await listTransactions(services)).toEqual([]);
        expect((await listReviewCards(services)).duplicates).toEqual([]);
    });

    test('does not hide another payment of the same amount and minute', async () => {
        expect((await importSlip(services, createReading({ baht: 500 }))).outcome).toBe('created');
    });

    test('is listed among the deleted payments', async () => {
        expect(await listDeletedTransactions(services, { limit: 10 })).toMatchObject({
            deleted: [{ transactionId, amountSatang: 50_000 }],
        });
    });

    test('can be restored with its edits after it is shared in', async () => {
        const result = await importSlip(services, reading, { origin: 'share' });
        expect(result).toMatchObject({ outcome: 'deleted', transactionId });
        await restoreDeletedTransaction(services, result.transactionId);
        expect(await listTransactions(services)).toMatchObject([{ note: 'edited', status: 'confirmed' }]);
    });
});

test('a deleted alert does not return when its text arrives again', async () => {
    const text = createAlertText();
    await deleteTransaction(services, (await importAlert(services, text)).transactionId);
    expect((await importAlert(services, text)).outcome).toBe('deleted');
});

test('deleting a manual entry can be undone', async () => {
    const { transactionId } = await saveTransaction(services, {
        direction: 'out',
        amountSatang: 100,
        pocketId: pocket.id,
    });
    const transactionsBefore = await listTransactions(services);
    await deleteTransaction(services, transactionId);
    await restoreDeletedTransaction(services, transactionId);
    expect(await listTransactions(services)).toEqual(transactionsBefore);
});

describe('restoring a payment that other tables refer to', () => {
    let transactionId;

    beforeEach(async () => {
        ({ transactionId } = await importSlip(services, createReading()));
        await services.database.write(async (sql) => {
            await sql.exec(`
                CREATE TABLE trips (id TEXT PRIMARY KEY, depositId TEXT REFERENCES transactions (id) ON DELETE SET NULL);
                CREATE TABLE tripCosts (
                    tripId TEXT REFERENCES trips (id), paymentId TEXT REFERENCES transactions (id) ON DELETE CASCADE)`);
            await sql.run("INSERT INTO trips VALUES ('trip', ?)", [transactionId]);
            await sql.run("INSERT INTO tripCosts VALUES ('trip', ?)", [transactionId]);
        });
        await deleteTransaction(services, transactionId);
    });

    test('restores their links', async () => {
        await restoreDeletedTransaction(services, transactionId);
        expect(await dumpDatabase(services)).toMatchObject({
            trips: [{ depositId: transactionId }],
            tripCosts: [{ paymentId: transactionId }],
        });
    });

    test('skips a link whose other end is gone', async () => {
        await services.database.write((sql) => sql.run('DELETE FROM trips'));
        await restoreDeletedTransaction(services, transactionId);
        expect(await dumpDatabase(services)).toMatchObject({ transactions: [{ id: transactionId }], tripCosts: [] });
    });
});

describe('a slip whose photo is gone', () => {
    const reading = createReading();

    test.each([
        ['hash', 'original'],
        ['reference', 'recompressed'],
    ])('is relinked to a new photo by its %s', async (_, imageHash) => {
        const { transactionId } = await importSlip(services, reading, { assetId: 'old', imageHash: 'original' });
        services.images.missingAssetIds.add('old');
        await importSlip(services, reading, { assetId: 'new', imageHash });

        expect((await getTransactionDetail(services, transactionId)).slip.assetId).toBe('new');
        expect((await listReviewCards(services)).duplicates).toEqual([]);
    });

    test('and its old copy each take one of two new photos', async () => {
        for (const assetId of ['old', 'oldCopy']) await importSlip(services, reading, { assetId });
        services.images.missingAssetIds.add('old').add('oldCopy');
        for (const assetId of ['new', 'newCopy']) await importSlip(services, reading, { assetId });

        expect(await listReviewCards(services)).toMatchObject({
            cards: [{ slip: { assetId: 'new' } }],
            duplicates: [{ slip: { assetId: 'newCopy' } }],
        });
    });
});

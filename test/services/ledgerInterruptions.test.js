import { createDatabase } from '../../database/createDatabase';
import { mergeDuplicatePockets } from '../../services/accountService';
import { importAlert } from '../../services/importService';
import { confirmFullyReadCards } from '../../services/reviewService';
import { confirmTransaction } from '../../services/transactionService';
import { createFaultyDriver } from '../support/createFaultyDriver';
import {
    createAlertText,
    createLedgerServices,
    createReading,
    dumpDatabase,
    importSlip,
    importTestAlert,
    insertKBankPocket,
    listPockets,
    listTransactions,
} from '../support/ledgerFixtures';
import { insertTestTransaction } from '../support/testServices';

let driver;
let services;

beforeEach(async () => {
    driver = createFaultyDriver();
    services = await createLedgerServices({ database: createDatabase(driver) });
});

/** Fails `runOperation` at each write in turn, expecting an unchanged database, until it runs to the end. */
async function interruptAtEveryWrite(runOperation) {
    const rowsBefore = await dumpDatabase(services);
    for (let writeIndex = 0; ; writeIndex += 1) {
        driver.failAtWrite(writeIndex);
        const [settlement] = await Promise.allSettled([runOperation()]);
        if (!driver.hasFailed()) {
            expect(settlement.status).toBe('fulfilled');
            return settlement.value;
        }
        expect(settlement.reason.message).toBe('Injected write failure');
        expect(await dumpDatabase(services)).toEqual(rowsBefore);
    }
}

test('importing a new slip is atomic', async () => {
    const result = await interruptAtEveryWrite(() => importSlip(services, createReading()));
    expect(result.outcome).toBe('created');
});

test('importing a better copy is atomic', async () => {
    await importSlip(services, createReading({ qrRef: null, recipientName: null }));
    const result = await interruptAtEveryWrite(() => importSlip(services, createReading()));
    expect(result.outcome).toBe('duplicate');
});

test('importing an alert that displaces another is atomic', async () => {
    await importSlip(services, createReading());
    await importTestAlert(services, { time: '12:09' });
    await interruptAtEveryWrite(() => importAlert(services, createAlertText()));
    expect(await listTransactions(services)).toMatchObject([{ source: 'slip' }, { source: 'sms' }]);
});

test('confirming into a new pocket is atomic', async () => {
    await importSlip(services, createReading({ time: '09:00' }));
    const { transactionId } = await importSlip(services, createReading({ time: '10:00' }));
    expect((await interruptAtEveryWrite(() => confirmTransaction(services, transactionId))).count).toBe(1);
});

test('confirming all cards at once is atomic', async () => {
    await importTestAlert(services, { time: '09:00' });
    await importTestAlert(services, { time: '10:00' });
    expect((await interruptAtEveryWrite(() => confirmFullyReadCards(services))).count).toBe(2);
});

test('merging three twin pockets is atomic', async () => {
    for (const amountSatang of [100, 200, 300]) {
        const pocket = await insertKBankPocket(services);
        await insertTestTransaction(services, { pocketId: pocket.id, amountSatang });
    }
    await interruptAtEveryWrite(() => mergeDuplicatePockets(services));
    expect(await listPockets(services)).toHaveLength(1);
    expect(await listTransactions(services)).toHaveLength(3);
});

test('a failure in beforeCommit rolls the import back', async () => {
    const beforeCommit = () => Promise.reject(new Error('beforeCommit failed'));
    await expect(importSlip(services, createReading(), { beforeCommit })).rejects.toThrow('beforeCommit failed');
    expect(await listTransactions(services)).toEqual([]);
});

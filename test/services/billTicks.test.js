import { createDatabase } from '../../database/createDatabase';
import { deleteBill } from '../../services/billService';
import { findDueForTransaction, getTickOptions, rejectMatches } from '../../services/dueMatchService';
import { getHomeOverview } from '../../services/homeService';
import { mergeTransactions } from '../../services/mergeTransactions';
import { linkPayment, recordPayment, tickWithoutPayment, untickDue } from '../../services/tickService';
import { deleteTransaction, undoConfirmation } from '../../services/transactionService';
import {
    addBill,
    addPocket,
    addTransaction,
    getLeftBaht,
    getOpenDue,
    listReservedDates,
} from '../support/budgetFixtures';
import { createFaultyDriver } from '../support/createFaultyDriver';
import { createReading, importSlip, importTestAlert, listTransactions } from '../support/ledgerFixtures';
import { createTestServices, toSatang } from '../support/testServices';

const LANDLORD = 'นาย สมชาย ใจดี';

let driver;
let services;
let pocketId;
let billId;
let due;

function addSlip(baht, fields) {
    return addTransaction(services, baht, {
        pocketId,
        source: 'slip',
        status: 'pending',
        counterparty: LANDLORD,
        ...fields,
    });
}

const listDoubleCountedDues = async () => (await getHomeOverview(services)).doubleCountedDues;

beforeEach(async () => {
    driver = createFaultyDriver();
    services = await createTestServices({ time: '2027-02-10 12:00', database: createDatabase(driver) });
    pocketId = await addPocket(services, 10_000, { bankCode: '004', accountSuffix: '6789' });
    billId = await addBill(services, 3000, { pocketId, counterparty: 'สมชาย ใจดี' });
    due = await getOpenDue(services, billId);
});

describe('recording a payment', () => {
    test('creates one payment and leaves left to spend unchanged', async () => {
        await recordPayment(services, due);

        expect(await listTransactions(services)).toMatchObject([{ amountSatang: toSatang(3000), status: 'confirmed' }]);
        expect(await getLeftBaht(services)).toBe(7000);
    });

    test('counts the amount that was really paid', async () => {
        await recordPayment(services, due, { amountSatang: toSatang(3180) });

        expect(await getLeftBaht(services)).toBe(6820);
    });

    test('is refused for a date that is already ticked', async () => {
        await recordPayment(services, due);

        await expect(recordPayment(services, due)).rejects.toMatchObject({ code: 'ticks.errors.alreadyTicked' });
    });

    test('is undone by unticking', async () => {
        await recordPayment(services, due);

        await untickDue(services, due);

        expect(await listTransactions(services)).toEqual([]);
        expect(await listReservedDates(services)).toEqual(['2027-02-20']);
    });

    test('outlives the bill', async () => {
        await recordPayment(services, due);

        await deleteBill(services, billId);

        expect(await getLeftBaht(services)).toBe(7000);
    });
});

describe('the slip of a recorded payment', () => {
    beforeEach(async () => {
        await recordPayment(services, due);
        services.clock.setTime('2027-02-11 09:00');
    });

    test.each(['2027-02-10 12:01', '2027-02-11 08:30'])('printed at %s replaces it when linked', async (time) => {
        const { transactionId: slipId } = await importSlip(services, createReading({ baht: 3000, time }));

        await linkPayment(services, due, slipId);

        expect(await listTransactions(services)).toMatchObject([{ id: slipId, status: 'confirmed' }]);
        expect(await getLeftBaht(services)).toBe(7000);
    });

    test('is recognised by its exact amount, whatever name it prints', async () => {
        const slipId = await addSlip(3000, { counterparty: 'Sukhumvit Residence' });

        expect(await findDueForTransaction(services, slipId)).toMatchObject({ due: { dueDate: '2027-02-20' } });
    });

    test('is flagged on Home when confirmed without linking', async () => {
        await addSlip(3000, { status: 'confirmed' });

        expect(await listDoubleCountedDues()).toMatchObject([{ commitmentId: billId }]);
    });

    test('keeps the payment on untick once a bank alert is merged into it', async () => {
        const [recorded] = await listTransactions(services);
        const { transactionId } = await importTestAlert(services, { baht: 3000, time: '2027-02-11 08:30' });
        await services.database.write((sql) =>
            mergeTransactions(services, sql, { keptId: recorded.id, removedId: transactionId }),
        );

        await untickDue(services, due);

        expect(await listTransactions(services)).toMatchObject([{ id: recorded.id }]);
    });

    test('is counted once when linking is interrupted at any write', async () => {
        const slipId = await addSlip(3000);
        const rowsBefore = await listTransactions(services);

        for (let writeIndex = 0; ; writeIndex += 1) {
            driver.failAtWrite(writeIndex);
            await Promise.allSettled([linkPayment(services, due, slipId)]);
            if (!driver.hasFailed()) break;
            expect(await listTransactions(services)).toEqual(rowsBefore);
            expect(await getLeftBaht(services)).toBe(7000);
        }
        expect(await listTransactions(services)).toMatchObject([{ id: slipId }]);
    });
});

test('"already in my balance" releases the reservation without a payment', async () => {
    await tickWithoutPayment(services, due, 'inBalance');

    expect(await getLeftBaht(services)).toBe(10_000);
});

test('Home lists an unpaid bill without its next month', async () => {
    expect((await getHomeOverview(services)).upcomingDues).toMatchObject([{ dueDate: '2027-02-20' }]);
});

describe('suggestions', () => {
    test.each([
        [990, true],
        [1010, true],
        [989.99, false],
        [1010.01, false],
    ])('for a bill of 1,000, a slip of %d is suggested: %s', async (baht, isSuggested) => {
        await addBill(services, 1000, { name: 'AIS' });
        const slipId = await addSlip(baht, { counterparty: 'AIS Fibre' });

        expect((await findDueForTransaction(services, slipId)) !== null).toBe(isSuggested);
    });

    test.each([
        ['another recipient', { counterparty: 'ร้านป้าแดง' }],
        ['money received', { direction: 'in' }],
        ['last month’s payment', { time: '2027-01-22 09:00' }],
    ])('exclude %s', async (_description, fields) => {
        expect(await findDueForTransaction(services, await addSlip(3000, fields))).toBeNull();
    });

    test('leave a different amount linkable by hand', async () => {
        const slipId = await addSlip(3540);

        expect(await getTickOptions(services, due)).toMatchObject({
            suggestions: [],
            candidates: [{ id: slipId }],
        });
    });

    test('on the tick sheet need only the amount while the bill has no recipient', async () => {
        const internetDue = await getOpenDue(services, await addBill(services, 600, { name: 'Internet' }));
        const slipId = await addSlip(599, { counterparty: 'AIS Fibre', status: 'confirmed' });

        expect((await getTickOptions(services, internetDue)).suggestions).toMatchObject([{ id: slipId }]);
    });

    test('on the tick sheet exclude another recipient than the bill’s', async () => {
        await addSlip(3000, { counterparty: 'ร้านป้าแดง' });

        expect((await getTickOptions(services, due)).suggestions).toEqual([]);
    });

    test('never tick by themselves, so Home flags a confirmed match', async () => {
        await addSlip(3000, { status: 'confirmed' });

        expect(await getLeftBaht(services)).toBe(4000);
        expect(await listDoubleCountedDues()).toMatchObject([{ commitmentId: billId }]);
    });

    test('stop once rejected', async () => {
        await rejectMatches(services, [await addSlip(3000, { status: 'confirmed' })]);

        expect(await listDoubleCountedDues()).toEqual([]);
    });

    test('learn the recipient from a slip that was linked by hand', async () => {
        const waterId = await addBill(services, 200, { name: 'Water' });
        await linkPayment(services, await getOpenDue(services, waterId), await addSlip(200, { counterparty: 'MWA' }));
        services.clock.setTime('2027-03-19 09:00');

        const match = await findDueForTransaction(services, await addSlip(200, { counterparty: 'MWA' }));

        expect(match.due).toMatchObject({ commitmentId: waterId, dueDate: '2027-03-20' });
    });
});

describe('a linked slip', () => {
    let slipId;

    beforeEach(async () => {
        slipId = await addSlip(3000);
        await linkPayment(services, due, slipId);
    });

    test('is confirmed and counted once', async () => {
        expect(await listTransactions(services)).toMatchObject([{ status: 'confirmed' }]);
        expect(await getLeftBaht(services)).toBe(7000);
    });

    test('cannot pay a second date', async () => {
        await expect(linkPayment(services, await getOpenDue(services, billId), slipId)).rejects.toMatchObject({
            code: 'ticks.errors.notLinkable',
        });
    });

    test('stays in the ledger on untick', async () => {
        await untickDue(services, due);

        expect(await listTransactions(services)).toMatchObject([{ id: slipId }]);
    });

    test('reopens the bill when it is deleted', async () => {
        await deleteTransaction(services, slipId);

        expect(await listReservedDates(services)).toEqual(['2027-02-20']);
    });

    test('reopens the bill when its confirmation is undone', async () => {
        await undoConfirmation(services, { transactionIds: [slipId], pocketChanges: [] });

        expect(await listReservedDates(services)).toEqual(['2027-02-20']);
    });
});

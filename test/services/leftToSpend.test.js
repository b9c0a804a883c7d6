import { deleteBill } from '../../services/billService';
import { getBudgetSummary } from '../../services/budgetService';
import { getCurrentCycle, movePayday, rollOverCycle } from '../../services/cycleService';
import { tickWithoutPayment } from '../../services/tickService';
import {
    addBill,
    addPocket,
    addSalary,
    addTransaction,
    getLeftBaht,
    getOpenDue,
    LAST_WORKING_DAY,
    listReservedDates,
} from '../support/budgetFixtures';
import { listTransactions } from '../support/ledgerFixtures';
import { createTestServices, insertTestPocket, toSatang } from '../support/testServices';

let services;
let pocketId;

const listStatuses = async () => (await listTransactions(services)).map(({ status }) => status);

beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-10 12:00' });
    pocketId = await addPocket(services, 10_000);
});

describe('the daily amount', () => {
    beforeEach(() => addSalary(services, LAST_WORKING_DAY));

    test('counts today', async () => {
        await addBill(services, 3000);
        services.clock.setTime('2027-02-19 23:59');

        expect(await getBudgetSummary(services)).toMatchObject({ daysRemaining: 7, dailySatang: toSatang(1000) });
    });

    test('rounds down', async () => {
        expect(await getBudgetSummary(services, { date: '2027-02-20' })).toMatchObject({
            dailySatang: toSatang(1666.66),
        });
    });

    test('is all that is left on the last day', async () => {
        expect(await getBudgetSummary(services, { date: '2027-02-25' })).toMatchObject({
            dailySatang: toSatang(10_000),
        });
    });

    test('is 0 when bills exceed the balance', async () => {
        await addBill(services, 12_000);

        expect(await getBudgetSummary(services)).toMatchObject({ leftSatang: toSatang(-2000), dailySatang: 0 });
    });
});

describe('reserving bills', () => {
    test('includes the last day of the cycle and excludes payday', async () => {
        await addSalary(services, LAST_WORKING_DAY);
        await addBill(services, 100, { dueDay: 25 });
        await addBill(services, 100, { dueDay: 26 });

        expect(await listReservedDates(services)).toEqual(['2027-02-25']);
    });

    test('reserves a day-30 bill twice in a cycle that contains it twice', async () => {
        await addSalary(services, LAST_WORKING_DAY);
        await addBill(services, 100, { dueDay: 30 });
        services.clock.setTime('2027-02-26 08:00');

        expect(await listReservedDates(services)).toEqual(['2027-02-28', '2027-03-30']);
    });

    test('with two paydays, reserves rent only in the cycle that contains its date', async () => {
        await addSalary(services, { payDays: [15, 30] });
        const billId = await addBill(services, 8000, { dueDay: 1 });

        services.clock.setTime('2027-02-28 08:00');
        expect(await listReservedDates(services)).toEqual(['2027-03-01']);

        await tickWithoutPayment(services, await getOpenDue(services, billId), 'inBalance');
        services.clock.setTime('2027-03-15 08:00');
        expect(await listReservedDates(services)).toEqual([]);
    });

    test('keeps an overdue date reserved beside the next', async () => {
        await addBill(services, 600, { dueDay: 18 });
        services.clock.setTime('2027-03-05 08:00');

        expect(await getLeftBaht(services)).toBe(8800);
    });

    test('releases a skipped date only', async () => {
        const billId = await addBill(services, 600, { dueDay: 18 });
        services.clock.setTime('2027-03-05 08:00');

        await tickWithoutPayment(services, await getOpenDue(services, billId), 'skipped');

        expect(await listReservedDates(services)).toEqual(['2027-03-18']);
    });

    test('assumes that dates before setup are paid, but not today', async () => {
        await addBill(services, 100, { dueDay: 9 });
        await addBill(services, 100, { dueDay: 10 });

        expect(await listReservedDates(services)).toEqual(['2027-02-10']);
    });

    test('reserves the date before setup when the user says it is unpaid', async () => {
        await addBill(services, 8000, { dueDay: 1, isPreviousUnpaid: true });

        expect(await listReservedDates(services)).toEqual(['2027-02-01']);
    });

    test.each(['isBusiness', 'isSavings'])('ignores a bill paid from a pocket with %s', async (flag) => {
        const pocket = await insertTestPocket(services, { [flag]: true });

        await addBill(services, 3000, { pocketId: pocket.id });

        expect(await getLeftBaht(services)).toBe(10_000);
    });

    test('keeps a paid month paid when the due day changes', async () => {
        const id = await addBill(services, 600, { dueDay: 18 });
        await tickWithoutPayment(services, await getOpenDue(services, id), 'inBalance');

        await addBill(services, 600, { id, dueDay: 22 });

        expect(await listReservedDates(services)).toEqual([]);
    });

    test('keeps an overdue date when the bill is edited', async () => {
        const id = await addBill(services, 600, { dueDay: 18 });
        services.clock.setTime('2027-02-20 08:00');

        await addBill(services, 700, { id, dueDay: 18 });

        expect(await getLeftBaht(services)).toBe(9300);
    });

    test('stops when the bill is deleted', async () => {
        await deleteBill(services, await addBill(services, 600));

        expect(await getLeftBaht(services)).toBe(10_000);
    });
});

describe('cycles', () => {
    test('recurring income starts no cycle', async () => {
        await addSalary(services, { kind: 'recurring', payDays: [5] });

        expect(await getCurrentCycle(services)).toMatchObject({ startDate: '2027-02-01', hasPayday: false });
    });

    test('moving payday to today starts the next cycle', async () => {
        await addSalary(services, { payDays: [15] });

        await movePayday(services, { scheduledDate: '2027-02-15', actualDate: '2027-02-10' });

        expect(await getCurrentCycle(services)).toMatchObject({ startDate: '2027-02-10', endDate: '2027-03-14' });
    });
});

describe('rollover', () => {
    test('changes no balance', async () => {
        await addTransaction(services, 3000, { pocketId });
        services.clock.setTime('2027-03-01 00:00');

        await rollOverCycle(services);

        expect(await listStatuses()).toEqual(['archived']);
        expect(await getLeftBaht(services)).toBe(7000);
    });

    test('keeps pending transactions pending', async () => {
        await addTransaction(services, 65, { pocketId, status: 'pending' });
        services.clock.setTime('2027-03-01 00:00');

        await rollOverCycle(services);

        expect(await listStatuses()).toEqual(['pending']);
    });

    test('catches up on missed cycles in one run', async () => {
        for (const time of ['2027-02-11 09:00', '2027-04-30 23:59', '2027-05-01 00:00']) {
            await addTransaction(services, 65, { pocketId, time });
        }
        services.clock.setTime('2027-05-03 09:00');

        await rollOverCycle(services);

        expect(await listStatuses()).toEqual(['archived', 'archived', 'confirmed']);
    });

    test('runs once per cycle', async () => {
        await rollOverCycle(services);
        await addTransaction(services, 65, { pocketId, time: '2027-01-15 09:00' });

        await rollOverCycle(services);

        expect(await listStatuses()).toEqual(['confirmed']);
    });
});

import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parsePrintedTime } from '../../reader/fields/printedTime';
import { listPaydays } from '../../rules/cycles';
import { loadPaySchedule, rollOverCycle } from '../../services/cycleService';
import { getHomeOverview } from '../../services/homeService';
import { confirmTransaction } from '../../services/transactionService';
import { addBill, addPlan, addSalary, LAST_WORKING_DAY, listReservedDates } from '../support/budgetFixtures';
import { createLedgerServices, createReading, importSlip, listTransactions } from '../support/ledgerFixtures';
import { toSatang } from '../support/testServices';

/** Node reads its default locale once at startup, so each locale needs its own process. */
function probeCalendar(posixLocale) {
    const probePath = path.resolve(__dirname, '../support/printCalendarProbe.js');
    const env = { ...process.env, LC_ALL: posixLocale };
    return JSON.parse(execFileSync(process.execPath, ['--require', 'esbuild-register', probePath], { env }));
}

test.each([
    ['th_TH.UTF-8', 'buddhist'],
    ['en_US.UTF-8', 'gregory'],
])('stored dates, cycles and reminder times are Gregorian under %s', (posixLocale, deviceCalendar) => {
    expect(probeCalendar(posixLocale)).toEqual({
        deviceCalendar,
        cycle: { startDate: '2027-01-29', endDate: '2027-02-25', hasPayday: true },
        firstDueMonth: '2027-02',
        reminderTime: '2027-02-19T02:00:00.000Z',
    });
});

test('a Buddhist year is converted before its leap day is checked', () => {
    expect(parsePrintedTime('29 ก.พ. 67 12:00 น.').dates).toEqual(['2024-02-29']);
});

describe('slips printed on either side of midnight before payday', () => {
    let services;

    beforeEach(async () => {
        services = await createLedgerServices();
        await addSalary(services, LAST_WORKING_DAY);
        services.clock.setTime('2027-02-26 00:45');
        for (const fields of [
            { baht: 25, time: '2027-02-25 23:30' },
            { baht: 26, time: '2027-02-26 00:30' },
        ]) {
            await confirmTransaction(services, (await importSlip(services, createReading(fields))).transactionId);
        }
    });

    test('only the later one is in the new cycle on Home', async () => {
        expect((await getHomeOverview(services)).recentTransactions).toMatchObject([{ amountSatang: toSatang(26) }]);
    });

    test('only the earlier one is archived by the rollover', async () => {
        await rollOverCycle(services);

        expect(await listTransactions(services)).toMatchObject([{ status: 'archived' }, { status: 'confirmed' }]);
    });
});

describe.each([
    [2027, 28],
    [2028, 29],
])('day 31 in %i', (year, lastDayOfFebruary) => {
    const expectedDates = ['01-31', `02-${lastDayOfFebruary}`, '03-31', '04-30'].map((day) => `${year}-${day}`);
    let services;

    beforeEach(async () => {
        services = await createLedgerServices();
        services.clock.setTime(`${year}-01-10 12:00`);
    });

    test('clamps to each month’s end for a bill', async () => {
        await addBill(services, 600, { dueDay: 31 });
        services.clock.setTime(`${year}-04-10 12:00`);

        expect(await listReservedDates(services)).toEqual(expectedDates);
    });

    test('clamps to each month’s end for an instalment', async () => {
        await addPlan(services, { dueDay: 31 });
        services.clock.setTime(`${year}-04-10 12:00`);

        expect(await listReservedDates(services)).toEqual(expectedDates);
    });

    test('clamps to each month’s end for a payday', async () => {
        await addSalary(services, { payDays: [31] });
        const schedule = await services.database.read(loadPaySchedule);

        const paydays = listPaydays({ startDate: `${year}-01-01`, endDate: `${year}-04-30` }, schedule);

        expect(paydays.map(({ actualDate }) => actualDate)).toEqual(expectedDates);
    });
});

import { deleteAllocation, getSalarySplit, saveAllocation } from '../../services/allocationService';
import { movePayday } from '../../services/cycleService';
import { findDueForTransaction, getTickOptions } from '../../services/dueMatchService';
import { linkPayment, recordPayment } from '../../services/tickService';
import {
    addPocket,
    addSalary,
    addTransaction,
    getLeftBaht,
    getOpenDue,
    listReservedDates,
} from '../support/budgetFixtures';
import { createReading, importSlip, listTransactions, SCB_ACCOUNT } from '../support/ledgerFixtures';
import { createTestServices, toSatang } from '../support/testServices';

let services;
let bankId;
let savingsId;

function addAllocation(fields) {
    return saveAllocation(services, {
        amountSatang: toSatang(5000),
        fromPocketId: bankId,
        toPocketId: savingsId,
        ...fields,
    });
}

beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-16 12:00' });
    await addSalary(services, { payDays: [15, 30] });
    bankId = await addPocket(services, 30_000);
    savingsId = await addPocket(services, 0, { name: 'Savings', isSavings: true });
});

test('a savings allocation is deducted both before and after its transfer', async () => {
    const allocationId = await addAllocation();
    expect(await getLeftBaht(services)).toBe(25_000);

    await recordPayment(services, await getOpenDue(services, allocationId));
    expect(await getLeftBaht(services)).toBe(25_000);
});

test('an allocation to a spending pocket is never deducted', async () => {
    const allocationId = await addAllocation({ toPocketId: await addPocket(services, 0, { name: 'Food' }) });
    expect(await getLeftBaht(services)).toBe(30_000);

    await recordPayment(services, await getOpenDue(services, allocationId));
    expect(await getLeftBaht(services)).toBe(30_000);
});

test('a tick creates one transfer', async () => {
    await recordPayment(services, await getOpenDue(services, await addAllocation()));

    expect(await listTransactions(services)).toMatchObject([
        { direction: 'transfer', pocketId: bankId, toPocketId: savingsId },
    ]);
});

test('a tick links the suggested transfer instead of creating another', async () => {
    const due = await getOpenDue(services, await addAllocation());
    await addTransaction(services, 5000, { direction: 'transfer', pocketId: bankId, toPocketId: savingsId });
    const { suggestions } = await getTickOptions(services, due);

    await linkPayment(services, due, suggestions[0].id);

    expect(await listTransactions(services)).toHaveLength(1);
    expect(await getLeftBaht(services)).toBe(25_000);
});

test('a line is not reserved in the cycle of another payday', async () => {
    await addAllocation({ payDay: 30 });

    expect(await listReservedDates(services)).toEqual([]);
});

test('a ticked line reopens on the same payday of the next month', async () => {
    await recordPayment(services, await getOpenDue(services, await addAllocation()));
    services.clock.setTime('2027-03-15 09:00');

    expect(await listReservedDates(services)).toEqual(['2027-03-15']);
});

test('a ticked line stays ticked when its payday is moved', async () => {
    await recordPayment(services, await getOpenDue(services, await addAllocation()));

    await movePayday(services, { scheduledDate: '2027-02-15', actualDate: '2027-02-12' });

    expect(await listReservedDates(services)).toEqual([]);
});

test('the split lists the current payday first', async () => {
    await addAllocation({ payDay: 15 });
    services.clock.setTime('2027-03-01 09:00');

    expect((await getSalarySplit(services)).paydays).toMatchObject([
        { payDay: 30, lines: [] },
        { payDay: 15, allocatedSatang: toSatang(5000), lines: [{ due: null }] },
    ]);
});

test('a deleted line reserves nothing', async () => {
    await deleteAllocation(services, await addAllocation());

    expect(await getLeftBaht(services)).toBe(30_000);
});

test('a line needs two different pockets', async () => {
    await expect(addAllocation({ toPocketId: bankId })).rejects.toMatchObject({ code: 'pockets.errors.samePocket' });
});

test('a slip to an unknown account in the sender’s own name is suggested', async () => {
    const allocationId = await addAllocation();
    const reading = createReading({ baht: 5000, time: '2027-02-16 11:00', to: SCB_ACCOUNT });

    const { transactionId } = await importSlip(services, reading);

    expect(await findDueForTransaction(services, transactionId)).toMatchObject({ due: { commitmentId: allocationId } });
});

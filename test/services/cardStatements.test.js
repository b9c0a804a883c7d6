import { getHomeOverview } from '../../services/homeService';
import { linkPayment, recordPayment, untickDue } from '../../services/tickService';
import { saveTransaction } from '../../services/transactionService';
import { addBill, addPlan, addPocket, addTransaction, getLeftBaht, getOpenDue } from '../support/budgetFixtures';
import { getBalanceBaht, listTransactions } from '../support/ledgerFixtures';
import { createTestServices, toSatang } from '../support/testServices';

let services;
let bankId;
let cardId;

async function addStatement(baht) {
    return getOpenDue(services, await addBill(services, baht, { name: 'KTC', pocketId: bankId, cardPocketId: cardId }));
}

beforeEach(async () => {
    services = await createTestServices();
    bankId = await addPocket(services, 20_000);
    cardId = await addPocket(services, -6000, { name: 'Card', kind: 'card' });
});

test('a statement equal to the recorded debt reserves nothing', async () => {
    await addStatement(6000);

    expect(await getLeftBaht(services)).toBe(14_000);
});

test('paying a statement clears the debt and leaves left to spend unchanged', async () => {
    await recordPayment(services, await addStatement(6000));

    expect(await getBalanceBaht(services, cardId)).toBe(0);
    expect(await getLeftBaht(services)).toBe(14_000);
});

test('the excess of a statement over the recorded debt is deducted before and after paying', async () => {
    const statement = await addStatement(7000);
    expect(await getLeftBaht(services)).toBe(13_000);

    await recordPayment(services, statement);
    expect(await getLeftBaht(services)).toBe(13_000);
});

test('unticking removes both the payment and the charge for the excess', async () => {
    const statement = await addStatement(7000);
    await recordPayment(services, statement);

    await untickDue(services, statement);

    expect(await listTransactions(services)).toEqual([]);
});

test('two open statements share the recorded debt', async () => {
    await addStatement(4000);
    services.clock.setTime('2027-03-05 09:00');

    expect(await getLeftBaht(services)).toBe(12_000);
});

test('an instalment on the statement counts once, in whichever order they are ticked', async () => {
    const planId = await addPlan(services, { pocketId: cardId });
    const statement = await addStatement(6800);
    expect(await getLeftBaht(services)).toBe(13_200);

    await recordPayment(services, statement);
    expect(await getLeftBaht(services)).toBe(13_200);

    await recordPayment(services, await getOpenDue(services, planId));
    expect(await getLeftBaht(services)).toBe(13_200);
});

test('an open bill that is charged to the card counts once', async () => {
    await addBill(services, 400, { name: 'Streaming', dueDay: 12, pocketId: cardId });

    await addStatement(6400);

    expect(await getLeftBaht(services)).toBe(13_600);
});

test('an expense that is linked to a statement becomes a transfer to the card', async () => {
    const slipId = await addTransaction(services, 6000, { pocketId: bankId, status: 'pending' });

    await linkPayment(services, await addStatement(6000), slipId);

    expect(await listTransactions(services)).toMatchObject([{ direction: 'transfer', toPocketId: cardId }]);
    expect(await getLeftBaht(services)).toBe(14_000);
});

test('unticking turns that transfer back into the expense', async () => {
    const statement = await addStatement(6000);
    await linkPayment(
        services,
        statement,
        await addTransaction(services, 6000, { pocketId: bankId, categoryId: 'shopping' }),
    );

    await untickDue(services, statement);

    expect(await listTransactions(services)).toMatchObject([
        { direction: 'out', toPocketId: null, categoryId: 'shopping' },
    ]);
});

test('Home flags an unticked statement after a transfer of any amount to its card', async () => {
    await addStatement(6000);

    await addTransaction(services, 5500, { direction: 'transfer', pocketId: bankId, toPocketId: cardId });

    expect((await getHomeOverview(services)).doubleCountedDues).toMatchObject([{ name: 'KTC' }]);
});

test.each([
    [5000, 14_000],
    [6500, 13_500],
    [9000, 11_000],
])('correcting a recorded payment of 8,000 to %d leaves %d', async (paidBaht, expectedLeftBaht) => {
    await recordPayment(services, await addStatement(8000));
    const payment = (await listTransactions(services)).find(({ direction }) => direction === 'transfer');

    await saveTransaction(services, { id: payment.id, amountSatang: toSatang(paidBaht) });

    expect(await getLeftBaht(services)).toBe(expectedLeftBaht);
});

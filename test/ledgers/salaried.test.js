import { saveAllocation } from '../../services/allocationService';
import { getBudgetSummary } from '../../services/budgetService';
import { rollOverCycle } from '../../services/cycleService';
import { findDueForTransaction } from '../../services/dueMatchService';
import { saveIncomeSource } from '../../services/incomeService';
import { loadPendingPaydayCards, syncPaydayCards } from '../../services/paydayService';
import { linkPayment, recordPayment } from '../../services/tickService';
import { confirmTransaction, saveTransaction } from '../../services/transactionService';
import { addBill, addPlan, addPocket, getLeftBaht, getOpenDue, LAST_WORKING_DAY } from '../support/budgetFixtures';
import { createLedgerServices, createReading, importSlip, SCB_ACCOUNT } from '../support/ledgerFixtures';
import { toSatang } from '../support/testServices';

const LANDLORD = { name: 'นาง วิไล มั่นคง', account: 'xxx-x-x2468-x', bankCode: '002' };
const INTERNET_PROVIDER = { name: 'AIS Fibre', account: null, bankCode: null };

async function setUpLedger(services) {
    const kplusId = await addPocket(services, 18_000, { name: 'K PLUS', bankCode: '004', accountSuffix: '6789' });
    await addPocket(services, 4000, { name: 'SCB', bankCode: '014', accountSuffix: '1357' });
    const walletId = await addPocket(services, 500, { name: 'TrueMoney', kind: 'ewallet', bankCode: 'truemoney' });
    const cardId = await addPocket(services, -6000, { name: 'Card', kind: 'card' });
    const payLaterId = await addPocket(services, 0, { name: 'SPayLater', kind: 'paylater' });
    const savingsId = await addPocket(services, 0, { name: 'Savings', isSavings: true });
    const planId = await addPlan(services, { dueDay: 15, pocketId: payLaterId, payingPocketId: kplusId });
    await addBill(services, 600, {
        name: 'Internet',
        dueDay: 18,
        pocketId: kplusId,
        counterparty: INTERNET_PROVIDER.name,
    });
    await addBill(services, 8000, { name: 'Rent', dueDay: 1, pocketId: kplusId, counterparty: LANDLORD.name });
    const salary = { kind: 'salary', name: 'Salary', expectedSatang: toSatang(40_000), pocketId: kplusId };
    await saveIncomeSource(services, { ...salary, ...LAST_WORKING_DAY });
    return { kplusId, walletId, cardId, savingsId, planId };
}

test('a salaried user’s left to spend is exact through two cycles', async () => {
    const services = await createLedgerServices();
    const { kplusId, walletId, cardId, savingsId, planId } = await setUpLedger(services);
    const scanSlip = async (fields) => (await importSlip(services, createReading(fields))).transactionId;
    const confirmSlip = async (fields) => confirmTransaction(services, await scanSlip(fields));
    const addExpense = (pocketId, baht) =>
        saveTransaction(services, { direction: 'out', pocketId, amountSatang: toSatang(baht) });
    const addTransfer = (toPocketId, baht) =>
        saveTransaction(services, {
            direction: 'transfer',
            pocketId: kplusId,
            toPocketId,
            amountSatang: toSatang(baht),
        });

    await confirmSlip({ baht: 8000, time: '2027-02-01 09:00', to: LANDLORD });
    await confirmSlip({ baht: 65, time: '2027-02-09 08:10' });
    expect(await getBudgetSummary(services)).toMatchObject({
        leftSatang: toSatang(15_100),
        daysRemaining: 16,
        dailySatang: toSatang(943.75),
    });

    services.clock.setTime('2027-02-15 19:00');
    await addTransfer(walletId, 1000);
    await addTransfer(cardId, 6000);
    await recordPayment(services, await getOpenDue(services, planId));
    const internetSlipId = await scanSlip({ baht: 600, time: '2027-02-15 18:30', to: INTERNET_PROVIDER, kind: 'bill' });
    await linkPayment(services, (await findDueForTransaction(services, internetSlipId)).due, internetSlipId);
    expect(await getLeftBaht(services)).toBe(15_100);

    services.clock.setTime('2027-02-20 19:00');
    await confirmSlip({ baht: 3000, time: '2027-02-20 12:00', from: SCB_ACCOUNT });
    await addExpense(walletId, 900);
    await addExpense(cardId, 1200);
    expect(await getLeftBaht(services)).toBe(10_000);

    services.clock.setTime('2027-02-26 07:00');
    await rollOverCycle(services);
    await syncPaydayCards(services);
    expect(await getLeftBaht(services)).toBe(600);

    const [paydayCard] = await services.database.read(loadPendingPaydayCards);
    await confirmTransaction(services, paydayCard.transactionId);
    await saveAllocation(services, { amountSatang: toSatang(5000), fromPocketId: kplusId, toPocketId: savingsId });
    expect(await getBudgetSummary(services)).toMatchObject({
        leftSatang: toSatang(35_600),
        daysRemaining: 33,
        dailySatang: toSatang(1078.78),
    });

    services.clock.setTime('2027-03-20 19:00');
    for (const due of (await getBudgetSummary(services)).reservations) {
        await recordPayment(services, due);
    }
    await confirmSlip({ baht: 20_000, time: '2027-03-20 12:00' });
    expect(await getBudgetSummary(services)).toMatchObject({ leftSatang: toSatang(15_600), reservedSatang: 0 });
});

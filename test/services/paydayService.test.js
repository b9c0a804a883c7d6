import { getBalanceQuestions, setPocketBalance } from '../../services/balanceService';
import { saveBill } from '../../services/billService';
import { getBudgetSummary } from '../../services/budgetService';
import { movePayday } from '../../services/cycleService';
import { answerSamePayment } from '../../services/duplicateService';
import { deleteIncomeSource, saveIncomeSource } from '../../services/incomeService';
import { getPaydayStatus, overridePayday, syncPaydayCards } from '../../services/paydayService';
import { confirmFullyReadCards } from '../../services/reviewService';
import {
    confirmTransaction,
    deleteTransaction,
    restoreDeletedTransaction,
    saveTransaction,
} from '../../services/transactionService';
import { getLeftBaht } from '../support/budgetFixtures';
import {
    createLedgerServices,
    createReading,
    importSlip,
    importTestAlert,
    insertKBankPocket,
    KBANK_ACCOUNT,
    listTransactions,
} from '../support/ledgerFixtures';
import { toSatang } from '../support/testServices';

const EMPLOYER = { name: 'บริษัท สยามซอฟต์ จำกัด', account: 'xxx-xxx990-1', bankCode: '014' };

let services;
let salary;

async function openAppAt(time) {
    services.clock.setTime(time);
    await syncPaydayCards(services);
}

async function listPaydayCards() {
    return (await listTransactions(services)).filter((transaction) => transaction.source === 'payday');
}

async function confirmPaydayCard() {
    const [card] = await listPaydayCards();
    await confirmTransaction(services, card.id);
}

async function receiveDepositAlert(time, baht = 40000) {
    await openAppAt(time);
    return importTestAlert(services, { direction: 'in', baht, time });
}

// Balance 2,000, rent of 8,000 due on the 1st, and 40,000 paid on the last working day: Friday 26 February.
beforeEach(async () => {
    services = await createLedgerServices();
    const pocket = await insertKBankPocket(services, {
        openingBalanceSatang: toSatang(2000),
        balanceAsOf: services.clock.now(),
    });
    await saveBill(services, { name: 'Rent', amountSatang: toSatang(8000), dueDay: 1, pocketId: pocket.id });
    salary = {
        kind: 'salary',
        name: 'Salary',
        expectedSatang: toSatang(40000),
        payDays: [31],
        usesPreviousWorkingDay: true,
        pocketId: pocket.id,
        counterparty: EMPLOYER.name,
    };
    salary.id = await saveIncomeSource(services, salary);
});

describe('the payday card', () => {
    test('does not exist before payday', async () => {
        await openAppAt('2027-02-25 23:59');

        expect(await listPaydayCards()).toEqual([]);
    });

    test('is created once, even by overlapping launches', async () => {
        await Promise.all([openAppAt('2027-02-26 00:00'), openAppAt('2027-02-26 00:00')]);
        await openAppAt('2027-02-27 09:00');

        expect(await listPaydayCards()).toMatchObject([
            { status: 'pending', direction: 'in', amountSatang: toSatang(40000) },
        ]);
    });

    test('does not return after it was deleted', async () => {
        await openAppAt('2027-02-26 09:00');
        await deleteTransaction(services, (await listPaydayCards())[0].id);

        await openAppAt('2027-02-27 09:00');

        expect(await listPaydayCards()).toEqual([]);
    });

    test('is created for each payday that passed while the app was closed', async () => {
        await openAppAt('2027-05-02 09:00');

        expect(await listPaydayCards()).toHaveLength(3);
    });

    test('is created once for paydays that fall on one date', async () => {
        await saveIncomeSource(services, { ...salary, payDays: [30, 31] });

        await openAppAt('2027-02-26 09:00');

        expect(await listPaydayCards()).toHaveLength(1);
    });

    test('is not created again when the pay day is edited after it was confirmed', async () => {
        await openAppAt('2027-02-26 09:00');
        await confirmPaydayCard();

        await saveIncomeSource(services, { ...salary, payDays: [1] });
        await openAppAt('2027-03-02 09:00');

        expect(await listPaydayCards()).toHaveLength(1);
    });

    test('follows a payday that is postponed', async () => {
        await openAppAt('2027-02-26 09:00');

        await overridePayday(services, { scheduledDate: '2027-02-26', actualDate: '2027-03-01' });
        expect(await listPaydayCards()).toEqual([]);

        await openAppAt('2027-03-01 09:00');
        expect(await listPaydayCards()).toHaveLength(1);
    });

    test('takes the edited amount while pending', async () => {
        await openAppAt('2027-02-26 09:00');

        await saveIncomeSource(services, { ...salary, expectedSatang: toSatang(42000) });

        expect(await listPaydayCards()).toMatchObject([{ amountSatang: toSatang(42000) }]);
    });

    test('is removed with its salary only while pending', async () => {
        await openAppAt('2027-03-31 09:00');
        await confirmPaydayCard();

        await deleteIncomeSource(services, salary.id);

        expect(await listPaydayCards()).toMatchObject([{ status: 'confirmed' }]);
    });

    test('is not created again when the salary is deleted and added again after it was confirmed', async () => {
        await openAppAt('2027-02-26 09:00');
        await confirmPaydayCard();

        await deleteIncomeSource(services, salary.id);
        await saveIncomeSource(services, { ...salary, id: undefined });

        expect(await listPaydayCards()).toMatchObject([{ status: 'confirmed' }]);
    });

    test('is not created for recurring income', async () => {
        await saveIncomeSource(services, { ...salary, kind: 'recurring' });

        await openAppAt('2027-03-02 09:00');

        expect(await listPaydayCards()).toEqual([]);
    });

    test('is left out when all cards are confirmed at once', async () => {
        await openAppAt('2027-02-26 09:00');

        await confirmFullyReadCards(services);

        expect(await getLeftBaht(services)).toBe(-6000);
    });
});

describe('a late salary', () => {
    test('keeps the cycle dates and counts nothing', async () => {
        await openAppAt('2027-02-28 09:00');

        expect(await getBudgetSummary(services)).toMatchObject({
            cycle: { startDate: '2027-02-26', endDate: '2027-03-30' },
            leftSatang: toSatang(-6000),
            dailySatang: 0,
        });
    });

    test('is awaited until its card is confirmed', async () => {
        await openAppAt('2027-02-28 09:00');
        expect((await getPaydayStatus(services)).isWaiting).toBe(true);

        await confirmPaydayCard();

        expect((await getPaydayStatus(services)).isWaiting).toBe(false);
    });
});

describe('a real deposit', () => {
    test('replaces the pending card with its own amount', async () => {
        const { transactionId } = await receiveDepositAlert('2027-03-01 08:00', 38500);

        await confirmTransaction(services, transactionId);

        expect(await listPaydayCards()).toEqual([]);
        expect(await getLeftBaht(services)).toBe(32500);
    });

    test('replaces the pending card when it is typed by hand', async () => {
        await openAppAt('2027-02-26 09:00');

        await saveTransaction(services, { direction: 'in', amountSatang: toSatang(40000), pocketId: salary.pocketId });

        expect(await listTransactions(services)).toMatchObject([{ source: 'manual', status: 'confirmed' }]);
    });

    test('leaves the card when the amount is unrelated', async () => {
        await receiveDepositAlert('2027-02-26 08:00', 300);

        expect(await listPaydayCards()).toHaveLength(1);
    });

    test.each([
        { description: 'a salary with a bonus replaces the card', baht: 95000, cardCount: 0 },
        { description: 'repaid expenses leave the card', baht: 1500, cardCount: 1 },
    ])('from the employer: $description', async ({ baht, cardCount }) => {
        await openAppAt('2027-02-26 09:00');

        await importSlip(
            services,
            createReading({ baht, time: '2027-02-26 08:00', from: EMPLOYER, to: KBANK_ACCOUNT }),
        );

        expect(await listPaydayCards()).toHaveLength(cardCount);
    });

    test('merges with the confirmed card and counts once', async () => {
        await openAppAt('2027-02-26 07:00');
        await confirmPaydayCard();
        const { transactionId } = await receiveDepositAlert('2027-02-26 08:00');

        await answerSamePayment(services, transactionId, true);

        expect(await listTransactions(services)).toMatchObject([{ source: 'sms', status: 'confirmed' }]);
        expect(await getLeftBaht(services)).toBe(34000);
    });

    test('typed by hand counts once when a typed balance includes the confirmed card', async () => {
        const { pocketId, expectedSatang: amountSatang } = salary;
        await openAppAt('2027-02-26 07:00');
        await confirmPaydayCard();
        await setPocketBalance(services, { pocketId, balanceSatang: toSatang(42000) });
        await openAppAt('2027-02-26 12:00');
        const { transactionId } = await saveTransaction(services, { direction: 'in', amountSatang, pocketId });

        await answerSamePayment(services, transactionId, true);

        expect(await getLeftBaht(services)).toBe(34000);
    });

    test.each([
        ['was deleted', () => deleteIncomeSource(services, salary.id)],
        ['became recurring income', () => saveIncomeSource(services, { ...salary, kind: 'recurring' })],
    ])('merges with the confirmed card of a salary that %s', async (_, changeSalary) => {
        await openAppAt('2027-02-26 07:00');
        await confirmPaydayCard();
        await changeSalary();
        const { transactionId } = await receiveDepositAlert('2027-02-26 08:00');

        await answerSamePayment(services, transactionId, true);

        expect(await listTransactions(services)).toMatchObject([{ source: 'sms', status: 'confirmed' }]);
    });

    test('replaces a card that was restored after its salary was deleted', async () => {
        await openAppAt('2027-02-26 07:00');
        const [card] = await listPaydayCards();
        await deleteTransaction(services, card.id);
        await deleteIncomeSource(services, salary.id);
        await restoreDeletedTransaction(services, card.id);

        await receiveDepositAlert('2027-02-26 08:00');

        expect(await listTransactions(services)).toMatchObject([{ source: 'sms' }]);
    });

    test('cannot be confirmed beside the confirmed card without an answer', async () => {
        await openAppAt('2027-02-26 07:00');
        await confirmPaydayCard();
        const { transactionId } = await receiveDepositAlert('2027-02-26 08:00');

        await expect(confirmTransaction(services, transactionId)).rejects.toMatchObject({ name: 'AppError' });
    });
});

describe('a deposit that only resembles the salary', () => {
    test('merges with the pending card when it includes a bonus', async () => {
        const { transactionId } = await receiveDepositAlert('2027-02-26 08:00', 95000);

        await answerSamePayment(services, transactionId, true);

        expect(await listTransactions(services)).toMatchObject([{ source: 'sms', amountSatang: toSatang(95000) }]);
    });

    test('asks about a confirmed card', async () => {
        await openAppAt('2027-02-26 07:00');
        await confirmPaydayCard();

        expect(await receiveDepositAlert('2027-02-26 08:00', 95000)).toMatchObject({ hasQuestion: true });
    });

    test('asks when the salary has no expected amount', async () => {
        await saveIncomeSource(services, { ...salary, expectedSatang: null });

        expect(await receiveDepositAlert('2027-02-26 08:00')).toMatchObject({ hasQuestion: true });
    });

    test('does not ask two weeks after payday', async () => {
        expect(await receiveDepositAlert('2027-03-12 08:00', 95000)).toMatchObject({ hasQuestion: false });
    });

    test('blocks the card of a payday that comes after it was confirmed', async () => {
        const { transactionId } = await receiveDepositAlert('2027-02-24 08:00', 95000);
        await confirmTransaction(services, transactionId);

        await openAppAt('2027-02-26 09:00');

        await expect(confirmPaydayCard()).rejects.toMatchObject({ code: 'ledger.blockers.questionOpen' });
    });

    test('asks once the card is edited to its amount', async () => {
        const { transactionId } = await receiveDepositAlert('2027-02-26 08:00', 15000);
        await confirmTransaction(services, transactionId);
        const [card] = await listPaydayCards();

        const result = await saveTransaction(services, { id: card.id, amountSatang: toSatang(15000) });

        expect(result).toMatchObject({ status: 'pending', hasQuestion: true });
    });

    test('blocks a card that is restored after it was confirmed', async () => {
        await openAppAt('2027-02-26 07:00');
        const [card] = await listPaydayCards();
        await deleteTransaction(services, card.id);
        const { transactionId } = await receiveDepositAlert('2027-02-26 08:00', 95000);
        await confirmTransaction(services, transactionId);

        await restoreDeletedTransaction(services, card.id);

        await expect(confirmPaydayCard()).rejects.toMatchObject({ code: 'ledger.blockers.questionOpen' });
    });
});

describe('an early salary', () => {
    test.each([
        ['2027-02-18 18:00', false],
        ['2027-02-24 18:00', true],
    ])('is a question of the balance form at %s: %s', async (time, isAsked) => {
        await openAppAt(time);

        const { upcomingSalary } = await getBalanceQuestions(services, salary.pocketId);

        expect(upcomingSalary !== null).toBe(isAsked);
    });

    test('gets no card when a typed balance includes it', async () => {
        await openAppAt('2027-02-24 18:00');
        await setPocketBalance(services, {
            pocketId: salary.pocketId,
            balanceSatang: toSatang(42000),
            includesEarlySalary: true,
        });

        await openAppAt('2027-02-26 09:00');

        expect(await listPaydayCards()).toEqual([]);
        expect(await getLeftBaht(services)).toBe(34000);
    });

    test('offers to start the cycle on the day it arrived', async () => {
        await receiveDepositAlert('2027-02-24 08:00');
        const { earlySalary } = await getPaydayStatus(services);

        await movePayday(services, earlySalary);

        expect((await getBudgetSummary(services)).cycle).toMatchObject({
            startDate: '2027-02-24',
            endDate: '2027-03-30',
        });
        expect((await getPaydayStatus(services)).earlySalary).toBeNull();
    });

    test('gets no card on payday', async () => {
        await receiveDepositAlert('2027-02-24 08:00');

        await openAppAt('2027-02-26 09:00');

        expect(await listPaydayCards()).toEqual([]);
    });
});

test.each([[[]], [[1, 8, 15, 22, 29]], [[0]], [[32]]])('the pay days %j are refused', async (payDays) => {
    await expect(saveIncomeSource(services, { ...salary, payDays })).rejects.toMatchObject({
        code: 'income.errors.payDays',
    });
});

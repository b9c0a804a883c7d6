import { getBalanceQuestions, setPocketBalance } from '../../services/balanceService';
import { canBalanceIncludeSalary, markSalaryInBalance } from '../../services/earlySalaryService';
import { saveIncomeSource } from '../../services/incomeService';
import { getPaydayStatus, syncPaydayCards } from '../../services/paydayService';
import { confirmTransaction, saveTransaction } from '../../services/transactionService';
import { addPocket, getLeftBaht } from '../support/budgetFixtures';
import { listTransactions } from '../support/ledgerFixtures';
import { createTestServices, toSatang } from '../support/testServices';

let services;
let pocketId;

function saveSalary(fields) {
    const defaults = { kind: 'salary', name: 'Salary', expectedSatang: toSatang(40_000), payDays: [26], pocketId };
    return saveIncomeSource(services, { ...defaults, ...fields });
}

async function openAppAt(time) {
    services.clock.setTime(time);
    await syncPaydayCards(services);
}

async function listPendingCards() {
    return (await listTransactions(services)).filter(({ status }) => status === 'pending');
}

describe('a balance of 42,000 typed on 23 February, before the salary was added', () => {
    beforeEach(async () => {
        services = await createTestServices({ time: '2027-02-23 12:00' });
        pocketId = await addPocket(services, 42_000);
    });

    test.each([
        { payDay: 23, isAsked: true },
        { payDay: 26, isAsked: true },
        { payDay: 2, isAsked: true },
        { payDay: 3, isAsked: false },
        { payDay: 22, isAsked: false },
    ])('may include the salary of day $payDay: $isAsked', async ({ payDay, isAsked }) => {
        const salaryId = await saveSalary({ payDays: [payDay] });

        expect(await canBalanceIncludeSalary(services, salaryId)).toBe(isAsked);
    });

    describe.each([
        ['an early salary', {}],
        ['a salary due that day', { payDays: [23] }],
        ['a salary without an amount', { expectedSatang: null }],
        ['a salary without a pocket', { pocketId: null }],
    ])('that includes %s', (_, fields) => {
        let salaryId;

        beforeEach(async () => {
            salaryId = await saveSalary(fields);
            await markSalaryInBalance(services, salaryId);
        });

        test('counts it once', async () => {
            await openAppAt('2027-02-26 09:00');

            expect(await listPendingCards()).toEqual([]);
            expect(await getLeftBaht(services)).toBe(42_000);
        });

        test('is not asked about again', async () => {
            expect(await canBalanceIncludeSalary(services, salaryId)).toBe(false);
        });

        test("keeps the next month's card", async () => {
            await openAppAt('2027-02-24 09:00');
            await openAppAt('2027-03-26 09:00');

            expect(await listPendingCards()).toHaveLength(1);
        });
    });

    test('offers to start the cycle early when it includes the salary', async () => {
        await markSalaryInBalance(services, await saveSalary());

        expect((await getPaydayStatus(services)).earlySalary).toMatchObject({ actualDate: '2027-02-23' });
    });
});

describe('a salary without a pocket', () => {
    beforeEach(async () => {
        services = await createTestServices({ time: '2027-02-10 12:00' });
        pocketId = await addPocket(services, 2000);
        await saveSalary({ pocketId: null });
    });

    test('is a question of the balance form in the week before payday', async () => {
        await openAppAt('2027-02-24 09:00');

        expect((await getBalanceQuestions(services, pocketId)).upcomingSalary).not.toBeNull();
    });

    test.each([
        ['bank', true],
        ['card', false],
    ])('is a question for a %s balance on payday: %s', async (kind, isAsked) => {
        await openAppAt('2027-02-26 09:00');
        const newPocketId = await addPocket(services, 0, { kind });

        expect((await getBalanceQuestions(services, newPocketId)).hasPendingSalary).toBe(isAsked);
    });

    test('counts when the typed balance does not include it', async () => {
        await openAppAt('2027-02-26 09:00');
        await setPocketBalance(services, { pocketId, balanceSatang: toSatang(2000), includesSalary: false });
        const [card] = await listPendingCards();

        await saveTransaction(services, { id: card.id, pocketId });

        expect(await getLeftBaht(services)).toBe(42_000);
    });

    test('counts once when the typed balance includes it', async () => {
        await openAppAt('2027-02-26 09:00');
        await setPocketBalance(services, { pocketId, balanceSatang: toSatang(42_000), includesSalary: true });
        const [card] = await listPendingCards();

        await confirmTransaction(services, card.id);

        expect(await getLeftBaht(services)).toBe(42_000);
    });
});

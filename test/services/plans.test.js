import { setPocketBalance } from '../../services/balanceService';
import { getBillsOverview } from '../../services/billService';
import { findDueForTransaction } from '../../services/dueMatchService';
import { deletePlan, proposePlan } from '../../services/planService';
import { linkPayment, recordPayment, tickWithoutPayment } from '../../services/tickService';
import {
    confirmTransaction,
    deleteTransaction,
    restoreDeletedTransaction,
    undoConfirmation,
} from '../../services/transactionService';
import {
    addPlan,
    addPocket,
    addTransaction,
    getLeftBaht,
    getOpenDue,
    listReservedDates,
} from '../support/budgetFixtures';
import { getBalanceBaht } from '../support/ledgerFixtures';
import { createTestServices, toSatang } from '../support/testServices';

let services;
let bankId;

const listPlans = async () => (await getBillsOverview(services)).plans;
const payNextInstalment = async (planId) => recordPayment(services, await getOpenDue(services, planId));

beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-10 12:00' });
    bankId = await addPocket(services, 10_000);
});

describe('a pay-later plan of 10 × 800 with four paid', () => {
    let payLaterId;
    let planId;

    beforeEach(async () => {
        payLaterId = await addPocket(services, 0, { name: 'SPayLater', kind: 'paylater' });
        planId = await addPlan(services, { pocketId: payLaterId, payingPocketId: bankId });
    });

    test('reserves only the instalment that is due', async () => {
        expect(await getLeftBaht(services)).toBe(9200);
    });

    test('is suggested for a slip to the pay-later provider', async () => {
        const slipId = await addTransaction(services, 800, { pocketId: bankId, counterparty: 'SPAYLATER (SeaMoney)' });

        expect(await findDueForTransaction(services, slipId)).toMatchObject({ due: { commitmentId: planId } });
    });

    test('has five remaining after a tick, with left to spend unchanged', async () => {
        await payNextInstalment(planId);

        expect(await listPlans()).toMatchObject([{ paidCount: 5, remainingCount: 5, remainingSatang: toSatang(4000) }]);
        expect(await getLeftBaht(services)).toBe(9200);
    });

    test('debits the paying bank', async () => {
        await payNextInstalment(planId);

        expect(await getBalanceBaht(services, bankId)).toBe(9200);
    });

    describe('with a slip that was read as a transfer to the pay-later pocket', () => {
        let transferId;

        beforeEach(async () => {
            transferId = await addTransaction(services, 800, {
                direction: 'transfer',
                pocketId: bankId,
                toPocketId: payLaterId,
            });
            await linkPayment(services, await getOpenDue(services, planId), transferId);
        });

        test('leaves no credit', async () => {
            expect(await getBalanceBaht(services, payLaterId)).toBe(0);
            expect(await getLeftBaht(services)).toBe(9200);
        });

        test('deducts the instalment once after the transfer is deleted', async () => {
            await deleteTransaction(services, transferId);

            expect(await getLeftBaht(services)).toBe(9200);
        });

        test('is paid again without a credit after the transfer is restored', async () => {
            await deleteTransaction(services, transferId);

            await restoreDeletedTransaction(services, transferId);

            expect(await listPlans()).toMatchObject([{ paidCount: 5, pocket: { balanceSatang: 0 } }]);
        });
    });

    test('keeps overdue instalments reserved, up to the six that remain', async () => {
        services.clock.setTime('2028-02-10 12:00');

        expect(await getLeftBaht(services)).toBe(5200);
    });

    test('reserves nothing once deleted', async () => {
        await deletePlan(services, planId);

        expect(await getLeftBaht(services)).toBe(10_000);
    });
});

test('ticking a card instalment charges the card', async () => {
    const cardId = await addPocket(services, 0, { kind: 'card' });

    await payNextInstalment(await addPlan(services, { pocketId: cardId, payingPocketId: bankId }));

    expect(await getBalanceBaht(services, cardId)).toBe(-800);
    expect(await getLeftBaht(services)).toBe(9200);
});

describe('an amount owed that includes a plan', () => {
    test('loses the principal when the plan is added afterwards', async () => {
        const cardId = await addPocket(services, -6000, { kind: 'card' });

        await addPlan(services, { pocketId: cardId, isIncludedInDebt: true });

        expect(await getBalanceBaht(services, cardId)).toBe(-1200);
    });

    test('loses the principal when it is typed afterwards', async () => {
        const pocketId = await addPocket(services, null, { kind: 'paylater' });
        await addPlan(services, { pocketId });

        await setPocketBalance(services, { pocketId, balanceSatang: toSatang(-4800), includesPlans: true });

        expect(await getLeftBaht(services)).toBe(9200);
    });

    test('cannot be smaller than the principal', async () => {
        const cardId = await addPocket(services, -2000, { kind: 'card' });

        await expect(addPlan(services, { pocketId: cardId, isIncludedInDebt: true })).rejects.toMatchObject({
            code: 'plans.errors.principalExceedsDebt',
        });
        expect(await listPlans()).toEqual([]);
    });
});

describe('the paid count', () => {
    test('cannot start above the total', async () => {
        await expect(addPlan(services, { initialPaidCount: 11 })).rejects.toMatchObject({
            code: 'plans.errors.paidExceedsTotal',
        });
    });

    test('cannot be ticked above the total', async () => {
        const planId = await addPlan(services, { pocketId: bankId, initialPaidCount: 9 });
        await payNextInstalment(planId);

        await expect(recordPayment(services, { commitmentId: planId, dueDate: '2027-03-15' })).rejects.toMatchObject({
            code: 'budget.errors.notFound',
        });
        expect(await listPlans()).toMatchObject([{ paidCount: 10, remainingCount: 0 }]);
    });

    test('cannot be left above a lowered total', async () => {
        const id = await addPlan(services, { pocketId: bankId });
        await payNextInstalment(id);

        await expect(addPlan(services, { id, totalCount: 4 })).rejects.toMatchObject({
            code: 'plans.errors.paidExceedsTotal',
        });
    });
});

test('a skipped instalment falls due a month later', async () => {
    const planId = await addPlan(services, { initialPaidCount: 9 });
    await tickWithoutPayment(services, await getOpenDue(services, planId), 'skipped');
    services.clock.setTime('2027-04-01 09:00');

    expect(await listReservedDates(services)).toEqual(['2027-03-15']);
});

describe('a plan proposed by a pending first instalment', () => {
    let transactionId;

    beforeEach(async () => {
        transactionId = await addTransaction(services, 333.33, {
            pocketId: bankId,
            source: 'voice',
            status: 'pending',
        });
        const proposal = { transactionId, name: 'Fan', totalCount: 3, totalSatang: toSatang(1000) };
        await services.database.write((sql) => proposePlan(services, sql, proposal));
    });

    test('reserves nothing', async () => {
        expect(await getLeftBaht(services)).toBe(10_000);
    });

    test('starts on confirmation with one instalment paid, and adds up to the price', async () => {
        await confirmTransaction(services, transactionId);

        expect(await listPlans()).toMatchObject([{ paidCount: 1, dueDay: 10, remainingSatang: toSatang(666.67) }]);
        expect(await getLeftBaht(services)).toBe(9666.67);
    });

    test('is inactive again after the confirmation is undone', async () => {
        const confirmation = await confirmTransaction(services, transactionId);

        await undoConfirmation(services, confirmation);

        expect(await listPlans()).toEqual([]);
    });

    test('is deleted with its transaction', async () => {
        await deleteTransaction(services, transactionId);

        expect(await services.database.read((sql) => sql.getAll('SELECT id FROM plans'))).toEqual([]);
    });
});

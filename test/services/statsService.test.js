import {
    EMPTY_FLOW_TOTALS,
    selectFlowsByCategory,
    selectFlowsByDay,
    selectFlowTotals,
} from '../../database/flowQueries';
import { getCycleStats, getCycleSummary, getSixMonthStats } from '../../services/statsService';
import {
    createTestServices,
    insertTestPocket,
    insertTestTransaction,
    parseBangkokTime,
    toSatang,
} from '../support/testServices';

let services;

beforeEach(async () => {
    services = await createTestServices();
    await services.settings.update({ premiumUntil: parseBangkokTime('2028-01-01 00:00') });
    await insertTestPocket(services, { id: 'bank' });
    await insertTestPocket(services, { id: 'card', kind: 'card' });
    await insertTestPocket(services, { id: 'shop', isBusiness: true });
    await insertTestPocket(services, { id: 'till', kind: 'cash', isBusiness: true });
});

function insertPayment(time, baht, fields) {
    return insertTestTransaction(services, {
        pocketId: 'bank',
        amountSatang: toSatang(baht),
        occurredAt: parseBangkokTime(time),
        ...fields,
    });
}

test.each([
    ['an expense and its fee are spending', { feeSatang: 5 }, { spendingSatang: 105 }],
    ['a deposit is income', { direction: 'in' }, { incomeSatang: 100 }],
    ['a refund is not income', { direction: 'in', purpose: 'refund' }, { returnedSatang: 100 }],
    ['a repayment is not income', { direction: 'in', purpose: 'repayment' }, { returnedSatang: 100 }],
    ['an upward adjustment enters no total', { direction: 'in', purpose: 'adjustment' }, {}],
    ['a downward adjustment enters no total', { purpose: 'adjustment' }, {}],
    ['a pending expense enters no total', { status: 'pending' }, {}],
    ['money paid into a card is not income', { direction: 'in', pocketId: 'card' }, {}],
    [
        'an own transfer costs only its fee',
        { direction: 'transfer', toPocketId: 'card', feeSatang: 5 },
        { spendingSatang: 5 },
    ],
    [
        'unreviewed history is personal',
        { status: 'archived', isUnreviewed: true, pocketId: null },
        { spendingSatang: 100 },
    ],
    ['a business deposit is a sale', { direction: 'in', pocketId: 'shop' }, { salesSatang: 100 }],
    ['a business expense is a cost', { pocketId: 'shop' }, { costsSatang: 100 }],
    ['a refund to a customer lowers sales', { pocketId: 'shop', purpose: 'refund' }, { salesSatang: -100 }],
    [
        'a draw is income',
        { direction: 'transfer', pocketId: 'shop', toPocketId: 'bank' },
        { incomeSatang: 100, drawsSatang: 100 },
    ],
    [
        'a transfer within the business enters no total',
        { direction: 'transfer', pocketId: 'shop', toPocketId: 'till' },
        {},
    ],
    ['money put into the business is not a sale', { direction: 'transfer', toPocketId: 'shop' }, {}],
])('%s', async (_, fields, expectedTotals) => {
    await insertPayment('2027-02-05 12:00', 1, fields);

    expect((await getCycleStats(services)).totals).toEqual({ ...EMPTY_FLOW_TOTALS, ...expectedTotals });
});

test('days follow Bangkok midnight', async () => {
    await insertPayment('2027-01-31 23:59', 10);
    await insertPayment('2027-02-01 00:00', 20);
    await insertPayment('2027-02-02 00:30', 30);

    const { days } = await getCycleStats(services);

    expect(days.slice(0, 3).map((day) => day.spendingSatang / 100)).toEqual([20, 30, 0]);
});

test('categories are ordered by spending', async () => {
    await insertPayment('2027-02-01 12:00', 20, { categoryId: 'food' });
    await insertPayment('2027-02-02 12:00', 90, { categoryId: 'transport' });
    await insertPayment('2027-02-03 12:00', 500, { categoryId: 'income', direction: 'in' });

    expect((await getCycleStats(services)).categories.map((row) => row.categoryId)).toEqual(['transport', 'food']);
});

test('six months end with the current one and include empty months', async () => {
    await insertPayment('2026-08-31 23:59', 1);
    await insertPayment('2026-09-01 00:00', 2);
    await insertPayment('2027-02-09 12:00', 3);

    expect((await getSixMonthStats(services)).map((row) => row.spendingSatang / 100)).toEqual([2, 0, 0, 0, 0, 3]);
});

test('the summary describes the last finished cycle', async () => {
    await insertPayment('2026-12-05 12:00', 12400);
    await insertPayment('2027-01-02 12:00', 20000, { direction: 'in' });
    await insertPayment('2027-01-03 12:00', 8000, { categoryId: 'housing' });
    await insertPayment('2027-01-20 12:00', 1300, { categoryId: 'food' });
    await insertPayment('2027-02-01 12:00', 99999);

    expect((await getCycleSummary(services)).observations).toEqual([
        { kind: 'surplus', amountSatang: toSatang(10700) },
        { kind: 'decrease', amountSatang: toSatang(100) },
        { kind: 'topCategory', categoryId: 'housing', amountSatang: toSatang(8000) },
        { kind: 'topDay', date: '2027-01-03', amountSatang: toSatang(8000) },
        { kind: 'daysWithoutSpending', dayCount: 29 },
    ]);
});

test.each([selectFlowTotals, selectFlowsByDay, selectFlowsByCategory])(
    '%p reads only a range of its covering index',
    async (selectFlows) => {
        const plan = await services.database.read((sql) => {
            const explainQuery = (statement, params) => sql.getAll(`EXPLAIN QUERY PLAN ${statement}`, params);
            return selectFlows({ getAll: explainQuery, getFirst: explainQuery }, { startAt: 0, endAt: 1 });
        });

        expect(plan[0].detail).toMatch(/^SEARCH transactions USING COVERING INDEX transactions_for_flows/);
    },
);

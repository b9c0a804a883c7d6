import { selectPocketBalances } from '../../database/pocketQueries';
import { getBalanceQuestions, setPocketBalance } from '../../services/balanceService';
import { getHomeOverview } from '../../services/homeService';
import { listActivePockets, listPocketBalances, savePocket } from '../../services/pocketService';
import { confirmTransaction } from '../../services/transactionService';
import { addPocket, addTransaction, getLeftBaht } from '../support/budgetFixtures';
import { getBalanceBaht } from '../support/ledgerFixtures';
import { createTestServices, parseBangkokTime, toSatang } from '../support/testServices';

let services;

beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-10 12:00' });
});

describe('a typed balance', () => {
    test('already contains an earlier slip', async () => {
        const pocketId = await addPocket(services, 18_000);
        const rentId = await addTransaction(services, 8000, { pocketId, status: 'pending', time: '2027-02-01 09:00' });

        await confirmTransaction(services, rentId);

        expect(await getLeftBaht(services)).toBe(18_000);
    });

    test('is moved by a later slip', async () => {
        const pocketId = await addPocket(services, 18_000);
        services.clock.setTime('2027-02-10 13:00');

        await confirmTransaction(services, await addTransaction(services, 65, { pocketId, status: 'pending' }));

        expect(await getLeftBaht(services)).toBe(17_935);
    });

    test('is moved by a new slip that prints the minute in which it was typed', async () => {
        services.clock.setTime('2027-02-10 12:00:20');
        const pocketId = await addPocket(services, 1000);

        await addTransaction(services, 65, { pocketId, time: '2027-02-10 12:00' });

        expect(await getLeftBaht(services)).toBe(935);
    });

    test('contains a pending slip of the same minute that was already known', async () => {
        const pocketId = await addPocket(services, null);
        const transactionId = await addTransaction(services, 65, { pocketId, status: 'pending' });
        await setPocketBalance(services, { pocketId, balanceSatang: toSatang(1000), includesPending: true });

        await confirmTransaction(services, transactionId);

        expect(await getLeftBaht(services)).toBe(1000);
    });
});

describe('a balance that excludes the pending slips', () => {
    let pocketId;
    let pendingId;

    beforeEach(async () => {
        pocketId = await addPocket(services, null);
        pendingId = await addTransaction(services, 500, { pocketId, status: 'pending', time: '2027-02-05 09:00' });
        await addTransaction(services, 200, { pocketId, time: '2027-02-07 09:00' });
        await setPocketBalance(services, { pocketId, balanceSatang: toSatang(3000), includesPending: false });
    });

    test('is asked about', async () => {
        expect(await getBalanceQuestions(services, pocketId)).toMatchObject({ pendingCount: 1 });
    });

    test('equals the typed amount, although a later slip is already confirmed', async () => {
        expect(await getLeftBaht(services)).toBe(3000);
    });

    test('moves when they are confirmed', async () => {
        await confirmTransaction(services, pendingId);

        expect(await getLeftBaht(services)).toBe(2500);
    });
});

test.each([
    { typedBaht: 2000, includesSalary: false, includesPending: true },
    { typedBaht: 42_000, includesSalary: true, includesPending: true },
    { typedBaht: 2500, includesSalary: false, includesPending: false },
    { typedBaht: 42_500, includesSalary: true, includesPending: false },
])('a pending salary and a pending slip each count once after %j', async ({ typedBaht, ...answers }) => {
    const pocketId = await addPocket(services, null);
    const slip = { pocketId, status: 'pending', time: '2027-02-05 09:00' };
    const slipId = await addTransaction(services, 500, slip);
    const salaryId = await addTransaction(services, 40_000, {
        ...slip,
        direction: 'in',
        source: 'payday',
        time: '2027-02-09 00:00',
    });
    await setPocketBalance(services, { pocketId, balanceSatang: toSatang(typedBaht), ...answers });

    await confirmTransaction(services, slipId);
    await confirmTransaction(services, salaryId);

    expect(await getLeftBaht(services)).toBe(42_000);
});

describe('a skipped balance', () => {
    test('is moved by a confirmed slip of any age', async () => {
        const pocketId = await addPocket(services, null);

        await addTransaction(services, 69, { pocketId, time: '2025-02-15 13:20' });

        expect(await getLeftBaht(services)).toBe(-69);
    });

    test('is not moved by unreviewed history or a pending slip', async () => {
        const pocketId = await addPocket(services, null);

        await addTransaction(services, 500, { pocketId, status: 'archived', isUnreviewed: true });
        await addTransaction(services, 2500, { pocketId, status: 'pending' });

        expect(await getLeftBaht(services)).toBe(0);
    });

    test('is asked for on Home', async () => {
        await addPocket(services, 0);
        const pocketId = await addPocket(services, null);

        expect((await getHomeOverview(services)).pocketsWithoutBalance).toMatchObject([{ id: pocketId }]);
    });
});

test('an own transfer lowers left to spend by its fee only', async () => {
    const pocketId = await addPocket(services, 5000);
    const toPocketId = await addPocket(services, 0);

    await addTransaction(services, 1000, { direction: 'transfer', pocketId, toPocketId, feeSatang: toSatang(10) });

    expect(await getBalanceBaht(services, pocketId)).toBe(3990);
    expect(await getBalanceBaht(services, toPocketId)).toBe(1000);
    expect(await getLeftBaht(services)).toBe(4990);
});

test('spending against a budget covers this cycle only, net of refunds', async () => {
    const pocketId = await addPocket(services, 5000, { budgetSatang: toSatang(3000) });
    await addTransaction(services, 900, { pocketId, time: '2027-01-31 23:59' });
    await addTransaction(services, 400, { pocketId, time: '2027-02-01 00:00' });
    await addTransaction(services, 100, { pocketId, direction: 'in', purpose: 'refund' });

    expect(await listPocketBalances(services)).toMatchObject([{ spentSatang: toSatang(300) }]);
});

test('renaming a pocket keeps its balance and other fields', async () => {
    const id = await addPocket(services, 5000, { bankCode: '004', accountSuffix: '123' });

    await savePocket(services, { id, name: "Mum's'); DROP TABLE pockets; --" });

    expect(await listPocketBalances(services)).toMatchObject([
        { name: "Mum's'); DROP TABLE pockets; --", accountSuffix: '123', balanceSatang: toSatang(5000) },
    ]);
});

describe('the business flag', () => {
    test('needs premium to be turned on', async () => {
        await expect(addPocket(services, 6400, { isBusiness: true })).rejects.toMatchObject({
            code: 'premium.errors.required',
        });
        expect(await listActivePockets(services)).toEqual([]);
    });

    test('survives premium expiry and a later edit', async () => {
        await services.settings.update({ premiumUntil: parseBangkokTime('2027-02-17 12:00') });
        await addPocket(services, 4000);
        const id = await addPocket(services, 6400, { isBusiness: true });
        services.clock.setTime('2027-02-18 12:00');

        await savePocket(services, { id, name: 'Shop', isBusiness: true });

        expect(await getLeftBaht(services)).toBe(4000);
    });
});

test('balances are read from covering indexes', async () => {
    const planRows = await services.database.read((sql) =>
        selectPocketBalances({ getAll: (statement) => sql.getAll(`EXPLAIN QUERY PLAN ${statement}`) }),
    );

    expect(planRows.map(({ detail }) => detail).filter((detail) => detail.includes('transactions'))).toEqual([
        expect.stringContaining('COVERING INDEX transactions_for_source_balance'),
        expect.stringContaining('COVERING INDEX transactions_for_destination_balance'),
    ]);
});

import { selectFlowTotals } from '../../database/flowQueries';
import { pocketsTable } from '../../database/tables';
import { saveAllocation } from '../../services/allocationService';
import { getBudgetSummary } from '../../services/budgetService';
import { deletePocket } from '../../services/pocketDeletion';
import { deleteTransaction, saveTransaction } from '../../services/transactionService';
import { addBill, addPlan, addPocket, addSalary, addTransaction, getLeftBaht } from '../support/budgetFixtures';
import { getBalanceBaht, listTransactions } from '../support/ledgerFixtures';
import { createTestServices, toSatang } from '../support/testServices';

let services;
let bankId;
let walletId;

const findPocket = (pocketId) => services.database.read((sql) => pocketsTable.findById(sql, pocketId));

beforeEach(async () => {
    services = await createTestServices();
    bankId = await addPocket(services, 5000);
    walletId = await addPocket(services, 0, { name: 'TrueMoney', kind: 'ewallet', accountSuffix: '5678' });
    await addTransaction(services, 600, { direction: 'transfer', pocketId: bankId, toPocketId: walletId });
});

test('moving the balance changes neither left to spend nor earlier top-ups', async () => {
    const [topUp] = await listTransactions(services);

    await deletePocket(services, { pocketId: walletId, balancePocketId: bankId });

    expect(await getLeftBaht(services)).toBe(5000);
    expect(await listTransactions(services)).toContainEqual(topUp);
});

test('a used pocket is archived with its account', async () => {
    await deletePocket(services, { pocketId: walletId, balancePocketId: bankId });

    expect(await findPocket(walletId)).toMatchObject({ isArchived: true, accountSuffix: '5678' });
});

test('an unused pocket is removed', async () => {
    const pocketId = await addPocket(services, 0);

    await deletePocket(services, { pocketId });

    expect(await findPocket(pocketId)).toBeNull();
});

test('a write-off lowers left to spend but is not spending', async () => {
    await deletePocket(services, { pocketId: walletId, isWrittenOff: true });

    const totals = await services.database.read((sql) =>
        selectFlowTotals(sql, { startAt: 0, endAt: services.clock.now() }),
    );
    expect(await getLeftBaht(services)).toBe(4400);
    expect(totals.spendingSatang).toBe(0);
});

test('moving a debt debits the other pocket', async () => {
    const cardId = await addPocket(services, -1000, { kind: 'card' });

    await deletePocket(services, { pocketId: cardId, balancePocketId: bankId });

    expect(await getBalanceBaht(services, bankId)).toBe(3400);
});

test('a balance above the largest transaction moves in full', async () => {
    const pocketId = await addPocket(services, 25_000_000);

    await deletePocket(services, { pocketId, balancePocketId: bankId });

    expect(await getBalanceBaht(services, bankId)).toBe(25_004_400);
});

test('bills, plans and income move to the chosen pocket', async () => {
    await addBill(services, 300, { pocketId: walletId });
    await addPlan(services, { pocketId: walletId });
    await addSalary(services, { payDays: [25], pocketId: walletId });

    await deletePocket(services, { pocketId: walletId, balancePocketId: bankId, commitmentPocketId: bankId });

    expect(await getBudgetSummary(services)).toMatchObject({
        bills: [{ pocketId: bankId }],
        plans: [{ pocketId: bankId, payingPocketId: bankId }],
        schedule: { salaries: [{ pocketId: bankId }] },
    });
});

test('allocations into the pocket are deleted with it', async () => {
    await saveAllocation(services, { amountSatang: toSatang(500), fromPocketId: bankId, toPocketId: walletId });

    await deletePocket(services, { pocketId: walletId, balancePocketId: bankId });

    expect((await getBudgetSummary(services)).allocations).toEqual([]);
});

test('deletion is refused until the balance is moved or written off', async () => {
    await expect(deletePocket(services, { pocketId: walletId })).rejects.toMatchObject({
        code: 'pockets.errors.hasBalance',
    });
});

test('deletion is refused while slips of the pocket are pending', async () => {
    await addTransaction(services, 65, { pocketId: walletId, status: 'pending' });

    await expect(deletePocket(services, { pocketId: walletId, isWrittenOff: true })).rejects.toMatchObject({
        code: 'pockets.errors.hasPending',
    });
});

describe('an archived pocket', () => {
    let topUp;

    beforeEach(async () => {
        [topUp] = await listTransactions(services);
        await deletePocket(services, { pocketId: walletId, balancePocketId: bankId });
    });

    test('counts again when one of its transactions is deleted', async () => {
        await deleteTransaction(services, topUp.id);

        expect(await getLeftBaht(services)).toBe(5000);
    });

    test('counts again when one of its amounts is edited', async () => {
        await saveTransaction(services, { id: topUp.id, amountSatang: toSatang(900) });

        expect(await getLeftBaht(services)).toBe(5000);
    });

    test('stays archived after an edit that leaves its balance at zero', async () => {
        await saveTransaction(services, { id: topUp.id, note: 'Lunch money' });

        expect(await findPocket(walletId)).toMatchObject({ isArchived: true });
    });
});

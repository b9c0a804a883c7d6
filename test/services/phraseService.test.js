import { getBudgetSummary } from '../../services/budgetService';
import { interpretPhrase, recordPhrase } from '../../services/phraseService';
import { confirmTransaction } from '../../services/transactionService';
import { dumpDatabase, listPockets, listTransactions } from '../support/ledgerFixtures';
import { createTestServices, insertTestPocket, toSatang } from '../support/testServices';

let services;

beforeEach(async () => {
    services = await createTestServices();
});

test('a missing wallet is proposed and not created', async () => {
    await recordPhrase(services, 'coffee 65 e-wallet');

    expect(await listTransactions(services)).toMatchObject([
        { status: 'pending', amountSatang: 6500, counterparty: 'coffee', proposedPocket: { kind: 'ewallet' } },
    ]);
    expect(await listPockets(services)).toEqual([]);
});

test('two phrases that name the same missing wallet create it once', async () => {
    const results = [
        await recordPhrase(services, 'coffee 65 e-wallet'),
        await recordPhrase(services, 'tea 40 e-wallet'),
    ];
    for (const { transactionId } of results) await confirmTransaction(services, transactionId);

    expect(await listPockets(services)).toMatchObject([{ name: 'E-wallet', kind: 'ewallet' }]);
});

test('a phrase that names no pocket assumes cash and says so', async () => {
    const pockets = [
        await insertTestPocket(services),
        await insertTestPocket(services, { name: 'Purse', kind: 'cash' }),
    ];

    expect(interpretPhrase(services, 'coffee 65', pockets)).toMatchObject({
        pocket: { name: 'Purse' },
        isPocketAssumed: true,
    });
});

test('a pending instalment plan reserves nothing', async () => {
    await recordPhrase(services, 'phone 12000 card 10 instalments');

    expect((await getBudgetSummary(services)).leftSatang).toBe(0);
});

test.each(['phone 12000 card 10 instalments', 'มือถือ ผ่อนเดือนละ 1200 10 เดือน'])(
    'confirming "%s" costs one instalment of 1,200',
    async (text) => {
        const { transactionId } = await recordPhrase(services, text);
        await confirmTransaction(services, transactionId);

        expect(await getBudgetSummary(services)).toMatchObject({
            leftSatang: toSatang(-1200),
            plans: [{ totalCount: 10, amountSatang: toSatang(1200) }],
        });
    },
);

test('the last instalment absorbs the rounding', async () => {
    await recordPhrase(services, 'หูฟัง 1000 บัตร 3 งวด');

    expect((await dumpDatabase(services)).plans).toMatchObject([{ amountSatang: 33_333, finalAmountSatang: 33_334 }]);
});

test('a phrase without an amount is refused with the reason', async () => {
    await expect(recordPhrase(services, 'coffee')).rejects.toMatchObject({ code: 'add.errors.noAmount' });
});

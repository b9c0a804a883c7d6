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

test('a second amount is stored in the note and not in the counterparty', async () => {
    await recordPhrase(services, 'กาแฟ 65 ขนม 30');

    expect(await listTransactions(services)).toMatchObject([{ counterparty: 'กาแฟ ขนม', note: 'กาแฟ 65 ขนม 30' }]);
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

describe('own transfers', () => {
    let pockets;

    beforeEach(async () => {
        pockets = [
            await insertTestPocket(services, { id: 'cash', name: 'Purse', kind: 'cash' }),
            await insertTestPocket(services, { id: 'bank', name: 'Main', kind: 'bank' }),
            await insertTestPocket(services, { id: 'wallet', name: 'TrueMoney', kind: 'ewallet' }),
            await insertTestPocket(services, { id: 'card', name: 'KTC', kind: 'card' }),
        ];
    });

    test.each([
        ['เติมทรูมันนี่ 500', 'bank', 'wallet'],
        ['top up wallet 500 cash', 'cash', 'wallet'],
        ['กดเงินสด 1000', 'bank', 'cash'],
        ['withdrew 1000 cash', 'bank', 'cash'],
        ['จ่ายบัตร KTC 6000', 'bank', 'card'],
        ['credit card bill 6000', 'bank', 'card'],
    ])('"%s" moves money from %s to %s', async (text, pocketId, toPocketId) => {
        await recordPhrase(services, text);

        expect(await listTransactions(services)).toMatchObject([{ direction: 'transfer', pocketId, toPocketId }]);
    });

    test.each(['เติมเกม 300 ทรูมันนี่', 'ถอนฟัน 800', 'ค่าบัตร 500', 'credit card fee 200', 'เติมช้อปปี้เพย์ 100'])(
        '"%s" is spending',
        (text) => {
            expect(interpretPhrase(services, text, pockets).direction).toBe('out');
        },
    );
});

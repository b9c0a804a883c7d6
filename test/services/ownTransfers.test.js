import { selectFlowTotals } from '../../database/flowQueries';
import { answerSamePayment } from '../../services/duplicateService';
import { importAlert } from '../../services/importService';
import { confirmFullyReadCards } from '../../services/reviewService';
import {
    createLedgerServices,
    createReading,
    getBalanceBaht,
    getPermutations,
    importSlip,
    importTestAlert,
    insertKBankPocket,
    insertScbPocket,
    listPockets,
    listTransactions,
    parseTestTime,
    SCB_ACCOUNT,
} from '../support/ledgerFixtures';
import { insertTestPocket } from '../support/testServices';

const WALLET = { name: 'TrueMoney Wallet', account: '0801234567', bankCode: 'truemoney' };
const CARD_ISSUER = { name: 'บัตรกรุงไทย', account: '010753600011101', bankCode: null };
const CARD_PAYMENT_ALERT = 'KTC ได้รับชำระเงิน บัตร X-2208 ยอด 1,000.00 บาท ขอบคุณค่ะ';

const IMPORTS = {
    slip: (services) => importSlip(services, createReading({ baht: 1000, to: SCB_ACCOUNT })),
    shopSlip: (services) => importSlip(services, createReading({ baht: 1000 })),
    debit: (services) => importTestAlert(services, { baht: 1000 }),
    credit: (services) => importTestAlert(services, { bank: 'scb', direction: 'in', baht: 1000, time: '12:01' }),
    topUp: (services) => importSlip(services, createReading({ baht: 1000, kind: 'topUp', to: WALLET })),
    receipt: (services) => {
        const from = { name: null, account: null, bankCode: null };
        return importSlip(services, createReading({ baht: 1000, time: '12:04', kind: 'topUp', from, to: WALLET }));
    },
    cardSlip: (services) => importSlip(services, createReading({ baht: 1000, kind: 'bill', to: CARD_ISSUER })),
    cardReceipt: (services) => importAlert(services, CARD_PAYMENT_ALERT, { receivedAt: parseTestTime('12:03') }),
};

let services;
let kbank;

beforeEach(async () => {
    services = await createLedgerServices();
    kbank = await insertKBankPocket(services);
});

async function importAll(names, { confirmsEach = false } = {}) {
    for (const name of names) {
        await IMPORTS[name](services);
        if (confirmsEach) await confirmFullyReadCards(services);
    }
    await confirmFullyReadCards(services);
}

function getFlowTotals() {
    return services.database.read((sql) => selectFlowTotals(sql, { startAt: 0, endAt: services.clock.now() }));
}

function toCases(...nameSets) {
    return nameSets.flatMap(getPermutations).map((names) => [names]);
}

describe.each([false, true])('bank to bank, confirmsEach=%s', (confirmsEach) => {
    const cases = toCases(
        ['slip'],
        ['slip', 'debit'],
        ['slip', 'credit'],
        ['debit', 'credit'],
        ['slip', 'debit', 'credit'],
    );

    test.each(cases)('%j is one transfer, and neither income nor spending', async (names) => {
        const scb = await insertScbPocket(services);
        await importAll(names, { confirmsEach });
        expect(await listTransactions(services)).toMatchObject([
            { direction: 'transfer', pocketId: kbank.id, toPocketId: scb.id, status: 'confirmed' },
        ]);
        expect(await getFlowTotals()).toMatchObject({ incomeSatang: 0, spendingSatang: 0 });
    });

    test.each(toCases(['shopSlip', 'debit', 'credit']))('%j is a purchase and an unrelated deposit', async (names) => {
        const scb = await insertScbPocket(services);
        await importAll(names, { confirmsEach });
        expect(await listTransactions(services)).toMatchObject([
            { direction: 'out', pocketId: kbank.id },
            { direction: 'in', pocketId: scb.id },
        ]);
    });
});

test('two alerts of accounts without pockets give one transfer, and confirming creates both pockets', async () => {
    services = await createLedgerServices();
    await importAll(['debit', 'credit']);
    expect(await listTransactions(services)).toMatchObject([{ direction: 'transfer', status: 'confirmed' }]);
    expect(await listPockets(services)).toMatchObject([{ name: 'KBank ••6789' }, { name: 'SCB ••1357' }]);
});

test('the other end of a confirmed payment creates its pocket only after the user agrees', async () => {
    await importAll(['debit']);
    const { transactionId } = await IMPORTS.credit(services);
    expect(await listPockets(services)).toHaveLength(1);

    await answerSamePayment(services, transactionId, true);
    const [, scb] = await listPockets(services);
    expect(await listTransactions(services)).toMatchObject([{ direction: 'transfer', toPocketId: scb.id }]);
});

test('a credit alert whose debit goes to a purchase pairs with the other debit', async () => {
    await insertScbPocket(services);
    await importAll(['debit', 'credit']);
    await importTestAlert(services, { baht: 1000, time: '12:03' });
    await importAll(['shopSlip']);
    const directions = (await listTransactions(services)).map((transaction) => transaction.direction);
    expect(directions.sort()).toEqual(['out', 'transfer']);
});

test('only the fee of a transfer is spent', async () => {
    const scb = await insertScbPocket(services);
    await importSlip(services, createReading({ baht: 1000, feeSatang: 1000, to: SCB_ACCOUNT }));
    await confirmFullyReadCards(services);
    expect([await getBalanceBaht(services, kbank.id), await getBalanceBaht(services, scb.id)]).toEqual([-1010, 1000]);
});

test('a slip joins two alerts that its fee had kept apart', async () => {
    await insertScbPocket(services);
    await importTestAlert(services, { baht: 1010 });
    await importAll(['credit']);
    await importSlip(services, createReading({ baht: 1000, feeSatang: 1000, to: SCB_ACCOUNT }));
    expect(await listTransactions(services)).toMatchObject([
        { direction: 'transfer', amountSatang: 100_000, feeSatang: 1000, status: 'confirmed' },
    ]);
});

test.each(toCases(['topUp'], ['receipt'], ['topUp', 'receipt']))('%j tops the wallet up once', async (names) => {
    const wallet = await insertTestPocket(services, { name: 'TrueMoney', kind: 'ewallet' });
    await importAll(names);
    expect([await getBalanceBaht(services, kbank.id), await getBalanceBaht(services, wallet.id)]).toEqual([
        -1000, 1000,
    ]);
});

test.each([
    ['TrueMoney Wallet', 'transfer'],
    ['ทรูมันนี่ วอลเล็ท', 'transfer'],
    ['TrueMoney Shop ร้านป้าน้อย', 'out'],
    ['น.ส. มาลี วงศ์ไทย', 'out'],
])('a transfer slip to the wallet account of "%s" has the direction %s', async (name, direction) => {
    await insertTestPocket(services, { name: 'TrueMoney', kind: 'ewallet' });

    await importSlip(services, createReading({ to: { name, account: 'xxx-xxx-4321', bankCode: 'truemoney' } }));

    expect(await listTransactions(services)).toMatchObject([{ direction }]);
});

describe('paying a card after a purchase of 1,000', () => {
    let card;

    beforeEach(async () => {
        card = await insertTestPocket(services, { name: 'KTC', kind: 'card', accountSuffix: '2208' });
        const receivedAt = parseTestTime('2027-02-01 18:00');
        await importAlert(services, 'ขอบคุณที่ใช้บัตร KTC X-2208 ยอด 1,000 THB @SAMPLE SHOES', { receivedAt });
    });

    const cases = toCases(
        ['cardSlip'],
        ['cardReceipt'],
        ['cardSlip', 'cardReceipt'],
        ['cardSlip', 'debit', 'cardReceipt'],
    );

    test.each(cases)('%j leaves spending at 1,000 and clears the debt', async (names) => {
        await importAll(names);
        expect(await getFlowTotals()).toMatchObject({ spendingSatang: 100_000, incomeSatang: 0 });
        expect([await getBalanceBaht(services, kbank.id), await getBalanceBaht(services, card.id)]).toEqual([-1000, 0]);
    });

    test("the issuer's confirmation on the next day asks", async () => {
        await importAll(['cardSlip']);
        services.clock.setTime('2027-02-11 09:00');
        expect((await importAlert(services, CARD_PAYMENT_ALERT)).hasQuestion).toBe(true);
    });
});

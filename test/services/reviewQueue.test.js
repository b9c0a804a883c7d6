import { MAX_COUNTERPARTY_LENGTH, MAX_NOTE_LENGTH } from '../../rules/transactionChecks';
import { answerSamePayment } from '../../services/duplicateService';
import { importDraft } from '../../services/importService';
import { confirmFullyReadCards, getPendingSummary, listReviewCards, setCategory } from '../../services/reviewService';
import {
    archiveOlderSlips,
    confirmTransaction,
    getTransactionDetail,
    saveTransaction,
} from '../../services/transactionService';
import {
    createLedgerServices,
    createReading,
    CUSTOMER,
    getBalanceBaht,
    importSlip,
    importTestAlert,
    insertKBankPocket,
    listTransactions,
    OWN_PROMPTPAY,
    parseTestTime,
    SHOP,
} from '../support/ledgerFixtures';
import { insertTestPocket } from '../support/testServices';

let services;
let pocket;

beforeEach(async () => {
    services = await createLedgerServices();
    pocket = await insertKBankPocket(services, {
        openingBalanceSatang: 1_800_000,
        balanceAsOf: parseTestTime('07:00'),
    });
});

async function importCardId(fields) {
    return (await importSlip(services, createReading(fields))).transactionId;
}

function saveManualEntry(fields) {
    const defaults = { direction: 'out', amountSatang: 5000, occurredAt: parseTestTime('18:00'), pocketId: pocket.id };
    return saveTransaction(services, { ...defaults, ...fields });
}

describe('confirming', () => {
    test('a pending card is totalled but moves the balance only once confirmed', async () => {
        const transactionId = await importCardId({ baht: 65 });
        expect(await getPendingSummary(services)).toEqual({ count: 1, totalSatang: 6500 });
        expect(await getBalanceBaht(services, pocket.id)).toBe(18_000);
        await confirmTransaction(services, transactionId);
        expect(await getBalanceBaht(services, pocket.id)).toBe(17_935);
    });

    test('a slip from before the typed balance is flagged and does not move it', async () => {
        const transactionId = await importCardId({ baht: 8000, time: '2027-02-01 09:00' });
        expect((await getTransactionDetail(services, transactionId)).isAlreadyInBalance).toBe(true);
        await confirmTransaction(services, transactionId);
        expect(await getBalanceBaht(services, pocket.id)).toBe(18_000);
    });

    test.each([
        ['amountMissing', { amountSatang: null }],
        ['amountMissing', { amountSatang: 2_000_000_000 }],
        ['dateMissing', { occurredAt: null }],
        ['dateFuture', { time: '2027-02-11 12:00' }],
    ])('is refused with %s for %j', async (blocker, fields) => {
        const transactionId = await importCardId(fields);
        expect((await confirmFullyReadCards(services)).count).toBe(0);
        await expect(confirmTransaction(services, transactionId)).rejects.toMatchObject({
            code: `ledger.blockers.${blocker}`,
        });
    });

    test('all at once leaves the cards with a doubtful field', async () => {
        await importCardId({ baht: 10 });
        await importCardId({ baht: 20, readState: 'partial', doubtfulFields: ['occurredAt'] });
        await confirmFullyReadCards(services);
        expect((await listReviewCards(services)).cards).toMatchObject([
            { amountSatang: 2000, doubtfulFields: ['date'] },
        ]);
    });

    test('all at once leaves a slip from an unknown account, which can be a customer’s', async () => {
        await importCardId({ from: CUSTOMER, to: OWN_PROMPTPAY });
        expect((await confirmFullyReadCards(services)).count).toBe(0);
    });

    test('all at once leaves a slip that matches a pocket only by its bank', async () => {
        await insertTestPocket(services, { name: 'SCB', bankCode: CUSTOMER.bankCode });
        await importCardId({ from: CUSTOMER, to: OWN_PROMPTPAY });
        expect((await confirmFullyReadCards(services)).count).toBe(0);
    });

    test('archived, unreviewed history moves no balance', async () => {
        await importCardId({ time: '09:00' });
        await importCardId({ time: '15:00' });
        expect(await archiveOlderSlips(services, parseTestTime('12:00'))).toBe(1);
        expect(await getBalanceBaht(services, pocket.id)).toBe(18_000);
    });
});

describe('typed entries', () => {
    test("a spoken entry asks about that morning's slip, and yes keeps the slip's time and the spoken item", async () => {
        await importCardId({ baht: 65, time: '08:00' });
        const { transactionId } = await importDraft(services, {
            source: 'voice',
            direction: 'out',
            amountSatang: 6500,
            occurredAt: parseTestTime('12:00'),
            counterparty: 'coffee',
            pocketId: pocket.id,
        });
        await answerSamePayment(services, transactionId, true);
        expect(await listTransactions(services)).toMatchObject([
            { occurredAt: parseTestTime('08:00'), counterparty: 'coffee', categoryId: 'food' },
        ]);
    });

    test('a slip asks about a confirmed manual entry, and yes counts the payment once with its tax tag', async () => {
        await saveManualEntry({ taxTag: 'donation' });
        await answerSamePayment(services, await importCardId(), true);
        expect(await listTransactions(services)).toMatchObject([{ taxTag: 'donation', slipId: expect.any(String) }]);
        expect(await getBalanceBaht(services, pocket.id)).toBe(17_950);
    });

    test('a manual entry that resembles a slip waits for the answer', async () => {
        await importCardId();
        expect(await saveManualEntry()).toMatchObject({ status: 'pending', hasQuestion: true });
    });

    test('a manual entry in another pocket or on another day does not ask', async () => {
        const cash = await insertTestPocket(services, { name: 'Cash', kind: 'cash' });
        await importCardId();
        expect((await saveManualEntry({ pocketId: cash.id })).status).toBe('confirmed');
        expect((await saveManualEntry({ occurredAt: parseTestTime('2027-02-09 12:00') })).status).toBe('confirmed');
    });

    test('an alert asks about an unreadable slip that was filled in by hand', async () => {
        await saveTransaction(services, { id: await importCardId({ amountSatang: null }), amountSatang: 5000 });
        expect((await importTestAlert(services)).hasQuestion).toBe(true);
    });

    test('filling in an unreadable slip asks about its alert', async () => {
        await importTestAlert(services);
        const id = await importCardId({ amountSatang: null, occurredAt: null });
        const result = await saveTransaction(services, { id, amountSatang: 5000, occurredAt: parseTestTime('12:00') });
        expect(result.hasQuestion).toBe(true);
    });

    test.each([
        ['errors.amountNotPositive', { amountSatang: 0 }],
        ['errors.amountTooLarge', { amountSatang: 1_000_000_001 }],
        ['ledger.blockers.dateFuture', { occurredAt: parseTestTime('2027-02-11 12:00') }],
        ['ledger.blockers.pocketMissing', { direction: 'transfer' }],
        ['errors.textTooLong', { note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
        ['errors.textTooLong', { counterparty: 'x'.repeat(MAX_COUNTERPARTY_LENGTH + 1) }],
    ])('are refused with %s', async (code, fields) => {
        await expect(saveManualEntry(fields)).rejects.toMatchObject({ code });
        expect(await listTransactions(services)).toEqual([]);
    });
});

describe('learning from the user', () => {
    test("a corrected category applies to that recipient's waiting and later slips only", async () => {
        const correctedId = await importCardId({ time: '08:00' });
        await importCardId({ time: '09:00' });
        await setCategory(services, correctedId, 'food');
        await importCardId({ time: '10:00' });
        await importCardId({ time: '11:00', recipientName: 'นาย สมชาย ใจดี' });
        const categoryIds = (await listTransactions(services)).map((transaction) => transaction.categoryId);
        expect(categoryIds).toEqual(['food', 'food', 'food', 'other']);
    });

    test('a confirmed spelling replaces a misread name for the same account', async () => {
        await saveTransaction(services, {
            id: await importCardId({ recipientName: 'รานปานอย' }),
            counterparty: SHOP.name,
        });
        const transactionId = await importCardId({ time: '15:00', recipientName: 'ร้านป่านอย' });
        expect((await getTransactionDetail(services, transactionId)).counterparty).toBe(SHOP.name);
    });

    test('another person whose account shows the same digits keeps their name', async () => {
        await confirmTransaction(services, await importCardId());
        const transactionId = await importCardId({ time: '15:00', recipientName: 'นาย สมชาย ใจดี' });
        expect((await getTransactionDetail(services, transactionId)).counterparty).toBe('นาย สมชาย ใจดี');
    });
});

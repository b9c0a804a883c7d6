import { linkPromptPayId } from '../../services/accountService';
import {
    answerSamePayment,
    dismissAllDuplicates,
    getDuplicatePair,
    listDuplicates,
    markNotDuplicate,
} from '../../services/duplicateService';
import { getPendingSummary, listReviewCards } from '../../services/reviewService';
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
    importSlip,
    insertKBankPocket,
    KBANK_ACCOUNT,
    listTransactions,
    OWN_PROMPTPAY,
    parseTestTime,
    SCB_ACCOUNT,
    SHOP,
} from '../support/ledgerFixtures';

const UNKNOWN_PARTY = { name: null, account: null, bankCode: null };
const DOUBTFUL_AMOUNT = { readState: 'partial', doubtfulFields: ['amountSatang'] };

let services;
let pocket;

beforeEach(async () => {
    services = await createLedgerServices();
    pocket = await insertKBankPocket(services);
});

function importWithoutQr(fields, options) {
    return importSlip(services, createReading({ qrRef: null, ...fields }), options);
}

async function findFirstDuplicate() {
    return (await listDuplicates(services, { limit: 10 })).duplicates.at(-1);
}

describe('proven copies', () => {
    test('five equal sales within two minutes with five references are five payments', async () => {
        await linkPromptPayId(services, { promptPayId: '0801234567', pocketId: pocket.id });
        for (const time of ['20:00', '20:00', '20:01', '20:02', '20:02']) {
            await importSlip(services, createReading({ baht: 290, time, from: CUSTOMER, to: OWN_PROMPTPAY }));
        }
        expect(await getPendingSummary(services)).toEqual({ count: 5, totalSatang: 145_000 });
    });

    test('a slip resent a month later is a duplicate of the archived original, with its date', async () => {
        const reading = createReading({ time: '20:00' });
        await importSlip(services, reading);
        services.clock.setTime('2027-03-15 09:00');
        await archiveOlderSlips(services, parseTestTime('2027-03-01 00:00'));
        await importSlip(services, reading, { origin: 'share' });

        expect(await listReviewCards(services)).toMatchObject({
            cards: [],
            duplicates: [{ reason: 'sameReference', original: { occurredAt: parseTestTime('20:00') } }],
        });
    });

    test('two identical photos scanned twice give one card and one duplicate', async () => {
        for (const assetId of ['first', 'second', 'first', 'second']) {
            await importWithoutQr({}, { assetId, imageHash: 'identical' });
        }
        expect(await listReviewCards(services)).toMatchObject({ cards: [{}], duplicates: [{ reason: 'sameImage' }] });
    });

    test('a printed reference matches a stored QR reference despite look-alike characters', async () => {
        await importSlip(services, createReading({ qrRef: '017041120000BOR05907' }));
        const copy = await importWithoutQr({ printedRef: '0l7041120000B0R05907', occurredAt: null });
        expect(copy.outcome).toBe('duplicate');
    });

    test("a biller's customer reference on two monthly bills proves nothing", async () => {
        await importWithoutQr({ printedRef: '880012345678', time: '2027-01-10 12:00' });
        expect(await importWithoutQr({ printedRef: '880012345678' })).toMatchObject({
            outcome: 'created',
            hasQuestion: false,
        });
    });
});

describe('the two-minute fallback', () => {
    test('compares against originals only', async () => {
        const outcomes = [];
        for (const time of ['12:00', '12:02', '12:04']) {
            outcomes.push((await importWithoutQr({ time })).outcome);
        }
        expect(outcomes).toEqual(['created', 'duplicate', 'created']);
    });

    test.each([
        ['another amount', { baht: 85 }],
        ['a time 121 seconds later', { occurredAt: parseTestTime('12:00') + 121_000 }],
        ['another pocket', { from: SCB_ACCOUNT }],
        ['the opposite direction', { from: CUSTOMER, to: KBANK_ACCOUNT }],
    ])('keeps a slip with %s', async (_, fields) => {
        await importWithoutQr();
        expect(await importWithoutQr(fields)).toMatchObject({ outcome: 'created', hasQuestion: false });
    });

    test.each([
        ['differentCounterparty', { to: { ...SHOP, name: 'นาย สมชาย ใจดี' } }],
        ['differentReference', { printedRef: '017041120049AQR07711' }],
        ['unclearRead', { occurredAt: null }],
        ['unclearRead', { baht: 58, ...DOUBTFUL_AMOUNT }],
        ['unclearRead', { from: { ...KBANK_ACCOUNT, account: 'xxx-x-x5673-x' } }],
    ])('asks with reason %s', async (reason, fields) => {
        await importWithoutQr({ printedRef: '017041120009DQR03382' });
        const { transactionId } = await importWithoutQr(fields);
        expect(await getTransactionDetail(services, transactionId)).toMatchObject({
            question: { reason, other: { amountSatang: 5000 } },
        });
    });

    test.each([
        ['cropped', [null, 'REFERENCE']],
        ['whole', ['REFERENCE', null]],
    ])('with the %s slip first, one transaction ends up holding the reference', async (_, qrRefs) => {
        const { transactionId } = await importSlip(services, createReading({ qrRef: qrRefs[0] }));
        await importSlip(services, createReading({ qrRef: qrRefs[1] }));
        expect(await listTransactions(services)).toHaveLength(1);
        expect((await getTransactionDetail(services, transactionId)).slip.qrRef).toBe('REFERENCE');
    });

    test("catches the bank app's detail screen, which names neither party", async () => {
        await importSlip(services, createReading());
        const detailScreen = await importWithoutQr({ from: UNKNOWN_PARTY, to: UNKNOWN_PARTY });
        expect(detailScreen.outcome).toBe('duplicate');
    });
});

describe('the better read', () => {
    test('replaces a doubtful amount', async () => {
        await importSlip(services, createReading({ qrRef: 'REFERENCE', baht: 89, ...DOUBTFUL_AMOUNT }));
        await importSlip(services, createReading({ qrRef: 'REFERENCE', baht: 69 }));
        expect(await listTransactions(services)).toMatchObject([{ amountSatang: 6900, doubtfulFields: [] }]);
    });

    test('is not replaced by a later, worse one', async () => {
        await importSlip(services, createReading({ qrRef: 'REFERENCE', baht: 69 }));
        await importSlip(services, createReading({ qrRef: 'REFERENCE', baht: 89, ...DOUBTFUL_AMOUNT }));
        expect(await listTransactions(services)).toMatchObject([{ amountSatang: 6900 }]);
    });

    test("fills gaps but never overwrites the user's edits", async () => {
        const poorReading = createReading({ qrRef: 'REFERENCE', baht: 89, recipientName: null, ...DOUBTFUL_AMOUNT });
        const { transactionId } = await importSlip(services, poorReading);
        await saveTransaction(services, { id: transactionId, amountSatang: 7000, note: 'with tip' });
        await importSlip(services, createReading({ qrRef: 'REFERENCE', baht: 69, memo: 'lunch' }));
        expect(await listTransactions(services)).toMatchObject([
            { amountSatang: 7000, note: 'with tip', counterparty: SHOP.name, status: 'confirmed' },
        ]);
    });
});

describe("the user's decisions", () => {
    describe('a dismissed duplicate', () => {
        let transactionId;

        beforeEach(async () => {
            transactionId = (await importWithoutQr({ time: '12:00' })).transactionId;
            await importWithoutQr({ time: '12:01' });
            await dismissAllDuplicates(services);
        });

        test('leaves the queue', async () => {
            expect((await listReviewCards(services)).duplicates).toEqual([]);
        });

        test('can still be compared with its original', async () => {
            expect(await getDuplicatePair(services, (await findFirstDuplicate()).id)).toMatchObject({
                reason: 'sameDetails',
                occurredAt: parseTestTime('12:01'),
                original: { transactionId, occurredAt: parseTestTime('12:00') },
            });
        });
    });

    test('"not a duplicate" survives a rescan', async () => {
        const photo = { assetId: 'second', imageHash: 'second' };
        await importWithoutQr();
        await importWithoutQr({}, photo);
        await markNotDuplicate(services, (await findFirstDuplicate()).id);
        await importWithoutQr({}, photo);
        expect(await listReviewCards(services)).toMatchObject({ pendingCount: 2, duplicates: [] });
    });

    test('"not a duplicate" takes back what the copy gave the original', async () => {
        await importWithoutQr({ time: '12:00' });
        await importSlip(services, createReading({ time: '12:02', memo: 'second order' }));
        await markNotDuplicate(services, (await findFirstDuplicate()).id);
        expect(await listTransactions(services)).toMatchObject([
            { occurredAt: parseTestTime('12:00'), note: '' },
            { occurredAt: parseTestTime('12:02'), note: 'second order' },
        ]);
    });

    test('a card with an open question cannot be confirmed', async () => {
        await importWithoutQr();
        const { transactionId } = await importWithoutQr({ to: CUSTOMER });
        await expect(confirmTransaction(services, transactionId)).rejects.toMatchObject({
            code: 'ledger.blockers.questionOpen',
        });
    });

    test.each([
        [true, 1],
        [false, 2],
    ])('answering isSame=%s leaves %i transactions', async (isSame, expectedCount) => {
        await importWithoutQr();
        const { transactionId } = await importWithoutQr({ to: CUSTOMER });
        await answerSamePayment(services, transactionId, isSame);
        expect(await listReviewCards(services)).toMatchObject({
            pendingCount: expectedCount,
            fullyReadCount: expectedCount,
        });
    });
});

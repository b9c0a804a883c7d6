import { linkPromptPayId } from '../../services/accountService';
import { answerSamePayment, markNotDuplicate } from '../../services/duplicateService';
import { importAlert } from '../../services/importService';
import { getPendingSummary, listReviewCards } from '../../services/reviewService';
import { getTransactionDetail, saveTransaction } from '../../services/transactionService';
import {
    createAlertText,
    createLedgerServices,
    createReading,
    CUSTOMER,
    dumpDatabase,
    getPermutations,
    importSlip,
    importTestAlert,
    insertKBankPocket,
    insertScbPocket,
    listTransactions,
    OWN_PROMPTPAY,
    SHOP,
} from '../support/ledgerFixtures';
import { insertTestPocket } from '../support/testServices';

const UNDATED_ALERT = 'ขอบคุณที่ใช้บัตร KTC X-2208 ยอด 149 THB @SAMPLE MUSIC';

let services;
let pocket;

async function resetLedger() {
    services = await createLedgerServices();
    pocket = await insertKBankPocket(services);
}

function createSlipStep(fields) {
    return () => importSlip(services, createReading(fields));
}

function createAlertStep(fields) {
    return () => importTestAlert(services, fields);
}

beforeEach(resetLedger);

test.each([
    ['ten minutes later', { time: '12:10' }, 'merged'],
    ['eleven minutes later', { time: '12:11' }, 'created'],
    ['of another amount', { baht: 51 }, 'created'],
    ['of another account', { bank: 'scb' }, 'created'],
    ['in the opposite direction', { direction: 'in' }, 'created'],
])('after a slip, an alert %s is %j: %s', async (_, alertFields, outcome) => {
    await importSlip(services, createReading());
    expect(await importTestAlert(services, alertFields)).toMatchObject({ outcome, hasQuestion: false });
});

test('a slip and an alert that show different digits of one account merge before its pocket exists', async () => {
    services = await createLedgerServices();
    await importTestAlert(services);
    expect((await importSlip(services, createReading())).outcome).toBe('merged');
});

test('three alerts and two slips of one amount are three payments in any order', async () => {
    const sale = { baht: 290, from: CUSTOMER, to: OWN_PROMPTPAY };
    const steps = [
        ...['20:00', '20:01', '20:02'].map((time) => createAlertStep({ direction: 'in', baht: 290, time })),
        ...['20:00', '20:02'].map((time) => createSlipStep({ ...sale, time })),
    ];
    const sampledOrders = getPermutations(steps).filter((_, index) => index % 5 === 0);
    for (const orderedSteps of sampledOrders) {
        await resetLedger();
        await linkPromptPayId(services, { promptPayId: '0801234567', pocketId: pocket.id });
        for (const runStep of orderedSteps) await runStep();
        expect(await getPendingSummary(services)).toEqual({ count: 3, totalSatang: 87_000 });
    }
});

test('payments nine minutes apart do not pair off crosswise', async () => {
    const steps = [
        createSlipStep({ time: '12:00' }),
        createAlertStep({ time: '12:09' }),
        createAlertStep({ time: '12:18' }),
        createSlipStep({ time: '12:09' }),
        createSlipStep({ time: '12:18' }),
        createAlertStep({ time: '12:00' }),
    ];
    for (const runStep of steps) await runStep();
    expect(await listTransactions(services)).toHaveLength(3);
});

test('a second alert shows that a second slip without a QR is no copy', async () => {
    await importTestAlert(services);
    await importTestAlert(services);
    await importSlip(services, createReading({ qrRef: null }));
    expect((await importSlip(services, createReading({ qrRef: null }))).outcome).toBe('merged');
});

test("merging keeps the status and the user's edits, and adds the slip's recipient", async () => {
    const { transactionId } = await importTestAlert(services);
    await saveTransaction(services, { id: transactionId, categoryId: 'health', note: 'vitamins' });
    await importSlip(services, createReading({ memo: 'ค่าข้าว' }));
    expect(await listTransactions(services)).toMatchObject([
        { id: transactionId, status: 'confirmed', categoryId: 'health', note: 'vitamins', counterparty: SHOP.name },
    ]);
});

test('an alert that includes the fee merges, and the fee is stored separately', async () => {
    await importTestAlert(services, { baht: 1010 });
    await importSlip(services, createReading({ baht: 1000, feeSatang: 1000 }));
    expect(await listTransactions(services)).toMatchObject([{ amountSatang: 100_000, feeSatang: 1000 }]);
});

test('a merged alert can be separated again', async () => {
    await importSlip(services, createReading());
    const { transactionId } = await importTestAlert(services, { time: '12:08' });
    const { separableEvidence } = await getTransactionDetail(services, transactionId);
    await markNotDuplicate(services, separableEvidence[0].evidenceId);
    expect(await listTransactions(services)).toMatchObject([{ source: 'slip' }, { source: 'sms' }]);
});

test("a deposit alert and a customer's slip to an unlinked PromptPay ID ask, and yes gives one deposit", async () => {
    await importSlip(services, createReading({ from: CUSTOMER, to: OWN_PROMPTPAY }));
    const { transactionId } = await importTestAlert(services, { direction: 'in' });
    await answerSamePayment(services, transactionId, true);
    expect(await listTransactions(services)).toMatchObject([{ direction: 'in', pocketId: pocket.id }]);
});

test('a deposit alert does not ask about a slip to the PromptPay ID of another pocket', async () => {
    await insertScbPocket(services);
    await linkPromptPayId(services, { promptPayId: '0801234567', pocketId: pocket.id });
    await importSlip(services, createReading({ from: CUSTOMER, to: OWN_PROMPTPAY }));
    expect((await importTestAlert(services, { bank: 'scb', direction: 'in' })).hasQuestion).toBe(false);
});

describe('three deposit alerts, then three slips to an unlinked PromptPay ID,', () => {
    beforeEach(async () => {
        const alertStep = createAlertStep({ direction: 'in' });
        const slipStep = createSlipStep({ from: CUSTOMER, to: OWN_PROMPTPAY });
        for (const runStep of [alertStep, alertStep, alertStep, slipStep, slipStep, slipStep]) await runStep();
    });

    test('become three payments when each question is answered with yes', async () => {
        for (const { id } of (await listReviewCards(services)).cards) await answerSamePayment(services, id, true);
        expect(await listReviewCards(services)).toMatchObject({ pendingCount: 3, fullyReadCount: 3 });
    });

    test('become three payments when the ID is linked', async () => {
        await linkPromptPayId(services, { promptPayId: '0801234567', pocketId: pocket.id });
        expect(await listReviewCards(services)).toMatchObject({ pendingCount: 3, fullyReadCount: 3 });
    });
});

test('an alert asks about a slip whose account digits are doubtful', async () => {
    await importSlip(services, createReading({ senderAccount: 'xxx-x-x5078-x', doubtfulFields: ['senderAccount'] }));
    expect((await importTestAlert(services)).hasQuestion).toBe(true);
});

test('the same dated text is a duplicate', async () => {
    const text = createAlertText();
    await importAlert(services, text);
    await importAlert(services, `${text}\n`);
    expect(await listReviewCards(services)).toMatchObject({ pendingCount: 1, duplicates: [{ reason: 'sameAlert' }] });
});

test('the same undated text asks', async () => {
    await importAlert(services, UNDATED_ALERT);
    expect(await importAlert(services, UNDATED_ALERT)).toMatchObject({ outcome: 'created', hasQuestion: true });
});

describe('an OTP followed by its purchase alert', () => {
    beforeEach(async () => {
        await importAlert(services, 'บัตร KTC ยอด 149.00 THB OTP=918273 สำหรับ SAMPLE MUSIC');
        await importAlert(services, UNDATED_ALERT);
    });

    test('gives one transaction', async () => {
        expect(await listTransactions(services)).toHaveLength(1);
    });

    test('does not store the OTP', async () => {
        expect(JSON.stringify(await dumpDatabase(services))).not.toContain('OTP');
    });
});

describe('an ATM withdrawal', () => {
    const ATM_ALERT = 'Money Withdrawal from xxx123456x via ATM amount 500.00 Baht balance 900.00 Baht';

    test('is a transfer to the cash pocket', async () => {
        const cashPocket = await insertTestPocket(services, { kind: 'cash' });
        await importAlert(services, ATM_ALERT, { receivedAt: services.clock.now() });

        expect(await listTransactions(services)).toMatchObject([{ direction: 'transfer', toPocketId: cashPocket.id }]);
    });

    test('is spending when there is no cash pocket', async () => {
        await importAlert(services, ATM_ALERT, { receivedAt: services.clock.now() });

        expect(await listTransactions(services)).toMatchObject([{ direction: 'out', toPocketId: null }]);
    });
});

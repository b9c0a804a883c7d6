import fc from 'fast-check';
import { createDatabase } from '../../database/createDatabase';
import { HOUR_MS, MINUTE_MS } from '../../rules/dates';
import { linkPromptPayId } from '../../services/accountService';
import { listDuplicates, markNotDuplicate } from '../../services/duplicateService';
import { importAlert } from '../../services/importService';
import { confirmFullyReadCards, listReviewCards } from '../../services/reviewService';
import { getTransactionDetail } from '../../services/transactionService';
import { createFaultyDriver } from '../support/createFaultyDriver';
import {
    createAlertText,
    createLedgerServices,
    createReading,
    CUSTOMER,
    importSlip,
    insertKBankPocket,
    insertScbPocket,
    KBANK_ACCOUNT,
    listTransactions,
    OWN_PROMPTPAY,
    parseTestTime,
    SCB_ACCOUNT,
    SHOP,
} from '../support/ledgerFixtures';
import { toSatang } from '../support/testServices';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 10);
const LIST_LIMIT = 1000;

const ROUTES = {
    out: { from: KBANK_ACCOUNT, to: SHOP, alerts: [{ bank: 'kbank', direction: 'out' }] },
    in: { from: CUSTOMER, to: OWN_PROMPTPAY, alerts: [{ bank: 'kbank', direction: 'in' }] },
    transfer: {
        from: KBANK_ACCOUNT,
        to: SCB_ACCOUNT,
        alerts: [
            { bank: 'kbank', direction: 'out' },
            { bank: 'scb', direction: 'in' },
        ],
    },
};

/** How each kind of image differs from the saved slip. */
const IMAGE_FORMS = {
    original: { isSameFile: true },
    identical: { isSameFile: true },
    shared: { isSameFile: true, origin: 'share' },
    screenshot: {},
    qrCovered: { fields: { qrRef: null } },
    cropped: { fields: { qrRef: null, printedRef: null } },
};

/** Bursts of payments of one amount, an hour apart. `evidence` draws the images and alerts of each payment. */
function createPaymentsArbitrary(evidence) {
    const payment = fc.record({
        direction: fc.constantFrom('out', 'out', 'in', 'transfer'),
        minute: fc.oneof(fc.nat(2), fc.nat(25)),
        alertDelayMinutes: fc.nat(1),
        evidence,
    });
    const burst = fc.record({
        baht: fc.constantFrom(50, 290),
        payments: fc.array(payment, { minLength: 1, maxLength: 5 }),
    });
    return fc.array(burst, { minLength: 1, maxLength: 2 }).map((bursts) =>
        bursts.flatMap(({ baht, payments }, burstIndex) =>
            payments.map(({ minute, ...fields }) => ({
                ...fields,
                baht,
                occurredAt: parseTestTime('09:00') + burstIndex * HOUR_MS + minute * MINUTE_MS,
            })),
        ),
    );
}

/** One function for each image and alert of a payment, which imports it into the given services. */
function createImports({ direction, baht, occurredAt, alertDelayMinutes, evidence }, paymentIndex) {
    const { from, to, alerts } = ROUTES[direction];
    const reference = `017041${'ABCDEFGHJK'[paymentIndex].repeat(8)}`;
    const reading = createReading({ baht, occurredAt, from, to, qrRef: reference, printedRef: reference });
    const slipImports = evidence.images.map((form) => {
        const { isSameFile, origin, fields } = IMAGE_FORMS[form];
        const assetId = `${reference}-${form}`;
        const options = { assetId, imageHash: isSameFile ? reference : assetId, origin };
        return (services) => importSlip(services, { ...reading, ...fields }, options);
    });
    const alertImports = (evidence.hasAlerts ? alerts : []).map((alert) => {
        const text = createAlertText({ ...alert, baht, occurredAt: occurredAt + alertDelayMinutes * MINUTE_MS });
        return (services) => importAlert(services, text);
    });
    return [...slipImports, ...alertImports];
}

/** For each import: its position, whether it starts a new concurrent batch, and what happens around that batch. */
const schedule = fc.infiniteStream(
    fc.record({
        position: fc.noBias(fc.nat()),
        startsBatch: fc.boolean(),
        failingWriteIndex: fc.option(fc.nat(8), { nil: Infinity, freq: 2 }),
        confirmsAfter: fc.constantFrom(false, false, false, true),
    }),
);

function createBatches(imports, scheduleStream) {
    const steps = [...imports, ...imports].map((runImport) => ({ runImport, ...scheduleStream.next().value }));
    const batches = [];
    for (const step of steps.sort((first, second) => first.position - second.position)) {
        if (step.startsBatch || batches.length === 0) batches.push([]);
        batches.at(-1).push(step);
    }
    return batches;
}

/** Imports all evidence twice, in concurrent batches. An import that the injected fault interrupts is retried. */
async function importPayments(payments, scheduleStream) {
    const driver = createFaultyDriver();
    const services = await createLedgerServices({ database: createDatabase(driver) });
    await linkPromptPayId(services, { promptPayId: '0801234567', pocketId: (await insertKBankPocket(services)).id });
    await insertScbPocket(services);

    async function runWithRetry({ runImport }) {
        await runImport(services).catch((error) => {
            expect(error.message).toBe('Injected write failure');
            return runImport(services);
        });
    }
    for (const batch of createBatches(payments.flatMap(createImports), scheduleStream)) {
        driver.failAtWrite(batch[0].failingWriteIndex);
        await Promise.all(batch.map(runWithRetry));
        driver.failAtWrite(Infinity);
        if (batch[0].confirmsAfter) await confirmFullyReadCards(services);
    }
    return services;
}

async function countQuestions(services) {
    const { cards } = await listReviewCards(services, { limit: LIST_LIMIT });
    return cards.filter((card) => card.question !== null).length;
}

/** Restores every discard that rests on no proof, and separates every merged alert. */
async function restoreUnprovenMatches(services) {
    const { duplicates } = await listDuplicates(services, { limit: LIST_LIMIT });
    for (const duplicate of duplicates.filter(({ reason }) => reason === 'sameDetails')) {
        await markNotDuplicate(services, duplicate.id);
    }
    for (const { id } of await listTransactions(services)) {
        for (const { evidenceId } of (await getTransactionDetail(services, id)).separableEvidence) {
            await markNotDuplicate(services, evidenceId);
        }
    }
}

const imagesWithReference = fc.subarray(['original', 'identical', 'shared', 'screenshot', 'qrCovered']);
const anyEvidence = fc
    .record({ images: fc.subarray(Object.keys(IMAGE_FORMS), { maxLength: 3 }), hasAlerts: fc.boolean() })
    .filter(({ images, hasAlerts }) => hasAlerts || images.length > 0);

// One complete source tells the payments apart: a QR on each, or an alert for each.
const conclusivePayments = fc.oneof(
    createPaymentsArbitrary(
        fc.record({
            images: imagesWithReference.map((images) => [...new Set(['original', ...images])]),
            hasAlerts: fc.boolean(),
        }),
    ),
    createPaymentsArbitrary(
        fc.record({ images: fc.subarray(['original', 'shared', 'screenshot']), hasAlerts: fc.constant(true) }),
    ),
);

test('with conclusive evidence the ledger holds exactly the true payments, and asks nothing', async () => {
    const property = fc.asyncProperty(conclusivePayments, schedule, async (payments, scheduleStream) => {
        const services = await importPayments(payments, scheduleStream);
        const recorded = (await listTransactions(services)).map((row) => `${row.direction} ${row.amountSatang}`);
        const expected = payments.map(({ direction, baht }) => `${direction} ${toSatang(baht)}`);
        expect(recorded.sort()).toEqual(expected.sort());
        expect(await countQuestions(services)).toBe(0);
    });
    await fc.assert(property, { numRuns: RUN_COUNT });
});

test('with any evidence, each surplus card asks and each missing payment can be restored', async () => {
    const property = fc.asyncProperty(
        createPaymentsArbitrary(anyEvidence),
        schedule,
        async (payments, scheduleStream) => {
            const services = await importPayments(payments, scheduleStream);
            const unquestionedCount = (await listTransactions(services)).length - (await countQuestions(services));
            expect(unquestionedCount).toBeLessThanOrEqual(payments.length);

            await restoreUnprovenMatches(services);
            expect((await listTransactions(services)).length).toBeGreaterThanOrEqual(payments.length);
        },
    );
    await fc.assert(property, { numRuns: RUN_COUNT });
});

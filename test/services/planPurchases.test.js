import { loadPocketBalance } from '../../database/pocketQueries';
import { hasDebt } from '../../rules/pockets';
import { setPocketBalance } from '../../services/balanceService';
import { answerSamePayment } from '../../services/duplicateService';
import { importAlert } from '../../services/importService';
import { recordPhrase } from '../../services/phraseService';
import { deletePlan } from '../../services/planService';
import { confirmTransaction, getTransactionDetail } from '../../services/transactionService';
import { addPlan, addPocket, getLeftBaht } from '../support/budgetFixtures';
import { createTestServices, toSatang } from '../support/testServices';

const ALERT_TEXT = 'You have spent THB 12,000.00 using UOB card ending 1234 at PHONE SHOP on 10/02/27 11:30.';

let services;
let cardId;

const importPurchase = async () => (await importAlert(services, ALERT_TEXT)).transactionId;
const recordInstalment = async () => (await recordPhrase(services, 'phone 12000 card 10 instalments')).transactionId;
const getQuestion = async (transactionId) => (await getTransactionDetail(services, transactionId)).question;

function addPhonePlan(fields) {
    return addPlan(services, { amountSatang: toSatang(1200), initialPaidCount: 0, pocketId: cardId, ...fields });
}

// With 20,000 in the bank, one instalment of 1,200 leaves 18,800.
beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-10 12:00' });
    await addPocket(services, 20_000);
    cardId = await addPocket(services, null, { name: 'UOB', kind: 'card', bankCode: '024', accountSuffix: '1234' });
});

describe('only the instalment counts', () => {
    test('when the phrase follows a pending alert', async () => {
        const purchaseId = await importPurchase();
        await confirmTransaction(services, await recordInstalment());

        await answerSamePayment(services, purchaseId, true);

        expect(await getTransactionDetail(services, purchaseId)).toBeNull();
        expect(await getLeftBaht(services)).toBe(18_800);
    });

    test('when the phrase follows a confirmed alert', async () => {
        await confirmTransaction(services, await importPurchase());
        const instalmentId = await recordInstalment();

        await answerSamePayment(services, instalmentId, true);
        await confirmTransaction(services, instalmentId);

        expect(await getLeftBaht(services)).toBe(18_800);
    });

    test.each([
        ['a confirmed phrase', async () => confirmTransaction(services, await recordInstalment())],
        ['a plan from the form', addPhonePlan],
    ])('when the alert follows %s', async (_, createPlan) => {
        await createPlan();
        const purchaseId = await importPurchase();

        await answerSamePayment(services, purchaseId, true);

        expect(await getTransactionDetail(services, purchaseId)).toBeNull();
        expect(await getLeftBaht(services)).toBe(18_800);
    });

    test('when the amount owed was typed between the alert and the phrase', async () => {
        const purchaseId = await importPurchase();
        await setPocketBalance(services, { pocketId: cardId, balanceSatang: toSatang(-12_000) });
        await confirmTransaction(services, await recordInstalment());

        await answerSamePayment(services, purchaseId, true);

        expect(await getLeftBaht(services)).toBe(18_800);
    });

    test('when the amount owed was typed while both were pending', async () => {
        const purchaseId = await importPurchase();
        const instalmentId = await recordInstalment();
        await setPocketBalance(services, { pocketId: cardId, balanceSatang: toSatang(-12_000) });

        await answerSamePayment(services, purchaseId, true);
        await confirmTransaction(services, instalmentId);

        expect(await getLeftBaht(services)).toBe(18_800);
    });

    test('when the balance form has already taken the principal out', async () => {
        const purchaseId = await importPurchase();
        await confirmTransaction(services, await recordInstalment());
        await setPocketBalance(services, { pocketId: cardId, balanceSatang: toSatang(-12_000), includesPlans: true });

        await answerSamePayment(services, purchaseId, true);

        expect(await getLeftBaht(services)).toBe(18_800);
    });
});

test('the alert does not return when it is imported again', async () => {
    await recordInstalment();
    await answerSamePayment(services, await importPurchase(), true);

    expect(await importAlert(services, ALERT_TEXT)).toMatchObject({ outcome: 'deleted' });
});

test('both count when they are different purchases', async () => {
    await addPhonePlan();
    const purchaseId = await importPurchase();

    await answerSamePayment(services, purchaseId, false);
    await confirmTransaction(services, purchaseId);

    expect(await getLeftBaht(services)).toBe(6800);
});

test('a pending alert shows a later plan at its full price', async () => {
    const purchaseId = await importPurchase();

    await addPhonePlan();

    expect(await getQuestion(purchaseId)).toMatchObject({
        reason: 'planPurchase',
        other: { counterparty: 'Phone', amountSatang: toSatang(12_000) },
    });
});

test.each([
    ['rounded instalments', { totalCount: 9, amountSatang: toSatang(1333) }, true],
    ['another price', { amountSatang: toSatang(1210) }, false],
    ['four paid instalments', { initialPaidCount: 4 }, false],
])('a plan with %s, %j, raises a question: %s', async (_, fields, isAsked) => {
    await addPhonePlan(fields);

    expect(await importAlert(services, ALERT_TEXT)).toMatchObject({ hasQuestion: isAsked });
});

test('deleting the plan deletes its question', async () => {
    const planId = await addPhonePlan();
    const purchaseId = await importPurchase();

    await deletePlan(services, planId);

    expect(await getQuestion(purchaseId)).toBeNull();
});

test('a confirmed alert is a debt that the plan form asks about, without a typed balance', async () => {
    await confirmTransaction(services, await importPurchase());

    const card = await services.database.read((sql) => loadPocketBalance(sql, cardId));

    expect(hasDebt(card)).toBe(true);
});

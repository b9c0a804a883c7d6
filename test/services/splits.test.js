import { answerSamePayment } from '../../services/duplicateService';
import { confirmFullyReadCards } from '../../services/reviewService';
import { getShareMatch, linkRepayment } from '../../services/shareMatchService';
import { deleteSplit, getSplitDetail, listExpenseCandidates } from '../../services/splitService';
import { getMonthTotals } from '../../services/statsService';
import { confirmTransaction, deleteTransaction, restoreDeletedTransaction } from '../../services/transactionService';
import {
    createLedgerServices,
    createReading,
    importSlip,
    insertScbPocket,
    listPockets,
    listTransactions,
    SCB_ACCOUNT,
    SHOP,
} from '../support/ledgerFixtures';
import {
    createOrganiserServices,
    getOrganiserFigures,
    MALEE,
    shareRepaymentSlip,
    splitDinner,
    splitWithFriend,
    UNKNOWN_PROMPTPAY,
} from '../support/splitFixtures';
import { parseBangkokTime, toSatang } from '../support/testServices';

let services;

const getFigures = () => getOrganiserFigures(services);

async function listCandidateIds(transactionId) {
    return (await getShareMatch(services, transactionId)).candidateShares.map((share) => share.id);
}

beforeEach(async () => {
    services = await createOrganiserServices();
});

describe('the expense', () => {
    async function mergeDinnerSlip() {
        const { transactionId } = await importSlip(services, createReading({ baht: 900, time: '21:00' }));
        await answerSamePayment(services, transactionId, true);
    }

    test('is recorded once, and the debts are not spendable', async () => {
        await splitDinner(services);

        expect(await getFigures()).toEqual({ leftBaht: 4100, owedBaht: 600 });
    });

    test('is the waiting slip when that came first', async () => {
        const { transactionId } = await importSlip(services, createReading({ baht: 900 }));

        await splitDinner(services);
        await confirmTransaction(services, transactionId);

        expect(await getFigures()).toEqual({ leftBaht: 4100, owedBaht: 600 });
    });

    test.each(['2027-02-10 23:00', '2027-02-11 09:00'])(
        'of a split made at %s merges with the evening’s slip',
        async (time) => {
            services.clock.setTime(time);
            await splitDinner(services);
            const { transactionId, hasQuestion } = await importSlip(
                services,
                createReading({ baht: 900, time: '21:00' }),
            );

            await answerSamePayment(services, transactionId, true);

            expect([hasQuestion, await getFigures()]).toEqual([true, { leftBaht: 4100, owedBaht: 600 }]);
        },
    );

    test('of an untitled split takes its name from the slip', async () => {
        await splitDinner(services);

        await mergeDinnerSlip();

        expect(await listTransactions(services)).toMatchObject([{ counterparty: SHOP.name }]);
    });

    test('does not lend its title to the restaurant’s next slip', async () => {
        await splitDinner(services, { title: 'วันเกิดมาลี' });
        await mergeDinnerSlip();

        await importSlip(services, createReading({ baht: 120, time: '22:00' }));

        expect((await listTransactions(services)).at(-1).counterparty).toBe(SHOP.name);
    });

    test('is not assumed to be last week’s payment of the same amount', async () => {
        const { transactionId } = await importSlip(services, createReading({ baht: 900, time: '2027-02-03 12:00' }));

        const candidates = await listExpenseCandidates(services, toSatang(900));

        expect(candidates).toMatchObject({ expenses: [{ id: transactionId }], suggestedId: null });
    });

    test('is paid from a new bank pocket when there is none yet', async () => {
        services = await createLedgerServices();

        await splitDinner(services, { pocketId: null });

        expect(await listPockets(services)).toMatchObject([{ kind: 'bank' }]);
    });

    test('cannot belong to two splits', async () => {
        const { expenseId } = await getSplitDetail(services, await splitDinner(services));

        await expect(splitDinner(services, { expenseId })).rejects.toMatchObject({
            code: 'splits.errors.paymentUnavailable',
        });
    });

    test('stays when the split is deleted', async () => {
        await deleteSplit(services, await splitDinner(services));

        expect(await getFigures()).toEqual({ leftBaht: 4100, owedBaht: 0 });
    });
});

describe('a repayment slip', () => {
    test('settles its share on import, while its deposit waits for confirmation', async () => {
        await splitDinner(services);

        await shareRepaymentSlip(services, { from: MALEE });

        expect(await getFigures()).toEqual({ leftBaht: 4100, owedBaht: 300 });
    });

    test('creates no pocket for the friend’s bank', async () => {
        await splitDinner(services);
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });

        await confirmTransaction(services, transactionId);

        expect(await listPockets(services)).toHaveLength(1);
    });

    test('settles nothing when it is shared a second time', async () => {
        await splitWithFriend(services, 'มาลี');
        const { reading } = await shareRepaymentSlip(services, { from: MALEE });
        await splitWithFriend(services, 'มาลี');

        await importSlip(services, reading, { origin: 'share' });

        expect(await getFigures()).toMatchObject({ owedBaht: 300 });
    });

    test('settles nothing when a scan finds it from before the bill', async () => {
        await splitWithFriend(services, 'มาลี');

        await importSlip(services, createReading({ baht: 300, from: MALEE, time: '2027-02-02 12:00' }));

        expect(await getFigures()).toMatchObject({ owedBaht: 300 });
    });

    test('reopens the share when it is deleted', async () => {
        await splitWithFriend(services, 'มาลี');
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });

        await deleteTransaction(services, transactionId);

        expect(await getFigures()).toMatchObject({ owedBaht: 300 });
    });

    test('settles the share again when its deletion is undone', async () => {
        await splitWithFriend(services, 'มาลี');
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });
        await deleteTransaction(services, transactionId);

        await restoreDeletedTransaction(services, transactionId);

        expect(await getFigures()).toMatchObject({ owedBaht: 0 });
    });

    test('asks when the friend has a nickname', async () => {
        const shareId = await splitWithFriend(services, 'Bee');

        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });

        expect(await listCandidateIds(transactionId)).toEqual([shareId]);
    });

    test('settles a nickname’s share by itself after one answer', async () => {
        const shareId = await splitWithFriend(services, 'Bee');
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });
        await linkRepayment(services, { shareId, transactionId });
        await splitWithFriend(services, 'bee');

        await shareRepaymentSlip(services, { from: { ...MALEE, name: 'นางสาว มาลี วงศ์ไทย' } });

        expect(await getFigures()).toMatchObject({ owedBaht: 0 });
    });

    test('asks when its sender has two open shares of that amount', async () => {
        const shareIds = [await splitWithFriend(services, 'มาลี'), await splitWithFriend(services, 'มาลี')];

        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });

        expect(await listCandidateIds(transactionId)).toEqual(shareIds);
    });

    test('of another amount asks, and then leaves the rest owing', async () => {
        await splitWithFriend(services, 'มาลี');
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE, baht: 250 });
        const [shareId] = await listCandidateIds(transactionId);

        await linkRepayment(services, { shareId, transactionId });

        expect(await getFigures()).toMatchObject({ owedBaht: 50 });
    });

    test('under a nickname asks even when it pays an unknown PromptPay ID, and then counts as received', async () => {
        await splitWithFriend(services, 'Bee');
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE, to: UNKNOWN_PROMPTPAY });
        const [shareId] = await listCandidateIds(transactionId);

        await linkRepayment(services, { shareId, transactionId });
        await confirmTransaction(services, transactionId);

        expect(await getFigures()).toEqual({ leftBaht: 4700, owedBaht: 0 });
    });

    test('under a nickname is left out when all cards are confirmed at once', async () => {
        await splitWithFriend(services, 'Bee');
        await shareRepaymentSlip(services, { from: MALEE });

        expect((await confirmFullyReadCards(services)).count).toBe(0);
    });
});

describe('a slip that arrives before the split is entered', () => {
    async function confirmSlipFromMalee(time) {
        const { transactionId } = await shareRepaymentSlip(services, {
            from: MALEE,
            occurredAt: parseBangkokTime(time),
        });
        await confirmTransaction(services, transactionId);
        return transactionId;
    }

    test('settles its share while it waits as an assumed expense', async () => {
        await shareRepaymentSlip(services, { from: MALEE, to: UNKNOWN_PROMPTPAY });

        await splitDinner(services);

        expect(await getFigures()).toEqual({ leftBaht: 4100, owedBaht: 300 });
    });

    test('settles its share of a back-dated bill after it was confirmed', async () => {
        await confirmSlipFromMalee('2027-02-06 09:00');

        await splitDinner(services, { paidAt: parseBangkokTime('2027-02-05 20:00') });

        expect(await getFigures()).toEqual({ leftBaht: 4400, owedBaht: 300 });
    });

    test('neither settles nor asks when it is from before the bill', async () => {
        const transactionId = await confirmSlipFromMalee('2027-02-06 09:00');

        await splitDinner(services);

        expect([await listCandidateIds(transactionId), (await getFigures()).owedBaht]).toEqual([[], 600]);
    });
});

describe('with a business pocket', () => {
    async function confirmRepaymentToShop() {
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE, to: SCB_ACCOUNT });
        await confirmTransaction(services, transactionId);
    }

    beforeEach(() => insertScbPocket(services, { id: 'shop', isBusiness: true }));

    test('a sale of a similar amount does not ask', async () => {
        await splitWithFriend(services, 'Bee');

        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE, to: SCB_ACCOUNT, baht: 290 });

        expect(await listCandidateIds(transactionId)).toEqual([]);
    });

    test('a repayment of a personal bill changes neither sales nor costs', async () => {
        await splitDinner(services);

        await confirmRepaymentToShop();

        expect(await getMonthTotals(services, '2027-02')).toMatchObject({ salesSatang: 0, costsSatang: 0 });
    });

    test('a repayment of a business bill lowers costs', async () => {
        await splitDinner(services, { pocketId: 'shop' });

        await confirmRepaymentToShop();

        expect(await getMonthTotals(services, '2027-02')).toMatchObject({ salesSatang: 0, costsSatang: toSatang(600) });
    });
});

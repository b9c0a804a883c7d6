import { answerSamePayment } from '../../services/duplicateService';
import { closeShare, getSettlementOptions, recordRepayment, reopenShare } from '../../services/manualSettlement';
import { setDirection } from '../../services/reviewService';
import { linkRepayment } from '../../services/shareMatchService';
import { confirmTransaction, getTransactionDetail } from '../../services/transactionService';
import {
    createOrganiserServices,
    getOrganiserFigures,
    MALEE,
    PRASERT,
    shareRepaymentSlip,
    splitWithFriend,
    UNKNOWN_PROMPTPAY,
} from '../support/splitFixtures';
import { insertTestPocket, toSatang } from '../support/testServices';

let services;
let shareId;

const getFigures = () => getOrganiserFigures(services);

beforeEach(async () => {
    services = await createOrganiserServices();
    shareId = await splitWithFriend(services, 'Bee');
});

describe('settling by hand', () => {
    test('can record the money in a pocket', async () => {
        await recordRepayment(services, { shareId, pocketId: 'bank' });

        expect(await getFigures()).toEqual({ leftBaht: 4700, owedBaht: 0 });
    });

    test('cannot record the money twice', async () => {
        await recordRepayment(services, { shareId, pocketId: 'bank' });

        await expect(recordRepayment(services, { shareId, pocketId: 'bank' })).rejects.toMatchObject({
            code: 'splits.errors.shareNotOpen',
        });
    });

    test('counts the money once when its slip follows', async () => {
        await recordRepayment(services, { shareId, pocketId: 'bank' });
        const { transactionId, hasQuestion } = await shareRepaymentSlip(services, { from: MALEE });

        await answerSamePayment(services, transactionId, true);

        expect([hasQuestion, await getFigures()]).toEqual([true, { leftBaht: 4700, owedBaht: 0 }]);
    });

    test('asks about a deposit of that amount which was already waiting', async () => {
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });

        await recordRepayment(services, { shareId, pocketId: 'bank' });

        expect((await getTransactionDetail(services, transactionId)).question).toMatchObject({ reason: 'typedEntry' });
    });

    test('asks about a later slip once the user says that they received it', async () => {
        await recordRepayment(services, { shareId, pocketId: 'bank' });
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE, to: UNKNOWN_PROMPTPAY });

        await setDirection(services, transactionId, 'in');

        expect((await getTransactionDetail(services, transactionId)).question).toMatchObject({ reason: 'typedEntry' });
    });

    test('in cash does not hold up another friend’s slip', async () => {
        await insertTestPocket(services, { id: 'cash', kind: 'cash' });
        await splitWithFriend(services, 'ประเสริฐ');
        await recordRepayment(services, { shareId, pocketId: 'cash' });

        await shareRepaymentSlip(services, { from: PRASERT });

        expect(await getFigures()).toMatchObject({ owedBaht: 0 });
    });

    test('can close the debt without money', async () => {
        await closeShare(services, shareId);

        expect(await getFigures()).toEqual({ leftBaht: 4400, owedBaht: 0 });
    });

    test('offers the closest deposit first', async () => {
        const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });
        services.clock.setTime('2027-02-10 23:30');
        await shareRepaymentSlip(services, { from: MALEE, baht: 20 });

        const { deposits } = await getSettlementOptions(services, {
            owedSatang: toSatang(300),
            billPaidAt: services.clock.now(),
        });

        expect(deposits[0].id).toBe(transactionId);
    });

    test('is undone by reopening, which removes the recorded money', async () => {
        await recordRepayment(services, { shareId, pocketId: 'bank' });

        await reopenShare(services, shareId);

        expect(await getFigures()).toEqual({ leftBaht: 4400, owedBaht: 300 });
    });

    describe('with the wrong person’s slip, then reopening', () => {
        beforeEach(async () => {
            const { transactionId } = await shareRepaymentSlip(services, { from: MALEE });
            await linkRepayment(services, { shareId, transactionId });
            await confirmTransaction(services, transactionId);
            await reopenShare(services, shareId);
        });

        test('keeps the deposit', async () => {
            expect(await getFigures()).toEqual({ leftBaht: 4700, owedBaht: 300 });
        });

        test('forgets the name', async () => {
            await shareRepaymentSlip(services, { from: MALEE });

            expect(await getFigures()).toMatchObject({ owedBaht: 300 });
        });
    });
});

import { ANSWER_TIMEOUT_MS, MAX_QUESTION_LENGTH } from '../../rules/assistant';
import { askAssistant, countRemainingQuestions } from '../../services/assistantService';
import {
    createTestServices,
    insertTestPocket,
    insertTestTransaction,
    parseBangkokTime,
    toSatang,
} from '../support/testServices';

const QUESTION = 'Sales this month?';

let services;
let ask;

beforeEach(async () => {
    ask = jest.fn(async () => 'An answer');
    services = await createTestServices({ assistant: { ask } });
    await services.settings.update({ aiConsent: true });
});

afterEach(() => jest.useRealTimers());

async function askRepeatedly(questionCount) {
    for (let index = 0; index < questionCount; index += 1) {
        await askAssistant(services, QUESTION);
    }
}

async function expectUncountedFailure(errorName, question = QUESTION) {
    await expect(askAssistant(services, question)).rejects.toMatchObject({ code: `assistant.errors.${errorName}` });
    expect(countRemainingQuestions(services)).toBe(3);
}

test('sends the question and allow-listed totals, and nothing else', async () => {
    const bank = await insertTestPocket(services, { accountSuffix: '6789', openingBalanceSatang: toSatang(2000) });
    const shop = await insertTestPocket(services, { name: 'Malee Shop', isBusiness: true });
    await insertTestTransaction(services, {
        pocketId: shop.id,
        direction: 'in',
        amountSatang: toSatang(17400),
        counterparty: 'น.ส. สุภาพร ก.',
        note: 'ref 0170411200',
    });
    await insertTestTransaction(services, { pocketId: bank.id, amountSatang: toSatang(100), categoryId: 'food' });

    await askAssistant(services, ` ${QUESTION}\n`);

    const expectedSummary = {
        daysRemaining: 19,
        leftSatang: toSatang(1900),
        dailySatang: toSatang(100),
        cycleSpendingSatang: toSatang(100),
        cycleIncomeSatang: 0,
        monthSalesSatang: toSatang(17400),
        monthCostsSatang: 0,
        previousMonthSalesSatang: 0,
        previousMonthCostsSatang: 0,
        spendingSatangByCategory: { food: toSatang(100) },
    };
    expect(ask.mock.calls).toEqual([[QUESTION, expectedSummary]]);
});

test('makes no call without consent', async () => {
    await services.settings.update({ aiConsent: false });

    await expectUncountedFailure('noConsent');
    expect(ask).not.toHaveBeenCalled();
});

test('makes no call when consent is withdrawn while the summary is prepared', async () => {
    services.network.isConnected = () => services.settings.update({ aiConsent: false }).then(() => true);

    await expectUncountedFailure('noConsent');
    expect(ask).not.toHaveBeenCalled();
});

test('refuses a free user’s fourth question of the day', async () => {
    await askRepeatedly(3);

    await expect(askAssistant(services, QUESTION)).rejects.toMatchObject({ code: 'assistant.errors.quotaUsed' });
    expect(ask).toHaveBeenCalledTimes(3);
});

test('renews the quota at Bangkok midnight', async () => {
    await askRepeatedly(3);

    services.clock.setTime('2027-02-11 00:00');

    expect(countRemainingQuestions(services)).toBe(3);
});

test('has no cap with premium', async () => {
    await services.settings.update({ premiumUntil: parseBangkokTime('2027-03-01 00:00') });

    await askRepeatedly(5);

    expect(ask).toHaveBeenCalledTimes(5);
});

describe('a question is not counted when', () => {
    test('no assistant was provided', async () => {
        delete services.assistant;

        await expectUncountedFailure('unavailable');
    });

    test('the phone is offline', async () => {
        services.network.isConnected = async () => false;

        await expectUncountedFailure('offline');
    });

    test('the assistant refuses', async () => {
        ask.mockRejectedValue(new Error('refused'));

        await expectUncountedFailure('refused');
    });

    test('the answer is blank', async () => {
        ask.mockResolvedValue(' ');

        await expectUncountedFailure('refused');
    });

    test('the answer takes longer than the timeout', async () => {
        jest.useFakeTimers();
        ask.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, ANSWER_TIMEOUT_MS + 1, 'Late')));

        await Promise.all([expectUncountedFailure('timeout'), jest.advanceTimersByTimeAsync(2 * ANSWER_TIMEOUT_MS)]);

        expect(countRemainingQuestions(services)).toBe(3);
    });

    test('it is blank', () => expectUncountedFailure('empty', ' \n'));

    test('it is too long', () => expectUncountedFailure('tooLong', 'ก'.repeat(MAX_QUESTION_LENGTH + 1)));
});

import { incomeSourcesTable } from '../../database/tables';
import { getCurrentEntry } from '../../rules/widgets';
import { saveBill } from '../../services/billService';
import { publishWidgets } from '../../services/widgetService';
import { createTestServices, insertTestPocket, parseBangkokTime, toSatang } from '../support/testServices';

let services;

function getTimeline() {
    return services.widgets.publish.mock.lastCall[0];
}

function getEntryAt(time) {
    return getCurrentEntry(getTimeline(), parseBangkokTime(time));
}

function getStoredText() {
    return JSON.stringify(getTimeline(), (key, value) => (key === 'startAt' ? undefined : value));
}

beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-19 12:00', widgets: { publish: jest.fn() } });
    await insertTestPocket(services, { openingBalanceSatang: toSatang(10_000) });
    const salary = { id: 'salary', kind: 'salary', name: 'Salary', expectedSatang: 100, payDays: [26], createdAt: 0 };
    await services.database.write((sql) => incomeSourcesTable.insert(sql, salary));
    await saveBill(services, { name: 'Rent', amountSatang: toSatang(3000), dueDay: 22 });
});

test('today’s entry holds finished strings', async () => {
    await publishWidgets(services);

    expect(getEntryAt('2027-02-19 23:59')).toMatchObject({
        leftText: '฿7,000.00',
        dailyText: '฿1,000.00 a day',
        statusText: '7 days to payday',
        bills: [{ title: '22 Feb · Rent', amountText: '฿3,000.00' }],
    });
});

test('the daily amount changes at midnight in Bangkok without the app', async () => {
    await publishWidgets(services);

    expect(getEntryAt('2027-02-20 00:00')).toMatchObject({
        dailyText: '฿1,166.66 a day',
        statusText: '6 days to payday',
    });
});

test('the next cycle’s bills are reserved from payday on', async () => {
    await publishWidgets(services);

    expect(getEntryAt('2027-02-26 00:00').leftText).toBe('฿4,000.00');
});

test('figures expire after two weeks without the app', async () => {
    await publishWidgets(services);

    expect(getEntryAt('2027-03-05 00:00')).toMatchObject({ leftText: '•••', statusText: 'Open Slipjai to see' });
});

test('premium sizes end with the subscription', async () => {
    await services.settings.update({ premiumUntil: parseBangkokTime('2027-02-21 12:00') });
    await publishWidgets(services);

    expect(['2027-02-21 09:00', '2027-02-22 00:00'].map((time) => getEntryAt(time).isPremium)).toEqual([true, false]);
});

test.each(['hideAmounts', 'lockEnabled'])(
    'with %s the storage holds no figure and no bill name',
    async (settingKey) => {
        await services.settings.update({ [settingKey]: true });
        await publishWidgets(services);

        expect(getStoredText()).not.toMatch(/\d|Rent/);
    },
);

test('the user can show amounts on widgets despite the lock', async () => {
    await services.settings.update({ lockEnabled: true, showWidgetAmountsWhenLocked: true });
    await publishWidgets(services);

    expect(getEntryAt('2027-02-19 12:00').leftText).toBe('฿7,000.00');
});

test('a slow read cannot publish figures after amounts were hidden', async () => {
    let releaseDatabase;
    const blockingTask = new Promise((resolve) => (releaseDatabase = resolve));
    services.database.read(() => blockingTask);
    const slowPublishing = publishWidgets(services);

    await services.settings.update({ hideAmounts: true });
    await publishWidgets(services);
    releaseDatabase();
    await slowPublishing;

    expect(getStoredText()).not.toMatch(/\d/);
});

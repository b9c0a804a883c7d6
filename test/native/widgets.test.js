import { ExtensionStorage } from '@bacons/apple-targets';
import { readFileSync } from 'node:fs';
import { AppRegistry, NativeModules, Platform } from 'react-native';

jest.mock('@bacons/apple-targets', () => ({
    ExtensionStorage: Object.assign(jest.fn(), { reloadWidget: jest.fn(), reloadControls: jest.fn() }),
}));
jest.mock('../../device/intake/appGroup', () => ({ getAppGroup: () => ({ id: 'group.app' }) }));

const LABELS = { title: 'Left', add: 'Add', scan: 'Scan', premium: 'Needs Premium' };
const ENTRY = {
    startAt: 0,
    isPremium: true,
    leftText: '฿7,000.00',
    dailyText: 'first day',
    statusText: 'status',
    bills: [{ title: 'Rent', amountText: '฿3,000.00' }],
};
const drawWidgetById = jest.fn();
let widgets;
let runHeadlessTask;

/** Resolves to the view tree, as JSON, that the library hands to Android. */
async function drawWidget(widgetName) {
    await runHeadlessTask({ widgetName, widgetId: 1, widgetAction: 'WIDGET_UPDATE' });
    return JSON.stringify(drawWidgetById.mock.lastCall[0]);
}

beforeAll(() => {
    // The library chooses its native module when it is first loaded.
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [] };
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, getTask) => (runHeadlessTask = getTask()));
    const widgetModule = require('../../device/intake/widgets');
    widgetModule.registerWidgetTask();
    widgets = widgetModule.widgets;
});

describe('Android', () => {
    test('the periodic task draws the entry of the current day', async () => {
        const laterEntries = [
            { ...ENTRY, startAt: Date.now() - 1, dailyText: 'today' },
            { ...ENTRY, startAt: Date.now() + 86_400_000, dailyText: 'tomorrow' },
        ];
        await widgets.publish({ labels: LABELS, entries: [ENTRY, ...laterEntries] });

        expect(await drawWidget('LeftSmall')).toContain('"today"');
    });

    test('the large widget has the bills and the links', async () => {
        await widgets.publish({ labels: LABELS, entries: [ENTRY] });

        expect(await drawWidget('LeftLarge')).toMatch(/slipjai:\/\/add.*slipjai:\/\/scan.*Rent/);
    });

    test.each([
        ['LeftSmall', true],
        ['LeftMedium', false],
        ['LeftLarge', false],
    ])('without premium, %s shows figures: %s', async (widgetName, hasFigures) => {
        await widgets.publish({ labels: LABELS, entries: [{ ...ENTRY, isPremium: false }] });

        expect((await drawWidget(widgetName)).includes('฿')).toBe(hasFigures);
    });

    test('an erased timeline leaves only the name', async () => {
        await widgets.publish(null);

        expect(await drawWidget('LeftSmall')).toContain('"text":"Slipjai"');
    });
});

test('iOS stores the timeline under the key that Swift reads, and reloads', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    ExtensionStorage.prototype.set = jest.fn();
    const [, swiftKey] = /forKey: "(.+?)"/.exec(readFileSync('targets/widgets/WidgetTimeline.swift', 'utf8'));
    const timeline = { labels: LABELS, entries: [ENTRY] };

    await widgets.publish(timeline);

    expect(ExtensionStorage).toHaveBeenCalledWith('group.app');
    expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith(swiftKey, JSON.stringify(timeline));
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
});

import { invalidateQueries } from '../../stores/appStore';
import { useScanStore } from '../../stores/scanStore';
import { syncWidgets } from '../../stores/syncWidgets';
import { createEmitter } from '../../utils/createEmitter';
import { createTestServices } from '../support/testServices';

let services;
let stopSyncing;

/** Resolves to the number of timelines published so far, once `durationMs` have passed. */
async function countPublishedAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return services.widgets.publish.mock.calls.length;
}

beforeEach(async () => {
    services = await createTestServices({ widgets: { publish: jest.fn() }, appState: createEmitter() });
    jest.useFakeTimers();
    useScanStore.setState({ isScanning: true });
    stopSyncing = syncWidgets(services);
    await countPublishedAfter(0);
    services.widgets.publish.mockClear();
});

afterEach(() => {
    stopSyncing();
    jest.useRealTimers();
});

test('the writes of a scan are published once, when it ends', async () => {
    invalidateQueries();
    invalidateQueries();
    expect(await countPublishedAfter(60_000)).toBe(0);

    useScanStore.setState({ isScanning: false });

    expect(await countPublishedAfter(60_000)).toBe(1);
});

test('hiding amounts is published at once, even during a scan', async () => {
    await services.settings.update({ hideAmounts: true });

    expect(services.widgets.publish).toHaveBeenCalledTimes(1);
});

test('leaving the app publishes a waiting change', async () => {
    invalidateQueries();

    services.appState.emit('background');

    expect(await countPublishedAfter(0)).toBe(1);
});

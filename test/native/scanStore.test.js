import { act, renderHook } from '@testing-library/react-native';
import { useAutomaticScan } from '../../hooks/useAutomaticScan';
import { AppError } from '../../rules/AppError';
import { useAppStore } from '../../stores/appStore';
import { pauseScan, requestScan, startScan, useScanStore } from '../../stores/scanStore';
import { createPhoto, createScanTestServices, interceptImageLoads } from '../support/scanFixtures';

let services;

async function waitUntilIdle() {
    while (useScanStore.getState().isScanning) {
        await new Promise((resolve) => setTimeout(resolve));
    }
}

async function mountAutomaticScan({ isOnboardingComplete = true } = {}) {
    useAppStore.setState({ services, settings: { isOnboardingComplete } });
    renderHook(useAutomaticScan);
    await act(waitUntilIdle);
}

beforeEach(async () => {
    useScanStore.setState(useScanStore.getInitialState());
    services = await createScanTestServices([createPhoto('first'), createPhoto('second')]);
    Object.assign(services.photoLibrary, { requestAccess: jest.fn(), subscribe: jest.fn(() => () => {}) });
});

describe('a photo saved during a scan', () => {
    beforeEach(async () => {
        interceptImageLoads(services, (assetId) => {
            if (assetId !== 'first') return;
            services.library.photos.push(createPhoto('new', { time: '2027-02-10 12:00' }));
            requestScan(services);
        });
        requestScan(services);
        await waitUntilIdle();
    });

    test('is read next', () => {
        expect(services.images.loadedAssetIds).toEqual(['first', 'new', 'second']);
    });

    test('extends the progress without resetting it', () => {
        expect(useScanStore.getState().progress).toMatchObject({ doneCount: 3, totalCount: 3 });
    });
});

describe('a paused scan', () => {
    beforeEach(() => pauseScan(services));

    test('is not restarted by requestScan', async () => {
        requestScan(services);
        await waitUntilIdle();

        expect(services.images.loadedAssetIds).toEqual([]);
    });

    test('is resumed by startScan', async () => {
        await startScan(services);
        await waitUntilIdle();

        expect(services.images.loadedAssetIds).toEqual(['first', 'second']);
    });
});

test('keeps the error that stopped the scan', async () => {
    jest.spyOn(services.images, 'load').mockRejectedValue(new AppError('errors.diskFull', 'Injected failure'));

    requestScan(services);
    await waitUntilIdle();

    expect(useScanStore.getState().error).toMatchObject({ code: 'errors.diskFull' });
});

describe('the automatic scan', () => {
    test('runs at launch', async () => {
        await mountAutomaticScan();

        expect(services.images.loadedAssetIds).toEqual(['first', 'second']);
    });

    test('runs on returning to the app', async () => {
        await mountAutomaticScan();
        services.library.photos.push(createPhoto('new'));

        act(() => useAppStore.setState((state) => ({ foregroundCount: state.foregroundCount + 1 })));
        await act(waitUntilIdle);

        expect(services.images.loadedAssetIds).toContain('new');
    });

    test('waits for onboarding', async () => {
        await mountAutomaticScan({ isOnboardingComplete: false });

        expect(services.images.loadedAssetIds).toEqual([]);
    });

    test('calls nothing that opens the permission dialog', async () => {
        services.library.access = 'undetermined';

        await mountAutomaticScan();

        expect(services.photoLibrary.requestAccess).not.toHaveBeenCalled();
        expect(services.photoLibrary.subscribe).not.toHaveBeenCalled();
    });
});

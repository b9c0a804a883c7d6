import { createDatabase } from '../../database/createDatabase';
import { READER_ERROR_CODES } from '../../reader/host/protocol';
import { AppError } from '../../rules/AppError';
import { clearRetryDelays, countDeferredPhotos, dismissDeferredPhotos, scanLibrary } from '../../services/scanService';
import { createFaultyDriver } from '../support/createFaultyDriver';
import {
    createScanTestServices,
    createSlipPhoto,
    interceptImageLoads,
    listSlipAssetIds,
} from '../support/scanFixtures';

function createServicesWithSlips(...assetIds) {
    return createScanTestServices(assetIds.map((assetId) => createSlipPhoto(assetId)));
}

/** Makes the photos whose id starts with "faulty" fail with `errorCode`. */
function failFaultyPhotos(services, errorCode) {
    return interceptImageLoads(services, (assetId) => {
        if (assetId.startsWith('faulty')) throw new AppError(errorCode, 'Injected failure');
    });
}

/** Resolves when the photo "faulty" is opened. That scan never continues, as if the process had been killed. */
async function scanUntilKilled(services) {
    await new Promise((resolve) => {
        interceptImageLoads(services, (assetId) => assetId === 'faulty' && new Promise(() => resolve()));
        scanLibrary(services);
    });
    services.images.load.mockRestore();
}

describe.each([
    ['a corrupt photo', 'scan.errors.imageUnreadable', 'unreadable'],
    ['an oversized photo', 'scan.errors.imageTooLarge', 'tooLarge'],
    ['a cloud-only photo', 'scan.errors.photoInCloud', 'inCloud'],
    ['a photo that crashes the reader', READER_ERROR_CODES.crashed, 'unreadable'],
])('%s', (description, errorCode, expectedReason) => {
    let services;
    let loadSpy;

    beforeEach(async () => {
        services = await createServicesWithSlips('faulty', 'healthy');
        loadSpy = failFaultyPhotos(services, errorCode);
        await scanLibrary(services);
    });

    test('does not stop the scan', async () => {
        expect(await listSlipAssetIds(services)).toEqual(['healthy']);
    });

    test('is reported', async () => {
        expect(await countDeferredPhotos(services)).toEqual([{ reason: expectedReason, photoCount: 1 }]);
    });

    test('is not opened again by an immediate rescan', async () => {
        loadSpy.mockClear();

        await scanLibrary(services);

        expect(loadSpy).not.toHaveBeenCalled();
    });

    test('is read once it works, even cycles later', async () => {
        services.clock.setTime('2027-03-10 12:00');
        await scanLibrary(services);
        loadSpy.mockRestore();
        services.clock.setTime('2027-04-10 12:00');

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['healthy', 'faulty']);
    });
});

describe('a deferred photo', () => {
    let services;

    beforeEach(async () => {
        services = await createScanTestServices([createSlipPhoto('slip', { isInCloud: true })]);
        await scanLibrary(services);
    });

    test('is retried at once after clearRetryDelays', async () => {
        services.library.photos[0].isInCloud = false;

        await clearRetryDelays(services);
        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['slip']);
    });

    test('stays dismissed when it fails again', async () => {
        await dismissDeferredPhotos(services);
        await clearRetryDelays(services);

        await scanLibrary(services);

        expect(await countDeferredPhotos(services)).toEqual([]);
    });

    test('is no longer reported once it is deleted', async () => {
        services.library.photos = [];
        await clearRetryDelays(services);

        await scanLibrary(services);

        expect(await countDeferredPhotos(services)).toEqual([]);
    });
});

test('a photo with too many pixels is refused without being opened', async () => {
    const services = await createScanTestServices([createSlipPhoto('huge', { width: 16320, height: 12240 })]);

    await scanLibrary(services);

    expect(services.images.loadedAssetIds).toEqual([]);
    expect(await countDeferredPhotos(services)).toEqual([{ reason: 'tooLarge', photoCount: 1 }]);
});

test('a single reader crash is retried within the same scan', async () => {
    const services = await createServicesWithSlips('slip');
    jest.spyOn(services.reader, 'openImage').mockRejectedValueOnce(new AppError(READER_ERROR_CODES.crashed, 'Crash'));

    await scanLibrary(services);

    expect(await listSlipAssetIds(services)).toEqual(['slip']);
});

describe('three consecutive photos that crash the reader', () => {
    let services;

    beforeEach(async () => {
        services = await createServicesWithSlips('faulty1', 'faulty2', 'faulty3', 'healthy');
        failFaultyPhotos(services, READER_ERROR_CODES.crashed);
    });

    test('stop the scan', async () => {
        await expect(scanLibrary(services)).rejects.toMatchObject({ code: READER_ERROR_CODES.crashed });
    });

    test('do not stop the next scan', async () => {
        await Promise.allSettled([scanLibrary(services)]);

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['healthy']);
    });
});

test.each([READER_ERROR_CODES.unsupported, READER_ERROR_CODES.unavailable, 'errors.diskFull'])(
    '%s stops scans without delaying the photo',
    async (errorCode) => {
        const services = await createServicesWithSlips('faulty');
        const loadSpy = failFaultyPhotos(services, errorCode);
        await expect(scanLibrary(services)).rejects.toMatchObject({ code: errorCode });
        await expect(scanLibrary(services)).rejects.toMatchObject({ code: errorCode });
        loadSpy.mockRestore();

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['faulty']);
    },
);

test('access withdrawn during a scan stops it and loses no photo', async () => {
    const services = await createServicesWithSlips('first', 'second');
    const loadSpy = interceptImageLoads(services, (assetId) => {
        if (assetId === 'second') services.library.access = 'denied';
    });
    await expect(scanLibrary(services)).rejects.toMatchObject({ code: 'scan.errors.accessWithdrawn' });
    loadSpy.mockRestore();
    services.library.access = 'granted';

    await scanLibrary(services);

    expect(await listSlipAssetIds(services)).toEqual(['first', 'second']);
});

test('after the app is killed, the next scan reads each remaining photo once', async () => {
    const services = await createServicesWithSlips('first', 'faulty', 'last');
    await scanUntilKilled(services);

    await scanLibrary(services);

    expect(services.images.loadedAssetIds).toEqual(['first', 'last', 'faulty']);
});

test('a photo that got the app killed twice is not opened at the next launch', async () => {
    const services = await createServicesWithSlips('faulty');
    await scanUntilKilled(services);
    await scanUntilKilled(services);

    await scanLibrary(services);

    expect(services.images.loadedAssetIds).toEqual([]);
});

test('whichever database write fails, the slip is imported exactly once', async () => {
    let failedWriteCount = 0;
    for (; ; failedWriteCount += 1) {
        const driver = createFaultyDriver();
        const services = await createScanTestServices([createSlipPhoto('slip')], { database: createDatabase(driver) });
        driver.failAtWrite(failedWriteCount, 'database or disk is full');
        const [firstScan] = await Promise.allSettled([scanLibrary(services)]);
        if (!driver.hasFailed()) break;
        expect(firstScan.reason).toMatchObject({ code: 'errors.diskFull' });

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['slip']);
    }
    expect(failedWriteCount).toBeGreaterThan(0);
});

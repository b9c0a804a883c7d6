import { scanLibrary } from '../../services/scanService';
import { dumpDatabase } from '../support/ledgerFixtures';
import {
    createPhoto,
    createScanTestServices,
    createSlipPhoto,
    interceptImageLoads,
    listSlipAssetIds,
} from '../support/scanFixtures';
import { parseBangkokTime } from '../support/testServices';

async function scanUntilFirstPhoto(services) {
    const controller = new AbortController();
    const loadSpy = interceptImageLoads(services, () => controller.abort());
    await scanLibrary(services, { signal: controller.signal });
    loadSpy.mockRestore();
}

test('imports the slips among the photos', async () => {
    const services = await createScanTestServices([createPhoto('cat'), createSlipPhoto('slip')]);

    await scanLibrary(services);

    expect(await listSlipAssetIds(services)).toEqual(['slip']);
});

test('keeps nothing of a photo that is no slip but its id', async () => {
    const services = await createScanTestServices([]);
    await scanLibrary(services);
    const rowsBefore = await dumpDatabase(services);
    services.library.photos.push(createPhoto('cat'));

    await scanLibrary(services);

    expect(await dumpDatabase(services)).toEqual({ ...rowsBefore, seenPhotos: [{ assetId: 'cat' }] });
});

test('photos that are no slips refresh no screen', async () => {
    const services = await createScanTestServices([createPhoto('cat'), createPhoto('dog')]);
    const changeListener = jest.fn();
    services.database.subscribe(changeListener);

    await scanLibrary(services);

    expect(changeListener).not.toHaveBeenCalled();
});

test('never opens a photo twice', async () => {
    const services = await createScanTestServices([createPhoto('cat'), createSlipPhoto('slip')]);

    await scanLibrary(services);
    await scanLibrary(services);

    expect(services.images.loadedAssetIds).toEqual(['cat', 'slip']);
});

test('does not open a photo that its metadata rules out', async () => {
    const services = await createScanTestServices([createPhoto('raw', { fileName: 'IMG_1.dng' })]);

    await scanLibrary(services);

    expect(services.images.loadedAssetIds).toEqual([]);
});

test('reads bank albums first, and newest first', async () => {
    const services = await createScanTestServices([
        createPhoto('olderCamera', { time: '2027-02-08 09:00', albumTitle: 'Camera' }),
        createPhoto('olderBank', { time: '2027-02-02 09:00', albumTitle: 'K PLUS' }),
        createPhoto('newerCamera', { time: '2027-02-09 09:00', albumTitle: 'Camera' }),
        createPhoto('newerBank', { time: '2027-02-03 09:00', albumTitle: 'SCB Easy' }),
    ]);

    await scanLibrary(services);

    expect(services.images.loadedAssetIds).toEqual(['newerBank', 'olderBank', 'newerCamera', 'olderCamera']);
});

test('continues past a page in which every photo is ruled out', async () => {
    const animations = Array.from({ length: 1000 }, (_, index) => createPhoto(`gif${index}`, { fileName: 'a.gif' }));
    const services = await createScanTestServices([...animations, createSlipPhoto('slip')]);

    await scanLibrary(services);

    expect(await listSlipAssetIds(services)).toEqual(['slip']);
});

test('reports progress after each photo', async () => {
    const services = await createScanTestServices([createSlipPhoto('slip'), createPhoto('cat')]);
    const onProgress = jest.fn();

    await scanLibrary(services, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
        { doneCount: 0, totalCount: 2, slipCount: 0 },
        { doneCount: 1, totalCount: 2, slipCount: 1 },
        { doneCount: 2, totalCount: 2, slipCount: 1 },
    ]);
});

test('an aborted scan stops after the current photo', async () => {
    const services = await createScanTestServices([createSlipPhoto('first'), createSlipPhoto('second')]);

    await scanUntilFirstPhoto(services);

    expect(await listSlipAssetIds(services)).toEqual(['first']);
});

describe('the scanned period', () => {
    test('starts with the current cycle', async () => {
        const services = await createScanTestServices([
            createSlipPhoto('before', { time: '2027-01-31 23:59' }),
            createSlipPhoto('within', { time: '2027-02-01 00:00' }),
        ]);

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['within']);
    });

    test('extends to 12 months with premium', async () => {
        const services = await createScanTestServices([
            createSlipPhoto('before', { time: '2026-02-09 23:59' }),
            createSlipPhoto('within', { time: '2026-02-10 00:00' }),
        ]);
        await scanLibrary(services);
        await services.settings.update({ premiumUntil: parseBangkokTime('2027-02-17 12:00') });

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['within']);
    });

    test('includes a photo saved in the previous cycle since the last scan', async () => {
        const services = await createScanTestServices([]);
        await scanLibrary(services);
        services.library.photos.push(createSlipPhoto('late', { time: '2027-02-28 23:00' }));
        services.clock.setTime('2027-03-02 08:00');

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['late']);
    });

    test('still includes the previous cycle after an aborted scan', async () => {
        const services = await createScanTestServices([]);
        await scanLibrary(services);
        services.library.photos.push(createSlipPhoto('first'), createSlipPhoto('second'));
        services.clock.setTime('2027-03-02 08:00');
        await scanUntilFirstPhoto(services);

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['first', 'second']);
    });

    test('still includes the photos that limited access hid in the previous cycle', async () => {
        const services = await createScanTestServices([createSlipPhoto('hidden')]);
        services.library.access = 'limited';
        await scanLibrary(services);
        services.clock.setTime('2027-03-02 08:00');
        await scanLibrary(services);
        services.library.access = 'granted';

        await scanLibrary(services);

        expect(await listSlipAssetIds(services)).toEqual(['hidden']);
    });

    test('drops the previous cycle once a scan has finished', async () => {
        const services = await createScanTestServices([]);
        await scanLibrary(services);
        services.clock.setTime('2027-03-02 08:00');
        await scanLibrary(services);
        const listPhotosSpy = jest.spyOn(services.photoLibrary, 'listPhotos');

        await scanLibrary(services);

        expect(listPhotosSpy.mock.lastCall[0].savedSinceAt).toBe(parseBangkokTime('2027-03-01 00:00'));
    });
});

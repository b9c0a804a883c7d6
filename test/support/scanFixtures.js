import { createMemoryPhotoServices } from '../../dev/node/createMemoryPhotoServices';
import { createSlipQrPayload } from '../../dev/samples/slipQrPayload';
import { createTestServices, parseBangkokTime } from './testServices';

/** A photo that is no slip, saved at the Bangkok wall-clock `time`. */
export function createPhoto(assetId, { time = '2027-02-10 09:00', ...fields } = {}) {
    return { assetId, savedAt: parseBangkokTime(time), ...fields };
}

export function createSlipPhoto(assetId, fields) {
    return createPhoto(assetId, { qrText: createSlipQrPayload('004', assetId.padStart(20, '7')), ...fields });
}

/** Test services with full access to `photos`. Change `services.library` to add photos or withdraw access. */
export function createScanTestServices(photos, overrides) {
    const library = { access: 'granted', photos };
    return createTestServices({ library, ...createMemoryPhotoServices(library), ...overrides });
}

/** Calls `listener(assetId)` before each image load. An error that it throws becomes the load's error. */
export function interceptImageLoads(services, listener) {
    const { load } = services.images;
    return jest.spyOn(services.images, 'load').mockImplementation(async (source) => {
        await listener(source.assetId);
        return load(source);
    });
}

export async function listSlipAssetIds(services) {
    const rows = await services.database.read((sql) => sql.getAll('SELECT assetId FROM slips ORDER BY rowid'));
    return rows.map((row) => row.assetId);
}

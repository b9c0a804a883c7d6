import { selectReadingByHash, selectReadingByReference } from '../database/paymentQueries';
import { READER_ERROR_CODES } from '../reader/host/protocol';
import { readSlip } from '../reader/readSlip';
import { FAILED_READING, getReferenceKey } from '../rules/drafts';

/** Failures after which a picked or shared image still creates a pending transaction, for manual entry. */
const UNREADABLE_ERROR_CODES = [
    'scan.errors.imageUnreadable',
    'scan.errors.imageTooLarge',
    READER_ERROR_CODES.unsupported,
    READER_ERROR_CODES.crashed,
    READER_ERROR_CODES.unavailable,
];

/** Reuses the stored reading with the same hash or QR reference, if its `readState` is 'read'. */
async function readSlipWithCache(services, image, isSlipExpected) {
    let storedReading = await services.database.read((sql) => selectReadingByHash(sql, image.imageHash));
    if (storedReading) return { ...storedReading, isOcrSkipped: true };

    async function shouldSkipOcr({ qrRef }) {
        const reference = { qrRef, referenceKey: getReferenceKey(qrRef) };
        storedReading = await services.database.read((sql) => selectReadingByReference(sql, reference));
        return storedReading !== null;
    }
    const options = { now: services.clock.now(), isSlipExpected, shouldSkipOcr };
    const reading = await readSlip(services.reader, { bytes: image.bytes, qrText: image.qrText }, options);
    return reading.isOcrSkipped ? { ...storedReading, isOcrSkipped: true } : reading;
}

/** Resolves to `{ reading, imageHash }`. `imageHash` is null when an expected slip's file could not be loaded. */
export async function readImage(services, source, { isSlipExpected }) {
    let imageHash = null;
    try {
        const image = await services.images.load(source);
        imageHash = image.imageHash;
        return { reading: await readSlipWithCache(services, image, isSlipExpected), imageHash };
    } catch (error) {
        if (!isSlipExpected || !UNREADABLE_ERROR_CODES.includes(error.code)) throw error;
        return { reading: FAILED_READING, imageHash };
    }
}

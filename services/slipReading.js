import { selectReadingByHash, selectReadingByReference } from '../database/paymentQueries';
import { readSlip } from '../reader/readSlip';
import { FAILED_READING, getReferenceKey } from '../rules/drafts';

/** Failures after which a picked or shared image still gives a card, to fill in by hand. */
const UNREADABLE_ERROR_CODES = [
    'scan.errors.imageUnreadable',
    'scan.errors.imageTooLarge',
    'scan.errors.readerUnsupported',
    'scan.errors.readerCrashed',
    'scan.errors.readerUnavailable',
];

/** A copy that is known by its hash or QR reference reuses the stored reading, unless that read was poor. */
async function readUnlessKnown(services, image, isSlipExpected) {
    let knownReading = await services.database.read((sql) => selectReadingByHash(sql, image.imageHash));
    if (knownReading) return { ...knownReading, isOcrSkipped: true };

    async function shouldSkipOcr({ qrRef }) {
        const reference = { qrRef, referenceKey: getReferenceKey(qrRef) };
        knownReading = await services.database.read((sql) => selectReadingByReference(sql, reference));
        return knownReading !== null;
    }
    const options = { now: services.clock.now(), isSlipExpected, shouldSkipOcr };
    const reading = await readSlip(services.reader, { bytes: image.bytes, qrText: image.qrText }, options);
    return reading.isOcrSkipped ? { ...knownReading, isOcrSkipped: true } : reading;
}

/** Resolves to `{ reading, imageHash }`. `imageHash` is null when an expected slip's file could not be loaded. */
export async function readImage(services, source, { isSlipExpected }) {
    let imageHash = null;
    try {
        const image = await services.images.load(source);
        imageHash = image.imageHash;
        return { reading: await readUnlessKnown(services, image, isSlipExpected), imageHash };
    } catch (error) {
        if (!isSlipExpected || !UNREADABLE_ERROR_CODES.includes(error.code)) throw error;
        return { reading: FAILED_READING, imageHash };
    }
}

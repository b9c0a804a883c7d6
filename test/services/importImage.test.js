import { AppError } from '../../rules/AppError';
import { FAILED_READING } from '../../rules/drafts';

// The transformer does not hoist jest.mock, so the modules that depend on the mock are required after it.
jest.mock('../../reader/readSlip', () => ({ readSlip: jest.fn() }));
const { readSlip } = require('../../reader/readSlip');
const { importImage } = require('../../services/importService');
const { listReviewCards } = require('../../services/reviewService');
const { createLedgerServices, createReading, dumpDatabase } = require('../support/ledgerFixtures');

const UNREADABLE_ERROR = new AppError('scan.errors.imageUnreadable', 'bytes are not an image');

let services;
let ocrCount;

beforeEach(async () => {
    services = await createLedgerServices();
    services.images.load = async ({ content }) => ({ bytes: new Uint8Array(), imageHash: content });
    ocrCount = 0;
});

function mockReading(reading) {
    readSlip.mockImplementation(async (engine, image, { shouldSkipOcr }) => {
        if (reading.qrRef && (await shouldSkipOcr(reading))) {
            return { ...FAILED_READING, isSlip: true, qrRef: reading.qrRef, isOcrSkipped: true };
        }
        ocrCount += 1;
        return reading;
    });
}

function scanPhoto(assetId, content) {
    return importImage(services, { assetId, content }, { origin: 'scan' });
}

describe.each([
    ['hash', 'original'],
    ['reference', 'screenshot'],
])('a copy known by its %s', (_, copyContent) => {
    test('skips OCR and still carries the fields', async () => {
        mockReading(createReading({ baht: 69 }));
        await scanPhoto('first', 'original');
        const copy = await scanPhoto('second', copyContent);
        expect(copy).toMatchObject({ outcome: 'duplicate', reading: { amountSatang: 6900 } });
        expect(ocrCount).toBe(1);
    });

    test('is read again when the first read was poor', async () => {
        mockReading(createReading({ readState: 'partial', doubtfulFields: ['amountSatang'] }));
        await scanPhoto('first', 'original');
        await scanPhoto('second', copyContent);
        expect(ocrCount).toBe(2);
    });
});

test('a scanned photo that is no slip stores nothing', async () => {
    mockReading(FAILED_READING);
    const rowsBefore = await dumpDatabase(services);
    expect((await scanPhoto('holiday', 'beach')).outcome).toBe('ignored');
    expect(await dumpDatabase(services)).toEqual(rowsBefore);
});

test('a reader failure during a scan is thrown, so that the photo is retried', async () => {
    readSlip.mockRejectedValue(UNREADABLE_ERROR);
    await expect(scanPhoto('corrupt', 'noise')).rejects.toBe(UNREADABLE_ERROR);
});

test.each(['picker', 'share'])('an unreadable image from the %s gives a failed card with its copy', async (origin) => {
    readSlip.mockRejectedValue(UNREADABLE_ERROR);
    await importImage(services, { content: 'noise' }, { origin });
    expect((await listReviewCards(services)).cards).toMatchObject([
        {
            slip: { readState: 'failed', fileName: expect.any(String) },
            blockers: ['amountMissing', 'dateMissing', 'pocketMissing'],
        },
    ]);
});

test('two files that cannot be loaded are not duplicates of each other', async () => {
    services.images.load = () => Promise.reject(UNREADABLE_ERROR);
    await importImage(services, { uri: 'first' }, { origin: 'share' });
    await importImage(services, { uri: 'second' }, { origin: 'share' });
    expect(await listReviewCards(services)).toMatchObject({ pendingCount: 2, duplicates: [] });
});

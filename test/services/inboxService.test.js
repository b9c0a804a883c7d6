import { createDatabase } from '../../database/createDatabase';
import { ENGINE_METHOD_NAMES } from '../../reader/engineMethods';
import { AppError } from '../../rules/AppError';
import { importInboxItem, listInboxItems, queueAlert, queueImages } from '../../services/inboxService';
import { createFaultyDriver } from '../support/createFaultyDriver';
import { dumpDatabase, listTransactions } from '../support/ledgerFixtures';
import { createTestServices, parseBangkokTime } from '../support/testServices';

const PURCHASE_ALERT = 'ขอบคุณที่ใช้บัตร KTC X-1122 ยอด 640 THB @BOOK SHOP';
const OTP_MESSAGE = 'บัตร KTC X-1122 ยอด 640.00 THB OTP=918273 ร้าน BOOK SHOP';

/** Every image then gives a card to fill in by hand, which needs no OCR. */
function createFailingReader() {
    const rejectImage = () => Promise.reject(new AppError('scan.errors.imageUnreadable', 'bytes are empty'));
    return Object.fromEntries(ENGINE_METHOD_NAMES.map((methodName) => [methodName, rejectImage]));
}

function createImageStore() {
    const fileNames = new Set();
    return {
        fileNames,
        load: async ({ uri }) => ({ bytes: new Uint8Array(), imageHash: uri }),
        async saveCopy({ uri }) {
            fileNames.add(`copy-of-${uri}`);
            return `copy-of-${uri}`;
        },
        removeCopy: async (fileName) => fileNames.delete(fileName),
        getDisplayUri: async ({ fileName }) => (fileNames.has(fileName) ? fileName : null),
    };
}

async function importAllItems(services) {
    for (const item of await listInboxItems(services)) await importInboxItem(services, item);
}

let driver;
let services;

beforeEach(async () => {
    driver = createFaultyDriver();
    services = await createTestServices({
        database: createDatabase(driver),
        images: createImageStore(),
        reader: createFailingReader(),
    });
});

test('an OTP followed by its purchase alert gives one pending entry', async () => {
    await queueAlert(services, OTP_MESSAGE);
    await queueAlert(services, PURCHASE_ALERT);
    await importAllItems(services);

    expect(await listTransactions(services)).toMatchObject([{ amountSatang: 64_000, status: 'pending' }]);
});

test('an OTP is not stored even in the queue', async () => {
    await queueAlert(services, OTP_MESSAGE);

    expect(JSON.stringify(await dumpDatabase(services))).not.toContain('918273');
});

test('an undated alert keeps its arrival time, however late it is imported', async () => {
    await queueAlert(services, PURCHASE_ALERT);
    services.clock.setTime('2027-02-13 08:00');
    await importAllItems(services);

    expect(await listTransactions(services)).toMatchObject([{ occurredAt: parseBangkokTime('2027-02-10 12:00') }]);
});

test('a burst of one message is queued once', async () => {
    await Promise.all(Array.from({ length: 20 }, () => queueAlert(services, PURCHASE_ALERT)));

    expect(await listInboxItems(services)).toHaveLength(1);
});

test('the same text hours later is queued again', async () => {
    await queueAlert(services, PURCHASE_ALERT);
    services.clock.setTime('2027-02-10 18:00');
    await queueAlert(services, PURCHASE_ALERT);

    expect(await listInboxItems(services)).toHaveLength(2);
});

test('only the slips’ own copies remain after an import', async () => {
    await queueImages(services, ['first', 'second']);
    await importAllItems(services);

    const { slips } = await dumpDatabase(services);
    expect(slips).toHaveLength(2);
    expect([...services.images.fileNames]).toEqual(slips.map((slip) => slip.fileName));
});

test.each([
    ['an alert', () => queueAlert(services, PURCHASE_ALERT)],
    ['an image', () => queueImages(services, ['slip'])],
])('%s is imported exactly once after a failure at each write', async (_, queueItem) => {
    await queueItem();

    let writeIndex = 0;
    do {
        driver.failAtWrite(writeIndex++);
        await Promise.allSettled([importAllItems(services)]);
    } while (driver.hasFailed());

    expect(writeIndex).toBeGreaterThan(3);
    expect(await dumpDatabase(services)).toMatchObject({ inboxItems: [], transactions: [{}], evidence: [{}] });
});

test('an item whose copy is gone is reported and leaves the queue', async () => {
    await queueImages(services, ['slip']);
    services.images.fileNames.clear();

    await expect(importAllItems(services)).rejects.toMatchObject({ code: 'inbox.errors.shareFailed' });
    expect(await listInboxItems(services)).toEqual([]);
});

import sharp from 'sharp';
import { createNodeReader } from '../../dev/node/createNodeReader';
import { drawPage, PAGE_THEMES } from '../../dev/node/drawPage';
import { drawTextlessPhotos } from '../../dev/samples/drawTextlessPhotos';
import { generateSlips } from '../../dev/samples/generateSlips';
import { createField, createSlipRows, SLIP_LAYOUTS } from '../../dev/samples/slipLayouts';
import { createSlipQrPayload } from '../../dev/samples/slipQrPayload';
import { readSlip } from '../../reader/readSlip';
import { NOW } from './support/readTextSlip';

const slips = generateSlips({ slipCount: Object.keys(SLIP_LAYOUTS).length, seed: 1 });
const [thaiSlip] = slips;

let reader;
let thaiSlipBytes;

function readImage(bytes) {
    return readSlip(reader, { bytes }, { now: NOW });
}

/** Resolves to the reading and every text that the engine returned. */
async function recordTexts(bytes) {
    const texts = [];
    const record = (method) => async (request) => {
        const results = await method(request);
        texts.push(...results.map(({ text }) => text));
        return results;
    };
    const engine = { ...reader, readLines: record(reader.readLines), readRegions: record(reader.readRegions) };
    return { reading: await readSlip(engine, { bytes }, { now: NOW }), texts };
}

function getExpectedFields({ amountSatang, occurredAt, senderAccount, recipientName, issuerCode, reference }) {
    return {
        readState: 'read',
        amountSatang,
        occurredAt,
        senderAccount,
        recipientName,
        senderBankCode: issuerCode,
        printedRef: reference,
    };
}

function createBlankImage(width, height) {
    return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

beforeAll(async () => {
    reader = await createNodeReader();
    thaiSlipBytes = await drawPage(createSlipRows(thaiSlip));
});

test.each(slips)('reads the $layoutName layout without a QR', async (slip) => {
    expect(await readImage(await drawPage(createSlipRows(slip)))).toMatchObject(getExpectedFields(slip));
});

test('takes the bank and the reference from the QR', async () => {
    const bytes = await drawPage(createSlipRows(thaiSlip), { qrText: createSlipQrPayload('073', 'Ref0000000001') });

    expect(await readImage(bytes)).toMatchObject({ readState: 'read', bankCode: '073', qrRef: 'Ref0000000001' });
});

describe('a slip whose QR reference holds the date', () => {
    const reference = '20260315407182';
    const qrText = createSlipQrPayload('006', reference);

    function drawTransfer(recipientName) {
        const rows = [
            'โอนเงินสำเร็จ',
            '15 มี.ค. 2569 - 13:48',
            'นาย มานะ ทองแท้',
            'xxx-x-x4082-x',
            recipientName,
            'xxx-x-x6317-x',
            createField('รหัสอ้างอิง', reference),
            createField('จำนวนเงิน', '275.00 บาท'),
        ];
        return drawPage(rows, { qrText });
    }

    test('is read without OCR of the printed reference', async () => {
        const { reading, texts } = await recordTexts(await drawTransfer('นาย ปิติ แสงดาว'));

        expect(reading).toMatchObject({ readState: 'read', qrRef: reference });
        expect(texts.join()).not.toContain(reference.slice(0, 6));
    });

    test('has its time of day read twice and its date once', async () => {
        const { texts } = await recordTexts(await drawTransfer('นาย ปิติ แสงดาว'));

        expect(texts.filter((text) => text.includes('13:48'))).toHaveLength(2);
        expect(texts.filter((text) => text.includes('2569'))).toHaveLength(1);
    });

    test('keeps a name in capitals that is as long as the reference', async () => {
        expect(await readImage(await drawTransfer('MANEE SAENGDAO'))).toMatchObject({
            recipientName: 'MANEE SAENGDAO',
        });
    });
});

test.each(['festive', 'dark'])('reads a slip on a %s background', async (themeName) => {
    const bytes = await drawPage(createSlipRows(thaiSlip), { theme: PAGE_THEMES[themeName] });

    expect(await readImage(bytes)).toMatchObject(getExpectedFields(thaiSlip));
});

test.each([
    ['compressed by a chat app', (image) => image.resize(600).jpeg({ quality: 55 })],
    ['inside a PNG screenshot', (image) => image.resize(1080, 2340, { fit: 'contain' }).png()],
    ['cropped and saved as WebP', (image) => image.extract({ left: 30, top: 150, width: 800, height: 1100 }).webp()],
    ['in large type', (image) => image.extract({ left: 0, top: 0, width: 720, height: 1250 }).resize(1200).jpeg()],
    ['rotated by EXIF', (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
    ['photographed askew', (image) => image.rotate(3, { background: '#554' }).blur(0.7).jpeg()],
])('reads a slip %s', async (_, transformImage) => {
    const bytes = await transformImage(sharp(thaiSlipBytes)).toBuffer();

    expect(await readImage(bytes)).toMatchObject(getExpectedFields(thaiSlip));
});

test('a baht sign that touches the amount is not read as a digit', async () => {
    const rows = createSlipRows({ ...thaiSlip, layoutName: 'trueMoney', amountSatang: 7500 });
    const joinedRows = rows.map((row) => row.map((cell) => ({ ...cell, text: cell.text.replace('฿ ', '฿') })));

    expect(await readImage(await drawPage(joinedRows))).toMatchObject({ amountSatang: 7500 });
});

test.each([
    ['pale fine print is not read', 'muted', false],
    ['dark fine print is read', 'text', true],
])('%s', async (_, tone, expectedIsRead) => {
    const rows = ['นาย มานะ ทองแท้', 'นาย ปิติ แสงดาว', [{ text: 'ALL RIGHTS RESERVED', size: 17, tone }]];
    const { texts } = await recordTexts(await drawPage(rows, { qrText: createSlipQrPayload('073', 'Ref0001') }));

    expect(texts.join().includes('RIGHTS')).toBe(expectedIsRead);
});

test('rejects a drawn shop receipt', async () => {
    const rows = ['ใบเสร็จรับเงิน', createField('วันที่', '15 มี.ค. 2569 12:34'), createField('ยอดรวม', '275.00')];

    expect(await readImage(await drawPage(rows))).toMatchObject({ isSlip: false });
});

test('drops photos without text before the QR search', async () => {
    for (const bytes of await drawTextlessPhotos(7)) {
        expect(await reader.openImage(bytes, { shouldRequireText: true })).toMatchObject({ isOpen: false });
    }
});

test.each([
    [1, 1],
    [1, 9000],
    [9000, 1],
])('a picked image of %s×%s pixels gives a failed reading', async (width, height) => {
    const bytes = await createBlankImage(width, height).png().toBuffer();

    expect(await readSlip(reader, { bytes }, { now: NOW, isSlipExpected: true })).toMatchObject({
        readState: 'failed',
    });
});

test('a corrupt file is reported as unreadable', async () => {
    await expect(readImage(thaiSlipBytes.subarray(0, 100))).rejects.toMatchObject({
        code: 'scan.errors.imageUnreadable',
    });
});

test.each([
    ['png', (bytes) => bytes.fill(0x30, 16, 24)],
    ['webp', (bytes) => bytes.fill(0x30, 26, 30)],
    ['jpeg', (bytes) => bytes.writeUInt32BE(0x30303030, bytes.indexOf('ffc0', 'hex') + 5)],
])('a %s whose header declares too many pixels is refused', async (format, enlargeHeader) => {
    const bytes = await createBlankImage(64, 64).toFormat(format).toBuffer();
    enlargeHeader(bytes);

    await expect(readImage(bytes)).rejects.toMatchObject({ code: 'scan.errors.imageTooLarge' });
});

import fc from 'fast-check';
import { createSlipQrPayload } from '../../dev/samples/slipQrPayload';
import { parseAccount } from '../../reader/fields/account';
import { parsePrintedAmount } from '../../reader/fields/amount';
import { parsePrintedTime } from '../../reader/fields/printedTime';
import { decodeReference } from '../../reader/fields/reference';
import { chooseSpelling } from '../../reader/names/chooseSpelling';
import { readImageSize } from '../../reader/readImageSize';
import { parseSlipQr } from '../../reader/slipQr';
import { appendCrcField, computeCrc16, encodeField } from '../../rules/emv';
import { isValidAmount } from '../../rules/money';
import { MONTH_NAMES } from '../../rules/months';
import { createTransferRows, NOW, readTextSlip } from './support/readTextSlip';

describe('slip QR', () => {
    test('the checksum is CRC-16/CCITT-FALSE', () => {
        expect(computeCrc16('123456789')).toBe('29B1');
    });

    test.each([
        ['a standard payload', '0041000600000101030040220016074123456ATF000015102TH9104E04D', '016074123456ATF00001'],
        ['a checksum without leading zeros', '0030000600000101030140209T000033425102TH91044', 'T00003342'],
        ['a reference with 9104 in it', createSlipQrPayload('004', '016074091045ATF09104'), '016074091045ATF09104'],
    ])('parses %s', (_, payload, reference) => {
        expect(parseSlipQr(payload).reference).toBe(reference);
    });

    test('parses TrueMoney’s format, whose checksum is in lower case', () => {
        const payload = appendCrcField(encodeField('00', '0002010102010203P2P031450011122233345040809032026'), '91');

        expect(parseSlipQr(payload.replace(/.{4}$/, (crc) => crc.toLowerCase()))).toEqual({
            issuerCode: 'truemoney',
            reference: '50011122233345',
            date: '2026-03-09',
        });
    });

    test('rejects a payload with any one character changed', () => {
        const payload = createSlipQrPayload('004', '016074123456ATF00001');
        const changedPayloads = [...payload].map(
            (character, index) => payload.slice(0, index) + (character === '7' ? '8' : '7') + payload.slice(index + 1),
        );

        expect(changedPayloads.filter(parseSlipQr)).toEqual([]);
    });

    test('gives null or a reference for any payload with a valid checksum', () => {
        const fields = fc.array(
            fc.tuple(
                fc.constantFrom('00', '01', '02', '03', '04'),
                fc.oneof(fc.constantFrom('000001', '01', '004'), fc.string({ maxLength: 8 })),
            ),
            { maxLength: 6 },
        );
        const container = fields.map((pairs) => encodeField('00', pairs.map((pair) => encodeField(...pair)).join('')));

        fc.assert(
            fc.property(fc.oneof(container, fc.string()), (text) => {
                const slipQr = parseSlipQr(appendCrcField(text, '91'));
                expect(slipQr === null || slipQr.reference.length > 0).toBe(true);
            }),
        );
    });
});

describe('references', () => {
    test.each([
        ['016074123456ATF00001', { issuerCode: '004', date: '2026-03-15', hour: 12, minute: 34 }],
        ['0460741a2b3c4d5eXyZ9', { issuerCode: '004', date: '2026-03-15', hour: null, minute: null }],
        ['2026031512345624000000108', { issuerCode: '002', date: '2026-03-15', hour: 12, minute: 34 }],
        ['202603151200000001', { issuerCode: '011', date: '2026-03-15', hour: 12, minute: null }],
        ['KMA260315123456aBcDeFgHiJ', { issuerCode: '025', date: '2026-03-15', hour: 12, minute: 34 }],
        ['A0123456789abcdef', { issuerCode: '006', date: null, hour: null, minute: null }],
        ['2026133112345624000000108', null],
    ])('decodes %s', (reference, expected) => {
        expect(decodeReference(reference, { now: NOW })).toEqual(expected);
    });
});

describe('printed times', () => {
    const nameLists = Object.values(MONTH_NAMES).flatMap(({ short, long }) => [[short], [long]]);

    test.each(nameLists)('reads all twelve months of list %#', (names) => {
        const expectedDates = names.map((_, index) => [`2026-${String(index + 1).padStart(2, '0')}-09`]);

        expect(names.map((name) => parsePrintedTime(`9 ${name} 2569 14:07`).dates)).toEqual(expectedDates);
    });

    test.each([
        ['29 ก.พ. 67 00:30 น.', '2024-02-29', 30],
        ['15 Mar 26, 12:34', '2026-03-15', 754],
        ['9 Mar 26 2:07 PM', '2026-03-09', 847],
        ['9 Mar 26 12:07 AM', '2026-03-09', 7],
        ['09/03/2569 14:07:31', '2026-03-09', 847],
        ['6 n.w. 69 1531 น.', '2026-02-06', 931],
        ['13 Jน12025 01:19', '2025-07-13', 79],
    ])('reads "%s"', (text, date, minuteOfDay) => {
        expect(parsePrintedTime(text)).toEqual({ dates: [date], minuteOfDay });
    });

    test('refuses a day and a time that do not exist', () => {
        expect(parsePrintedTime('29 ก.พ. 68 25:61')).toEqual({ dates: [], minuteOfDay: null });
    });
});

test.each([
    ['1,275.00 บาท', 127500],
    ['1.275.50', 127550],
    ['55 00', 5500],
    ['20.008', 2000],
    ['-3.00 THB', 300],
    ['8 1,275.00', 127500],
    ['8.154.00', 815400],
    ['26 บาท', 2600],
    [',075.00', null],
    ['12:34', null],
    ['15.03.2569', null],
])('the printed amount "%s" is %s satang', (text, expectedSatang) => {
    expect(parsePrintedAmount(text)).toBe(expectedSatang);
});

test.each([
    ['XX-X4O82-X', 9, 'xxx-x-x4082-x'],
    ['XXX-X-XXTIB-5', 9, 'XXX-X-XX718-5'],
    ['01230004567', 9, '0123xxxx4567'],
    ['XX-6317', 9, 'xxx-xxx-6317'],
    ['XX-6317', 4, 'x-6317'],
])('the account "%s", %s times as wide as high, is %s', (text, aspectRatio, expectedAccount) => {
    expect(parseAccount(text, aspectRatio).account).toBe(expectedAccount);
});

describe('spelling', () => {
    test('combines the right parts of reads that are each wrong', () => {
        expect(chooseSpelling(['สมศักดิ์ ทอจดี', 'สมศักดี์ ทองดี'])).toBe('สมศักดิ์ ทองดี');
    });

    test('keeps Latin text and digits', () => {
        expect(chooseSpelling(['ร้าน 7 Cafe'])).toBe('ร้าน 7 Cafe');
    });
});

describe('arbitrary input', () => {
    test('a slip is fully read only with a valid amount and time', async () => {
        const fragment = fc.oneof(
            fc.constantFrom(...createTransferRows().flat(), 'จาก', 'ไปยัง', 'G-Wallet ID:', 'Memo', 'ํ'),
            fc.string({ unit: 'grapheme' }),
        );
        const cell = fc.array(fragment, { minLength: 1, maxLength: 2 }).map((fragments) => fragments.join(' '));
        const rows = fc.array(fc.array(cell, { maxLength: 2 }), { minLength: 8, maxLength: 24 });

        await fc.assert(
            fc.asyncProperty(rows, async (slipRows) => {
                const { readState, amountSatang, occurredAt } = await readTextSlip(slipRows, {
                    qrText: createSlipQrPayload('034', 'MPI1'),
                });
                expect(readState !== 'read' || (isValidAmount(amountSatang) && Number.isInteger(occurredAt))).toBe(
                    true,
                );
            }),
        );
    });

    test('a corrupt JPEG header never throws', () => {
        fc.assert(
            fc.property(fc.array(fc.constantFrom(0, 2, 0xc0, 0xff), { minLength: 30, maxLength: 60 }), (bytes) => {
                expect(readImageSize(Uint8Array.of(0xff, 0xd8, 0xff, ...bytes))).toBeDefined();
            }),
        );
    });
});

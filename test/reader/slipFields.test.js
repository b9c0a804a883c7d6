import { createSlipQrPayload } from '../../dev/samples/slipQrPayload';
import { readSlip } from '../../reader/readSlip';
import { createTextEngine, createTransferRows, NOW, readTextSlip, readTransfer } from './support/readTextSlip';

const PRINTED_AT = Date.parse('2026-03-15T12:34+07:00');
const K_PLUS_QR = createSlipQrPayload('004', '016074123456ATF00001');

describe('fields', () => {
    test('reads every field of a transfer', async () => {
        const reading = await readTransfer(
            { fee: [['ค่าธรรมเนียม:', '10.00 บาท'], 'บันทึกช่วยจำ: ค่าข้าว'] },
            { qrText: K_PLUS_QR },
        );

        expect(reading).toEqual({
            isSlip: true,
            readState: 'read',
            isOcrSkipped: false,
            bankCode: '004',
            qrRef: '016074123456ATF00001',
            printedRef: null,
            kind: 'transfer',
            amountSatang: 27500,
            feeSatang: 1000,
            occurredAt: PRINTED_AT,
            senderName: 'นาย มานะ ทองแท้',
            senderAccount: 'xxx-x-x4082-x',
            senderBankCode: '004',
            recipientName: 'นาย ปิติ แสงดาว',
            recipientAccount: 'xxx-x-x6317-x',
            recipientBankCode: '014',
            memo: 'ค่าข้าว',
            doubtfulFields: [],
        });
    });

    test.each([
        ['จ่ายบิลสำเร็จ', 'bill'],
        ['เติมเงินสำเร็จ', 'topUp'],
        ['Payment Completed', 'payment'],
    ])('the heading "%s" gives the kind %s', async (heading, kind) => {
        expect(await readTransfer({ heading: [heading] })).toMatchObject({ kind });
    });

    test('a top-up has the wallet that it names as the recipient’s bank', async () => {
        const reading = await readTransfer({ heading: ['เติมเงินสำเร็จ'], recipient: ['TrueMoney Wallet', '0800000000'] });

        expect(reading).toMatchObject({ recipientBankCode: 'truemoney', recipientAccount: '0800000000' });
    });

    test('a bank without any layout data is recognised by its QR and read', async () => {
        const sender = ['นาย มานะ ทองแท้', '02-xxxxx-71-9'];
        const reading = await readTransfer({ sender }, { qrText: createSlipQrPayload('034', 'MPI0000000001') });

        expect(reading).toMatchObject({ readState: 'read', bankCode: '034', senderAccount: '02-xxxxx-71-9' });
    });

    test('an unlabelled amount is the one in the largest type', async () => {
        const reading = await readTransfer({ amount: ['9,000.00', { text: '275.00', glyphHeight: 40 }] });

        expect(reading).toMatchObject({ amountSatang: 27500, readState: 'read' });
    });

    test('an upright symbol inside a Latin name is the letter l', async () => {
        const reading = await readTransfer({ recipient: ['Nood!e House', 'xxx-x-x6317-x'] });

        expect(reading.recipientName).toBe('Noodle House');
    });

    test('the date of a gallery around the slip is ignored', async () => {
        const reading = await readTextSlip(['2 เม.ย. 2569 18:22', ...createTransferRows()]);

        expect(reading.occurredAt).toBe(PRINTED_AT);
    });
});

describe('confirmation', () => {
    test('an amount whose reads disagree is doubtful', async () => {
        const reading = await readTransfer({ amount: [['จำนวน:', { text: '275.00', rereads: ['215.00', '275.00'] }]] });

        expect(reading).toMatchObject({ readState: 'partial', doubtfulFields: ['amountSatang'] });
    });

    test('later reads outvote a wrong first read of the amount', async () => {
        const reading = await readTransfer({ amount: [['จำนวน:', { text: '215.00', rereads: ['275.00'] }]] });

        expect(reading).toMatchObject({ readState: 'read', amountSatang: 27500 });
    });

    test('a decimal point that most reads lose does not multiply the amount', async () => {
        const reading = await readTransfer({ amount: [['จำนวน:', { text: '800', rereads: ['800', '8.00'] }]] });

        expect(reading.amountSatang).toBe(800);
    });

    test('unlabelled amounts in equal type are doubtful', async () => {
        const reading = await readTransfer({ amount: ['275.00', '9,000.00'] });

        expect(reading.doubtfulFields).toEqual(['amountSatang']);
    });

    test('a slip without an amount fails, and its fee is not used instead', async () => {
        expect(await readTransfer({ amount: ['จำนวน:'] })).toMatchObject({ readState: 'failed', amountSatang: null });
    });

    test('a time that only one read gives is doubtful', async () => {
        const reading = await readTransfer({ time: [{ text: '15 มี.ค. 69 12:34', rereads: [''] }] });

        expect(reading).toMatchObject({ readState: 'partial', doubtfulFields: ['occurredAt'] });
    });

    test('the QR reference confirms a time that only one read gives', async () => {
        const time = [{ text: '15 มี.ค. 69 12:34', rereads: [''] }];

        expect(await readTransfer({ time }, { qrText: K_PLUS_QR })).toMatchObject({ readState: 'read' });
    });

    test('a date that contradicts the QR reference is doubtful', async () => {
        const reading = await readTransfer({ time: ['15 ม.ค. 69 12:34'] }, { qrText: K_PLUS_QR });

        expect(reading).toMatchObject({ occurredAt: PRINTED_AT, doubtfulFields: ['occurredAt'] });
    });

    test('a name with a stray symbol is doubtful, although its reads agree', async () => {
        const reading = await readTransfer({ recipient: ['Noodle Hou$e', 'xxx-x-x6317-x'] });

        expect(reading.doubtfulFields).toEqual(['recipientName']);
    });

    test('a second read that takes part of the mask for a digit still confirms an account', async () => {
        const sender = ['นาย มานะ ทองแท้', { text: 'XXX-X-XX408-2', rereads: ['0(408-2', '', '', '', '', '', ''] }];

        expect(await readTransfer({ sender })).toMatchObject({ senderAccount: 'XXX-X-XX408-2', doubtfulFields: [] });
    });

    test('a missing date stays empty', async () => {
        expect(await readTransfer({ time: [] })).toMatchObject({ readState: 'partial', occurredAt: null });
    });

    test('a future date is doubtful', async () => {
        expect(await readTransfer({ time: ['15 มี.ค. 71 12:34'] })).toMatchObject({ doubtfulFields: ['occurredAt'] });
    });
});

describe('images that are not slips', () => {
    const dateRow = ['วันที่', '15 มี.ค. 2569 12:34'];

    test.each([
        ['a shop receipt', ['ใบเสร็จรับเงิน', dateRow, ['เลขที่อ้างอิง', '500111222333'], ['ยอดรวม', '275.00'], 'xxxx-4082']],
        [
            'a card terminal’s receipt',
            ['KBank', 'xxxx-4082', dateRow, ['REF NO', '500111222333'], 'APPR CODE 123456', ['TOTAL', '275.00']],
        ],
        ['a chat', ['แม่', 'โอนเงินสำเร็จแล้วนะ', '15 มี.ค. 2569 12:34', 'จำนวน 500.00 บาท', 'กสิกรไทย']],
        ['a chat that quotes an account', ['โอนเงินสำเร็จแล้ว', 'จำนวน 500.00 บาท', '15 มี.ค. 69 12:34', 'xxx-x-x4082-x']],
        [
            'a ride app’s receipt',
            ['Payment Successful', dateRow, ['Ref No.', '500111222333'], ['Total', '185.00'], '**** 4082'],
        ],
        ['a statement', createTransferRows({ time: ['15 มี.ค. 69 12:34', '14 มี.ค. 69 09:10', '13 มี.ค. 69 08:00'] })],
        ['a poster', ['ร่วมทำบุญ', dateRow, 'ธนาคารกรุงไทย', '123-4-56789-0', 'จำนวน 100.00 บาท']],
        [
            'a shopping app’s screen',
            ['ชำระเงินสำเร็จ', dateRow, ['หมายเลขการสั่งซื้อ', '2026031512345678'], ['ยอดชำระ', '275.00']],
        ],
        ['a bank app’s balance screen', ['นาย มานะ ทองแท้', 'xxx-x-x4082-x', ['ยอดเงินที่ใช้ได้', '9,000.00'], dateRow]],
        ['a transfer that awaits confirmation', createTransferRows({ heading: [], time: [], reference: [] })],
        ['a failed transfer', createTransferRows({ heading: ['โอนเงินไม่สำเร็จ'] })],
    ])('%s is rejected', async (_, rows) => {
        expect(await readTextSlip(rows)).toMatchObject({ isSlip: false, amountSatang: null });
    });

    test('an image with a payment-request QR is rejected', async () => {
        const qrText = '00020101021129370016A000000677010111011300668012345675802TH530376463046197';

        expect(await readTransfer({}, { qrText })).toMatchObject({ isSlip: false });
    });

    test('a memo that mentions a receipt does not reject a slip', async () => {
        expect(await readTransfer({ memo: [['บันทึกช่วยจำ', 'ขอใบเสร็จ']] })).toMatchObject({ isSlip: true });
    });

    test('an image that the user picked gives its fields, but is never fully read', async () => {
        const reading = await readTextSlip(['ใบเสร็จรับเงิน', dateRow, ['ยอดรวม', '275.00']], { isSlipExpected: true });

        expect(reading).toMatchObject({ isSlip: false, amountSatang: 27500, readState: 'partial' });
    });
});

describe('engine calls', () => {
    const image = { bytes: new Uint8Array() };

    test('a known QR from the phone’s scanner needs no engine', async () => {
        const reading = await readSlip(
            {},
            { ...image, qrText: K_PLUS_QR },
            { now: NOW, shouldSkipOcr: async () => true },
        );

        expect(reading).toMatchObject({ isSlip: true, isOcrSkipped: true, qrRef: '016074123456ATF00001' });
    });

    test('a second image is opened only after the first has been read', async () => {
        const engine = createTextEngine(createTransferRows());
        const openImage = jest.spyOn(engine, 'openImage');
        const readRegions = jest.spyOn(engine, 'readRegions');

        await Promise.all([readSlip(engine, image, { now: NOW }), readSlip(engine, image, { now: NOW })]);

        expect(openImage.mock.invocationCallOrder[1]).toBeGreaterThan(readRegions.mock.invocationCallOrder[0]);
    });
});

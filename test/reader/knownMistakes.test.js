/** Mistakes that other slip readers are reported to have made on real slips. */
import { createSlipQrPayload } from '../../dev/samples/slipQrPayload';
import { readTextSlip, readTransfer } from './support/readTextSlip';

const SENDER_WITHOUT_BANK = ['นาย มานะ ทองแท้', 'XXX-X-XX408-2'];

test('the recipient’s bank is not taken for the issuer', async () => {
    const reading = await readTransfer({ sender: SENDER_WITHOUT_BANK });

    expect(reading).toMatchObject({ bankCode: null, recipientBankCode: '014' });
});

test('the two-digit Buddhist year 69 is 2026', async () => {
    const reading = await readTransfer({ time: ['19 พ.ย. 69, 11:26 น.'] });

    expect(reading.occurredAt).toBe(Date.parse('2026-11-19T11:26+07:00'));
});

test('a biller’s customer reference is not the transaction reference', async () => {
    const reading = await readTransfer({ reference: [['หมายเลขอ้างอิง 1', '020011122233'], 'เลขที่อ้างอิง 2 990011122233'] });

    expect(reading).toMatchObject({ isSlip: true, printedRef: null });
});

test('a label matches when its sara am is split into two characters', async () => {
    const reading = await readTransfer({ amount: ['9,000.00', ['จ\u0e4d\u0e32นวน:', '275.00']] });

    expect(reading).toMatchObject({ amountSatang: 27500, readState: 'read' });
});

test('the payer stays the payer when only one account is masked', async () => {
    const reading = await readTransfer({ sender: [...SENDER_WITHOUT_BANK, 'ttb'], recipient: ['การไฟฟ้านครหลวง'] });

    expect(reading).toMatchObject({
        senderAccount: 'XXX-X-XX408-2',
        recipientName: 'การไฟฟ้านครหลวง',
        recipientAccount: null,
    });
});

test('a value below its label wins over a larger balance', async () => {
    const reading = await readTransfer({ amount: ['ยอดเงินคงเหลือ', '98,000.00 บาท', 'จำนวนเงิน', '275.00 บาท'] });

    expect(reading.amountSatang).toBe(27500);
});

test('a misread reference label still gives the whole reference', async () => {
    const reading = await readTransfer({ reference: [['เลยที่รายการ:', '016074123456ATF00001']] });

    expect(reading.printedRef).toBe('016074123456ATF00001');
});

test('the letter O in a K PLUS reference is restored', async () => {
    const reading = await readTransfer({ reference: [['เลขที่รายการ:', '016074123456B0RO5907']] });

    expect(reading.printedRef).toBe('016074123456BOR05907');
});

test('a TrueMoney slip has its printed time, not the time at which it is read', async () => {
    const reading = await readTextSlip([
        'truemoney',
        { text: 'B 1,275.00', glyphHeight: 40 },
        ['วันที่ทำรายการ', '9 มี.ค. 2569 14:07:31'],
        ['หมายเลขการสั่งซื้อ', '50011122233344'],
    ]);

    expect(reading.occurredAt).toBe(Date.parse('2026-03-09T14:07+07:00'));
});

test('the letter l in a date is the digit 1', async () => {
    const reading = await readTransfer({ time: ['l9 มี.ค. 2569 - l4:07 น.'] });

    expect(reading.occurredAt).toBe(Date.parse('2026-03-19T14:07+07:00'));
});

test('the nonexistent month ม.ย. is settled by the QR reference', async () => {
    const qrText = createSlipQrPayload('014', '202606191aBcDeFgHiJkLmNoP');
    const reading = await readTransfer({ time: ['19 ม.ย. 2569 - 14:07'] }, { qrText });

    expect(reading).toMatchObject({ occurredAt: Date.parse('2026-06-19T14:07+07:00'), readState: 'read' });
});

test('the nonexistent month ม.ย. is doubtful without a reference', async () => {
    const reading = await readTransfer({ time: ['19 ม.ย. 2569 - 14:07'] });

    expect(reading.doubtfulFields).toEqual(['occurredAt']);
});

test('a subsidised payment has the amount paid, even with a garbled unit', async () => {
    const amount = [
        ['ค่าสินค้า/บริการ', '100 บาท'],
        ['สิทธิคนละครึ่ง', '-60 wun'],
        ['จำนวนเงินที่ชำระ', '40 uin'],
    ];

    expect(await readTransfer({ amount })).toMatchObject({ amountSatang: 4000, readState: 'read' });
});

test('a bold Thai name that first reads as Latin noise is read as Thai', async () => {
    const reading = await readTransfer({ recipient: [{ text: 'nnd', rereads: ['ทีทีบี'] }, 'xxx-x-x6317-x'] });

    expect(reading.recipientName).toBe('ทีทีบี');
});

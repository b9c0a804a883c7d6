import { readTransfer } from '../reader/support/readTextSlip';

test('a printed time is Bangkok time in any device time zone', async () => {
    const { occurredAt } = await readTransfer({ time: ['25 ก.พ. 69 23:30 น.'] });

    expect(new Date(occurredAt).toISOString()).toBe('2026-02-25T16:30:00.000Z');
});

test('a price of 100 with a discount of 20 is a payment of 80', async () => {
    const amountRows = [
        ['ค่าสินค้า/บริการ', '100.00 บาท'],
        ['ส่วนลด', '-20.00 บาท'],
        ['จำนวนเงินที่ชำระ', '80.00 บาท'],
    ];

    expect(await readTransfer({ amount: amountRows })).toMatchObject({ amountSatang: 8000 });
});

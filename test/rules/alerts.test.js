import fc from 'fast-check';
import { runInNewContext } from 'node:vm';
import { bundleAlertFilter } from '../../plugins/appIntents/bundleAlertFilter';
import { MAX_ALERT_LENGTH, parseAlert } from '../../rules/alerts';
import { isValidAmount, MAX_AMOUNT_SATANG } from '../../rules/money';
import { formatMoney } from '../../utils/formatMoney';
import { parseBangkokTime, toSatang } from '../support/testServices';

const RECEIVED_AT = parseBangkokTime('2027-01-02 09:20');
const KBANK_DEBIT = '02/01/70 09:14 บช X-1180 เงินออก 47.00 คงเหลือ 903.25 บ.';

function parseText(text) {
    return parseAlert(text, { receivedAt: RECEIVED_AT });
}

describe('direction, amount, account and bank', () => {
    // prettier-ignore
    test.each([
        [KBANK_DEBIT, 'out', 47, '1180', '004'],
        ['02/01/70 09:14 บช X-1180 รับโอนจาก X-9921 3,400.00 คงเหลือ 5,000.00 บ.', 'in', 3400, '1180', '004'],
        ['02/01/70 09:14 บชX-1180 เงินเข้า500 คงเหลือ5000บ', 'in', 500, '1180', '004'],
        ['02/01/70 09:14 บช X-1180 โอนเข้า X-9921 75.5 คงเหลือ 0.00 บ.', 'out', 75.5, '1180', '004'],
        ['02/01/27 09:14 A/C X-1180 transferred 900.00 Baht to A/C X-9921 Outstanding Balance 10.00 Baht.', 'out', 900, '1180', '004'],
        ['02/01/27 09:14 A/C X123456X Withdrawal195.00 Outstanding Balance4695.81 Baht.', 'out', 195, '123456', '004'],
        ['02/01/70 09:14 บช X-1180 ชำระสินเชื่อ 5,500.00 คงเหลือ 100.00 บ.', 'out', 5500, '1180', '004'],
        ['02/01@09:14 50 จากKBNK/x111222เข้าx333444 ใช้ได้1,001.00บ', 'in', 50, '333444', '014'],
        ['โอนเงิน 500.00บ จากบ/ชx333444 เข้า KBANK/x111222 02/01@09:14 ใช้ได้1.00บ', 'out', 500, '333444', '014'],
        ['Transfer from KBNK/x111222 amount THB 500.00 to your account x333444 on 02/01@09:14', 'in', 500, '333444', '014'],
        ['02-01@09:14 บชX12345X:เงินออก -85.00บ ใช้ได้ 15.40บ', 'out', 85, '12345', '006'],
        ['02-01@09:14 Acct X12345X: Deposit 1,220THB Avail 6,000.10THB', 'in', 1220, '12345', '006'],
        ['PromptPay transfer to your account X1234 of Bt 60.00 via ATM; the available balance is Bt 100.00.', 'in', 60, '1234', '002'],
        ['ถอน/โอน/ชำระเงินจากบ/ชX1234 ผ่านMB 60.00บ เงินในบ/ชใช้ได้100.00บ', 'out', 60, '1234', '002'],
        ['โอนออก xxx123456x 80.00 เหลือ 4.15 (2/1/70,09:08)', 'out', 80, '123456', '025'],
        ['โอนเงิน20.00บ.จากบ/ชxx1234ไปบ/ชxx9999เหลือ3.05บ.02/01/27@09:14', 'out', 20, '1234', '011'],
        ['เงินออก: มีการถอน/โอนเงิน 15.00 บาท จากบัญชี GSBA 0201XXXX1111 เข้าบัญชี KBNK 0012XXXX2222', 'out', 15, '1111', '030'],
        ['02/01/70 09:14:33 บัญชี x1234 โอนพร้อมเพย์ จำนวน 90.00 บาท ค่าธรรมเนียม 5.00 บาท', 'out', 90, '1234', '034'],
        ['เงินเข้า: มีการฝาก/โอนเงิน 15.00 บาท จากบัญชี KKBA 0012XXXX2222 เข้าบัญชี GSBA 0201XXXX1111', 'in', 15, '1111', '030'],
        ['เงินโอน 300.00บ จากLHB/x111222เข้าx333444 ใช้ได้491.70บ', 'in', 300, '333444', '014'],
        ['02/01/70 09:14 บช X-1180 ชำระคืนเงินกู้ 2,000.00 คงเหลือ 980.00 บ.', 'out', 2000, '1180', '004'],
        ['02/01/70 09:14 บช X-1180 ชำระ 599.00 AIS คงเหลือ 900.00 บ.', 'out', 599, '1180', '004'],
        ['02/01/70 09:14 บช X-1180 เงินเข้า .35 คงเหลือ 900.35 บ.', 'in', 0.35, '1180', '004'],
        ['02/01/70 09.14 บช X-1180 เงินออก 65 คงเหลือ 900.00 บ.', 'out', 65, '1180', '004'],
        ['02/01/70 09:14:33 บัญชี x1234 รับโอนเงินช่วยเหลือ จำนวน 1,000.00 บาท', 'in', 1000, '1234', '034'],
        ['มีการใช้บัตร UOB-1234 @CAFE 12 MAY 95 THB วันที่ 02/01 วงเงินคงเหลือใช้ได้ 8,310.00 THB', 'out', 95, '1234', '024'],
        ['มีการใช้บัตร UOB-1234 @SHOP 60 BAHT 180 THB วันที่ 02/01', 'out', 180, '1234', '024'],
        ['รายการได้รับอนุมัติ บัตร KTC X-1122 ยอด 590 THB @SHOP', 'out', 590, '1122', null],
        ['CIMB: Payment 310.00 THB A/C x1234 Bal 7.00 THB', 'out', 310, '1234', '022'],
        ['You have spent THB 1,187 using UOB card (ending UOB-1234) at @TOPS 24 on 02/01.', 'out', 1187, '1234', '024'],
        ['ได้รับเงิน 100.00บ. จาก สมชาย ใจดี คงเหลือ 608.25บ. (5000000000002)', 'in', 100, null, 'truemoney'],
    ])('%s', (text, direction, baht, accountSuffix, bankCode) => {
        expect(parseText(text)).toMatchObject({ direction, amountSatang: toSatang(baht), accountSuffix, bankCode });
    });

    test('the balance and the account numbers never change the amount of a debit that says "into PromptPay"', () => {
        const digits = fc.stringMatching(/^\d{4}$/);
        const satang = fc.integer({ min: 1, max: MAX_AMOUNT_SATANG });
        const formatFigure = (value) => formatMoney(value, { isHidden: false }).slice(1);

        fc.assert(
            fc.property(digits, digits, satang, satang, (accountSuffix, payeeDigits, amountSatang, balanceSatang) => {
                const figures = `${formatFigure(amountSatang)} คงเหลือ ${formatFigure(balanceSatang)} บ.`;
                const alert = parseText(`หักบช X-${accountSuffix} เข้าพร้อมเพย์ X-${payeeDigits} ${figures}`);

                expect(alert).toMatchObject({ direction: 'out', accountSuffix, amountSatang, balanceSatang });
            }),
        );
    });

    test('the payer’s bank is the counterparty’s', () => {
        expect(parseText('02/01@09:14 50.00 จากBAY/x111222เข้าx333444')).toMatchObject({
            bankCode: '014',
            counterpartyBankCode: '025',
            counterpartyAccount: 'x111222',
        });
    });

    test.each([
        ['Thai digits', '๐๒/๐๑/๗๐ ๐๙:๑๔ บช X-๑๑๘๐ เงินออก ๔๗.๐๐ คงเหลือ ๙๐๓.๒๕ บ.'],
        ['line breaks', `\ufeff\r\n${KBANK_DEBIT.replaceAll(' ', '\r\n')}\r\n`],
        ['en dashes', KBANK_DEBIT.replace('-', '–')],
        ['a sender prefix', `KBank: ${KBANK_DEBIT}`],
    ])('%s change nothing', (_, text) => {
        expect(parseText(text)).toEqual(parseText(KBANK_DEBIT));
    });
});

describe('cards', () => {
    test.each(['NEW BALANCE', 'KING POWER DUTY FREE', 'HOTPOT 101', '7-11 SUKHUMVIT 101/1', 'KTB CANTEEN'])(
        'the shop name %s is only a name',
        (counterparty) => {
            const alert = parseText(`ขอบคุณที่ใช้บัตร X-1122@${counterparty} ยอด 899 บาท`);

            expect(alert).toMatchObject({ counterparty, amountSatang: 89_900, bankCode: '025', pocketKind: 'card' });
        },
    );

    test('a promotion after a purchase does not hide it', () => {
        const text = 'ขอบคุณที่ใช้บัตร X-1122@SHOP ยอด 899 บาท รับเงินคืน 100.00 บาท เมื่อใช้ครบ 3,000.00 บาท';

        expect(parseText(text)).toMatchObject({ direction: 'out', amountSatang: 89_900 });
    });

    test.each(['หากไม่ใช่ท่าน โทร 1234 เพื่อยกเลิกบัตร', 'ห้ามให้ OTP กับผู้อื่น'])(
        'the warning "%s" does not hide a purchase',
        (warning) => {
            expect(parseText(`ขอบคุณที่ใช้บัตร X-1122@SHOP ยอด 899 บาท ${warning}`).amountSatang).toBe(89_900);
        },
    );

    test('unused credit is not a balance', () => {
        const text = 'รายการใช้จ่าย บัตร KTC X-1122 ยอด 45 THB @SHOP วงเงินคงเหลือ 20,000.00 บาท';

        expect(parseText(text)).toMatchObject({ issuerName: 'KTC', pocketKind: 'card', balanceSatang: null });
    });

    test('a debit card belongs to a bank account', () => {
        expect(parseText('ชำระ 59.00บ บัตร x-1122@SHOP 09:02น เหลือ 900.00บ').pocketKind).toBe('bank');
    });

    test('a refund is money in', () => {
        const alert = parseText('คืนเงิน 259.00บ บัตร x-1122@SHOP 09:02น เหลือ 900.00บ');

        expect(alert).toMatchObject({ direction: 'in', isRefund: true });
    });

    test.each([
        'KTC ได้รับชำระ 1,000.00 บาท บัตร X-1122',
        'Thank you for your payment of THB 1,000.00 to UOB card ending 1122.',
    ])('the receipt for a card bill is money into the card: %s', (text) => {
        expect(parseText(text)).toMatchObject({ direction: 'in', isCardPayment: true, pocketKind: 'card' });
    });
});

describe('time', () => {
    test.each([
        ['01/01/70 23:05', '2027-01-01 23:05'],
        ['01/01/27 23:05', '2027-01-01 23:05'],
        ['1 ม.ค. 2570 เวลา 23.05 น.', '2027-01-01 23:05'],
        ['1 Jan 27 11:05 PM', '2027-01-01 23:05'],
        ['29/02/67 08:00', '2024-02-29 08:00'],
        ['31/12@23:59', '2026-12-31 23:59'],
        ['23:58น', '2027-01-01 23:58'],
    ])('%s is %s', (timestampText, expectedTime) => {
        expect(parseText(`${timestampText} บช X-1180 เงินออก 47.00`)).toMatchObject({
            occurredAt: parseBangkokTime(expectedTime),
            hasPrintedTime: true,
            amountSatang: 4700,
        });
    });

    test('an alert without a time takes its arrival time', () => {
        expect(parseText('บช X-1180 เงินออก 47.00')).toMatchObject({ occurredAt: RECEIVED_AT, hasPrintedTime: false });
    });
});

describe('text that records nothing', () => {
    test.each([
        ['an OTP', 'OTP 123456 โอนเงิน 500.00 บาท ไปบช X-9921 Ref ABCD'],
        ['a code', '482913 is your code to pay THB 500.00 at SHOP with card x-1234'],
        ['a balance notice', 'ยอดเงินฝากคงเหลือ บช X-1180 ณ 02/01/70 8,000.50 บ.'],
        ['a daily summary', 'วันที่ 02/01 มีเงินโอนพร้อมเพย์เข้าบ/ชX1234 3 รายการ รวม 900.00บ'],
        ['a failed transfer', 'รายการโอนเงิน 500.00 บาท จากบช X-1180 ไม่สำเร็จ'],
        ['a declined purchase', 'Purchase 15.00 THB SHOP from card x-1234 was declined'],
        ['a coming debit', 'ธนาคารจะหักบช X-1180 จำนวน 599.00 บาท วันที่ 05/01/70'],
        ['a statement', 'Your card ending 1122: THB 6,000.00, minimum payment THB 600.00 due 05/01'],
        ['a promotion', 'บัตร X-1122 รับเครดิตเงินคืน 200 บาท เมื่อช้อปครบ 2,000 บาท'],
        ['reward points', 'บัตร KTC X-1122 มีคะแนน 1,200 คะแนน'],
        ['a purchase in dollars', 'You have spent USD 11.87 using card x-1234. Available credit: THB 4,310.00'],
        ['a purchase in a rare currency', 'มีการใช้บัตร UOB-1234 @SHOP 900.00 ISK วันที่ 02/01'],
        ['a rare currency before the amount', 'You have spent NPR 1,800 using UOB card (ending UOB-1234) at @SHOP'],
        ['a blocked purchase', 'Card ending 1122 was blocked after an attempted purchase of THB 42,000.00'],
        ['a reminder with only a date', 'บัตร KTC X-1122 ยอดชำระ 6,480.00 บาท ก่อนวันที่ 20/01/70'],
        ['a request to deposit', 'โปรดนำเงินเข้าบ/ชxx1234 จำนวน 3,900.00 บาท เพื่อชำระค่างวด'],
        ['a scam with a link', 'เงินเข้าบัญชี X-1180 จำนวน 50,000 บาท ตรวจสอบที่ example.com'],
        ['an airtime top-up', 'คุณเติมเงิน 50 บาท ยอดเงินคงเหลือ 62.10 บาท ใช้งานได้ถึง 07/02/70'],
        ['an advertisement from a bank', 'Krungsri: Transfer abroad with zero fee, from THB 10,000'],
        ['a chat message', 'โอนเงิน 500 บาทให้แล้วนะ'],
        ['an amount above the limit', 'บช X-1180 เงินเข้า 10,000,000.01'],
        ['two alerts in one text', `${KBANK_DEBIT}\n${KBANK_DEBIT.replace('903', '856')}`],
        ['text above the length limit', KBANK_DEBIT.padEnd(MAX_ALERT_LENGTH + 1, '.')],
    ])('%s', (_, text) => {
        expect(parseText(text)).toBeNull();
    });
});

test('the script in the iOS SMS intent tells an alert from an OTP without any host API', () => {
    const isRecordable = runInNewContext(`${bundleAlertFilter()};alertFilter.isRecordable`);

    expect([KBANK_DEBIT, 'บัตร X-1122 ยอด 47.00 THB OTP=123456'].map(isRecordable)).toEqual([true, false]);
});

test('any text gives null or a valid payment', () => {
    const fragment = fc.oneof(
        fc.constantFrom(...KBANK_DEBIT.split(' '), ' ', '@', 'THB', 'บัตร', 'จาก', 'to', '99/99', '25:61', 'x', '§¶¤¦'),
        fc.string({ unit: 'binary', maxLength: 4 }),
    );

    fc.assert(
        fc.property(
            fc.array(fragment, { maxLength: 40, size: 'max' }),
            fc.constantFrom('', ' '),
            (fragments, separator) => {
                const alert = parseText(fragments.join(separator));

                return alert === null || (isValidAmount(alert.amountSatang) && Number.isInteger(alert.occurredAt));
            },
        ),
        { numRuns: 1000 },
    );
});

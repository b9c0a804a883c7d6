import fc from 'fast-check';
import { isValidAmount } from '../../rules/money';
import { MAX_PHRASE_LENGTH, parsePhrase } from '../../rules/phrases';
import { toSatang } from '../support/testServices';

const CASES_BY_TOPIC = {
    digits: [
        ['กาแฟ65', 'กาแฟ', 65],
        ['coffee65cash', 'coffee', 65],
        ['ข้าวมันไก่ ๕๐ บาท', 'ข้าวมันไก่', 50],
        ['฿65 coffee', 'coffee', 65],
        ['ชานม 45.-', 'ชานม', 45],
        ['ค่าเช่า 8 000', 'ค่าเช่า', 8000],
        ['coffee, 65, cash', 'coffee', 65],
        ['shoes 1.2k card', 'shoes', 1200],
        ['rent 18k bank', 'rent', 18000],
        ['rent 12 500', 'rent', 12500],
        ['ค่าข้าว 50+20x2', 'ค่าข้าว', 90],
        ['ค่าเช่า 8พัน5', 'ค่าเช่า', 8500],
        ['ทอง 1.5 แสน', 'ทอง', 150000],
    ],
    'Thai number words': [
        ['ค่าไฟหนึ่งพันสองร้อยสามสิบสี่บาท', 'ค่าไฟ', 1234],
        ['ส้มตำยี่สิบเอ็ดบาท', 'ส้มตำ', 21],
        ['รองเท้าพันสอง', 'รองเท้า', 1200],
        ['เสื้อร้อยห้า', 'เสื้อ', 150],
        ['หนึ่งร้อยห้าบาท ค่าส่ง', 'ค่าส่ง', 105],
        ['ประกันหมื่นสองพันห้า', 'ประกัน', 12500],
        ['เสื้อพันห้าสิบ', 'เสื้อ', 1050],
        ['ค่าไฟพันสองเดือนมกรา', 'ค่าไฟ เดือนมกรา', 1200],
        ['ตัดผมร้อยนึง', 'ตัดผม', 100],
        ['ค่าห้องสามพันครึ่ง', 'ค่าห้อง', 3500],
        ['ดาวน์รถครึ่งแสน', 'ดาวน์รถ', 50000],
        ['รถล้านสอง', 'รถ', 1200000],
        ['เสื้อสามเก้าเก้า', 'เสื้อ', 399],
        ['เสื้อร้อยเก้าเก้า', 'เสื้อ', 199],
        ['รองเท้าพันสองห้าสิบ', 'รองเท้า', 1250],
        ['ค่าเรียนหมื่นสองห้า', 'ค่าเรียน', 12500],
        ['กาแฟหกห้า', 'กาแฟ', 65],
        ['ค่ารถยี่บห้า', 'ค่ารถ', 25],
        ['ข้าวยิบห้า', 'ข้าว', 25],
    ],
    'English number words': [
        ['lunch one hundred and twenty', 'lunch', 120],
        ['taxi one fifty cash', 'taxi', 150],
        ['taxi one oh five', 'taxi', 105],
        ['sofa twelve hundred', 'sofa', 1200],
        ['watch two and a half thousand', 'watch', 2500],
        ['bike one point five k', 'bike', 1500],
        ['a hundred baht parking', 'parking', 100],
    ],
    satang: [
        ['น้ำ 7 บาท 50 สตางค์', 'น้ำ', 7.5],
        ['ขนมสิบสองบาทครึ่ง', 'ขนม', 12.5],
        ['น้ำมันสามสิบห้าจุดห้า', 'น้ำมัน', 35.5],
        ['snack twelve baht fifty satang', 'snack', 12.5],
    ],
    quantities: [
        ['ข้าว 2 จาน 80', 'ข้าว 2 จาน', 80],
        ['ข้าวสองจานแปดสิบ', 'ข้าวสองจาน', 80],
        ['ข้าว 2 จาน จานละ 40', 'ข้าว 2 จาน', 80],
        ['น้ำ 1.5 ลิตร 6 ขวด ขวดละ 14', 'น้ำ 1.5 ลิตร 6 ขวด', 84],
        ['ไข่ 30 ฟอง แผงละ 120', 'ไข่ 30 ฟอง', 120],
        ['ค่าห้องชั้น 3 เดือนละ 4500', 'ค่าห้องชั้น 3', 4500],
        ['หมูห้าร้อยกรัมแปดสิบ', 'หมูห้าร้อยกรัม', 80],
        ['3 beers 90 each', '3 beers', 270],
        ['กาแฟ 65x2', 'กาแฟ', 130],
        ['130 for 2 coffees', '2 coffees', 130],
        ['น้ำ 600 ml 7', 'น้ำ 600 ml', 7],
        ['หมูครึ่งโล 90', 'หมูครึ่งโล', 90],
        ['ชาบูแปดร้อยสองคน', 'ชาบู สองคน', 800],
    ],
    'numbers that belong to the item': [
        ['7-11 89 ทรูมันนี่', '7-11', 89],
        ['ไอโฟน 15 หมื่นห้า', 'ไอโฟน 15', 15000],
        ['iPhone 15 ฿32,900', 'iPhone 15', 32900],
        ['Galaxy S24+ 32900', 'Galaxy S24+', 32900],
        ['Galaxy S24 28900', 'Galaxy S24', 28900],
        ['ค่าเช่า 4500 เดือน 12', 'ค่าเช่า เดือน 12', 4500],
        ['พรม 120x160 890', 'พรม 120x160', 890],
        ['M150 12', 'M150', 12],
        ['รถเมล์สาย 515 25 บาท', 'รถเมล์สาย 515', 25],
        ['calendar 2027 150', 'calendar 2027', 150],
        ['ทอง 1 บาท 42000', 'ทอง 1 บาท', 42000],
        ['เติมเงิน 0812345678 100', 'เติมเงิน 0812345678', 100],
        ['น้ำมัน 95 500', 'น้ำมัน 95', 500],
        ['ค่าไฟ 950 ธันวาคม 2569', 'ค่าไฟ ธันวาคม 2569', 950],
        ['น้ำ 10 เวลา 12.30', 'น้ำ เวลา 12.30', 10],
        ['grab 189 k plus', 'grab', 189],
    ],
    'words that contain a number word': [
        ['หมูสามชั้นร้อยยี่สิบ', 'หมูสามชั้น', 120],
        ['ไปห้างห้าร้อย', 'ไปห้าง', 500],
        ['เก้าอี้เก้าร้อยเก้าสิบ', 'เก้าอี้', 990],
        ['สร้อยคอสองพันห้า', 'สร้อยคอ', 2500],
        ['ค่าแก๊สร้อยแปดสิบ', 'ค่าแก๊ส', 180],
        ['เสื้อมือสองสามร้อย', 'เสื้อมือสอง', 300],
        ['บีทีเอสร้อยยี่สิบ', 'บีทีเอส', 120],
        ['ถุงมือสองร้อย', 'ถุงมือ', 200],
        ['ให้สามีสามพัน', 'ให้สามี', 3000],
        ['กาแฟพันธุ์ไทย 55', 'กาแฟพันธุ์ไทย', 55],
        ['tennis lesson 800', 'tennis lesson', 800],
    ],
    'other amounts, which the item omits': [
        ['กาแฟ 65 ขนม 30', 'กาแฟ ขนม', 65],
        ['hotel room 1200 taxi 200', 'hotel room taxi', 1200],
        ['น้ำ 10 รองเท้า 1500', 'น้ำ รองเท้า', 1500],
        ['ข้าวห้าสิบน้ำสิบห้า', 'ข้าว น้ำ', 50],
        ['ข้าว 50 น้ำ 10 รวม 60', 'ข้าว น้ำ', 60],
        ['ข้าว 50 บาท เหลือ 200', 'ข้าว เหลือ', 50],
    ],
    'filler words': [
        ['ซื้อเสื้อมา 300', 'เสื้อ', 300],
        ['ช่วยบันทึกค่าข้าวเย็น 120 ให้หน่อย', 'ค่าข้าวเย็น', 120],
        ['I paid 1,200 baht for electricity via KBank', 'electricity', 1200],
        ['spent 250 on lunch with cash', 'lunch', 250],
    ],
};

function spellThaiNumber(value) {
    const digitWords = ['', 'หนึ่ง', 'สอง', 'สาม', 'สี่', 'ห้า', 'หก', 'เจ็ด', 'แปด', 'เก้า'];
    const scaleWords = ['', 'สิบ', 'ร้อย', 'พัน', 'หมื่น', 'แสน', 'ล้าน'];
    return [...String(value)]
        .map((digit, index, digits) => digitWords[digit] && digitWords[digit] + scaleWords[digits.length - 1 - index])
        .join('')
        .replace('หนึ่งสิบ', 'สิบ')
        .replace('สองสิบ', 'ยี่สิบ')
        .replace('สิบหนึ่ง', 'สิบเอ็ด');
}

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_, cases) => {
    test.each(cases)('%s', (text, item, baht) => {
        expect(parsePhrase(text)).toMatchObject({ item, amountSatang: toSatang(baht) });
    });
});

test('any price spelled out in Thai is read back', () => {
    // A lone digit after พัน or a larger scale is a short form.
    const price = fc.oneof(
        fc.integer({ min: 1, max: 999 }),
        fc.integer({ min: 1000, max: 9_999_999 }).filter((baht) => baht % 1000 >= 10),
    );

    fc.assert(
        fc.property(price, (baht) => parsePhrase(`ค่าของ${spellThaiNumber(baht)}บาท`).amountSatang === toSatang(baht)),
        { numRuns: 500 },
    );
});

describe('phrases without a usable amount', () => {
    test.each([
        ['ข้าว 2 จาน', 'add.errors.noAmount'],
        ['iPhone 15', 'add.errors.noAmount'],
        ['สามชั้นทอด', 'add.errors.noAmount'],
        ['coffee 5 dollars', 'add.errors.foreignCurrency'],
        ['coffee 65,50', 'errors.amountComma'],
        ['rent 1.200', 'errors.amountDecimals'],
        ['coffee 0', 'errors.amountNotPositive'],
        ['บ้านสิบสองล้าน', 'errors.amountTooLarge'],
    ])('%s', (text, amountErrorCode) => {
        expect(parsePhrase(text)).toMatchObject({ amountSatang: null, amountErrorCode });
    });

    test('a phrase above the length limit is refused', () => {
        expect(() => parsePhrase('1'.repeat(MAX_PHRASE_LENGTH + 1))).toThrow('exceeds');
    });
});

test.each(['กาแฟ 65 ขนม 30', 'ข้าว 50 บาท น้ำ 7', 'rent 12 500', 'กาแฟ 2 130', 'ค่ารถสองสามร้อย', 'หมู 3 ขีด โลละ 180'])(
    '"%s" is flagged as ambiguous',
    (text) => {
        expect(parsePhrase(text).isAmountAmbiguous).toBe(true);
    },
);

test.each(['ข้าว 50 น้ำ 10 รวม 60', 'น้ำมัน E20 800', 'รองเท้าเบอร์ 42 990', '20 eggs 95'])(
    '"%s" is not flagged as ambiguous',
    (text) => {
        expect(parsePhrase(text).isAmountAmbiguous).toBe(false);
    },
);

describe('instalments', () => {
    test.each([
        ['phone 12000 card 10 instalments', 12_000, 10],
        ['laptop 18k ten instalments', 18_000, 10],
        ['ไอโฟน 15 หมื่นห้าสิบงวด', 15_000, 10],
        ['laptop twenty thousand ten installments', 20_000, 10],
        ['ตู้เย็นหมื่นสองสิบงวด', 12_000, 10],
        ['หูฟังหกพันสามงวด', 6000, 3],
        ['โน้ตบุ๊กสามหมื่นสิบสองงวด', 30_000, 12],
        ['ไอแพด 22900 ผ่อน 0% 10 เดือน', 22_900, 10],
        ['แอร์สามหมื่นสิบห้างวด', 30_000, 15],
        ['รถห้าแสนหกสิบงวด', 500_000, 60],
        ['ทีวี 15000 10 เดือน', 15_000, 10],
        ['มือถือ 12000/10 งวด', 12_000, 10],
        ['โซฟา 24000 ผ่อน 2 ปี', 24_000, 24],
        ['ค่าเน็ต 3 เดือน 1800', 1800, null],
        ['ค่างวดรถ 8500 งวดที่ 3', 8500, null],
    ])('%s', (text, baht, instalments) => {
        expect(parsePhrase(text)).toMatchObject({ amountSatang: toSatang(baht), instalments });
    });
});

describe('pockets', () => {
    test.each([
        ['coffee 65 e-wallet', 'ewallet', null],
        ['กาแฟหกสิบห้าเงินสด', 'cash', null],
        ['กาแฟ 65 ทรูวอลเล็ต', 'ewallet', 'truemoney'],
        ['กาแฟ 65 จ่ายด้วยบัตรกสิกร', 'card', '004'],
        ['coffee 65 (card)', 'card', null],
        ['lunch 120 from SCB', 'bank', '014'],
        ['groceries 845 debit card', 'bank', null],
        ['หูฟัง 2400 spaylater 3 งวด', 'paylater', null],
        ['บัตรคอนเสิร์ต 2500', null, null],
        ['กระเป๋าตังค์ 590', null, null],
        ['coffee card 65', 'card', null],
        ['ค่าห้อง โอน 4500', 'bank', null],
        ['ข้าว 50 บัตรเครดิตของกสิกร', 'card', '004'],
        ['BTS 47 rabbit card', 'ewallet', null],
        ['gift card 500', null, null],
        ['สลากออมสิน 1000', null, null],
        ['จ่ายบัตรเครดิต 5000', null, null],
        ['power bank 590', null, null],
        ['sim card 199 cash', 'cash', null],
    ])('%s', (text, pocketKind, bankCode) => {
        expect(parsePhrase(text)).toMatchObject({ pocketKind, bankCode });
    });

    const pockets = [
        { id: 'shop', name: 'ร้าน', kind: 'bank', bankCode: '004', isBusiness: true },
        { id: 'main', name: 'KBank 6789', kind: 'bank', bankCode: '004' },
        { id: 'food', name: 'อาหาร', kind: 'bank', bankCode: '014' },
        { id: 'uob', name: 'Travel (UOB)', kind: 'card', bankCode: null },
        { id: 'ktc', name: 'KTC Visa', kind: 'card', bankCode: null },
    ];

    test.each([
        ['ข้าว 50 กระเป๋าอาหาร', 'food'],
        ['ข้าว 50 กสิกร', 'main'],
        ['ข้าว 50 kbank 6789', 'main'],
        ['ข้าว 50 บัตรเคทีซี', 'ktc'],
        ['ข้าว 50 บัตรยูโอบี', 'uob'],
        ['อาหารแมว 50', null],
        ['ข้าว 50 ร้านป้าน้อย', null],
        ['ข้าว 50 บัตรกสิกร', null],
    ])('"%s" is 50 from the pocket %s', (text, pocketId) => {
        expect(parsePhrase(text, { pockets })).toMatchObject({ amountSatang: 5000, pocketId });
    });
});

test.each([
    ['เงินเดือนออก 30000', 'in'],
    ['แม่ให้ 1000', 'in'],
    ['salary 45k', 'in'],
    ['ค่าจ้างเข้า 5000', 'in'],
    ['บีคืนเงิน 300', 'in'],
    ['client paid 12,000', 'in'],
    ['ได้เสื้อมา 300', 'out'],
    ['รับยา 200', 'out'],
    ['เติมเงินเข้าเกม 100', 'out'],
    ['got 2 coffees 130', 'out'],
    ['maid salary 9000', 'out'],
    ['ให้แม่ 1000', 'out'],
    ['จ่ายเงินเดือนแม่บ้าน 9000', 'out'],
    ['income tax 3200', 'out'],
])('the direction of "%s" is %s', (text, direction) => {
    expect(parsePhrase(text).direction).toBe(direction);
});

test('"yesterday" is a date and not part of the item', () => {
    expect(parsePhrase('เมื่อวานหมูกระทะ 299')).toMatchObject({ item: 'หมูกระทะ', daysAgo: 1 });
});

test('any text gives a valid amount or the reason for none', () => {
    const words =
        'สอง ห้า ยี่ สิบ ร้อย ล้าน ครึ่ง จุด นึง บาท สตางค์ งวด ผ่อน จาน ละ บัตร one ninety hundred and point k x + 0 12 1.5 , ¦';
    const fragment = fc.oneof(
        { arbitrary: fc.constantFrom(...words.split(' ')), weight: 5 },
        fc.string({ unit: 'binary', maxLength: 3 }),
    );

    fc.assert(
        fc.property(
            fc.array(fragment, { maxLength: 20, size: 'max' }),
            fc.constantFrom('', ' '),
            (fragments, separator) => {
                const { amountSatang, amountErrorCode } = parsePhrase(fragments.join(separator));

                return amountSatang === null ? Boolean(amountErrorCode) : isValidAmount(amountSatang);
            },
        ),
        { numRuns: 2000 },
    );
});

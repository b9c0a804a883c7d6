import { suggestCategory } from '../../rules/categories';

test.each([
    ['ร้านข้าวแกงแม่สมพร', 'food'],
    ['GrabFood', 'food'],
    ['Grab', 'transport'],
    ['การไฟฟ้านครหลวง', 'bills'],
    ['มูลนิธิโรงพยาบาลเด็ก', 'giving'],
    ['สหกรณ์จังหวัดน่าน', 'other'],
    ['บมจ. ซีพี ออลล์', 'food'],
    ['แกร็บฟู้ด', 'food'],
    ['ค่าน้ำแข็ง', 'food'],
    ['PTTST.D BANGNA', 'transport'],
    ['ค่าเช่ารถ', 'transport'],
    ['แอดวานซ์ ไวร์เลส เน็ทเวอร์ค', 'bills'],
    ['ค่าไฟคอนโด', 'bills'],
    ['กองทุนเงินให้กู้ยืมเพื่อการศึกษา', 'education'],
    ['น.ส. ข้าวฟ่าง สุขใจ', 'other'],
    ['Trent Bushell', 'other'],
])('the recipient %s suggests %s', (counterparty, expectedCategoryId) => {
    expect(suggestCategory({ direction: 'out', counterparty })).toBe(expectedCategoryId);
});

test("the payer's note outranks the recipient's name", () => {
    expect(suggestCategory({ direction: 'out', counterparty: 'ShopeePay', note: 'ค่าเช่าห้อง' })).toBe('housing');
});

test('a bill slip without a keyword suggests bills', () => {
    expect(suggestCategory({ direction: 'out', counterparty: 'ABC' }, 'bill')).toBe('bills');
});

test('a refund takes the category of its merchant, not income', () => {
    expect(suggestCategory({ direction: 'in', purpose: 'refund', counterparty: 'Lazada' })).toBe('shopping');
});

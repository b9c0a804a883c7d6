import { createDateFormatters } from '../../utils/formatDate';
import { formatMoney } from '../../utils/formatMoney';

test.each([
    [0, {}, '฿0.00'],
    [5, {}, '฿0.05'],
    [123456789, {}, '฿1,234,567.89'],
    [-600000, {}, '−฿6,000.00'],
    [29000, { showPlusSign: true }, '+฿290.00'],
    [-600000, { isHidden: true }, '•••'],
])('formatMoney(%i, %j) is %s', (satang, options, expectedText) => {
    expect(formatMoney(satang, options)).toBe(expectedText);
});

test.each([
    ['en', '1 Jan 2027 00:30'],
    ['th', '1 ม.ค. 2570 00:30'],
])('formatDateTime in %s uses Bangkok time and that language’s era', (language, expectedText) => {
    expect(createDateFormatters(language).formatDateTime(Date.parse('2026-12-31T17:30Z'))).toBe(expectedText);
});

import {
    addMonths,
    countDaysBetween,
    fromBangkokParts,
    getDateInMonth,
    getDayStart,
    toBangkokDate,
} from '../../rules/dates';

test('a Bangkok day starts at 17:00 UTC on the previous day', () => {
    expect(getDayStart('2027-02-26')).toBe(Date.parse('2027-02-25T17:00Z'));
});

test.each([
    ['2027-02-25T16:59:59Z', '2027-02-25'],
    ['2027-02-25T17:00:00Z', '2027-02-26'],
])('%s falls on the Bangkok date %s', (isoString, expectedDate) => {
    expect(toBangkokDate(Date.parse(isoString))).toBe(expectedDate);
});

test.each([
    { year: 2027, month: 2, day: 29 },
    { year: 2027, month: 13, day: 1 },
    { year: 2027, month: 1, day: 1, hour: 24 },
    { year: NaN, month: 1, day: 1 },
])('fromBangkokParts returns null for %j', (parts) => {
    expect(fromBangkokParts(parts)).toBeNull();
});

test.each([
    ['2027-02', '2027-02-28'],
    ['2028-02', '2028-02-29'],
])('day 31 of %s clamps to %s', (month, expectedDate) => {
    expect(getDateInMonth(month, 31)).toBe(expectedDate);
});

test('addMonths crosses a year boundary', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('countDaysBetween ignores daylight saving changes in the device time zone', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

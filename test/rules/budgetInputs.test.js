import fc from 'fast-check';
import { AppError } from '../../rules/AppError';
import { parseDueDay, parsePaidCount, parseTotalCount } from '../../rules/commitments';
import { parseDisplayName } from '../../rules/displayName';
import { parseAccountSuffix, parsePocketBalance } from '../../rules/pockets';
import { removeNumbers } from '../../rules/reminders';

const createErrorMatcher = (code) => expect.objectContaining({ code });

test.each([25, '25', ' ๒๕ ', '25th', 'วันที่ 25', 'ทุกวันที่ 25 ของเดือน', '025'])('the due day %j is 25', (value) => {
    expect(parseDueDay(value)).toBe(25);
});

test.each(['0', '32', '-1', '1.5', '1 5', 'soon', ''])('the due day %j is refused', (value) => {
    expect(() => parseDueDay(value)).toThrow(createErrorMatcher('budget.errors.integerRange'));
});

test('an instalment count may carry its Thai unit', () => {
    expect(parseTotalCount('๑๐ งวด')).toBe(10);
});

test.each([
    ['123', '123'],
    ['๑๒๓', '123'],
    ['xxx-x-x0123-x', '0123'],
    ['123-4-xxx859', '859'],
    ['••1234', '1234'],
    ['123-4-56789-0', '7890'],
    [' ', null],
])('the account suffix of %j is %j', (text, expectedSuffix) => {
    expect(parseAccountSuffix(text)).toBe(expectedSuffix);
});

test.each(['12', 'abc', '12a3'])('the account suffix %j is refused', (text) => {
    expect(() => parseAccountSuffix(text)).toThrow(createErrorMatcher('pockets.errors.suffix'));
});

test.each([
    ['6,000', 'card', -600_000],
    ['0', 'paylater', 0],
    ['-20', 'bank', -2000],
])('%s typed for a %s pocket is a balance of %i satang', (text, pocketKind, expectedSatang) => {
    expect(parsePocketBalance(text, pocketKind)).toBe(expectedSatang);
});

test('a negative amount owed is refused, not read as a credit', () => {
    expect(() => parsePocketBalance('-6000', 'card')).toThrow(createErrorMatcher('pockets.errors.owedNegative'));
});

test('a name past the length limit is refused', () => {
    expect(() => parseDisplayName('x'.repeat(61))).toThrow(createErrorMatcher('errors.textTooLong'));
});

test.each([
    ['Rent 8,000', 'Rent'],
    ['Rent 8k', 'Rent'],
    ['ค่าเช่า๘๐๐๐บาท', 'ค่าเช่า'],
    ['Gym ฿1,200.50', 'Gym'],
    ['3BB', '3BB'],
])('a reminder calls %j %j', (name, expectedName) => {
    expect(removeNumbers(name)).toBe(expectedName);
});

test.each([parseDueDay, parseTotalCount, parsePaidCount, parseAccountSuffix, parseDisplayName, removeNumbers])(
    '%p throws nothing but AppError for any text',
    (parseText) => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), (text) => {
                try {
                    parseText(text);
                    return true;
                } catch (error) {
                    return error instanceof AppError;
                }
            }),
        );
    },
);

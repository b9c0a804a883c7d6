import fc from 'fast-check';
import { MAX_AMOUNT_SATANG, parseAmount, parseBalance, toDecimalString } from '../../rules/money';

describe('parseAmount', () => {
    test.each([
        ['1,200', 120000],
        ['๖๕', 6500],
        ['฿65', 6500],
        [' 1 200.5 บาท ', 120050],
        ['65.-', 6500],
        ['1,200.- บาท', 120000],
        ['65 bath', 6500],
        ['Bt.65', 6500],
        ['THB 19.99', 1999],
        ['.50', 50],
        ['10,000,000', MAX_AMOUNT_SATANG],
    ])('parses %j as %i satang', (text, expectedSatang) => {
        expect(parseAmount(text)).toBe(expectedSatang);
    });

    test.each([
        ['', 'errors.amountMissing'],
        ['0', 'errors.amountNotPositive'],
        ['-5', 'errors.amountNotPositive'],
        ['10,000,000.01', 'errors.amountTooLarge'],
        ['12,50', 'errors.amountComma'],
        ['1.200', 'errors.amountDecimals'],
        ['1e3', 'errors.amountNotNumber'],
    ])('rejects %j with %s', (text, expectedCode) => {
        expect(() => parseAmount(text)).toThrow(expect.objectContaining({ code: expectedCode }));
    });

    test('inverts toDecimalString for every valid amount', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_SATANG }), (amountSatang) => {
                expect(parseAmount(toDecimalString(amountSatang))).toBe(amountSatang);
            }),
        );
    });
});

describe('parseBalance', () => {
    test.each([
        ['0', 0],
        ['-6,000', -600000],
        ['–500', -50000],
        ['−฿6,000', -600000],
    ])('parses %j as %i satang', (text, expectedSatang) => {
        expect(parseBalance(text)).toBe(expectedSatang);
    });
});

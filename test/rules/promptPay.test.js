import fc from 'fast-check';
import { decodeFields, hasValidCrc } from '../../rules/emv';
import { getResultOrNull } from '../../rules/getResultOrNull';
import { MAX_AMOUNT_SATANG, parseAmount } from '../../rules/money';
import { buildPromptPayPayload, formatPromptPayId, parsePromptPayId } from '../../rules/promptPay';

function getValuesByTag(payload) {
    return Object.fromEntries(decodeFields(payload).map(({ tag, value }) => [tag, value]));
}

describe('parsePromptPayId', () => {
    test.each(['0957654321', '095-765-4321', ' 095 765 4321 ', '๐๙๕๗๖๕๔๓๒๑', '+66 95 765 4321', '+66 (0)95 765 4321'])(
        'reads the mobile number %s',
        (text) => {
            expect(parsePromptPayId(text)).toBe('0957654321');
        },
    );

    test('ignores the direction marks around a number copied from Contacts', () => {
        expect(parsePromptPayId('\u202d095-765-4321\u202c')).toBe('0957654321');
    });

    test('reads a national ID with a valid check digit', () => {
        expect(parsePromptPayId('1-2345-67890-12-1')).toBe('1234567890121');
    });

    test.each([
        ['095765432', 'format'],
        ['09576S4321', 'format'],
        ['0212345678', 'notMobile'],
        ['1234567890122', 'checkDigit'],
    ])('rejects %s with the cause %s', (text, cause) => {
        expect(() => parsePromptPayId(text)).toThrow(expect.objectContaining({ code: `promptPay.errors.${cause}` }));
    });

    test('any text is rejected with an AppError or survives formatting and parsing again', () => {
        const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\+?[0-9 -]{9,18}$/));

        fc.assert(
            fc.property(anyText, (text) => {
                const digits = getResultOrNull(() => parsePromptPayId(text));
                return digits === null || parsePromptPayId(formatPromptPayId(digits)) === digits;
            }),
        );
    });
});

describe('buildPromptPayPayload', () => {
    test.each([
        ['0957654321', { '01': '0066957654321' }],
        ['1234567890121', { '02': '1234567890121' }],
        ['140000957654321', { '03': '140000957654321' }],
    ])('puts %s under the tag of its kind', (promptPayId, expectedAccount) => {
        const merchantAccount = getValuesByTag(buildPromptPayPayload(promptPayId, 100))['29'];

        expect(getValuesByTag(merchantAccount)).toEqual({ '00': 'A000000677010111', ...expectedAccount });
    });

    test('is a reusable QR without an amount', () => {
        const valuesByTag = getValuesByTag(buildPromptPayPayload('0957654321', null));

        expect([valuesByTag['01'], valuesByTag['54']]).toEqual(['11', undefined]);
    });

    test('carries any valid amount exactly, under a valid checksum', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_SATANG }), (amountSatang) => {
                const payload = buildPromptPayPayload('0957654321', amountSatang);
                return hasValidCrc(payload, '63') && parseAmount(getValuesByTag(payload)['54']) === amountSatang;
            }),
        );
    });
});

import { AppError } from './AppError';
import { appendCrcField, encodeField } from './emv';
import { assertValidAmount, toDecimalString } from './money';
import { normalizeDashes, normalizeText } from './text';

const PROMPTPAY_APPLICATION_ID = 'A000000677010111';
const BAHT_CURRENCY_CODE = '764';
const KIND_BY_DIGIT_COUNT = { 10: 'phone', 13: 'nationalId', 15: 'ewallet' };
const TAG_BY_KIND = { phone: '01', nationalId: '02', ewallet: '03' };
const INTERNATIONAL_PHONE_PATTERN = /^(?:\+|00)?660?(\d{9})$/;
const MOBILE_PREFIX_PATTERN = /^0[689]/;

function classifyId(text) {
    const digits = normalizeDashes(normalizeText(text))
        .replace(/[ ().-]/g, '')
        .replace(INTERNATIONAL_PHONE_PATTERN, '0$1');
    const kind = KIND_BY_DIGIT_COUNT[digits.length];
    if (!kind || /\D/.test(digits)) {
        throw new AppError('promptPay.errors.format', 'A PromptPay ID must have 10, 13 or 15 digits');
    }
    return { kind, digits };
}

function hasValidCheckDigit(nationalId) {
    const weightedSum = [...nationalId.slice(0, 12)].reduce(
        (sum, digit, index) => sum + Number(digit) * (13 - index),
        0,
    );
    return (11 - (weightedSum % 11)) % 10 === Number(nationalId[12]);
}

/** Returns the digits of a typed mobile number, national or tax ID, or e-wallet ID. Throws an AppError otherwise. */
export function parsePromptPayId(text) {
    const { kind, digits } = classifyId(text);
    if (kind === 'phone' && !MOBILE_PREFIX_PATTERN.test(digits)) {
        throw new AppError('promptPay.errors.notMobile', 'A 10-digit PromptPay ID must start with 06, 08 or 09');
    }
    if (kind === 'nationalId' && !hasValidCheckDigit(digits)) {
        throw new AppError('promptPay.errors.checkDigit', 'The 13-digit PromptPay ID has an invalid check digit');
    }
    return digits;
}

/** Groups the digits as banks print them: "080-123-4567" or "1-2345-67890-12-1". */
export function formatPromptPayId(digits) {
    return digits
        .replace(/^(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3')
        .replace(/^(\d)(\d{4})(\d{5})(\d{2})(\d)$/, '$1-$2-$3-$4-$5');
}

/** The EMVCo payload of a PromptPay QR. With a null `amountSatang`, the payer types the amount. */
export function buildPromptPayPayload(promptPayId, amountSatang) {
    const hasAmount = amountSatang !== null;
    if (hasAmount) assertValidAmount(amountSatang);
    const { kind, digits } = classifyId(promptPayId);
    const account = kind === 'phone' ? `0066${digits.slice(1)}` : digits;
    const fields = [
        encodeField('00', '01'),
        encodeField('01', hasAmount ? '12' : '11'),
        encodeField('29', encodeField('00', PROMPTPAY_APPLICATION_ID) + encodeField(TAG_BY_KIND[kind], account)),
        encodeField('58', 'TH'),
        encodeField('53', BAHT_CURRENCY_CODE),
        hasAmount ? encodeField('54', toDecimalString(amountSatang)) : '',
    ];
    return appendCrcField(fields.join(''), '63');
}

export function canReceivePromptPay(pocket) {
    return pocket.kind === 'bank' || pocket.kind === 'ewallet';
}

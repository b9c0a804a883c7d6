import { AppError } from './AppError';
import { normalizeDashes, normalizeText } from './text';

export const SATANG_PER_BAHT = 100;
export const MAX_AMOUNT_SATANG = 10_000_000 * SATANG_PER_BAHT;
const MAX_BALANCE_SATANG = 1_000_000_000 * SATANG_PER_BAHT;

const CURRENCY_PATTERN = /฿|บาท(?:ถ้วน)?|บ\.?|bahts?|bath|thb|bt\.?|b$|\.-(?=\D*$)/gi;
const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d*))?$/;

function parseSignedSatang(text) {
    const numberText = normalizeDashes(normalizeText(text)).replace(CURRENCY_PATTERN, ' ').trim();
    if (numberText === '') {
        throw new AppError('errors.amountMissing', 'text contains no number');
    }
    const unsignedText = numberText.replace(/^[-+] */, '');
    const match = DECIMAL_PATTERN.exec(unsignedText);
    if (!match || !/\d/.test(unsignedText)) {
        const hasMisplacedComma = unsignedText.includes(',') && /^[\d.,]+$/.test(unsignedText);
        throw new AppError(
            hasMisplacedComma ? 'errors.amountComma' : 'errors.amountNotNumber',
            'text is not a decimal number with three-digit groups',
        );
    }
    const [, integerText, fractionText = ''] = match;
    if (fractionText.length > 2) {
        throw new AppError('errors.amountDecimals', `text has ${fractionText.length} decimal places; the maximum is 2`);
    }
    const satang = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
    return numberText.startsWith('-') && satang > 0 ? -satang : satang;
}

export function isValidAmount(amountSatang) {
    return Number.isInteger(amountSatang) && amountSatang > 0 && amountSatang <= MAX_AMOUNT_SATANG;
}

export function assertValidAmount(amountSatang) {
    if (!isValidAmount(amountSatang)) {
        throw new AppError(
            amountSatang > MAX_AMOUNT_SATANG ? 'errors.amountTooLarge' : 'errors.amountNotPositive',
            `amountSatang must be an integer from 1 to ${MAX_AMOUNT_SATANG}, received ${amountSatang}`,
        );
    }
}

/** Parses a typed payment amount in baht ("1,200", "๖๕", "฿65") into satang. Throws an AppError naming the cause. */
export function parseAmount(text) {
    const amountSatang = parseSignedSatang(text);
    assertValidAmount(amountSatang);
    return amountSatang;
}

/** Like parseAmount, but a balance may be zero, negative or larger than any single payment. */
export function parseBalance(text) {
    const balanceSatang = parseSignedSatang(text);
    if (Math.abs(balanceSatang) > MAX_BALANCE_SATANG) {
        throw new AppError('errors.balanceTooLarge', `balanceSatang must be within ±${MAX_BALANCE_SATANG}`);
    }
    return balanceSatang;
}

/** Machine-readable baht for CSV cells, QR payloads and form defaults: 123450 gives "1234.50". */
export function toDecimalString(satang) {
    if (!Number.isSafeInteger(satang)) {
        throw new TypeError(`satang must be a safe integer, received ${satang}`);
    }
    const digits = String(Math.abs(satang)).padStart(3, '0');
    return `${satang < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumSatang(items, getSatang = (item) => item.amountSatang) {
    return items.reduce((totalSatang, item) => totalSatang + getSatang(item), 0);
}

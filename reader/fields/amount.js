import { findMaxBy } from '../statistics';
import { findValueLines } from './positions';

/** Both allow a sign or symbol in front. OCR can garble the unit into anything, even digits. */
const DECIMAL_MONEY_PATTERN =
    /^\D{0,7}?(\d{1,3}(?:[,. ]{1,2}\d{3})+|\d+)(?: ?\. ?(\d\d)(?![.:/]\d)|[, ](\d\d)(?![\d:])).{0,8}$/;
const WHOLE_MONEY_PATTERN = /^\D{0,7}?(\d{1,3}(?:, ?\d{3})+|\d+)(?: ?[^\d\s.,:]\D{0,5})?$/;
const DECIMALS_PATTERN = /\d\. ?\d\d/;
const CURRENCY_PATTERN = /บาท|thb|baht|^[B$] ?\d/i;
const BAHT_SIGN_AS_DIGIT_PATTERN = /^8[. ](?=\d{1,2}[.,]\d|\d{3},)/;
const MAX_BAHT_DIGIT_COUNT = 8;

/** Parses OCR text such as "1,275.00 บาท" into satang, or returns null. */
export function parsePrintedAmount(text) {
    const digitText = text
        .replace(BAHT_SIGN_AS_DIGIT_PATTERN, '')
        .replace(/[Oo](?=[\dOo.,])|(?<=[\d.][Oo]?)[Oo]/g, '0')
        .replace(/[lI](?=[\d,])/g, '1');
    const match = DECIMAL_MONEY_PATTERN.exec(digitText) ?? WHOLE_MONEY_PATTERN.exec(digitText);
    // A leading zero means that the digits before it were lost.
    if (!match || /^0+[^0]/.test(match[1])) {
        return null;
    }
    const digits = match[1].replace(/\D/g, '');
    return digits.length <= MAX_BAHT_DIGIT_COUNT ? Number(digits + (match[2] ?? match[3] ?? '00')) : null;
}

export function hasDecimals(text) {
    return DECIMALS_PATTERN.test(text);
}

function isMoneyLine({ value }) {
    return hasDecimals(value)
        ? parsePrintedAmount(value) !== null
        : /^\D{0,2}\d[\d,]{1,8}(?![\d:/]).{0,6}$|^\d \S{2,4}$/.test(value);
}

function findMoneyLines(lines, role) {
    return findValueLines(lines, role, isMoneyLine);
}

export function findFeeLine(lines) {
    return findMoneyLines(lines, 'fee')[0];
}

/**
 * Returns `{ line, isTotal, isCertain }` for the amount paid, or undefined. A label decides. Apps that print no label
 * set the amount in the largest type, so the choice is certain only when it stands out, never because of its value.
 */
export function findAmount(lines) {
    const hasRole = (role) => lines.some((line) => line.role === role);
    for (const role of ['paidAmount', 'amount', 'total']) {
        const [line, ...otherLines] = findMoneyLines(lines, role);
        if (line) {
            const isUnique = otherLines.every(
                (other) => parsePrintedAmount(other.value) === parsePrintedAmount(line.value),
            );
            return {
                line,
                isTotal: role === 'total',
                isCertain: isUnique && (role === 'paidAmount' || !hasRole('paidAmount')),
            };
        }
    }
    const excludedLines = [...findMoneyLines(lines, 'fee'), ...findMoneyLines(lines, 'otherMoney')];
    const candidates = lines.filter(
        (line) =>
            line.role === null &&
            (hasDecimals(line.value) || CURRENCY_PATTERN.test(line.value)) &&
            parsePrintedAmount(line.value) > 0 &&
            !excludedLines.includes(line),
    );
    const line = findMaxBy(candidates, (candidate) => candidate.glyphHeight);
    if (!line) {
        return undefined;
    }
    const numberLines = lines.filter((other) => other !== line && /\d\d/.test(other.text));
    const isHeadline = numberLines.every((other) => line.glyphHeight >= other.glyphHeight * 1.2);
    const isOnlyAmount = candidates.length === 1 && CURRENCY_PATTERN.test(line.text) && !hasRole('amount');
    return { line, isTotal: false, isCertain: (isHeadline || isOnlyAmount) && !hasRole('paidAmount') };
}

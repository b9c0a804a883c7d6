import { SATANG_PER_BAHT } from '../money';

/** In "iPhone 15 ฿32,900" the sign belongs to the second number. */
const BAHT_AFTER_PATTERN =
    /^ ?(?:บา[ทด](?:ถ้วน|เอง)?|บ\.|บ(?![ก-๙])|\.-|(?:bahts?|bath|bht|bt|b|bucks)(?![a-z])|(?:฿|thb)(?! ?\d[\d,.k]))/i;
const SATANG_UNIT_PATTERN = /^ ?(?:สตางค์|ตังค์(?!สด)|สต\.?(?![ก-๙])|satangs?\b|(?<quarter>สลึง))/i;
/** The plus in "Galaxy S24+ 32900" ends a name. */
const OPERATOR_PATTERN = /^(?!\+ ) ?(?:(?<plus>\+|บวก)|[x×*]|คูณ) ?$/i;

function readUnitSatang(number, text) {
    const unitMatch = SATANG_UNIT_PATTERN.exec(text.slice(number.endIndex));
    if (!unitMatch) return null;
    return {
        satang: number.value * (unitMatch.groups.quarter ? 25 : 1),
        endIndex: number.endIndex + unitMatch[0].length,
    };
}

/** The satang said after the baht: "…ห้าสิบสตางค์", "…บาทครึ่ง", or a bare coin value as in "65 บาท 50". */
function readSatang(text, bahtEndIndex, nextNumber, hasBahtWord) {
    const halfMatch = hasBahtWord && /^ ?ครึ่ง(?!โล|กิโล)/.exec(text.slice(bahtEndIndex));
    if (halfMatch) return { satang: 50, endIndex: bahtEndIndex + halfMatch[0].length };
    if (!nextNumber || !/^ ?(?:and |กับ ?)?$/i.test(text.slice(bahtEndIndex, nextNumber.startIndex))) return null;

    const isCoinValue = hasBahtWord && !nextNumber.counter && [25, 50, 75].includes(nextNumber.value);
    return readUnitSatang(nextNumber, text) ?? (isCoinValue ? { satang: nextNumber.value, ...nextNumber } : null);
}

function readOperand([number, nextNumber], text) {
    const satangOnly = readUnitSatang(number, text);
    if (satangOnly) return { ...satangOnly, hasCurrency: false };

    const bahtWord = BAHT_AFTER_PATTERN.exec(text.slice(number.endIndex))?.[0] ?? '';
    const endIndex = number.endIndex + bahtWord.length;
    const hasCurrency = bahtWord !== '';
    const fraction = readSatang(text, endIndex, nextNumber, hasCurrency) ?? { satang: 0, endIndex };
    return { ...fraction, satang: Math.round(number.value * SATANG_PER_BAHT) + fraction.satang, hasCurrency };
}

/**
 * Extends the first of `numbers` over its currency, its satang and any arithmetic ("65x2+10").
 * Returns `{ satang, endIndex, hasCurrency }`. `factor` is the product that precedes it.
 */
export function readMoneyExpression(numbers, text, factor = 1) {
    const operand = readOperand(numbers, text);
    const satang = Math.round(operand.satang * factor);
    const laterNumbers = numbers.filter(({ startIndex }) => startIndex >= operand.endIndex);
    const operator = laterNumbers[0] && OPERATOR_PATTERN.exec(text.slice(operand.endIndex, laterNumbers[0].startIndex));
    if (!operator) return { ...operand, satang };
    if (!operator.groups.plus) return readMoneyExpression(laterNumbers, text, satang / SATANG_PER_BAHT);

    const addend = readMoneyExpression(laterNumbers, text);
    return { ...addend, satang: satang + addend.satang };
}

import { AppError } from '../AppError';
import { assertValidAmount, parseAmount, SATANG_PER_BAHT } from '../money';
import { listNumbers } from './numbers';

const BAHT_AFTER_PATTERN = /^ ?(?:บาท(?:ถ้วน)?|บ\.|บ(?![ก-๙])|฿|\.-|(?:bahts?|bath|bht|thb|bt|b|bucks)(?![a-z]))/i;
const BAHT_BEFORE_PATTERN = /(?:฿|\bthb) ?$/i;
const FOREIGN_AFTER_PATTERN =
    /^ ?(?:[$€£¥]|ดอล|เหรียญ|เยน|ยูโร|หยวน|วอน|(?:usd|dollars?|euros?|eur|yen|jpy|won|yuan)\b)/i;
const FOREIGN_BEFORE_PATTERN = /(?:[$€£¥]|\b(?:usd|eur|jpy)) ?$/i;
const SATANG_UNIT_PATTERN = /^ ?(?:สตางค์|ตังค์|สต\.?(?![ก-๙])|satangs?\b|(?<quarter>สลึง))/i;
const PRICE_LABEL_PATTERN =
    /(?:(?:ราคา|(?<![ก-๙])รวม|ทั้งหมด|เป็นเงิน|จ่าย(?:ไป)?|หมดไป|เหลือ|ยอด|=|\b(?:total|costs?|price|paid|spent|was)) ?)+$/i;
/** Words after which a number is a model, size, route or address. */
const IDENTIFIER_LABEL_PATTERN =
    /(?:เบอร์|ไซ[สซ]์|รุ่น|สาย|ชั้น|ซอย|ที่|ปี|ลงท้าย|\b(?:size|no\.?|number|model|route|bus|floor|soi|ending)|#) ?$/i;
const PRODUCT_LINE_PATTERN =
    /(?:ไอโฟน|ไอแพด|โซฮอล์?|วันที่|งวดที่|\b(?:iphone|ipad|galaxy|pixel|ps|gen|series|gasohol|windows)) ?$/i;
const RATE_BEFORE_PATTERN = /(?:(?:เดือน|งวด)?(?<!ส)ละ|@|(?<=¦ )of) ?$/i;
const RATE_AFTER_PATTERN =
    /^ ?(?:each|apiece|(?:per |a |\/ ?)(?:month|install?ment)|per [a-z]+|monthly|(?:ต่อ|\/)(?:เดือน|งวด))/i;
const SMALL_COUNTER_PATTERN = /^(?:เดือน|ปี|งวด|ห้อง|ที่|รอบ|month|year)$/i;
const MULTIPLICATION_SIGN_PATTERN = /^ ?[x×*] ?$/i;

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

/** Extends `number` over its currency, satang or multiplier. Returns `{ satang, endIndex, hasCurrency }`. */
function readMoney(number, nextNumber, text) {
    const satangOnly = readUnitSatang(number, text);
    if (satangOnly) return { ...satangOnly, hasCurrency: false };

    const wholeSatang = Math.round(number.value * SATANG_PER_BAHT);
    const bahtWord = BAHT_AFTER_PATTERN.exec(text.slice(number.endIndex))?.[0] ?? '';
    const endIndex = number.endIndex + bahtWord.length;
    // Gold is weighed in baht.
    const isGoldWeight = /ทอง(?:คำ)?(?:แท่ง)? ?$/.test(text.slice(0, number.startIndex)) && number.value <= 10;
    const hasCurrency = bahtWord !== '' && !isGoldWeight;
    if (nextNumber && MULTIPLICATION_SIGN_PATTERN.test(text.slice(endIndex, nextNumber.startIndex))) {
        const factor = readMoney(nextNumber, null, text);
        return { ...factor, satang: Math.round(wholeSatang * nextNumber.value) };
    }
    const fraction = readSatang(text, endIndex, nextNumber, hasCurrency);
    return { satang: wholeSatang + (fraction?.satang ?? 0), endIndex: fraction?.endIndex ?? endIndex, hasCurrency };
}

function isNeverPrice(number, precedingText, text) {
    // In "ค่าเช่า 4500 เดือน 12" the counter introduces the next number.
    if (number.value >= 100 && SMALL_COUNTER_PATTERN.test(number.counter?.word ?? '')) return false;
    if (number.counter) return number.value < 20 || !/^[ก-๙]/.test(text.slice(number.counter.endIndex));
    const isDigitWordMidPhrase = number.isSingleWord && number.value < 10 && number.endIndex < text.length;
    return isDigitWordMidPhrase || (number.value < 100 && PRODUCT_LINE_PATTERN.test(precedingText));
}

function describeCandidate(number, nextNumber, text) {
    const money = readMoney(number, nextNumber, text);
    const bahtSign = BAHT_BEFORE_PATTERN.exec(text.slice(0, number.startIndex));
    const precedingText = text.slice(0, bahtSign?.index ?? number.startIndex);
    const followingText = text.slice(money.endIndex);
    const isBareNumber = !bahtSign && money.endIndex === number.endIndex;
    if (isBareNumber && isNeverPrice(number, precedingText, text)) return null;

    const priceLabel = PRICE_LABEL_PATTERN.exec(precedingText);
    const rateLabel = RATE_BEFORE_PATTERN.exec(precedingText);
    const rateSuffix = RATE_AFTER_PATTERN.exec(followingText)?.[0] ?? '';
    const isForeign = FOREIGN_BEFORE_PATTERN.test(precedingText) || FOREIGN_AFTER_PATTERN.test(followingText);
    const isBeforePrice =
        nextNumber?.startIndex === money.endIndex + 1 && nextNumber.value >= 10 && !nextNumber.counter;
    const evidence = [
        { weight: 4, isPresent: money.hasCurrency || Boolean(bahtSign) || isForeign },
        { weight: 5, isPresent: Boolean(priceLabel) },
        { weight: -5, isPresent: /(?:ลด|ทอน|discount|change) ?$/i.test(precedingText) },
        { weight: -2, isPresent: /[a-z]$/i.test(precedingText) || /^[a-z]/i.test(followingText) },
        { weight: -1, isPresent: IDENTIFIER_LABEL_PATTERN.test(precedingText) },
        { weight: -2, isPresent: isBeforePrice },
        { weight: -1, isPresent: number.value < 10 || number.isSingleWord },
    ];
    return {
        satang: money.satang,
        numeralText: number.isNumeral ? text.slice(number.startIndex, number.endIndex) : null,
        isRate: Boolean(rateLabel || rateSuffix),
        isForeign,
        // "12 500" is 12,500, or model 12 at 500.
        couldBeThousands: /^\d\d \d{3}(?![\d,])/.test(text.slice(number.startIndex)),
        score: evidence.reduce((score, { weight, isPresent }) => score + (isPresent ? weight : 0), 0),
        startIndex: (rateLabel ?? priceLabel)?.index ?? precedingText.length,
        endIndex: money.endIndex + rateSuffix.length,
    };
}

function listCandidates(numbers, text) {
    const candidates = [];
    numbers.forEach((number, index) => {
        const isPartOfPrevious = number.startIndex < (candidates.at(-1)?.endIndex ?? 0);
        const candidate = isPartOfPrevious ? null : describeCandidate(number, numbers[index + 1], text);
        if (candidate) candidates.push(candidate);
    });
    return candidates.sort((first, second) => second.score - first.score || second.satang - first.satang);
}

/** The translation key that says why `satang` cannot be recorded, or null. */
function getErrorCode({ isForeign, numeralText }, satang) {
    if (isForeign) return 'add.errors.foreignCurrency';
    try {
        if (numeralText) parseAmount(numeralText);
        assertValidAmount(satang);
        return null;
    } catch (error) {
        if (error instanceof AppError) return error.code;
        throw error;
    }
}

/**
 * Chooses the price among the numbers in `text`. A rate ("จานละ 40", "65 each") is multiplied by the quantity, except
 * in a phrase with instalments, where it is the amount of one instalment.
 */
export function findAmount(text, { hasInstalments }) {
    const numbers = listNumbers(text);
    const [price, ...otherCandidates] = listCandidates(numbers, text);
    if (!price) return { satang: null, errorCode: 'add.errors.noAmount', span: null };

    const otherNumbers = numbers.filter(
        ({ startIndex }) => startIndex < price.startIndex || startIndex >= price.endIndex,
    );
    const quantity = otherNumbers.find((number) => number.counter) ?? otherNumbers.find((number) => number.value < 20);
    const isUnitPrice = price.isRate && !hasInstalments && quantity !== undefined;
    const satang = isUnitPrice ? Math.round(price.satang * quantity.value) : price.satang;
    const errorCode = getErrorCode(price, satang);
    // The classifier is repeated before ละ, as in "2 จาน จานละ 40".
    const rateUnit = isUnitPrice ? (quantity.counter?.word ?? '') : '';
    const isUnitRepeated = text.slice(quantity?.counter?.endIndex, price.startIndex).endsWith(rateUnit);
    return {
        satang: errorCode ? null : satang,
        errorCode,
        span: { startIndex: price.startIndex - (isUnitRepeated ? rateUnit.length : 0), endIndex: price.endIndex },
        isPerInstalment: price.isRate && hasInstalments,
        isAmbiguous:
            !isUnitPrice && otherCandidates.some((other) => other.couldBeThousands || other.score === price.score),
    };
}

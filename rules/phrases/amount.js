import { AppError } from '../AppError';
import { assertValidAmount, parseAmount } from '../money';
import { couldBeThousands, isCountOrModel, isDirectlyBeforePrice, isIdentifier, isNeverPrice } from './itemNumbers';
import { readMoneyExpression } from './moneyExpression';
import { COUNTER_SOURCE, listNumbers } from './numbers';
import { blankSpans } from './spans';
import { multiplyUnitPrice } from './unitPrice';

const BAHT_BEFORE_PATTERN = /(?:฿|\bthb) ?$/i;
const FOREIGN_AFTER_PATTERN =
    /^ ?(?:[$€£¥]|ดอล|เหรียญ|เยน|ยูโร|หยวน|วอน|(?:usd|dollars?|euros?|eur|yen|jpy|won|yuan)\b)/i;
const FOREIGN_BEFORE_PATTERN = /(?:[$€£¥]|\b(?:usd|eur|jpy)) ?$/i;
const PRICE_LABEL_PATTERN =
    /(?:(?:ราคา|(?<![ก-๙])รวม|(?<=บาท)รวม|ทั้งหมด|เป็น(?:เงิน)?|(?<!ใช้|ราย)จ่าย(?:ไป)?|หมดไป|(?<=(?:ลด|ต่อ).*)เหลือ|(?<!ห)ยอด|=|\b(?:total|costs?(?: me)?|price|paid|spent|was)) ?)+$/i;
const TOTAL_LABEL_PATTERN = /รวม|ทั้งหมด|=|total/i;
const SIDE_AMOUNT_LABEL_PATTERN = /(?:ลด|ทอน|เหลือ|ดาวน์|แบง[กค]์|discount|change) ?$/i;
const RATE_BEFORE_PATTERN = new RegExp(`(?:(?<unit>${COUNTER_SOURCE})? ?(?<!ส)ละ|@|(?<=¦ )of) ?$`, 'i');
const RATE_AFTER_PATTERN =
    /^ ?(?:each|apiece|(?:per |a (?=month|night|day)|\/ ?|ต่อ|(?=monthly))(?<unit>เดือน|งวด|คน|คืน|(?<=per )[a-z]+|month|night|day|install?ment)(?:ly)?)/i;

/** Reads "12 500" as one number. Only round hundreds are joined, since "กาแฟ 2 130" is more often two for 130. */
function joinSpacedThousands(numbers, text) {
    const headIndex = numbers.findIndex((number, index) => {
        const tail = numbers[index + 1];
        return couldBeThousands(number, text) && isDirectlyBeforePrice(number, tail, text) && tail.value % 100 === 0;
    });
    if (headIndex === -1) return numbers;

    const [head, tail, ...laterNumbers] = numbers.slice(headIndex);
    const joined = { ...tail, value: head.value * 1000 + tail.value, startIndex: head.startIndex };
    return [...numbers.slice(0, headIndex), joined, ...laterNumbers];
}

/** Describes the first of `numbers` as a possible price, or returns null. */
function describeCandidate(numbers, text, previousCandidates) {
    const [number, nextNumber] = numbers;
    const money = readMoneyExpression(numbers, text);
    const bahtSign = BAHT_BEFORE_PATTERN.exec(blankSpans(text, previousCandidates).slice(0, number.startIndex));
    const precedingText = text.slice(0, bahtSign?.index ?? number.startIndex);
    const followingText = text.slice(money.endIndex);
    const priceLabel = PRICE_LABEL_PATTERN.exec(precedingText);
    const rateLabel = RATE_BEFORE_PATTERN.exec(precedingText);
    const rateSuffix = RATE_AFTER_PATTERN.exec(followingText);
    const rate = rateLabel ?? rateSuffix;
    const isBareNumber = !bahtSign && !rate && money.endIndex === number.endIndex;
    if (isBareNumber && isNeverPrice(number, nextNumber, text)) return null;

    const isForeign = FOREIGN_BEFORE_PATTERN.test(precedingText) || FOREIGN_AFTER_PATTERN.test(followingText);
    // Gold is weighed in baht.
    const isGoldWeight = /ทอง(?:คำ)?(?:แท่ง)? ?$/.test(precedingText) && number.value <= 10;
    const hasCurrency = (money.hasCurrency && !isGoldWeight) || Boolean(bahtSign) || isForeign;
    const isItemNumber =
        isGoldWeight ||
        (!hasCurrency && !rate && isIdentifier(number, text)) ||
        (isBareNumber && isCountOrModel(number, nextNumber, text));
    const evidence = [
        { weight: 4, isPresent: hasCurrency },
        { weight: 5, isPresent: Boolean(priceLabel) && !/ทอน|change/i.test(followingText) },
        { weight: -5, isPresent: !priceLabel && SIDE_AMOUNT_LABEL_PATTERN.test(precedingText) },
        { weight: -6, isPresent: isItemNumber },
        { weight: -2, isPresent: isBareNumber && isDirectlyBeforePrice(number, nextNumber, text) },
        { weight: -1, isPresent: number.value < 10 || number.isSingleWord },
    ];
    return {
        satang: money.satang,
        numeralText: number.isNumeral ? text.slice(number.startIndex, number.endIndex) : null,
        rateUnit: rate ? (rate.groups.unit ?? '') : null,
        isTotal: TOTAL_LABEL_PATTERN.test(priceLabel?.[0] ?? ''),
        couldBeThousands: couldBeThousands(number, text),
        isForeign,
        isItemNumber,
        score: evidence.reduce((score, { weight, isPresent }) => score + (isPresent ? weight : 0), 0),
        figureSpan: { startIndex: precedingText.length, endIndex: money.endIndex },
        startIndex: (rateLabel ?? priceLabel)?.index ?? precedingText.length,
        endIndex: money.endIndex + (rateSuffix?.[0].length ?? 0),
    };
}

function listCandidates(numbers, text) {
    const candidates = [];
    numbers.forEach((number, index) => {
        const isPartOfPrevious = number.startIndex < (candidates.at(-1)?.endIndex ?? 0);
        const candidate = isPartOfPrevious ? null : describeCandidate(numbers.slice(index), text, candidates);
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

function listQuantities(numbers, amounts, text) {
    const isAmount = (number) =>
        amounts.some(({ startIndex, endIndex }) => number.startIndex >= startIndex && number.startIndex < endIndex);
    return numbers.filter((number) => !isAmount(number) && (number.counter || !isIdentifier(number, text)));
}

/**
 * Chooses the price among the numbers in `text`. `spans` covers it and every other amount of money, so that none stays
 * in the item's name. A rate ("จานละ 40", "65 each") is multiplied by the quantity, except in a phrase with instalments,
 * where it is the amount of one instalment.
 */
export function findAmount(text, { hasInstalments }) {
    const numbers = joinSpacedThousands(listNumbers(text), text);
    const candidates = listCandidates(numbers, text);
    const [price, ...otherCandidates] = candidates;
    if (!price) return { satang: null, errorCode: 'add.errors.noAmount', spans: [] };

    const amounts = [price, ...otherCandidates.filter((candidate) => !candidate.isItemNumber)];
    const isRate = price.rateUnit !== null;
    const total =
        isRate && !hasInstalments ? multiplyUnitPrice(price, listQuantities(numbers, amounts, text), text) : price;
    const errorCode = getErrorCode(price, total.satang);
    const hasOtherReading =
        candidates.some((candidate) => candidate.couldBeThousands) ||
        (amounts.length > 1 && !price.isTotal) ||
        (price.isItemNumber && numbers.filter(({ value }) => value >= 10).length > 1);
    return {
        satang: errorCode ? null : total.satang,
        errorCode,
        spans: amounts,
        isPerInstalment: isRate && hasInstalments,
        isAmbiguous: hasOtherReading || Boolean(total.isAmbiguous),
    };
}

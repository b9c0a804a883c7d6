/** Tells the numbers that describe the item (a quantity, model, size, address or date) from amounts of money. */
import { MONTH_NAME_SOURCE } from '../months';
import { joinAsWords } from './spans';

const IDENTIFIER_LABEL_SOURCE = joinAsWords(
    /เบอร์|ไซ[สซ]์|รุ่น|สูตร|ขนาด|เอว|ขอบ|สาย|(?<!ขนม|สาม)ชั้น|(?<!ข้าว)ซอย|(?<!ค่า|เช่า|\d ?)(?:ที่|ห้อง)|(?<!ราย|ต่อ)ปี|เลข|ลงท้าย|มาตรา|(?<![ก-๙.])[มป]\./,
    /สุขุมวิท|ลาดพร้าว|size|no\.?|number|model|route|floor|room|soi|sukhumvit|rama|terminal|spf|[gr]tx|ending(?: in)?|#/,
);
const IDENTIFIER_LABEL_PATTERN = new RegExp(`${IDENTIFIER_LABEL_SOURCE} ?$`, 'i');
const PRODUCT_LINE_PATTERN =
    /(?:ไอโฟน|ไอแพด|โซฮอล์?|วันที่|งวดที่|\b(?:iphone|ipad|galaxy|pixel|ps|gen|series|gasohol|windows)) ?$/i;
const SMALL_COUNTER_PATTERN = /^(?:เดือน|ปี|งวด|ห้อง|ที่|รอบ|month|year)$/i;
const MAX_COUNT = 30;
const MIN_LIKELY_PRICE_BAHT = 5;

/** A number is an identifier when the text `before` it, its own `digits` and the text `after` it fit one entry. */
const IDENTIFIER_RULES = [
    // A label can also end an item, so the round number in "hotel room 1200 taxi 200" is a price.
    { before: IDENTIFIER_LABEL_PATTERN, digits: /^(?![\d,]{2,}0$)/ },
    { before: IDENTIFIER_LABEL_PATTERN, after: /^(?: \d|$)/ },
    { before: PRODUCT_LINE_PATTERN, digits: /^\d\d?$/ },
    { before: /(?<!เงิน|ราย)(?:เดือน|งวด|เทอม|รอบ|เล่ม|ภาค|แพ็?[คก]|pack of) ?$/, digits: /^\d\d?$/ },
    { before: /(?:น้ำมัน|เติม|เบนซิน|gas|fuel|petrol) ?$/i, digits: /^9[15]$/ },
    { before: new RegExp(`(?:${MONTH_NAME_SOURCE}) ?$`, 'i'), digits: /^(?:(?:25)?[67]|20[23])\d$/ },
    { after: new RegExp(`^ ?${joinAsWords(MONTH_NAME_SOURCE)}`, 'i'), digits: /^[123]?\d$/ },
    { after: /^ ?(?:โปร|แม็ก|พลัส|อัลตร้า|(?:pro|max|plus|ultra|mini)\b)/i, digits: /^\d\d?$/ },
    // A code such as E20, FD3021 or 3BB.
    { before: /(?<![a-z])[a-z]{1,2}$/i },
    { after: /^(?!b\b|bt\b|x\d)[a-z]{1,2}(?![a-z])/i },
    { digits: /^\d+k$/i, after: /^ (?:tv|monitor|camera|run|gold)\b/i },
    { digits: /^711$/ },
];

export function isIdentifier({ startIndex, endIndex }, text) {
    const parts = {
        before: text.slice(0, startIndex),
        digits: text.slice(startIndex, endIndex),
        after: text.slice(endIndex),
    };
    return IDENTIFIER_RULES.some((rule) => Object.entries(rule).every(([name, pattern]) => pattern.test(parts[name])));
}

export function isDirectlyBeforePrice(number, nextNumber, text) {
    if (!nextNumber || nextNumber.counter || nextNumber.value < 10) return false;
    return /^[,+]? ?(?:ราคา ?|for |฿ ?)?$/i.test(text.slice(number.endIndex, nextNumber.startIndex));
}

/** "12 500" is 12,500, or 12 of something for 500. */
export function couldBeThousands(number, text) {
    return /^\d\d?,? \d{3}(?![\d,])/.test(text.slice(number.startIndex)) && !isIdentifier(number, text);
}

/** True for a number without a currency that is not the price even when the phrase has no other. */
export function isNeverPrice(number, nextNumber, text) {
    const { value, counter } = number;
    // In "ค่าเช่า 4500 เดือน 12" the counter introduces the next number.
    if (counter && value >= 100 && SMALL_COUNTER_PATTERN.test(counter.word)) return false;
    if (counter) {
        // In "ข้าว 60 มื้อเที่ยง" the counter only begins a longer word.
        const beginsLongerWord = /^(?!ราคา|รวม)[ก-๙]/.test(text.slice(counter.endIndex, nextNumber?.startIndex));
        return value < 20 || !beginsLongerWord;
    }
    const isMidPhrase = number.endIndex < text.length && !isDirectlyBeforePrice(number, nextNumber, text);
    const precedingText = text.slice(0, number.startIndex);
    if (number.isSingleWord && value < 10 && (isMidPhrase || /\bfor $/i.test(precedingText))) return true;
    return value < 100 && PRODUCT_LINE_PATTERN.test(precedingText);
}

/** An English quantity has no classifier: "20 eggs", "130 for 6 iced coffees". */
function isEnglishQuantity({ startIndex, endIndex }, text) {
    const startsItem = /(?:^|\b(?:bought|buy|got|sold|for|on|and) )[¦ ]*$/i.test(text.slice(0, startIndex));
    return startsItem && /^(?: (?!for |on )[a-z]+){1,2}s\b/i.test(text.slice(endIndex));
}

/** True for an unlabelled number without a currency that reads as a count or a model: "กาแฟ 2", "Air Max 90 3500". */
export function isCountOrModel(number, nextNumber, text) {
    const isCount = Number.isInteger(number.value) && number.value <= MAX_COUNT;
    const isRoundPrice = number.value >= 10 && number.value % 5 === 0;
    const isTooSmallForPrice =
        number.value < MIN_LIKELY_PRICE_BAHT || (!isRoundPrice && number.value * 100 <= nextNumber?.value);
    if (isCount && ((number.isNumeral && isTooSmallForPrice) || isEnglishQuantity(number, text))) return true;
    if (couldBeThousands(number, text) || !isDirectlyBeforePrice(number, nextNumber, text)) return false;
    // Of the numbers in words, only "4K" and "18k" are models. สองสามร้อย is "two or three hundred".
    if (!number.isNumeral) return /k/i.test(text[number.endIndex - 1]);
    const looksLikeFirstOfTwoPrices = /[059]$/.test(number.value) && number.value * 10 > nextNumber.value;
    return !looksLikeFirstOfTwoPrices;
}

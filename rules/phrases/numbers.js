import { readEnglishNumber } from './englishNumbers';
import { listTokenRuns } from './numberTokens';
import { joinAsWords } from './spans';
import { readThaiDigits, readThaiNumber } from './thaiNumbers';

/** Classifiers and units. A number before one counts something other than money. */
export const COUNTER_SOURCE = joinAsWords(
    /จาน|ชาม|ถ้วย|แก้ว|ขวด|กระป๋อง|ป๋อง|กล่อง|ถุง|ห่อ|ซอง|แพ็[คก]|แพค|ลัง|โหล|ชิ้น|อัน|ตัว|คู่|ใบ|เล่ม|ลูก(?!อม|ชิ้น|สาว|ชาย|ค้า)|ฟอง|ไม้|แผง|แผ่น|ก้อน/,
    /หลอด|กระปุก|ม้วน|แท่ง|ด้าม|ผืน|เส้น|ดอก|ช่อ|ต้น|หวี|กำ|มัด|เม็ด|ถัง|ถาด|กระสอบ|ชุด|เครื่อง|คัน|คน|ท่าน|ที่นั่ง|ที่(?= ?(?:[\d¦]|$))|มื้อ|อย่าง|รายการ/,
    /(?:คำ|หัว|เข่ง|จุด|หน้า|เรื่อง|วง|เรือน|ตะกร้า|ไร่|หลา|มก|กม|อาทิตย์)(?![ก-๙])|พวง|รีม|แถว|ตลับ|ขัน|หม้อ|เหยือก|ช็อต|สกู๊ป|ฝัก|ซี่|เข็ม|บาน|หลัง(?![ก-๙])|ช่อง|ชั้น|แกลลอน|ฟุต|คิว(?!อาร์)|ปอนด์|ออนซ์|กิ๊ก|แอมป์|ซม/,
    /กิโล(?:กรัม)?|โล(?!ตัส)|กก|ขีด|กรัม|ลิตร|มล|ซีซี|วัตต์|บีทียู|เมตร|นิ้ว|หน่วย|ห้อง|รอบ|เที่ยว|ครั้ง|งวด|คืน|วัน(?!ที่|จันทร์|อังคาร|พุธ|พฤหัส|ศุกร์|เสาร์|อาทิตย์|เกิด)|สัปดาห์|เดือน|ปี|ชั่วโมง|ชม|นาที|โมง|ทุ่ม/,
    /(?:cup|bottle|can|pack|bag|piece|pc|plate|bowl|pair|set|slice|ticket|item|seat|night|day|week|month|mo|year|hour|hr)s?/,
    /(?:minute|min|kilo|kg|gram|lit(?:re|er)|time|payment|install?ment)s?|boxes|classes|(?:session|lesson|roll|sheet|page|shot|scoop|skewer|stick|load|unit|ride|trip)s?|glasses|people|pax|dozen|inch(?:es)?/,
    /g(?![ -]wallet)|mg|ml|cc|l|[ckm]m|gb|tb|oz|btu|mah|w|hz|mbps|am|pm|st|nd|rd|th|x/,
);
const COUNTER_PATTERN = new RegExp(`^[ -]?(${COUNTER_SOURCE})(?!ละ|ใหญ่|เล็ก|เดียว|นึง|นี้|ก่อน)`, 'i');
/** A counter that does not begin a longer word, as เดือน does in เดือนมกรา. */
const FINAL_COUNTER_PATTERN = new RegExp(
    `^ ?(?:งวด(?!ที่|แรก|นี้|ละ)|(?:${COUNTER_SOURCE})(?=$|[^ก-๙]|บัตร|เงินสด|จ่าย|ผ่อน|โอน|ด้วย|ใช้))`,
    'i',
);
const COMMON_TERM_MONTHS = [12, 15, 18, 20, 24, 36, 48];
const VEHICLE_TERM_MONTHS = [...COMMON_TERM_MONTHS, 60, 72, 84];
const MIN_VEHICLE_BAHT = 100_000;

function readWholeNumber(tokens, isBahtNext) {
    const thaiNumber = readThaiNumber(tokens, isBahtNext);
    if (thaiNumber.tokenCount > 0) return thaiNumber;
    const thaiDigits = readThaiDigits(tokens);
    return thaiDigits.tokenCount > 0 ? thaiDigits : readEnglishNumber(tokens);
}

/** Decimals are said digit by digit (จุดเจ็ดห้า) or as one number (จุดห้าสิบ). */
function readDecimals(tokens) {
    const first = readWholeNumber(tokens.filter((token) => !(token.isEnglish && token.type === 'scale')));
    if (first.value >= 10) return { value: first.value / 100, tokenCount: first.value < 100 ? first.tokenCount : 0 };
    const hasSecondDigit = first.tokenCount === 1 && tokens[1]?.type === 'digit' && tokens[1].value < 10;
    return hasSecondDigit
        ? { value: first.value / 10 + tokens[1].value / 100, tokenCount: 2 }
        : { value: first.value / 10, tokenCount: first.tokenCount };
}

function readNumber(tokens, isBahtNext) {
    const whole = readWholeNumber(tokens, isBahtNext);
    if (whole.tokenCount === 0 || tokens[whole.tokenCount]?.type !== 'point') return whole;

    const decimals = readDecimals(tokens.slice(whole.tokenCount + 1));
    if (decimals.tokenCount === 0) return whole;
    const value = whole.value + decimals.value;
    const tokenCount = whole.tokenCount + 1 + decimals.tokenCount;
    const hasScale = tokens[tokenCount]?.type === 'scale';
    return hasScale ? { value: value * tokens[tokenCount].value, tokenCount: tokenCount + 1 } : { value, tokenCount };
}

/** Speech runs a price into the count after it: หกพันสามงวด is 6,000 in 3 instalments, not 6,300 instalments. */
function splitTrailingCount(run, text) {
    const isFollowedByCounter = FINAL_COUNTER_PATTERN.test(text.slice(run.at(-1).endIndex));
    const lastValue = readRun(run, text).at(-1)?.value ?? 0;
    if (!isFollowedByCounter || run.at(-1).value >= 100 || lastValue < 100) return [run];

    const termMonths = lastValue >= MIN_VEHICLE_BAHT ? VEHICLE_TERM_MONTHS : COMMON_TERM_MONTHS;
    const countLength =
        [3, 2].find((length) => {
            const { value, tokenCount } = readNumber(run.slice(-length));
            return tokenCount === length && termMonths.includes(value);
        }) ?? 1;
    return [run.slice(0, -countLength), run.slice(-countLength)];
}

function readRun(run, text) {
    const numbers = [];
    let tokenIndex = 0;
    while (tokenIndex < run.length) {
        const isBahtNext = /^ ?บาท/.test(text.slice(run.at(-1).endIndex));
        const { value, tokenCount } = readNumber(run.slice(tokenIndex), isBahtNext);
        if (tokenCount > 0) {
            const { startIndex, type } = run[tokenIndex];
            const { endIndex } = run[tokenIndex + tokenCount - 1];
            const counterMatch = COUNTER_PATTERN.exec(text.slice(endIndex));
            numbers.push({
                value,
                startIndex,
                endIndex,
                isNumeral: tokenCount === 1 && type === 'numeral',
                isSingleWord: tokenCount === 1 && type !== 'numeral',
                counter: counterMatch && { word: counterMatch[1], endIndex: endIndex + counterMatch[0].length },
            });
        }
        tokenIndex += Math.max(1, tokenCount);
    }
    return numbers;
}

/** Lists every number in `text`, in digits or in Thai or English words, with the `counter` word after it, if any. */
export function listNumbers(text) {
    return listTokenRuns(text)
        .flatMap((run) => splitTrailingCount(run, text))
        .flatMap((run) => readRun(run, text));
}

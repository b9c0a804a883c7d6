import { joinAsWords, toSpan } from './spans';

const THAI_DIGITS = ['ศูนย์', 'หนึ่ง', 'สอง', 'สาม', 'สี่', 'ห้า', 'หก', 'เจ็ด', 'แปด', 'เก้า'];
const THAI_SCALES = ['สิบ', 'ร้อย', 'พัน', 'หมื่น', 'แสน', 'ล้าน'];
const ENGLISH_UNITS = (
    'zero one two three four five six seven eight nine ten ' +
    'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const ENGLISH_TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const ENGLISH_SCALES = { hundred: 100, thousand: 1000, grand: 1000, k: 1000, million: 1_000_000 };

const NUMBER_WORDS = new Map([
    ...THAI_DIGITS.map((word, index) => [word, { type: 'digit', value: index }]),
    ...THAI_SCALES.map((word, index) => [word, { type: 'scale', value: 10 ** (index + 1) }]),
    ['นึง', { type: 'finalOne', value: 1 }],
    ['เอ็ด', { type: 'finalOne', value: 1 }],
    ['ยี่', { type: 'digit', value: 2 }],
    ['ครึ่ง', { type: 'half', value: 0.5 }],
    ['จุด', { type: 'point' }],
    ...ENGLISH_UNITS.map((word, index) => [word, { type: 'digit', value: index }]),
    ...ENGLISH_TENS.map((word, index) => [word, { type: 'tens', value: 20 + index * 10 }]),
    ...Object.entries(ENGLISH_SCALES).map(([word, value]) => [word, { type: 'scale', value }]),
    ['fourty', { type: 'tens', value: 40 }],
    ['oh', { type: 'tens', value: 0 }],
    ['a', { type: 'digit', value: 1 }],
    ['and a half', { type: 'half', value: 0.5 }],
    ['half a', { type: 'half', value: 0.5 }],
    ['and', { type: 'and' }],
    ['point', { type: 'point' }],
]);

/** Words that count only in a certain context. */
const CONDITIONS_BY_WORD = {
    ยี่: '(?= ?สิบ)',
    oh: `(?= (?:${ENGLISH_UNITS.join('|')}))`,
    // "18k bank" is 18,000 from a bank, but "189 k bank" is 189 from KBank.
    k: '(?:(?<=\\dk)(?!-)|(?![+-]| (?:plus|bank)))',
    a: '(?= (?:hundred|thousand|grand|million))',
    'half a': '(?= (?:thousand|grand|million))',
};

/** Words, names and notations that contain a number and are not one. */
const NON_NUMBER_PATTERNS = [
    /(?<![ัิี๊์]|ซอ|[เแโ][ก-ฮ][รล]?)สร้อย|ร้อย(?:ไหม|มาลัย|ปี)|(?<=ไป|กลับ|จังหวัด)ร้อยเอ็ด(?! ?บาท)|เรียบร้อย|พัน(?:ธ|คอ|แผล|ทิป|ทิพ|สายไฟ)|(?:บาง|เชียง|กำแพง)แสน/,
    /แสน(?:สิริ|อร่อย|แสบ|สุข|ดี|ซน)|ล้านนา|ห้าง(?!วด)|ห้า(?:ม(?![ะ-ู])|ดาว|แยก)|เก้าอี้|โกหก|หกล้ม|แปด(?:ริ้ว|เซียน)/,
    /สาม(?:ชั้น|ย่าน|แม่ครัว|รส|เสน|พราน|กษัตริย์|เกลอ|สหาย)|สี่(?:ฤดู|พระยา|มุมเมือง)|(?:สาม|สี่)(?:แยก|เหลี่ยม)|สองแถว/,
    /(?:สาม|สี่|หก|สิบ)ล้อ|(?<!ถุง|ข้อ|ทา|ล้าง|เครื่อง|คู่|เช็ด)มือ(?:สอง|หนึ่ง)|(?:โล|โหล|ชั่วโมง|วัน|เดือน|ปี|คนละ)ครึ่ง/,
    /พระราม ?(?:สอง|สาม|สี่|เก้า|\d(?!\d))|seven.?eleven|(?:coke|pepsi) zero|five (?:guys|star)|forever 21|(?:microsoft|office) 365|100 ?plus|[1-3]\+1(?![\d,.])|(?<![a-z])(?:m|เอ็ม)[ -]?150/,
    // Dimensions. With a factor below 20, "65x2" is a price and a quantity.
    /(?:\d{3,}|[2-9]\d)[x×](?:\d{3,}|[2-9]\d)/,
    /เอ็มร้อย(?:ห้าสิบ)?|7[-/ ]?(?:eleven|อีเลฟเว่น)|7[-/]11|7 11(?![\d,])/,
    // Dates, times, phone numbers and percentages.
    /\d+(?:[-/:]\d+)+(?!\d| ?(?:งวด|เดือน))|(?<=เวลา ?|ตอน ?)\d\d?\.\d\d|\d\d?\.\d\d ?น(?![ก-๙])|0\d{8,9}|\d+(?:\.\d+)? ?(?:%|percent|เปอร์เซ็นต์)/,
];
const NUMERAL_SOURCE = /\d+(?:[.,]\d+|,? 0\d\d(?!\d))*/.source;
const WORD_SOURCE = joinAsWords(
    ...[...NUMBER_WORDS.keys()]
        .sort((first, second) => second.length - first.length)
        .map((word) => word + (CONDITIONS_BY_WORD[word] ?? '')),
);
// A leading vowel before a Thai word, or a vowel or tone mark after it, makes it part of another syllable: สามี, แหก.
const TOKEN_PATTERN = new RegExp(
    `${NON_NUMBER_PATTERNS.map((pattern) => pattern.source).join('|')}|(?<numeral>${NUMERAL_SOURCE})|` +
        `(?<![เ-ไ])(?<word>${WORD_SOURCE})(?![\\u0e30-\\u0e39\\u0e47-\\u0e4c])`,
    'gi',
);

function toToken(match) {
    const { numeral, word } = match.groups;
    const meaning = numeral
        ? { type: 'numeral', value: Number(numeral.replace(/[, ]/g, '')) }
        : NUMBER_WORDS.get(word.toLowerCase());
    return { ...meaning, ...toSpan(match), text: match[0], isEnglish: /^[a-z]/i.test(match[0]) };
}

/** Lists the runs of numerals and number words that only spaces or hyphens separate. */
export function listTokenRuns(text) {
    const tokens = [...text.matchAll(TOKEN_PATTERN)].filter(({ groups }) => groups.numeral || groups.word).map(toToken);
    const runs = [];
    tokens.forEach((token, index) => {
        const isAdjacent = index > 0 && /^[ -]?$/.test(text.slice(tokens[index - 1].endIndex, token.startIndex));
        if (isAdjacent) {
            runs.at(-1).push(token);
        } else {
            runs.push([token]);
        }
    });
    return runs;
}

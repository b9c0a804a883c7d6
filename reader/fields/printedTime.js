import { distance } from 'fastest-levenshtein';
import { BUDDHIST_ERA_OFFSET_YEARS, fromBangkokParts, toBangkokDate } from '../../rules/dates';
import { MONTH_NAMES } from '../../rules/months';
import { equalsPhrase, getPhraseSkeleton, toSkeleton } from './fuzzyText';

const NAMED_DATE_PATTERN = /(?<!\d)(\d{1,2}) ?([^\d\s]\D{1,13}?) ?(25[5-9]\d|20[1-4]\d(?!:)|\d\d)/;
const NUMERIC_DATE_PATTERN = /(?<!\d)(\d{1,2})\/(\d{1,2})\/(25[5-9]\d|20[1-4]\d(?!:)|\d\d)/;
const TIME_PATTERN = /(?<!\d)(\d{1,2}) ?[:.;] ?(\d\d)(?:[:.;]\d\d)?(?!\d) ?(?:([AP])\.?[Mพ])?/i;
const TIME_WITHOUT_COLON_PATTERN = /^\D*(\d\d|\d(?=\d\d ?[AP]))1?(\d\d) ?(?:([AP])M)?\D*$/;
/** Two-digit years from this one on are Buddhist (2550 is 2007), and lower ones Gregorian. */
const FIRST_BUDDHIST_SHORT_YEAR = 50;

/** What OCR makes of the letters of abbreviated Thai months, mostly in fonts without loops. */
const THAI_LETTER_BY_LOOKALIKE = {
    n: 'ก',
    ท: 'ก',
    ถ: 'ก',
    ภ: 'ก',
    w: 'พ',
    ผ: 'พ',
    ฟ: 'พ',
    a: 'ค',
    ศ: 'ค',
    g: 'ย',
    ข: 'ย',
    ฮ: 'ย',
    q: 'ต',
    ล: 'ส',
    ร: 'ธ',
};

const LATIN_LETTER_BY_LOOKALIKE = { ง: 'j', น: 'u', ท: 'n', ก: 'n', ค: 'a', ล: 'a', ฐ: 'g', พ: 'm' };

function replaceLookalikes(text, letterByLookalike) {
    return [...text].map((letter) => letterByLookalike[letter] ?? letter).join('');
}

function findMonths(names, isMatch) {
    return names.flatMap((name, index) => (isMatch(name) ? [index + 1] : []));
}

function parseThaiMonthAbbreviation(text, skeleton) {
    const letters = replaceLookalikes(skeleton, THAI_LETTER_BY_LOOKALIKE);
    const uniqueLetters = letters.replace(/(.)\1+/g, '$1');
    const hasUpperVowel = /[\u0e31\u0e34-\u0e37]/.test(text);
    // Only a vowel separates March from January, and only a vowel or a leading letter separates June from April.
    if (uniqueLetters === 'มค') {
        const hasStrayMark = /[\u0e38-\u0e3a\u0e47-\u0e4e]/.test(text);
        return hasUpperVowel ? [3] : [1, ...(hasStrayMark ? [3] : [])];
    }
    if (uniqueLetters === 'มย') {
        return hasUpperVowel ? [6] : [4, 6];
    }
    return findMonths(MONTH_NAMES.th.short, (name) => getPhraseSkeleton(name) === uniqueLetters);
}

function parseEnglishMonths(skeleton, maxErrorCount) {
    const letters = replaceLookalikes(skeleton, LATIN_LETTER_BY_LOOKALIKE);
    const spelling = maxErrorCount === 0 ? letters.slice(0, 3) : letters;
    return findMonths(
        MONTH_NAMES.en.short,
        (name) => letters.length >= 3 && distance(spelling, name.toLowerCase()) <= maxErrorCount,
    );
}

/** The months (1 to 12) that OCR text can stand for. English is guessed at only beside a Gregorian year. */
function parseMonths(text, isBuddhistYear) {
    const skeleton = toSkeleton(text);
    const candidateLists = [
        parseThaiMonthAbbreviation(text, skeleton),
        findMonths(MONTH_NAMES.th.long, (name) => equalsPhrase(skeleton, name)),
        isBuddhistYear && /[ก-ฮ]/.test(text) ? [] : parseEnglishMonths(skeleton, 0),
        isBuddhistYear ? [] : parseEnglishMonths(skeleton, 1),
    ];
    return candidateLists.find((months) => months.length > 0) ?? [];
}

function parseYear(yearText) {
    const shortYear = Number(yearText) % 100;
    const isBuddhistYear = shortYear >= FIRST_BUDDHIST_SHORT_YEAR;
    return { year: shortYear + (isBuddhistYear ? 2500 - BUDDHIST_ERA_OFFSET_YEARS : 2000), isBuddhistYear };
}

function parseMinuteOfDay(match) {
    if (!match) {
        return null;
    }
    const [hour, minute] = [Number(match[1]), Number(match[2])];
    const meridiem = match[3]?.toUpperCase();
    if (hour > (meridiem ? 12 : 23) || minute > 59) {
        return null;
    }
    const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'P' ? 12 : 0) : hour;
    return hourOfDay * 60 + minute;
}

/**
 * Parses OCR text such as "15 มี.ค. 69 12:34 น." into `{ dates, minuteOfDay }`.
 * `dates` has several entries when the month is ambiguous and none when it is unreadable. `minuteOfDay` may be null.
 */
export function parsePrintedTime(ocrText) {
    const text = ocrText
        .replace(/[Jง][\u0e31-\u0e37]?[uน]1/, 'Jul ')
        .replace(/(?<![a-zก-๎])[lI|ไา](?=[\d: ])|(?<=[\d:])[lI|](?![a-z])/g, '1')
        .replace(/(?<![a-z])[Oo](?=[\d:])|(?<=[\d:])[Oo](?![a-zC])/g, '0');
    const numericMatch = NUMERIC_DATE_PATTERN.exec(text);
    const match = numericMatch ?? NAMED_DATE_PATTERN.exec(text);
    if (!match) {
        return { dates: [], minuteOfDay: parseMinuteOfDay(text.includes(':') ? TIME_PATTERN.exec(text) : null) };
    }
    const { year, isBuddhistYear } = parseYear(match[3]);
    const months = numericMatch ? [Number(match[2])] : parseMonths(match[2], isBuddhistYear);
    const dates = months
        .map((month) => fromBangkokParts({ year, month, day: Number(match[1]) }))
        .filter((instant) => instant !== null)
        .map(toBangkokDate);
    const timeText = text.slice(match.index + match[0].length);
    const timeMatch = TIME_PATTERN.exec(timeText) ?? TIME_WITHOUT_COLON_PATTERN.exec(timeText);
    return { dates, minuteOfDay: parseMinuteOfDay(timeMatch) };
}

/** Whether `text` resembles a date, even one too garbled to parse. */
export function hasDateShape(text) {
    return NAMED_DATE_PATTERN.test(text) || NUMERIC_DATE_PATTERN.test(text) || /\d\d\D{1,3}\d{1,4}:\d\d/.test(text);
}

import { BUDDHIST_ERA_OFFSET_YEARS, DAY_MS, fromBangkokParts, HOUR_MS, toBangkokDate, toBangkokParts } from '../dates';
import { ALL_MONTH_NAMES, MONTH_NAME_SOURCE } from '../months';
import { MARKERS } from './markers';

const DATE_PATTERNS = [
    /(?<!\d)(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)(?!\d)/g,
    /(?<![\dx-])(?<day>\d\d?)[/.-](?<month>\d\d?)[/.-](?<year>\d{4}|\d\d)(?!\d)/gi,
    // Without a year, a date must be told from shop names such as "7-11" and "24/7".
    /(?<!\d)(?<day>\d\d?)[/-](?<month>\d\d?)(?= ?@ ?\d\d?:)/g,
    /(?<![\d/])(?<day>\d\d?)\/(?<month>[01]\d)(?![\d/])/g,
    new RegExp(
        `(?<![\\d.,x-])(?<day>\\d\\d?)[ -]?(?<month>${MONTH_NAME_SOURCE})(?![a-z])` +
            '(?:[ -]?(?<year>2[05]\\d\\d|\\d\\d)(?![\\d:]|[.,]\\d| ?(?:บาท|(?:thb|baht)(?! ?\\d))))?',
        'gi',
    ),
];
const TIME_PATTERNS = [
    /(?:@ ?|\bat )?(?<!\d)(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d))?(?!\d)(?: ?(?<meridiem>[ap]m)\b| ?hrs?\b| ?น(?![ก-๙])\.?)?/gi,
    /(?<![\d,])(?<hour>\d\d?)\.(?<minute>\d\d) ?น(?![ก-๙])\.?/g,
];
/** Without น., only its position after a date tells "12.05" from an amount. */
const DOTTED_TIME_PATTERN = /(?<=[/-]\d\d@[012]\d)\.|(?<=[/-]\d\d [012]\d)\.(?=\d\d (?:บช|บัญชี|A\/C))/;
const MAX_CLOCK_SKEW_MS = HOUR_MS;
const NOON = { hour: 12 };

function findFirstGroups(text, patterns) {
    return patterns.flatMap((pattern) => [...text.matchAll(pattern)])[0]?.groups ?? null;
}

function parseMonth(monthText) {
    const nameIndex = ALL_MONTH_NAMES.findIndex((name) => name.toLowerCase() === monthText.toLowerCase());
    return nameIndex === -1 ? Number(monthText) : (nameIndex % 12) + 1;
}

function parseTime({ hour, minute, second = 0, meridiem }) {
    const afternoonOffset = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
    return {
        hour: meridiem ? (Number(hour) % 12) + afternoonOffset : Number(hour),
        minute: Number(minute),
        second: Number(second),
    };
}

/** Banks print either era, with two digits or four, or no year at all. */
function listCandidateYears(yearText, receivedYear) {
    if (!yearText) return [receivedYear - 1, receivedYear, receivedYear + 1];
    const year = Number(yearText);
    return year < 100
        ? [2000 + year, 2500 + year - BUDDHIST_ERA_OFFSET_YEARS]
        : [year, year - BUDDHIST_ERA_OFFSET_YEARS];
}

function resolveDate(date, time, receivedAt) {
    const [nearestInstant = null] = listCandidateYears(date.year, toBangkokParts(receivedAt).year)
        .map((year) => fromBangkokParts({ year, month: parseMonth(date.month), day: Number(date.day), ...time }))
        .filter((instant) => instant !== null && (date.year || instant <= receivedAt + DAY_MS))
        .sort((first, second) => Math.abs(first - receivedAt) - Math.abs(second - receivedAt));
    return nearestInstant;
}

function resolveTimeOfDay(time, receivedAt) {
    const instant = fromBangkokParts({ ...toBangkokParts(receivedAt), ...time });
    return instant > receivedAt + MAX_CLOCK_SKEW_MS ? instant - DAY_MS : instant;
}

function resolveTimestamp(date, time, receivedAt) {
    if (time) {
        const instant = date ? resolveDate(date, time, receivedAt) : resolveTimeOfDay(time, receivedAt);
        return { occurredAt: instant ?? receivedAt, hasPrintedTime: instant !== null };
    }
    const printedNoon = date && resolveDate(date, NOON, receivedAt);
    const isEarlierDay = printedNoon !== null && toBangkokDate(printedNoon) < toBangkokDate(receivedAt);
    return { occurredAt: isEarlierDay ? printedNoon : receivedAt, hasPrintedTime: false };
}

export function extractTimestamp(alertText, receivedAt) {
    const text = alertText.replace(DOTTED_TIME_PATTERN, ':');
    const timeGroups = findFirstGroups(text, TIME_PATTERNS);
    return {
        ...resolveTimestamp(findFirstGroups(text, DATE_PATTERNS), timeGroups && parseTime(timeGroups), receivedAt),
        markedText: [...DATE_PATTERNS, ...TIME_PATTERNS].reduce(
            (markedText, pattern) => markedText.replace(pattern, MARKERS.timestamp),
            text,
        ),
    };
}

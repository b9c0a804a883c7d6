import { getDayStart, MINUTE_MS } from '../../rules/dates';
import { MONTH_NAMES } from '../../rules/months';
import { toSkeleton } from '../fields/fuzzyText';
import { parsePrintedTime } from '../fields/printedTime';
import { countVotes } from './countVotes';

const THAI_WHITELIST = `0123456789 :,-/น${MONTH_NAMES.th.short.join('')}`;
const GREGORIAN_YEAR_PATTERN = /(?:20|\D)[1-4]\d[ ,-]+\d{1,2}[:.]?\d\d/;
const ENGLISH_MONTH_PATTERN = new RegExp(`${MONTH_NAMES.en.short.join('|')}|[AP]M`, 'i');
/** The hour needs both digits: a crop based on a read that lost one would lose it too. */
const TRAILING_TIME_PATTERN = /^\D*\d\d?\D+\d{2,4}[ ,-]+(\d\d?(?:[:.]\d\d)+\D*)$/;
/** A reference can be issued a little before the payment completes. */
const MAX_REFERENCE_LAG_MINUTES = 2;

const ROUNDS = [
    [{ model: 'thai', glyphHeightPx: 18, noiseFloor: 0.25 }],
    [
        { model: 'script', glyphHeightPx: 21, letterSpacingPx: 1, noiseFloor: 0.35 },
        { model: 'thai', glyphHeightPx: 21, letterSpacingPx: 1, noiseFloor: 0.1 },
    ],
    [
        { model: 'script', glyphHeightPx: 20, stretch: 1.2, noiseFloor: 0.1 },
        { model: 'thai', glyphHeightPx: 18, letterSpacingPx: 2, noiseFloor: 0.4 },
    ],
];

/** A whitelist keeps a Thai month Thai. When the month is unreadable, a Gregorian year suggests English. */
function getLanguageSettings(text) {
    if (ENGLISH_MONTH_PATTERN.test(text) || (!/[ก-ฮ]\.[ก-ฮ]/.test(text) && GREGORIAN_YEAR_PATTERN.test(text))) {
        return { model: 'script' };
    }
    const hasThaiWord = /[ก-๎]{5}/.test(text);
    return hasThaiWord ? {} : { whitelist: THAI_WHITELIST };
}

/** Makes room for a first digit or a vowel mark that the line finder lost, which would otherwise fool every read. */
function expandRegion(line) {
    const { box, baseline, glyphHeight } = line;
    const top = Math.min(box.top, baseline - glyphHeight * 1.45);
    return { ...line, box: { ...box, left: box.left - glyphHeight * 0.7, top } };
}

/** The part of `line` after its date, found by counting glyphs from the right. All of it when that fails. */
function cropDate(line) {
    const timeText = TRAILING_TIME_PATTERN.exec(line.text)?.[1];
    const lastDateBox = timeText && line.glyphBoxes.at(-toSkeleton(timeText).length - 1);
    return lastDateBox ? { ...line, box: { ...line.box, left: lastDateBox.right + 2 } } : expandRegion(line);
}

function decideDate(readings, hint) {
    if (hint?.date && readings.some(({ dates }) => dates.includes(hint.date))) {
        return { value: hint.date, isConfirmed: true };
    }
    const { value, isConfirmed } = countVotes(readings.flatMap(({ dates }) => dates));
    if (hint?.date) {
        return { value: hint.isFromQr ? hint.date : (value ?? hint.date), isConfirmed: false };
    }
    return { value, isConfirmed };
}

function decideMinuteOfDay(readings, hint) {
    const values = readings.map(({ minuteOfDay }) => minuteOfDay);
    if (hint?.hour == null) {
        return countVotes(values);
    }
    const minValue = hint.hour * 60 + (hint.minute ?? 0);
    const maxValue = hint.hour * 60 + (hint.minute ?? 59) + MAX_REFERENCE_LAG_MINUTES;
    const hintValue = hint.minute === null ? null : minValue;
    const { value, isConfirmed } = countVotes([
        ...values.filter((other) => other >= minValue && other <= maxValue),
        hintValue,
    ]);
    return { value: value ?? countVotes(values).value, isConfirmed };
}

function decideInstant(readings, hint) {
    const date = decideDate(readings, hint);
    const minuteOfDay = decideMinuteOfDay(readings, hint);
    if (date.value === null || minuteOfDay.value === null) {
        return { value: null, isConfirmed: false };
    }
    return {
        value: getDayStart(date.value) + minuteOfDay.value * MINUTE_MS,
        isConfirmed: date.isConfirmed && minuteOfDay.isConfirmed,
    };
}

/**
 * Resolves to `{ value, isConfirmed }` for the instant printed on `timeLines`, to the minute.
 * `hint` is null or `{ date, hour, minute, isFromQr }`: what the reference holds, which counts as a second read.
 */
export async function readTime(reread, timeLines, hint) {
    const firstText = timeLines.map((line) => line.text).join(' ');
    const readings = [parsePrintedTime(firstText)];
    for (const [roundIndex, round] of ROUNDS.entries()) {
        if (decideInstant(readings, hint).isConfirmed) {
            break;
        }
        const settingsList = round.map((settings) => ({ ...settings, ...getLanguageSettings(firstText) }));
        // Later rounds read whole lines, so that a crop that loses a digit cannot outvote them.
        const isOnlyTimeNeeded = roundIndex === 0 && decideDate(readings, hint).isConfirmed;
        const regions = isOnlyTimeNeeded ? [cropDate(timeLines.at(-1))] : timeLines.map(expandRegion);
        const resultsByLine = await Promise.all(regions.map((region) => reread(region, settingsList)));
        const texts = round.map((_, index) => resultsByLine.map((results) => results[index].text).join(' '));
        readings.push(...texts.map(parsePrintedTime));
    }
    return decideInstant(readings, hint);
}

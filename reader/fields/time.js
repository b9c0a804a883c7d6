import { findMaxBy } from '../statistics';
import { findLinesToRight, findRowLabel, findValueLine, isBelow } from './positions';
import { hasDateShape, parsePrintedTime } from './printedTime';

const TIME_LINE_PATTERN = /^\D{0,6}\d{1,2}(?::\d\d)?:?\d\d\D{0,4}$/;
/** In glyph heights: how far a slip's own date can be from its heading or its nearest label. */
const MAX_ANCHOR_DISTANCE = 6;

/** A gallery or a chat around a slip shows dates too, but above the slip's heading or far from its labels. */
function isInsideSlip(line, lines, headingLine) {
    const anchorLines = lines.filter((other) => other.role !== null || other === headingLine);
    const isNear = (other) => Math.abs(other.baseline - line.baseline) <= line.glyphHeight * MAX_ANCHOR_DISTANCE;
    return !(headingLine && isBelow(headingLine, line)) && anchorLines.some(isNear);
}

function createCandidate(line, lines, headingLine) {
    const { dates, minuteOfDay } = parsePrintedTime(line.value);
    const searchedLines = dates.length > 0 ? lines : findLinesToRight(lines, line);
    const isTimeLine = (other) => other !== line && TIME_LINE_PATTERN.test(other.value);
    const timeLine = minuteOfDay === null ? findValueLine(searchedLines, line, isTimeLine) : undefined;
    const partCount = Number(dates.length > 0) + Number(minuteOfDay !== null || timeLine !== undefined);
    const isCertain = isInsideSlip(line, lines, headingLine);
    const isLabelled = (line.role ?? findRowLabel(lines, line)?.role) === 'date';
    const score = partCount === 0 && !isLabelled ? 0 : partCount * 2 + (isCertain ? 3 : 0) + (isLabelled ? 1 : 0);
    return { lines: timeLine ? [line, timeLine] : [line], isCertain, score };
}

/**
 * Returns `{ lines, isCertain }` for the payment time. `lines` holds the line with the date, followed by the line with
 * the time of day when a gap separates them. It is empty when the slip shows no date.
 */
export function findTime(lines, headingLine) {
    const candidates = lines
        .filter(
            (line) => hasDateShape(line.value) && (line.role ?? findRowLabel(lines, line)?.role ?? 'date') === 'date',
        )
        .map((line) => createCandidate(line, lines, headingLine))
        .filter(({ score }) => score > 0);
    return findMaxBy(candidates, ({ score }) => score) ?? { lines: [], isCertain: false };
}

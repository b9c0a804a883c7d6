import { findMaxBy } from '../statistics';
import { isMaskedAccount } from './account';
import { findLinesToRight, findRowLabel, findValueLine, isBelow } from './positions';
import { hasDateShape, parsePrintedTime } from './printedTime';

const TIME_LINE_PATTERN = /^\D{0,6}\d{1,2}(?::\d\d)?:?\d\d\D{0,4}$/;
/** In glyph heights: how far a slip's own date can be from its heading, a label or an account. */
const MAX_ANCHOR_DISTANCE = 11;

/** A gallery or a chat around a slip shows dates too, but above the slip's heading or far from its other lines. */
function getAnchorDistance(line, lines, headingLine) {
    if (headingLine && isBelow(headingLine, line)) {
        return Infinity;
    }
    const anchorLines = lines.filter(
        (other) => other.role !== null || other === headingLine || isMaskedAccount(other.text),
    );
    return Math.min(...anchorLines.map((other) => Math.abs(other.baseline - line.baseline) / line.glyphHeight));
}

function createCandidate(line, lines, headingLine) {
    const { dates, minuteOfDay } = parsePrintedTime(line.value);
    const searchedLines = dates.length > 0 ? lines : findLinesToRight(lines, line);
    const isTimeLine = (other) => other !== line && TIME_LINE_PATTERN.test(other.value);
    const timeLine = minuteOfDay === null ? findValueLine(searchedLines, line, isTimeLine) : undefined;
    const distance = getAnchorDistance(line, lines, headingLine);
    const isLabelled = (line.role ?? findRowLabel(lines, line)?.role) === 'date';
    const hasTime = minuteOfDay !== null || timeLine !== undefined || /\d:\d/.test(line.value);
    const partCount = [dates.length > 0, hasTime, isLabelled].filter(Boolean).length;
    return { lines: timeLine ? [line, timeLine] : [line], distance, partCount, hasTime, isLabelled };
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
        .filter(({ partCount }) => partCount > 0)
        .sort((first, second) => first.distance - second.distance);
    const insideCandidates = candidates.filter(({ distance }) => distance <= MAX_ANCHOR_DISTANCE);
    const best = findMaxBy(insideCandidates.length > 0 ? insideCandidates : candidates, ({ partCount }) => partCount);
    const hasRival = insideCandidates.some((candidate) => candidate !== best && candidate.hasTime);
    return { lines: best?.lines ?? [], isCertain: insideCandidates.length > 0 && (best.isLabelled || !hasRival) };
}

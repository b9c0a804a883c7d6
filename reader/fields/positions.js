import { getBoundingBox, getHorizontalGap } from '../boxes';

/** In glyph heights, between a label's baseline and the top of a value below it. */
const MAX_VALUE_DISTANCE = 3;

function getCenterY(line) {
    return line.baseline - line.glyphHeight / 2;
}

export function isOnSameRow(line, otherLine) {
    return (
        Math.abs(getCenterY(line) - getCenterY(otherLine)) <= Math.max(line.glyphHeight, otherLine.glyphHeight) * 0.8
    );
}

export function isBelow(line, otherLine) {
    return line.baseline > otherLine.baseline && !isOnSameRow(line, otherLine);
}

/** Whether two lines share a left edge, a right edge or a centre. */
export function isInSameColumn({ box, glyphHeight }, otherLine) {
    const leftOffset = box.left - otherLine.box.left;
    const rightOffset = box.right - otherLine.box.right;
    const minOffset = Math.min(Math.abs(leftOffset), Math.abs(rightOffset), Math.abs(leftOffset + rightOffset));
    return minOffset <= Math.max(glyphHeight, otherLine.glyphHeight) * 2 && getHorizontalGap(box, otherLine.box) < 0;
}

/** The lines to the right of `anchorLine` on its row, nearest first. */
export function findLinesToRight(lines, anchorLine) {
    return lines
        .filter((line) => line.box.left > anchorLine.box.left && isOnSameRow(line, anchorLine))
        .sort((first, second) => first.box.left - second.box.left);
}

/** The label that shares a row with `valueLine` and is left of it, if any. */
export function findRowLabel(lines, valueLine) {
    return lines.find(
        (line) => line.role !== null && line.box.left < valueLine.box.left && isOnSameRow(line, valueLine),
    );
}

/** Finds the line that satisfies `isValue` for a label: the label's own line, one on its row, or one just below it. */
export function findValueLine(lines, labelLine, isValue) {
    const unlabelledLines = lines.filter((line) => line.role === null);
    const linesBelow = unlabelledLines.filter(
        (line) =>
            isBelow(line, labelLine) &&
            line.box.top - labelLine.baseline <=
                Math.max(line.glyphHeight, labelLine.glyphHeight) * MAX_VALUE_DISTANCE &&
            !findRowLabel(lines, line),
    );
    return [labelLine, ...findLinesToRight(unlabelledLines, labelLine), ...linesBelow].find(isValue);
}

/** The value lines of all labels with `role`, top to bottom. */
export function findValueLines(lines, role, isValue) {
    return lines.filter((line) => line.role === role).flatMap((line) => findValueLine(lines, line, isValue) ?? []);
}

/** Joins lines of one row, given left to right, into a line with the first one's label and metrics. */
export function mergeLines(lines) {
    const joinProperty = (key) =>
        lines
            .map((line) => line[key])
            .join(' ')
            .trim();
    const box = getBoundingBox(lines.map((line) => line.box));
    const glyphBoxes = lines.flatMap((line) => line.glyphBoxes);
    return { ...lines[0], box, glyphBoxes, text: joinProperty('text'), value: joinProperty('value') };
}

/** A crop may have removed the first or last characters of a line that reaches the side of the image. */
export function touchesPageEdge({ box, glyphHeight, pageWidth }) {
    return Math.min(box.left, pageWidth - box.right) < glyphHeight * 0.3;
}

import { listGaps } from '../boxes';
import { toSkeleton } from '../fields/fuzzyText';
import { findMaxBy } from '../statistics';

/** In glyph heights. */
const TYPICAL_LETTER_WIDTH = 0.9;

/** The part of `line` after its label, which ends at the widest gap near the label's expected end. */
export function cropLabel(line) {
    const { box, glyphBoxes, glyphHeight } = line;
    if (line.role === null || glyphBoxes.length < 2) {
        return line;
    }
    const letterCount = line.skeleton.length - toSkeleton(line.value).length;
    const expectedRight = box.left + letterCount * glyphHeight * TYPICAL_LETTER_WIDTH;
    const gap = findMaxBy(
        listGaps(glyphBoxes),
        ({ left, right }) => Math.min(right - left, glyphHeight) - Math.abs(left - expectedRight) * 0.05,
    );
    return { ...line, box: { ...box, left: Math.min(gap.right - 1, gap.left + glyphHeight) } };
}

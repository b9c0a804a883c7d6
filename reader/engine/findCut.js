import { getHeight, getWidth } from '../boxes';
import { findMaxBy } from '../statistics';

/** In glyph heights. The start of a line must be long enough to hold a label. */
const MAX_UNCUT_WIDTH = 15;
/** A cut inside a word costs accuracy, so lines as short as a name are cut only at a space. */
const MAX_NAME_WIDTH = 22;
const MIN_SPACE_WIDTH = 0.38;
const MIN_CUT_OFFSET = 6;
const MAX_CUT_OFFSET = 10.5;

function isBlankColumn({ image, background, cellSize }, { box, baseline, contrast }, x) {
    const backgroundLevel =
        background.pixels[Math.floor((baseline - 1) / cellSize) * background.width + Math.floor(x / cellSize)];
    for (let y = box.top; y < box.bottom; y += 1) {
        if (image.pixels[y * image.width + x] < backgroundLevel - contrast * 0.4) {
            return false;
        }
    }
    return true;
}

/** The gap `{ left, right, isSpace }` at which a long line can be read in two parts, or null. */
export function findCut(page, region) {
    const { box, glyphHeight } = region;
    if (getWidth(box) <= glyphHeight * MAX_UNCUT_WIDTH) {
        return null;
    }
    const gaps = [];
    for (let x = box.left + glyphHeight * MIN_CUT_OFFSET; x < box.left + glyphHeight * MAX_CUT_OFFSET; x += 1) {
        const left = x;
        while (x < box.right - 1 && isBlankColumn(page, region, x)) {
            x += 1;
        }
        if (x > left) {
            gaps.push({ left, right: x });
        }
    }
    // Among the gaps between letters, a later one leaves more of a label to recognise.
    const cut = findMaxBy(gaps, (gap) => getWidth(gap) + gap.left * 0.04);
    const isSpace = cut && getWidth(cut) >= glyphHeight * MIN_SPACE_WIDTH;
    const mayBeName = getWidth(box) <= glyphHeight * MAX_NAME_WIDTH && getHeight(box) > glyphHeight * 1.3;
    return cut && (isSpace || !mayBeName) ? { ...cut, isSpace } : null;
}

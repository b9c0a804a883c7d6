const { abs, sign } = Math;

const STRIP_WIDTH_PX = 80;
const ROW_STEP_PX = 4;
const MIN_EDGE_STEP = 32;
const MIN_STROKE_COUNT = 3;
/** In sampled rows: the tallest text line, and the fewest rows in it that must cross strokes. */
const MAX_BAND_ROW_COUNT = 24;
const MIN_STROKE_ROW_COUNT = 2;
const MIN_BAND_COUNT = 8;

/** Counts the sharp changes of direction in the green channel along one row of a strip. A stroke makes two. */
function countEdges(data, startOffset) {
    let edgeCount = 0;
    let direction = 0;
    for (let offset = startOffset; offset < startOffset + STRIP_WIDTH_PX * 4; offset += 8) {
        const step = data[offset + 9] - data[offset + 1];
        if (abs(step) >= MIN_EDGE_STEP && sign(step) !== direction) {
            direction = sign(step);
            edgeCount += 1;
        }
    }
    return edgeCount;
}

function countBands({ data, width, height }, left) {
    let bandCount = 0;
    let bandRowCount = 0;
    let strokeRowCount = 0;
    for (let y = 0; y < height; y += ROW_STEP_PX) {
        const edgeCount = countEdges(data, (y * width + left) * 4);
        if (edgeCount > 0) {
            bandRowCount += 1;
            strokeRowCount += edgeCount >= MIN_STROKE_COUNT * 2 ? 1 : 0;
        } else {
            bandCount += strokeRowCount >= MIN_STROKE_ROW_COUNT && bandRowCount <= MAX_BAND_ROW_COUNT ? 1 : 0;
            bandRowCount = 0;
            strokeRowCount = 0;
        }
    }
    return bandCount;
}

/**
 * Rejects photos from an eighth of their RGBA pixels. Within a vertical strip, text of either polarity is a short band
 * of rows that cross several strokes, between rows that cross none. Smooth areas lack the first, textures the second.
 */
export function containsText(rgbaImage) {
    let bandCount = 0;
    for (let left = 0; left + STRIP_WIDTH_PX + 2 < rgbaImage.width; left += STRIP_WIDTH_PX) {
        bandCount += countBands(rgbaImage, left);
        if (bandCount >= MIN_BAND_COUNT) {
            return true;
        }
    }
    return false;
}

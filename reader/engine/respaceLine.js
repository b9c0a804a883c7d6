const MARGIN_PX = 3;
const MIN_BLANK_LEVEL = 200;

function isBlankColumn({ pixels, width }, x) {
    for (let index = x; index < pixels.length; index += width) {
        if (pixels[index] < MIN_BLANK_LEVEL) {
            return false;
        }
    }
    return true;
}

/** The source column of each output column, or -1 for white. */
function mapColumns(image, { maxGapPx, letterSpacingPx }) {
    const createGap = (width) => Array(width).fill(-1);
    const columns = [];
    let blankColumns = [];
    for (let x = 0; x < image.width; x += 1) {
        if (isBlankColumn(image, x)) {
            blankColumns.push(x);
            continue;
        }
        if (columns.length > 0 && blankColumns.length > 0) {
            columns.push(...blankColumns.slice(0, maxGapPx), ...createGap(letterSpacingPx));
        }
        columns.push(x);
        blankColumns = [];
    }
    return [...createGap(MARGIN_PX), ...columns, ...createGap(MARGIN_PX)];
}

/**
 * Trims the ends of a rendered line and narrows its gaps to `maxGapPx`, since blank columns cost as much time as any.
 * Then widens each gap by `letterSpacingPx`, which stops the recognizer from skipping a point or a repeated character.
 */
export function respaceLine(image, options) {
    const columns = mapColumns(image, options);
    const pixels = new Uint8Array(columns.length * image.height).fill(255);
    columns.forEach((sourceX, x) => {
        for (let y = 0; sourceX >= 0 && y < image.height; y += 1) {
            pixels[y * columns.length + x] = image.pixels[y * image.width + sourceX];
        }
    });
    return { pixels, width: columns.length, height: image.height };
}

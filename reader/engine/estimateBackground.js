const { max, min } = Math;

const CELL_SIZE_PX = 4;
/** In cells. The closing removes strokes up to twice this wide. */
const CLOSING_RADIUS = 3;
const CONTRAST_RADIUS = 3;

/** Every glyph spans several rows, so two of each cell's four rows are enough. */
function measureCells({ pixels, width }, columnCount, rowCount) {
    const minima = new Uint8Array(columnCount * rowCount);
    const means = new Uint8Array(columnCount * rowCount);
    for (let row = 0; row < rowCount; row += 1) {
        for (let column = 0; column < columnCount; column += 1) {
            const startIndex = (row * width + column) * CELL_SIZE_PX;
            let minimum = 255;
            let sum = 0;
            for (let index = startIndex; index < startIndex + CELL_SIZE_PX; index += 1) {
                const upperValue = pixels[index];
                const lowerValue = pixels[index + 2 * width];
                minimum = min(minimum, upperValue, lowerValue);
                sum += upperValue + lowerValue;
            }
            minima[row * columnCount + column] = minimum;
            means[row * columnCount + column] = sum >> 3;
        }
    }
    return { minima, means };
}

/** Replaces each cell by the maximum within `radius` along its row, and transposes the result. */
function dilateRows(cells, columnCount, radius) {
    const rowCount = (cells.length / columnCount) | 0;
    const result = new Uint8Array(cells.length);
    for (let row = 0; row < rowCount; row += 1) {
        const offset = row * columnCount;
        let maximumColumn = -radius - 1;
        let maximum = 0;
        for (let column = 0; column < columnCount; column += 1) {
            const lastColumn = min(columnCount - 1, column + radius);
            let candidateColumn = lastColumn;
            // The window is searched again only when its maximum has slid out.
            if (maximumColumn < column - radius) {
                candidateColumn = max(0, column - radius);
                maximum = 0;
            }
            for (; candidateColumn <= lastColumn; candidateColumn += 1) {
                if (cells[offset + candidateColumn] >= maximum) {
                    maximum = cells[offset + candidateColumn];
                    maximumColumn = candidateColumn;
                }
            }
            result[column * rowCount + row] = maximum;
        }
    }
    return result;
}

function dilateCells(cells, columnCount, radius) {
    return dilateRows(dilateRows(cells, columnCount, radius), cells.length / columnCount, radius);
}

function subtractCells(cells, otherCells) {
    const result = new Uint8Array(cells.length);
    for (let index = 0; index < result.length; index += 1) {
        result[index] = max(0, cells[index] - otherCells[index]);
    }
    return result;
}

function erodeCells(cells, columnCount, radius) {
    const whiteCells = new Uint8Array(cells.length).fill(255);
    return subtractCells(whiteCells, dilateCells(subtractCells(whiteCells, cells), columnCount, radius));
}

/**
 * Returns two gray images with one pixel per cell: `background`, the image with dark strokes removed by a
 * morphological closing, and `contrast`, the depth of the darkest nearby stroke below that background.
 */
export function estimateBackground(image) {
    const width = Math.floor(image.width / CELL_SIZE_PX);
    const height = Math.floor(image.height / CELL_SIZE_PX);
    const { minima, means } = measureCells(image, width, height);
    // Eroding one cell more than was dilated keeps the edges of large shapes out of the foreground.
    const levels = erodeCells(dilateCells(means, width, CLOSING_RADIUS), width, CLOSING_RADIUS + 1);
    return {
        cellSize: CELL_SIZE_PX,
        background: { pixels: levels, width, height },
        contrast: { pixels: dilateCells(subtractCells(levels, minima), width, CONTRAST_RADIUS), width, height },
    };
}

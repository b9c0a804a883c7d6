import { getWidth } from '../boxes';
import { samplePixel } from './grayImage';
import { respaceLine } from './respaceLine';

/** Both models take lines of this height. Rendering at it spares Tesseract a second resampling. */
const LINE_HEIGHT_PX = 48;

/** Samples the page from `left` and `top`, with its background removed. Rows outside `minY` to `maxY` stay white. */
function resampleFrame({ image, background, cellSize }, frame, contrast, noiseFloor) {
    const { left, top, minY, maxY, scaleX, scaleY, width } = frame;
    const pixels = new Uint8ClampedArray(width * LINE_HEIGHT_PX).fill(255);
    // Two diagonal samples per pixel keep thin strokes when the text is scaled down.
    const sampleOffset = scaleX < 0.9 ? 0.25 / scaleX : 0;
    for (let y = 0; y < LINE_HEIGHT_PX; y += 1) {
        const sourceY = top + (y + 0.5) / scaleY - 0.5;
        if (sourceY < minY || sourceY > maxY) {
            continue;
        }
        const backgroundOffset =
            Math.min(background.height - 1, Math.max(0, Math.floor(sourceY / cellSize))) * background.width;
        for (let x = 0; x < width; x += 1) {
            const sourceX = left + (x + 0.5) / scaleX - 0.5;
            const level =
                (samplePixel(image, sourceX - sampleOffset, sourceY - sampleOffset) +
                    samplePixel(image, sourceX + sampleOffset, sourceY + sampleOffset)) /
                2;
            const column = (sourceX / cellSize) | 0;
            const isInside = column >= 0 && column < background.width;
            const depth = isInside ? (background.pixels[backgroundOffset + column] - level) / contrast : 0;
            pixels[y * width + x] = (255 * (1 - depth)) / (1 - noiseFloor);
        }
    }
    return pixels;
}

/**
 * Renders `region` of a page as black text on white, for the recognizer. The settings are:
 * - `glyphHeightPx` and `baselinePx`: the rendered glyph height and the row of the baseline.
 * - `stretch`: a further scale of the width. Recognition time is proportional to the width.
 * - `noiseFloor`: the fraction of the region's contrast below which a pixel becomes white.
 * - `letterSpacingPx`: see respaceLine.
 */
export function renderLine(
    page,
    region,
    { glyphHeightPx, baselinePx = 35, stretch = 1, noiseFloor = 0.2, letterSpacingPx = 0 },
) {
    const { box, baseline, glyphHeight, contrast } = region;
    const scaleY = Math.min(glyphHeightPx / glyphHeight, (LINE_HEIGHT_PX - 2) / (box.bottom - box.top));
    const scaleX = scaleY * stretch;
    const alignedTop = baseline - baselinePx / scaleY;
    const top = Math.max(Math.min(alignedTop, box.top - 1 / scaleY), box.bottom - (LINE_HEIGHT_PX - 1) / scaleY);
    const width = Math.ceil((getWidth(box) + 2) * scaleX);
    const frame = { left: box.left - 1, top, minY: box.top - 2, maxY: box.bottom + 1, scaleX, scaleY, width };
    const pixels = resampleFrame(page, frame, contrast, noiseFloor);
    return respaceLine(
        { pixels, width, height: LINE_HEIGHT_PX },
        { maxGapPx: Math.round(glyphHeightPx * 0.55), letterSpacingPx },
    );
}

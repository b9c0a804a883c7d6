import { getHeight, getWidth } from '../boxes';
import { getQuantile } from '../statistics';

const MIN_WORD_HEIGHT_PX = 7;
const MIN_WORD_STROKE_COUNT = 2;
const MIN_PHRASE_STROKE_COUNT = 8;
const MAX_BACKGROUND_RANGE = 45;
const SAMPLE_STEP_PX = 4;

function hasWordShape({ glyphs, box, glyphHeight, strokeCount }) {
    const aspectRatio = getWidth(box) / glyphHeight;
    return (
        glyphHeight >= MIN_WORD_HEIGHT_PX &&
        aspectRatio >= (glyphs.length > 1 ? 0.9 : 1.3) &&
        getHeight(box) <= glyphHeight * 2.8 &&
        strokeCount >= Math.max(MIN_WORD_STROKE_COUNT, aspectRatio * 0.7)
    );
}

function isPhrase(cluster) {
    return cluster.glyphs.length >= 4 && cluster.strokeCount >= MIN_PHRASE_STROKE_COUNT;
}

/** Textures also chain into long clusters, but few of their components stand on one baseline. */
function isTidy({ glyphs, baseline, glyphHeight }) {
    return (
        glyphs.filter((glyph) => Math.abs(glyph.bottom - baseline) <= Math.max(1, glyphHeight * 0.1)).length >=
        glyphs.length * 0.7
    );
}

/** Samples row `y` of a gray image between the sides of `box`. `scale` is the size of its pixels in page pixels. */
function sampleRow({ pixels, width, height }, box, y, scale) {
    const rowOffset = Math.min(height - 1, Math.max(0, Math.floor(y / scale))) * width;
    const levels = [];
    for (let x = box.left; x < box.right; x += SAMPLE_STEP_PX) {
        levels.push(pixels[rowOffset + ((x / scale) | 0)]);
    }
    return levels;
}

/** The spaces inside and between light letters also look like dark strokes, but all around them is dark too. */
function isInsideLightText(image, { box, glyphHeight, contrast }, backgroundLevel) {
    const margin = 3 + glyphHeight * 0.3;
    return [box.top - margin, box.bottom + margin].every(
        (y) => getQuantile(sampleRow(image, box, y, 1), 0.7) < backgroundLevel - contrast / 2,
    );
}

/**
 * Returns `isWord(cluster)`, which tells text from artwork and watermarks before any recognition is paid for.
 * The page's long phrases give its typical size and contrast, and a short cluster must be closer to them.
 */
export function createWordFilter(clusters, { image, background, cellSize }) {
    const phrases = clusters.filter((cluster) => hasWordShape(cluster) && isPhrase(cluster));
    const phraseGlyphs = phrases.flatMap((phrase) => phrase.glyphs);
    const typicalContrast =
        getQuantile(
            phraseGlyphs.map((glyph) => glyph.contrast),
            0.7,
        ) ?? 0;
    const typicalHeight = getQuantile(phraseGlyphs.map(getHeight), 0.5) ?? 0;

    return function isWord(cluster) {
        if (!hasWordShape(cluster)) {
            return false;
        }
        const levels = sampleRow(background, cluster.box, cluster.baseline - cluster.glyphHeight / 2, cellSize);
        if (isInsideLightText(image, cluster, getQuantile(levels, 0.5))) {
            return false;
        }
        const relativeHeight = cluster.glyphHeight / typicalHeight;
        const relativeContrast = cluster.contrast / typicalContrast;
        if (isPhrase(cluster)) {
            return relativeContrast >= 0.45 ? relativeHeight >= 0.4 : relativeHeight >= 0.6 && isTidy(cluster);
        }
        const isBlurredWord = cluster.glyphs.length === 1;
        const hasTextStyle = isBlurredWord
            ? relativeContrast >= 0.55 && relativeHeight <= 1.8
            : relativeContrast >= (isTidy(cluster) ? 0.34 : 0.7);
        const backgroundRange = getQuantile(levels, 0.95) - getQuantile(levels, 0.05);
        // Large bold digits darken the background estimate, so they are recognised by their alignment instead.
        const isBoldNumber = cluster.glyphs.length >= 3 && relativeContrast >= 0.8 && isTidy(cluster);
        return hasTextStyle && relativeHeight >= 0.55 && (isBoldNumber || backgroundRange <= MAX_BACKGROUND_RANGE);
    };
}

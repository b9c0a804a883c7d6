import { getHeight, getWidth } from '../boxes';
import { getQuantile } from '../statistics';
import { CELL_SIZE_PX } from './estimateBackground';

const MIN_WORD_HEIGHT_PX = 7;
const MIN_WORD_STROKE_COUNT = 2.4;
const MIN_PHRASE_STROKE_COUNT = 8;
const MAX_BACKGROUND_RANGE = 45;

function hasWordShape({ box, glyphHeight, strokeCount }) {
    const aspectRatio = getWidth(box) / glyphHeight;
    return (
        glyphHeight >= MIN_WORD_HEIGHT_PX &&
        aspectRatio >= 1.1 &&
        getHeight(box) <= glyphHeight * 2.8 &&
        strokeCount >= Math.max(MIN_WORD_STROKE_COUNT, aspectRatio * 0.7)
    );
}

function isPhrase(cluster) {
    return cluster.glyphs.length >= 4 && cluster.strokeCount >= MIN_PHRASE_STROKE_COUNT;
}

function getBackgroundRange({ pixels, width }, box) {
    const levels = [];
    for (let y = box.top; y < box.bottom; y += CELL_SIZE_PX) {
        for (let x = box.left; x < box.right; x += CELL_SIZE_PX) {
            levels.push(pixels[Math.floor(y / CELL_SIZE_PX) * width + Math.floor(x / CELL_SIZE_PX)]);
        }
    }
    return getQuantile(levels, 0.95) - getQuantile(levels, 0.05);
}

/**
 * Returns `isWord(cluster)`, which tells text from artwork and watermarks before any recognition is paid for.
 * The page's long phrases give its typical size and contrast, and a short cluster must be closer to them.
 */
export function createWordFilter(clusters, background) {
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
        const relativeHeight = cluster.glyphHeight / typicalHeight;
        const relativeContrast = cluster.contrast / typicalContrast;
        if (isPhrase(cluster)) {
            return relativeHeight >= 0.6 || (relativeHeight >= 0.4 && relativeContrast >= 0.45);
        }
        return (
            relativeHeight >= 0.55 &&
            relativeContrast >= (cluster.glyphs.length === 1 ? 0.55 : 0.42) &&
            getBackgroundRange(background, cluster.box) <= MAX_BACKGROUND_RANGE
        );
    };
}

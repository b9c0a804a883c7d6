import { isFixedWording } from '../fields/isFixedWording';
import { getSimilarity } from '../statistics';
import { samplePixel } from './grayImage';

/** About 7 KB each. */
const MAX_ENTRY_COUNT = 300;
const MIN_CONFIDENCE = 70;
const MIN_WIDTH_SIMILARITY = 0.9;
/** A little wider than a letter, so that one different letter is not averaged away. */
const STRIP_WIDTH_PX = 16;
/** Two different labels differ by over 0.25 in some strip, and a label and a number by over 0.35. */
const MAX_STRIP_DIFFERENCE = 0.14;

/** From 0 when the columns `left` to `right` of both images are equal, to 1 when they share no dark pixel. */
function getStripDifference(image, sampleOtherImage, left, right) {
    let squaredDifference = 0;
    let squaredDarkness = 1;
    for (let y = 0; y < image.height; y += 1) {
        for (let x = left; x < right; x += 1) {
            const darkness = 255 - image.pixels[y * image.width + x];
            const otherDarkness = 255 - sampleOtherImage(x, y);
            squaredDifference += (darkness - otherDarkness) * (darkness - otherDarkness);
            squaredDarkness += darkness * darkness + otherDarkness * otherDarkness;
        }
    }
    return squaredDifference / squaredDarkness;
}

/** Glyph heights are measured in whole pixels, so two renderings of one text differ in scale about their baseline. */
function doImagesMatch(image, otherImage, baselinePx) {
    if (getSimilarity(image.width, otherImage.width) < MIN_WIDTH_SIMILARITY) {
        return false;
    }
    const scale = otherImage.width / image.width;
    const sampleOtherImage = (x, y) =>
        samplePixel(otherImage, (x + 0.5) * scale - 0.5, baselinePx + (y + 0.5 - baselinePx) * scale - 0.5);
    const stripCount = Math.max(1, Math.round(image.width / STRIP_WIDTH_PX));
    const getStripLeft = (index) => Math.round((index * image.width) / stripCount);
    for (let index = 0; index < stripCount; index += 1) {
        const difference = getStripDifference(image, sampleOtherImage, getStripLeft(index), getStripLeft(index + 1));
        if (difference > MAX_STRIP_DIFFERENCE) {
            return false;
        }
    }
    return true;
}

/**
 * Wraps `recognizeLine` in a least-recently-used cache of the wording that an app repeats on every slip. The key is the
 * line image, matched approximately, so names and numbers are never stored.
 */
export function createLabelCache(recognizeLine) {
    let entries = [];

    return function recognizeCachedLine(image, settings) {
        const cachedEntry = entries.find((entry) => doImagesMatch(image, entry.image, settings.baselinePx));
        const result = cachedEntry?.result ?? recognizeLine(image, settings);
        if (cachedEntry || (result.confidence >= MIN_CONFIDENCE && isFixedWording(result.text))) {
            const otherEntries = entries.filter((entry) => entry !== cachedEntry);
            entries = [cachedEntry ?? { image, result }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
        }
        return result;
    };
}

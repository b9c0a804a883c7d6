import { getBoundingBox, getHeight, getHorizontalGap, getVerticalGap, getWidth, isSquare } from '../boxes';
import { findMaxBy, getSimilarity } from '../statistics';
import { createCluster } from './clusters';

const MAX_MARK_CLUSTER_SIZE = 4;
const MIN_WORD_COVERAGE = 0.25;
const MIN_CONTRAST_RATIO = 0.5;
/** In glyph heights. Thai stacks up to two marks above a letter and one below it. */
const MAX_ASCENT = 2.15;
const MAX_DESCENT = 0.8;
const MAX_PUNCTUATION_GAP = 0.5;
const MAX_LETTER_GAP = 1.15;
const MAX_FIRST_WORD_GAP = 0.9;
const MAX_WORD_GAP = 1.4;

function getBodyBox({ box, baseline, glyphHeight }) {
    return { left: box.left, top: baseline - glyphHeight, right: box.right, bottom: baseline };
}

/** Asterisks, which mask names and accounts, hang above the baseline and can stand a whole space away. */
function isRaised(word, part) {
    return (
        part.baseline <= word.baseline - word.glyphHeight * 0.25 &&
        part.baseline >= word.baseline - word.glyphHeight * 0.85
    );
}

function canAttachOnRow(word, part, gap) {
    const { baseline, glyphHeight } = word;
    const isOnBaseline = Math.abs(part.baseline - baseline) <= glyphHeight * 0.12;
    // An icon is too large in both dimensions. So is a letter that touches its marks, but it is on the baseline.
    const maxSize = glyphHeight * (isOnBaseline && !isSquare(part.box) ? 2 : 1.35);
    return (
        Math.min(getWidth(part.box), getHeight(part.box)) <= maxSize &&
        (part.glyphs.length <= MAX_MARK_CLUSTER_SIZE || part.strokeCount <= word.strokeCount * 2.5) &&
        gap <= (isOnBaseline || isRaised(word, part) ? MAX_LETTER_GAP : MAX_PUNCTUATION_GAP)
    );
}

/** Whether `part` can be a mark, punctuation or a single letter of `word`. */
function canAttach(word, part) {
    const { baseline, glyphHeight } = word;
    const isInBand =
        part.box.top >= baseline - glyphHeight * MAX_ASCENT && part.box.bottom <= baseline + glyphHeight * MAX_DESCENT;
    if (!isInBand || getSimilarity(part.contrast, word.contrast) < MIN_CONTRAST_RATIO) {
        return false;
    }
    const gap = getHorizontalGap(word.box, part.box) / glyphHeight;
    if (getVerticalGap(getBodyBox(word), part.box) < 0) {
        return canAttachOnRow(word, part, gap);
    }
    return gap <= 0.1 && part.glyphs.length <= MAX_MARK_CLUSTER_SIZE && getWidth(part.box) <= glyphHeight * 3;
}

/** Adjacent marks and runs of asterisks look like small words. */
function isPartOfLargerWord(words, cluster) {
    return words.some(
        (word) =>
            cluster.glyphHeight <= word.glyphHeight * (isRaised(word, cluster) ? 0.9 : 0.6) && canAttach(word, cluster),
    );
}

function findNearestWord(words, part) {
    const getDistance = (word) =>
        Math.max(0, getVerticalGap(getBodyBox(word), part.box)) + Math.max(0, getHorizontalGap(word.box, part.box));
    const candidateWords = words.filter((word) => canAttach(word, part));
    return findMaxBy(candidateWords, (word) => -getDistance(word));
}

/** Grows the box of the nearest word around each part, and returns the parts that no word took. */
function attachParts(words, parts) {
    return parts.filter((part) => {
        const word = findNearestWord(words, part);
        if (word) {
            word.box = getBoundingBox([word.box, part.box]);
        }
        return !word;
    });
}

function continuesLine(line, word) {
    const maxHeight = Math.max(line.glyphHeight, word.glyphHeight);
    // What is left of a pale icon looks like a very short word, so only longer words may be a double space apart.
    const maxGap = getWidth(line.box) >= maxHeight * 2 ? MAX_WORD_GAP : MAX_FIRST_WORD_GAP;
    return (
        Math.abs(line.baseline - word.baseline) <= maxHeight * 0.35 &&
        getHorizontalGap(line.box, word.box) <= maxHeight * maxGap &&
        getSimilarity(line.glyphHeight, word.glyphHeight) >= 0.45 &&
        getSimilarity(line.contrast, word.contrast) >= MIN_CONTRAST_RATIO
    );
}

function joinWords(words) {
    const lines = [];
    for (const word of [...words].sort((first, second) => first.box.left - second.box.left)) {
        const line = lines.find((candidate) => continuesLine(candidate, word));
        if (line) {
            const box = getBoundingBox([line.box, word.box]);
            Object.assign(line, createCluster([...line.glyphs, ...word.glyphs]), { box });
        } else {
            lines.push({ ...word });
        }
    }
    return lines;
}

/** Artwork grows wide by attaching fragments, while the words of a real line fill much of it. */
function isMostlyWords({ glyphs, box }) {
    return glyphs.reduce((sum, glyph) => sum + getWidth(glyph), 0) >= getWidth(box) * MIN_WORD_COVERAGE;
}

/**
 * Joins the clusters that satisfy `isWord` into lines, and attaches the others as marks and punctuation.
 * A wide gap, as after a label, ends a line.
 */
export function assembleLines(clusters, isWord) {
    const words = new Set(clusters.filter(isWord));
    let lines = [...words];
    let parts = clusters.filter((cluster) => !words.has(cluster));
    // Abbreviations such as "น.ส." are single letters and dots, each of which brings the next within reach.
    for (let passIndex = 0; passIndex < 3; passIndex += 1) {
        const smallWords = lines.filter((line) => isPartOfLargerWord(lines, line));
        lines = joinWords(lines.filter((line) => !smallWords.includes(line)));
        parts = attachParts(lines, [...smallWords, ...parts]);
        lines = joinWords(lines);
    }
    return lines.filter(isMostlyWords);
}

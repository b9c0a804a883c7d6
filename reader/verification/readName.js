import { distance } from 'fastest-levenshtein';
import { stripLabel } from '../fields/labels';
import { chooseSpelling } from '../names/chooseSpelling';
import { repairName } from '../names/repairName';

/**
 * The second read, then the reads that settle a disagreement with the first pass.
 * Both models read stacked Thai marks best at a glyph height of about 16 pixels.
 */
const THAI_READS = [
    { model: 'thai', glyphHeightPx: 16, baselinePx: 34, noiseFloor: 0.15 },
    { model: 'thai', glyphHeightPx: 18, baselinePx: 36, stretch: 0.9, letterSpacingPx: 1, noiseFloor: 0.05 },
    { model: 'script', glyphHeightPx: 16, baselinePx: 35, noiseFloor: 0.1 },
];
const LATIN_READS = [
    { model: 'script', glyphHeightPx: 17, noiseFloor: 0.1 },
    { model: 'script', glyphHeightPx: 20, noiseFloor: 0.25 },
];
/** Thai misread as Latin gives one short word at a time. */
const CLEAR_LATIN_PATTERN = /[a-z]{5}|[a-z]{2} [a-z]{3}/i;
const LATIN_WORD_PATTERN = /[a-z]{2}|(?:^| )[A-Z](?![ก-๎])/i;
/** Text in the wrong alphabet is read with a confidence below this. */
const MIN_CLEAR_CONFIDENCE = 88;
const MAX_DISAGREEMENT_RATIO = 0.15;
/** Names seldom hold these symbols, so one is more likely a misread letter, even when all reads agree on it. */
const STRAY_SYMBOL_PATTERN = /[^\p{L}\p{M}\d .,'’&@#*+:/()_-]/u;

function countDifferences(text, otherText) {
    return distance(text.replace(/[ .]/g, ''), otherText.replace(/[ .]/g, ''));
}

/** The script model turns bold Thai into Latin noise, such as "nnd" for "ทีทีบี", which the Thai model reads well. */
async function readAsThai(reread, line) {
    const hasLatinLetters = LATIN_WORD_PATTERN.test(repairName(line.value));
    if (CLEAR_LATIN_PATTERN.test(line.value)) {
        return null;
    }
    const [result] = await reread(line, THAI_READS.slice(0, 1));
    return !hasLatinLetters || (result.confidence >= MIN_CLEAR_CONFIDENCE && !/\d/.test(result.text)) ? result : null;
}

async function readNameLine(reread, line) {
    const toName = ({ text }) => repairName(stripLabel(line, text));
    const thaiResult = await readAsThai(reread, line);
    const results = [thaiResult ?? (await reread(line, LATIN_READS.slice(0, 1)))[0], line];
    if (countDifferences(...results.map((result) => chooseSpelling([toName(result)]))) > 0) {
        results.push(...(await reread(line, (thaiResult ? THAI_READS : LATIN_READS).slice(1))));
    }
    const texts = results.map(toName).filter((text) => !thaiResult || !LATIN_WORD_PATTERN.test(text));
    const name = repairName(chooseSpelling(texts)).trim();
    const differenceCount = texts.reduce((sum, text) => sum + countDifferences(text, name), 0);
    const doReadsAgree = differenceCount < texts.length * name.length * MAX_DISAGREEMENT_RATIO;
    return { name, isConfirmed: doReadsAgree && !STRAY_SYMBOL_PATTERN.test(name) };
}

/** Resolves to `{ value, isConfirmed }` for the name on `nameLines`, from several reads by both models. */
export async function readName(reread, nameLines) {
    const results = await Promise.all(nameLines.map((line) => readNameLine(reread, line)));
    const value = results
        .map(({ name }) => name)
        .join(' ')
        .trim();
    return { value: value || null, isConfirmed: value !== '' && results.every(({ isConfirmed }) => isConfirmed) };
}

/** The text of `lines` from the first pass alone, with its likely misreads corrected. Null when there is none. */
export function correctText(lines) {
    return lines.map((line) => chooseSpelling([repairName(line.value)])).join(' ') || null;
}

import { distance } from 'fastest-levenshtein';
import { stripLabel } from '../fields/labels';
import { chooseSpelling } from '../names/chooseSpelling';
import { repairName } from '../names/repairName';

/** Both models read stacked marks best at a glyph height of 14 to 16 pixels. */
const SECOND_READ = { model: 'thai', glyphHeightPx: 16, baselinePx: 34, noiseFloor: 0.15 };
const THAI_TIE_BREAKERS = [
    { model: 'thai', glyphHeightPx: 14, baselinePx: 36, noiseFloor: 0.1 },
    { model: 'script', glyphHeightPx: 16, baselinePx: 35, noiseFloor: 0.1 },
];
const LATIN_TIE_BREAKERS = [
    { model: 'script', glyphHeightPx: 17, noiseFloor: 0.1 },
    { model: 'script', glyphHeightPx: 20, noiseFloor: 0.25 },
];
const LATIN_WORD_PATTERN = /[a-z]{2}|(?:^| )[A-Z](?![ก-๎])/i;
/** The Thai model reads real Latin words as noise, with a confidence below this. */
const MIN_THAI_CONFIDENCE = 88;
const MAX_DISAGREEMENT_RATIO = 0.15;

function countDifferences(text, otherText) {
    return distance(text.replace(/[ .]/g, ''), otherText.replace(/[ .]/g, ''));
}

async function readNameLine(reread, line) {
    const toName = ({ text }) => repairName(stripLabel(line, text));
    const [thaiResult] = await reread(line, [SECOND_READ]);
    // The script model turns bold Thai into Latin noise, such as "nnd" for "ทีทีบี".
    const hasLatinLetters = LATIN_WORD_PATTERN.test(toName(line));
    const isThai = !hasLatinLetters || (thaiResult.confidence >= MIN_THAI_CONFIDENCE && !/\d/.test(thaiResult.text));
    const results = isThai ? [thaiResult] : [];
    if (!isThai || !hasLatinLetters) {
        results.push(line);
    }
    if (results.length < 2 || countDifferences(toName(line), toName(thaiResult)) > 0) {
        results.push(...(await reread(line, isThai ? THAI_TIE_BREAKERS : LATIN_TIE_BREAKERS)));
    }
    const texts = results.map(toName).filter((text) => !isThai || !LATIN_WORD_PATTERN.test(text));
    const name = repairName(chooseSpelling(texts)).trim();
    const differenceCount = texts.reduce((sum, text) => sum + countDifferences(text, name), 0);
    return { name, isConfirmed: differenceCount < texts.length * name.length * MAX_DISAGREEMENT_RATIO };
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

import { alignReadings } from '../alignReadings';
import { scoreLetters, WORD_BOUNDARY } from './letterModel';
import { PRINTED_LETTERS_BY_READING, PRINTED_MARKS_BY_READING } from './misreads';

const BEAM_WIDTH = 5;
const MAX_CANDIDATE_COUNT = 12;
/** In bits, like the letter model's costs. */
const COMMON_MISREAD_COST = 12;
const DROPPED_COST = 13;
const RARE_MISREAD_COST = 21;

/** The tail of these letters hangs below the line, so a read that misses the letter often adds a lower vowel. */
const TAILED_LETTERS = ['ฐ', 'ญ', 'ฎ', 'ฏ'];

/** Lists what `readValues`, the readings of one letter or one stack of marks, may have been, each with its cost. */
function listAlternatives(readValues, printedValuesByReading) {
    const printedLists = readValues.map((value) => printedValuesByReading[value] ?? []);
    return [...new Set([...readValues, ...printedLists.flat()])].map((value) => {
        const getMisreadCost = (readValue, index) => {
            if (readValue === value) {
                return 0;
            }
            if (readValue === '') {
                return DROPPED_COST;
            }
            return printedLists[index].includes(value) ? COMMON_MISREAD_COST : RARE_MISREAD_COST;
        };
        const meanCost = readValues.map(getMisreadCost).reduce((sum, cost) => sum + cost) / readValues.length;
        return { value, cost: meanCost };
    });
}

function listMarkAlternatives(column, letter) {
    const readMarks = column
        .filter((cell) => cell !== '')
        .map((cell) =>
            (TAILED_LETTERS.includes(letter) && cell[0] !== letter ? cell.replace(/[\u0e38\u0e39]/, '') : cell).slice(
                1,
            ),
        );
    return letter === '' ? [{ value: '', cost: 0 }] : listAlternatives(readMarks, PRINTED_MARKS_BY_READING);
}

function listCandidates(column) {
    const readLetters = column.map((cell) => cell.slice(0, 1));
    return listAlternatives(readLetters, PRINTED_LETTERS_BY_READING)
        .flatMap((letter) =>
            listMarkAlternatives(column, letter.value).map((marks) => ({
                value: letter.value + marks.value,
                cost: letter.cost + marks.cost,
            })),
        )
        .sort((first, second) => first.cost - second.cost)
        .slice(0, MAX_CANDIDATE_COUNT);
}

function extendPath(path, candidate, prefix) {
    const { cost, context } = scoreLetters(path.context, prefix + candidate.value);
    return { text: path.text + candidate.value, context, cost: path.cost + candidate.cost + cost };
}

function prunePaths(paths) {
    const pathByContext = new Map();
    for (const path of paths.sort((first, second) => first.cost - second.cost)) {
        if (pathByContext.size < BEAM_WIDTH && !pathByContext.has(path.context)) {
            pathByContext.set(path.context, path);
        }
    }
    return [...pathByContext.values()];
}

/** Merges several readings of a Thai name into the spelling that best explains them and is most like Thai. */
export function chooseSpelling(texts) {
    let paths = [{ text: '', context: WORD_BOUNDARY, cost: 0 }];
    for (const candidates of alignReadings(texts).map(listCandidates)) {
        // Names are compounds written without spaces, so a new word may start at any letter.
        const extendedPaths = paths.flatMap((path) =>
            candidates.flatMap((candidate) => [
                extendPath(path, candidate, ''),
                extendPath(path, candidate, WORD_BOUNDARY),
            ]),
        );
        paths = prunePaths(extendedPaths);
    }
    return prunePaths(paths.map((path) => extendPath(path, { value: '', cost: 0 }, WORD_BOUNDARY)))[0].text;
}

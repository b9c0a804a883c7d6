import { distance } from 'fastest-levenshtein';
import { hasThaiLetter, normalizeText } from './text';

const TITLE_PATTERN =
    /^(?:นางสาว|นาง|นาย|เด็กชาย|เด็กหญิง|คุณ |น\.? ?ส[. ]|ด\.? ?[ชญ]\.|ดร\.|บจก?\.|บมจ\.|หจก\.|บริษัท|(?:mrs|mr|ms|miss|dr|khun)\b)/;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;
/** Vowel and tone marks above and below the line, which OCR drops or confuses most often. */
const THAI_MARK_PATTERN = /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/g;
const THAI_TONE_PATTERN = /[\u0e47-\u0e4e]/g;

const CHARACTERS_PER_TOLERATED_ERROR = 6;
const MAX_CORRECTED_FRACTION = 0.5;
const MIN_LENGTH_WITHOUT_MARKS = 4;
const MIN_TRUNCATED_LENGTH = 10;
const MIN_WORD_BOUNDARY_SHIFT = 3;

/** Lower case, without title or punctuation, with single spaces: "น.ส. สุภาพร ก." gives "สุภาพร ก". */
export function normalizeName(name) {
    return normalizeText(name ?? '')
        .toLowerCase()
        .replace(TITLE_PATTERN, '')
        .replace(SEPARATOR_PATTERN, ' ')
        .trim();
}

function areSpellingsSimilar(first, second) {
    const [firstLetters, secondLetters] = [first, second].map((text) => text.replace(THAI_MARK_PATTERN, ''));
    const letterCount = Math.min(firstLetters.length, secondLetters.length);
    if (letterCount < MIN_LENGTH_WITHOUT_MARKS) {
        return first.replace(THAI_TONE_PATTERN, '') === second.replace(THAI_TONE_PATTERN, '');
    }
    return distance(firstLetters, secondLetters) <= Math.floor(letterCount / CHARACTERS_PER_TOLERATED_ERROR);
}

function haveSimilarPrefix(first, second) {
    const sharedLength = Math.min(first.length, second.length);
    return areSpellingsSimilar(first.slice(0, sharedLength), second.slice(0, sharedLength));
}

function splitName(name) {
    const [givenName, ...otherWords] = normalizeName(name).split(' ');
    const surname = otherWords.join('');
    return { givenName, surname, fullName: givenName + surname };
}

/**
 * Whether two printed names can denote the same party. Tolerates titles, OCR noise and a surname that is cut short or
 * left out, as banks print them. An empty name matches nothing.
 */
export function doNamesMatch(firstName, secondName) {
    const [first, second] = [firstName, secondName].map(splitName);
    if (first.fullName === '' || second.fullName === '') return false;
    if (first.fullName === second.fullName) return true;
    if (areSpellingsSimilar(first.givenName, second.givenName)) {
        return areSpellingsSimilar(first.surname, second.surname) || haveSimilarPrefix(first.surname, second.surname);
    }
    // OCR also drops and inserts spaces, which moves the end of the first word by more than a misread letter does.
    if (Math.abs(first.givenName.length - second.givenName.length) < MIN_WORD_BOUNDARY_SHIFT) return false;
    const canBeTruncated = Math.min(first.fullName.length, second.fullName.length) >= MIN_TRUNCATED_LENGTH;
    return (
        areSpellingsSimilar(first.fullName, second.fullName) ||
        (canBeTruncated && haveSimilarPrefix(first.fullName, second.fullName))
    );
}

/**
 * Whether `typedName` keeps most of `readName`, as the correction of a misread does and a label of its own does not.
 */
export function isNameCorrection(readName, typedName) {
    const [read, typed] = [readName, typedName].map(normalizeName);
    return distance(read, typed) <= Math.max(read.length, typed.length) * MAX_CORRECTED_FRACTION;
}

/** False when a name is missing, or when one is Thai and the other Latin: those can be one person's two spellings. */
export function doNamesConflict(firstName, secondName) {
    const [first, second] = [firstName, secondName].map(normalizeName);
    const areComparable = first !== '' && second !== '' && hasThaiLetter(first) === hasThaiLetter(second);
    return areComparable && !doNamesMatch(firstName, secondName);
}

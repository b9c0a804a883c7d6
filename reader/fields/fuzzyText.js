import { distance } from 'fastest-levenshtein';
import { normalizeText } from '../../rules/text';

export const DIGIT_BY_LOOKALIKE = {
    O: '0',
    o: '0',
    D: '0',
    Q: '0',
    I: '1',
    l: '1',
    Z: '2',
    A: '4',
    S: '5',
    T: '7',
    B: '8',
};
const IGNORED_CHARACTER_PATTERN = /[^a-zก-ะาเ-ไ\d]/g;
/** In tightly set fonts, the first two letters of "เงิน" (money), which most labels contain, merge into one. */
const MERGED_NGOEN_PATTERN = /(?<=[นยมะดแบ])เ?[ผพ]+ิน/g;
const skeletonByPhrase = new Map();

/** Slips print no Thai digits, so one in OCR text is a misread letter, and must not become an Arabic digit. */
export function normalizeOcrText(text) {
    return normalizeText(text.replace(/๓/g, 'ต').replace(/[๐-๙]/g, '?'));
}

/** Keeps letters and digits, without what OCR confuses most: case, Thai marks and the tops of the tall vowels. */
export function toSkeleton(text) {
    return text
        .toLowerCase()
        .replace(/\$/g, 's')
        .replace(MERGED_NGOEN_PATTERN, 'เงิน')
        .replace(/ำ/g, 'า')
        .replace(/[โใ]/g, 'ไ')
        .replace(IGNORED_CHARACTER_PATTERN, '');
}

/** toSkeleton, cached. Only for the fixed vocabulary, because the cache is never cleared. */
export function getPhraseSkeleton(phrase) {
    if (!skeletonByPhrase.has(phrase)) {
        skeletonByPhrase.set(phrase, toSkeleton(phrase));
    }
    return skeletonByPhrase.get(phrase);
}

/** One OCR error is tolerated in every five letters. */
export function getErrorAllowance(phraseSkeleton) {
    return Math.floor(phraseSkeleton.length / 5);
}

export function equalsPhrase(skeleton, phrase) {
    const phraseSkeleton = getPhraseSkeleton(phrase);
    const allowance = getErrorAllowance(phraseSkeleton);
    return (
        Math.abs(skeleton.length - phraseSkeleton.length) <= allowance &&
        distance(skeleton, phraseSkeleton) <= allowance
    );
}

export function containsPhrase(skeleton, phrase) {
    const { length } = getPhraseSkeleton(phrase);
    for (let startIndex = 0; startIndex <= skeleton.length - length + 1; startIndex += 1) {
        if (equalsPhrase(skeleton.slice(startIndex, startIndex + length), phrase)) {
            return true;
        }
    }
    return false;
}

export function countMatches(text, globalPattern) {
    return text.match(globalPattern)?.length ?? 0;
}

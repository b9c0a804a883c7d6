/** A Thai letter n-gram model. dev/commands/countNgrams.js builds its table. */
import ngramsByCost from '../../assets/models/thaiNgrams.json';

export const WORD_BOUNDARY = '_';
const CONTEXT_LENGTH = 3;
const BACKOFF_COST = 2.5;
/** Offsets part of each letter's cost, so that a spelling does not win by being shorter. */
const LETTER_BONUS = 2;
const UNKNOWN_LETTER_COST = 16;

let costByNgram = null;

function loadCosts() {
    const costs = new Map();
    for (const [cost, ngrams] of Object.entries(ngramsByCost)) {
        ngrams.split(' ').forEach((ngram) => costs.set(ngram, Number(cost)));
    }
    return costs;
}

function getNgramCost(ngram) {
    costByNgram ??= loadCosts();
    for (let startIndex = 0; startIndex < ngram.length; startIndex += 1) {
        const cost = costByNgram.get(ngram.slice(startIndex));
        if (cost !== undefined) {
            return cost + startIndex * BACKOFF_COST;
        }
    }
    return UNKNOWN_LETTER_COST;
}

/**
 * Returns the `cost` in bits of `text` after the letters in `initialContext`, and the `context` that follows it.
 * Every character that is not Thai counts as a word boundary.
 */
export function scoreLetters(initialContext, text) {
    let context = initialContext;
    let cost = 0;
    for (const character of text) {
        if (character >= 'ก' && character <= '์') {
            cost += getNgramCost(context + character) - LETTER_BONUS;
            context = (context + character).slice(-CONTEXT_LENGTH);
        } else if (context !== WORD_BOUNDARY) {
            cost += getNgramCost(context + WORD_BOUNDARY);
            context = WORD_BOUNDARY;
        }
    }
    return { cost, context };
}

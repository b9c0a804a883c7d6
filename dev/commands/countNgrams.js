/**
 * Rebuilds assets/models/thaiNgrams.json from the distinct Thai words in each text file.
 * assets/models/README.md lists the sources.
 * Usage: node --require esbuild-register dev/commands/countNgrams.js FILE...
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MAX_NGRAM_LENGTH = 4;
/** Added to each context's count, so that a context seen once does not make its next letter certain. */
const SMOOTHING_COUNT = 1;
const OUTPUT_PATH = path.join(__dirname, '../../assets/models/thaiNgrams.json');

function readWords(filePath) {
    return [
        ...new Set(
            readFileSync(filePath, 'utf8')
                .replaceAll('\u0e4d\u0e32', '\u0e33')
                .match(/[ก-์]{2,}/g),
        ),
    ];
}

function countNgrams(words) {
    const countByNgram = new Map();
    const countByContext = new Map();
    for (const text of words.map((word) => `_${word}_`)) {
        for (let endIndex = 2; endIndex <= text.length; endIndex += 1) {
            for (let length = 1; length <= Math.min(MAX_NGRAM_LENGTH, endIndex); length += 1) {
                const ngram = text.slice(endIndex - length, endIndex);
                const context = ngram.slice(0, -1);
                countByNgram.set(ngram, (countByNgram.get(ngram) ?? 0) + 1);
                countByContext.set(context, (countByContext.get(context) ?? SMOOTHING_COUNT) + 1);
            }
        }
    }
    return { countByNgram, countByContext };
}

const { countByNgram, countByContext } = countNgrams(process.argv.slice(2).flatMap(readWords));
const ngramsByCost = {};
for (const [ngram, count] of countByNgram) {
    if (count > 1 || ngram.length < MAX_NGRAM_LENGTH) {
        const cost = Math.round(-Math.log2(count / countByContext.get(ngram.slice(0, -1))));
        (ngramsByCost[cost] ??= []).push(ngram);
    }
}
const entries = Object.entries(ngramsByCost).map(([cost, ngrams]) => [cost, ngrams.sort().join(' ')]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 4)}\n`);

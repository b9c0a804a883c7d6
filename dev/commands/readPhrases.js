import { readFileSync } from 'node:fs';
import { MAX_PHRASE_LENGTH, parsePhrase } from '../../rules/phrases';

function readPhrase(text) {
    const phrase = text.length <= MAX_PHRASE_LENGTH ? parsePhrase(text) : {};
    const { item, amountSatang = null, pocketKind = null, instalments = null } = phrase;
    return { text, item: item || null, amountSatang, pocketKind, instalments };
}

/** Returns one row for each non-blank line of the file at `filePath`. */
export function readPhrases(filePath) {
    return readFileSync(filePath, 'utf8')
        .split(/[\r\n]+/)
        .map((line) => line.trim())
        .filter(Boolean)
        .map(readPhrase);
}

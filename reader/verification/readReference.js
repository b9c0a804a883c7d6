import { alignReadings } from '../alignReadings';
import { parseReference } from '../fields/reference';
import { countVotes } from './countVotes';
import { cropLabel } from './cropLabel';

const WHITELIST = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SETTINGS_LIST = [
    { glyphHeightPx: 21, stretch: 1.1, noiseFloor: 0.3 },
    { glyphHeightPx: 25, noiseFloor: 0.15 },
    { glyphHeightPx: 18, stretch: 1.25, noiseFloor: 0.4 },
].map((settings) => ({ ...settings, model: 'script', whitelist: WHITELIST }));

/** Resolves to the transaction reference printed on `line`, or null. Reads until two agree, or else merges them. */
export async function readReference(reread, line) {
    const references = [parseReference(line.value)];
    for (const settings of SETTINGS_LIST) {
        const [{ text }] = await reread(cropLabel(line), [settings]);
        const reference = parseReference(text);
        if (reference !== null && references.includes(reference)) {
            return reference;
        }
        references.unshift(reference);
    }
    const columns = alignReadings(references.filter(Boolean));
    return parseReference(columns.map((column) => countVotes(column).value).join(''));
}

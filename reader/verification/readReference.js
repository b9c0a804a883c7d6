import { alignReadings } from '../alignReadings';
import { parseReference } from '../fields/reference';
import { countVotes } from '../statistics';
import { cropLabel } from './cropLabel';

const WHITELIST = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SETTINGS_LIST = [
    { model: 'script', glyphHeightPx: 21, stretch: 1.1, noiseFloor: 0.3 },
    { model: 'script', glyphHeightPx: 25, noiseFloor: 0.15 },
    { model: 'script', glyphHeightPx: 18, stretch: 1.25, noiseFloor: 0.4 },
];

/** Resolves to the transaction reference printed on `line`, or null. */
export async function readReference(reread, line) {
    const region = cropLabel(line);
    const results = await reread(
        region,
        SETTINGS_LIST.map((settings) => ({ ...settings, whitelist: WHITELIST })),
    );
    const texts = [...results.map(({ text }) => text), line.value].map(parseReference).filter(Boolean);
    return parseReference(
        alignReadings(texts)
            .map((column) => countVotes(column).value)
            .join(''),
    );
}

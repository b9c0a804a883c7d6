import { getWidth } from '../boxes';
import { toSkeleton } from '../fields/fuzzyText';
import { parseReference } from '../fields/reference';
import { findMaxBy } from '../statistics';
import { mergeReadings } from './mergeReadings';

const WHITELIST = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SETTINGS_LIST = [
    { model: 'script', glyphHeightPx: 24, stretch: 1.1, noiseFloor: 0.3 },
    { model: 'script', glyphHeightPx: 29, noiseFloor: 0.15 },
    { model: 'script', glyphHeightPx: 20, stretch: 1.25, noiseFloor: 0.4 },
];

/** The part of a line after its label, which ends at the widest gap. */
function cropLabel(line) {
    const labelShare = 1 - toSkeleton(line.value).length / line.skeleton.length;
    const expectedLeft = line.box.left + getWidth(line.box) * labelShare;
    const gaps = line.glyphBoxes
        .slice(1)
        .map((box, index) => ({ right: box.left, width: box.left - line.glyphBoxes[index].right }));
    const gap = findMaxBy(gaps, ({ right, width }) => width - Math.abs(right - expectedLeft) * 0.05);
    return gap ? { ...line, box: { ...line.box, left: gap.right } } : line;
}

/** Resolves to the transaction reference printed on `line`, or null. */
export async function readReference(reread, line) {
    const region = line.role === null ? line : cropLabel(line);
    const results = await reread(
        region,
        SETTINGS_LIST.map((settings) => ({ ...settings, whitelist: WHITELIST })),
    );
    const readings = [...results, { text: line.value, confidence: 0 }]
        .map(({ text, confidence }) => ({ text: parseReference(text), weight: 100 + confidence }))
        .filter(({ text }) => text !== null);
    return parseReference(mergeReadings(readings));
}

import { stripLabel } from '../fields/labels';
import { mergeReadings } from './mergeReadings';

const SETTINGS_LIST = [
    { model: 'thai', glyphHeightPx: 19 },
    { model: 'thai', glyphHeightPx: 22, noiseFloor: 0.35 },
];

export async function readName(reread, nameLines) {
    const texts = await Promise.all(
        nameLines.map(async (line) => {
            const results = /[a-z]{3}/i.test(line.value) ? [] : await reread(line, SETTINGS_LIST);
            return mergeReadings(
                [...results, line].map(({ text, confidence }) => ({
                    text: stripLabel(line, text),
                    weight: confidence,
                })),
            );
        }),
    );
    return { value: texts.join(' ') || null, isConfirmed: texts.length > 0 };
}

import { normalizeOcrText } from '../fields/fuzzyText';

/**
 * Returns `reread(line, settingsList)`, which reads a line's pixels again once for each of the settings, and resolves
 * to `[{ text, confidence }]`. Calls made in one task share one engine call, because each crosses a WebView bridge.
 */
export function createRereader(engine) {
    let batch = null;

    function startBatch() {
        const requests = [];
        const results = new Promise((resolve) => setTimeout(resolve)).then(() => {
            batch = null;
            return engine.readRegions(requests);
        });
        return { requests, results };
    }

    return async function reread({ polarity, box, baseline, glyphHeight, contrast }, settingsList) {
        batch ??= startBatch();
        const startIndex = batch.requests.length;
        const region = { polarity, box, baseline, glyphHeight, contrast };
        batch.requests.push(...settingsList.map((settings) => ({ region, settings })));
        const results = (await batch.results).slice(startIndex, startIndex + settingsList.length);
        return results.map(({ text, confidence }) => ({ text: normalizeOcrText(text), confidence }));
    };
}

/**
 * Usage: node --require esbuild-register dev/commands/checkAlerts.js FILE
 *
 * FILE holds one JSON object a line: `{ text, expect }`. `expect` is null for text that must record nothing, or else
 * the fields that parseAlert must return. Prints each mismatch and exits with 1 if there is any.
 */
import { readFileSync } from 'node:fs';
import { parseAlert } from '../../rules/alerts';

function isExpectedResult(alert, expectedFields) {
    if (alert === null || expectedFields === null) return alert === expectedFields;
    return Object.entries(expectedFields).every(([field, expectedValue]) => alert[field] === expectedValue);
}

function checkAlerts(filePath) {
    const samples = readFileSync(filePath, 'utf8')
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .map((line) => JSON.parse(line));
    const mismatches = samples
        .map(({ text, expect }) => ({ text, expected: expect, actual: parseAlert(text, { receivedAt: Date.now() }) }))
        .filter(({ actual, expected }) => !isExpectedResult(actual, expected));

    mismatches.forEach((mismatch) => console.log(JSON.stringify(mismatch)));
    console.log(`${samples.length - mismatches.length} of ${samples.length} alerts match`);
    return samples.length > 0 && mismatches.length === 0;
}

const [filePath] = process.argv.slice(2);
if (filePath) {
    process.exitCode = checkAlerts(filePath) ? 0 : 1;
} else {
    console.error('Usage: checkAlerts.js FILE');
    process.exitCode = 2;
}

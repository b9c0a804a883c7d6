/**
 * Usage: node --require esbuild-register dev/commands/checkCopies.js DIR
 *
 * Imports every slip that DIR/labels.jsonl lists, then an identical, a chat-compressed, a screenshotted and a
 * QR-covered copy of each, through the same path as the read command. Exits with 1 when a target is missed.
 */
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseMask } from '../../rules/accounts';
import { haveSameMinute } from '../../rules/duplicates/comparisons';
import { doNamesConflict } from '../../rules/names';
import { createFileImporter } from '../node/createFileImporter';
import { createNodeReader } from '../node/createNodeReader';
import { createSlipCopier } from '../node/createSlipCopier';

const isCopy = (result) => result.form !== 'original';
const isCaught = (result) => result.duplicateOf === result.originalPath;
const isKept = (result) => result.outcome === 'created';
const isFlagged = (result) => isKept(result) && (result.hasQuestion || result.reading.readState !== 'read');

function isReadCorrectly({ reading, label }) {
    const labelledTime = { occurredAt: Date.parse(label.occurredAt) };
    return (
        reading.amountSatang === label.amountSatang &&
        haveSameMinute(reading, labelledTime) &&
        parseMask(reading.senderAccount) === parseMask(label.senderAccount) &&
        !doNamesConflict(reading.recipientName, label.recipientName)
    );
}

const TARGETS = [
    { name: 'distinct slips kept', appliesTo: (result) => !isCopy(result), isMet: isKept },
    { name: 'labelled copies caught', appliesTo: (result) => result.form === 'labelled', isMet: isCaught },
    { name: 'identical copies caught', appliesTo: (result) => result.form === 'identical', isMet: isCaught },
    {
        name: 'copies with a readable QR caught',
        appliesTo: (result) => isCopy(result) && result.reading.qrRef !== null,
        isMet: isCaught,
    },
    {
        name: 'correctly read copies caught',
        appliesTo: (result) => isCopy(result) && isReadCorrectly(result),
        isMet: isCaught,
    },
    {
        name: 'QR-covered copies caught',
        appliesTo: (result) => result.form === 'qrCovered',
        isMet: isCaught,
        minRatio: 0.95,
    },
    {
        name: 'QR-covered copies caught, asked about or partial',
        appliesTo: (result) => result.form === 'qrCovered',
        isMet: (result) => isCaught(result) || isFlagged(result),
    },
    {
        name: 'copies that add no unmarked card',
        appliesTo: isCopy,
        isMet: (result) => !isKept(result) || isFlagged(result),
    },
];

async function readSlipLabels(directory) {
    const lines = (await readFile(path.join(directory, 'labels.jsonl'), 'utf8')).split('\n');
    const labels = lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line));
    return labels.filter((label) => label.isSlip);
}

async function importSlipsAndCopies(directory, temporaryDirectory) {
    const labels = await readSlipLabels(directory);
    const importer = await createFileImporter(createNodeReader);
    const results = [];
    async function importFile(filePath, label, form) {
        const originalPath = path.join(directory, label.duplicateOf ?? label.file);
        results.push({ ...(await importer.importImageFile(filePath)), label, form, originalPath });
    }

    for (const label of labels) {
        await importFile(path.join(directory, label.file), label, label.duplicateOf ? 'labelled' : 'original');
    }
    for (const [form, createCopy] of Object.entries(await createSlipCopier())) {
        for (const label of labels) {
            const copyPath = path.join(temporaryDirectory, `${form}-${path.basename(label.file)}`);
            await writeFile(copyPath, await createCopy(await readFile(path.join(directory, label.file))));
            await importFile(copyPath, label, form);
        }
    }
    return results;
}

function reportTarget({ name, appliesTo, isMet, minRatio = 1 }, results) {
    const applicableResults = results.filter(appliesTo);
    const misses = applicableResults.filter((result) => !isMet(result));
    const metCount = applicableResults.length - misses.length;
    const isPassing = metCount >= minRatio * applicableResults.length;
    console.log(`${isPassing ? 'pass' : 'FAIL'}  ${name}: ${metCount} of ${applicableResults.length}`);
    for (const { form, label, outcome, hasQuestion, reading } of misses) {
        console.log(`      ${form} ${label.file}: ${JSON.stringify({ outcome, hasQuestion, reading })}`);
    }
    return isPassing;
}

async function checkCopies(directory) {
    if (!directory) throw new Error('Usage: checkCopies.js DIR');
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'slipjai-copies-'));
    try {
        const results = await importSlipsAndCopies(directory, temporaryDirectory);
        const verdicts = TARGETS.map((target) => reportTarget(target, results));
        process.exitCode = results.length > 0 && verdicts.every(Boolean) ? 0 : 1;
    } finally {
        await rm(temporaryDirectory, { recursive: true });
    }
}

checkCopies(process.argv[2]).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});

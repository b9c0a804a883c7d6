/**
 * Prints one JSON line for each image or .txt alert, in order, or for each line of the --phrases file.
 * A file that cannot be read gets a line with `error` and a message on stderr, and makes the exit code 1.
 */
import { parseArgs } from 'node:util';
import { toBangkokIsoString } from '../../rules/dates';
import { FAILED_READING } from '../../rules/drafts';
import { createFileImporter } from '../node/createFileImporter';
import { createNodeReader } from '../node/createNodeReader';
import { readPhrases } from './readPhrases';

const USAGE = 'Usage: npm run -s read -- FILE...\n       npm run -s read -- --phrases FILE';

function createImageRow(file, { reading = FAILED_READING, duplicateOf = null }) {
    return {
        file,
        isSlip: reading.isSlip,
        readState: reading.readState,
        bankCode: reading.bankCode,
        amountSatang: reading.amountSatang,
        feeSatang: reading.feeSatang,
        occurredAt: reading.occurredAt === null ? null : toBangkokIsoString(reading.occurredAt),
        qrRef: reading.qrRef,
        senderAccount: reading.senderAccount,
        recipientName: reading.recipientName,
        duplicateOf,
    };
}

function createAlertRow(file, { reading: alert }) {
    const { direction = null, amountSatang = null, accountSuffix = null } = alert ?? {};
    return { file, direction, amountSatang, accountSuffix };
}

function reportFailure(file, error) {
    const message = error.code === 'ENOENT' ? 'file does not exist' : error.message;
    console.error(`read: ${file}: ${message}`);
    process.exitCode = 1;
    return message;
}

async function readFileRow(importer, file) {
    const [importFile, createRow] = /\.txt$/i.test(file)
        ? [importer.importAlertFile, createAlertRow]
        : [importer.importImageFile, createImageRow];
    try {
        return createRow(file, await importFile(file));
    } catch (error) {
        return { ...createRow(file, {}), error: reportFailure(file, error) };
    }
}

function printPhraseRows(file) {
    try {
        readPhrases(file).forEach((row) => console.log(JSON.stringify(row)));
    } catch (error) {
        reportFailure(file, error);
    }
}

async function runRead() {
    const { values, positionals: files } = parseArgs({
        options: { phrases: { type: 'string' } },
        allowPositionals: true,
    });
    if (files.length === 0 && !values.phrases) throw new Error('no FILE was given');
    // npm runs scripts in the project's root, but relative paths are the caller's.
    if (process.env.npm_lifecycle_event === 'read') process.chdir(process.env.INIT_CWD);

    const importer = await createFileImporter(createNodeReader);
    for (const file of files) {
        console.log(JSON.stringify(await readFileRow(importer, file)));
    }
    if (values.phrases) printPhraseRows(values.phrases);
}

runRead().catch((error) => {
    console.error(`read: ${error.message}\n${USAGE}`);
    process.exitCode = 2;
});

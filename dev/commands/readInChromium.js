/**
 * Prints one JSON line for each image, read by the phone's reader page in Chromium, whose resizing differs from Node's.
 * Usage: node --require esbuild-register dev/commands/readInChromium.js FILE...
 */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { readSlip } from '../../reader/readSlip';
import { toBangkokIsoString } from '../../rules/dates';
import { getChromiumLaunchOptions } from '../node/chromium';
import { createChromiumReader } from '../node/createChromiumReader';

async function readInChromium(files) {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const reader = createChromiumReader(await browser.newContext());
    try {
        for (const file of files) {
            const reading = await readSlip(reader, { bytes: readFileSync(file) }, { now: Date.now() });
            const occurredAt = reading.occurredAt === null ? null : toBangkokIsoString(reading.occurredAt);
            console.log(JSON.stringify({ file, ...reading, occurredAt }));
        }
    } finally {
        await browser.close();
    }
}

readInChromium(process.argv.slice(2));

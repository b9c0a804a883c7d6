/**
 * Starts `npm run dev` and checks, in Chromium, that a sample slip becomes a review card.
 * Usage: node --require esbuild-register dev/commands/checkDevServer.js
 */
import { spawn } from 'node:child_process';
import { chromium, expect } from '@playwright/test';
import { AppDriver } from '../node/AppDriver';
import { getChromiumLaunchOptions } from '../node/chromium';

const PORT = 8097;
const APP_URL = `http://localhost:${PORT}`;
const COLD_START_TIMEOUT_MS = 300_000;

async function checkDevServer() {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    // Detached, so that npm and Metro form one process group that can be stopped together.
    const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
        detached: true,
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    try {
        await expect(() => fetch(APP_URL)).toPass({ timeout: COLD_START_TIMEOUT_MS });
        const page = await browser.newPage({ locale: 'en-US' });
        page.setDefaultTimeout(COLD_START_TIMEOUT_MS);
        await page.goto(APP_URL);

        const app = new AppDriver(page, APP_URL);
        await app.pressButton('Skip setup');
        await app.pressTab('Review');
        await app.getByTestId('review-card').filter({ hasText: '฿' }).first().waitFor();
        console.log('The dev server serves a working app.');
    } finally {
        await browser.close();
        process.kill(-server.pid);
    }
}

checkDevServer();

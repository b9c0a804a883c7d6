/** Redraws the README's screenshots from the sample budget and sample slips. Usage: npm run screenshots */
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { AppDriver } from '../node/AppDriver';
import { getChromiumLaunchOptions } from '../node/chromium';
import { PROJECT_ROOT } from '../node/runExpo';
import { serveWebExport } from '../node/serveWebExport';

const SCREENSHOTS = [
    { routeName: 'Home', language: 'th', colorScheme: 'light' },
    { routeName: 'Review', language: 'th', colorScheme: 'light' },
    { routeName: 'Breakdown', language: 'en', colorScheme: 'dark' },
    { routeName: 'Stats', language: 'en', colorScheme: 'dark' },
];

async function addSampleData(app) {
    await app.callHook('loadSampleBudget');
    const slipUri = await app.callHook('drawSampleSlip');
    await app.callHook('addPhoto', slipUri);
    await app.callHook('addPhoto', slipUri);
    await app.navigate('Review');
    await app.getByTestId('duplicate-card').waitFor();
    await app.page.waitForFunction(() => !window.slipjai.isScanning());
}

async function captureScreenshots() {
    const server = await serveWebExport();
    const browser = await chromium.launch(getChromiumLaunchOptions());
    try {
        const page = await browser.newPage({
            viewport: { width: 390, height: 844 },
            deviceScaleFactor: 2,
            reducedMotion: 'reduce',
        });
        const app = new AppDriver(page, server.url);
        await app.launch();
        await addSampleData(app);

        for (const { routeName, language, colorScheme } of SCREENSHOTS) {
            await page.emulateMedia({ colorScheme });
            await app.updateSettings({ language });
            await app.navigate(routeName);
            await app.waitUntilIdle();
            const outputPath = path.join(PROJECT_ROOT, 'docs/images', `${routeName.toLowerCase()}.webp`);
            await sharp(await page.screenshot())
                .webp({ quality: 90 })
                .toFile(outputPath);
        }
    } finally {
        await browser.close();
        await server.close();
    }
}

captureScreenshots();

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/node/chromium';

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '**/*.spec.js',
    globalSetup: './test/browser/support/globalSetup.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: availableParallelism(),
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});

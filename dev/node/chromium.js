import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_ARGUMENTS = [
    '--disable-gpu',
    '--disable-quic',
    // Chromium's own background services resolve no host.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    // These start three extra renderer processes for each browser context.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
];

/** Playwright launch options for the system's Chromium: CHROMIUM_PATH, or else the first one on PATH. */
export function getChromiumLaunchOptions() {
    const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    );
    const executablePath =
        process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return { executablePath, args: LAUNCH_ARGUMENTS };
}

import path from 'node:path';
import { pathToFileURL } from 'node:url';

async function loadPage(browserContext, fileName, onMessage) {
    const page = await browserContext.newPage();
    await page.exposeFunction('postMessageToApp', onMessage);
    await page.addInitScript(() => {
        window.ReactNativeWebView = { postMessage: (message) => window.postMessageToApp(message) };
    });
    await page.goto(pathToFileURL(path.resolve(__dirname, '../../generated', fileName)).href);
    return page;
}

function dispatchMessage({ platform, data }) {
    (platform === 'android' ? document : window).dispatchEvent(new MessageEvent('message', { data }));
}

/**
 * Returns an `openPage` function that runs the phone's WebView page `fileName` in a Playwright context.
 * Messages arrive as react-native-webview sends them on `platform`.
 */
export function createChromiumPageOpener(browserContext, fileName, platform) {
    return function openPage({ onMessage, onCrash }) {
        const pageLoad = loadPage(browserContext, fileName, onMessage);
        const runOnPage = (action) => pageLoad.then(action).catch((error) => onCrash(error.message));
        runOnPage((page) => page.on('close', () => onCrash('The page was closed')));
        return {
            postMessage: (data) => runOnPage((page) => page.evaluate(dispatchMessage, { platform, data })),
            close: () => runOnPage((page) => page.close()),
        };
    };
}

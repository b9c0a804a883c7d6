import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createReaderClient } from '../../reader/host/createReaderClient';

const READER_PAGE_URL = pathToFileURL(path.resolve(__dirname, '../../generated/readerPage.html')).href;

async function loadReaderPage(browserContext, onMessage) {
    const page = await browserContext.newPage();
    await page.exposeFunction('postMessageToApp', onMessage);
    await page.addInitScript(() => {
        window.ReactNativeWebView = { postMessage: (message) => window.postMessageToApp(message) };
    });
    await page.goto(READER_PAGE_URL);
    return page;
}

function dispatchMessage({ platform, data }) {
    (platform === 'android' ? document : window).dispatchEvent(new MessageEvent('message', { data }));
}

/** The phone's reader page in a Playwright context. Messages arrive as react-native-webview sends them on `platform`. */
export function createChromiumReader(browserContext, platform = 'android') {
    return createReaderClient(({ onMessage, onCrash }) => {
        const pageLoad = loadReaderPage(browserContext, onMessage);
        const runOnPage = (action) => pageLoad.then(action).catch((error) => onCrash(error.message));
        runOnPage((page) => page.on('close', () => onCrash('The page was closed')));
        return {
            postMessage: (data) => runOnPage((page) => page.evaluate(dispatchMessage, { platform, data })),
            close: () => runOnPage((page) => page.close()),
        };
    });
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { createChromiumReader } from '../../dev/node/createChromiumReader';
import { READER_ERROR_CODES } from '../../reader/host/protocol';
import { readSlip } from '../../reader/readSlip';
import { test as appTest, expect } from './support/fixtures';

const UNREADABLE_ERROR = { code: 'scan.errors.imageUnreadable' };

const test = appTest.extend({
    /** A loopback server that records the requests which reach it. */
    server: async ({ context }, use) => {
        const requestPaths = [];
        const server = createServer((request, response) => {
            requestPaths.push(request.url);
            response.writeHead(204, { 'Access-Control-Allow-Origin': '*', Connection: 'close' }).end();
        }).listen(0, '127.0.0.1');
        await once(server, 'listening');
        const url = `http://127.0.0.1:${server.address().port}`;
        // Only the page's own policy may stand between it and this server.
        await context.route(`${url}/*`, (route) => route.continue());
        await use({ url, requestPaths });
        server.close();
    },
});

function readCorruptImage(reader) {
    return readSlip(reader, { bytes: Buffer.from('</script><script>alert(1)</script>') }, { now: Date.now() });
}

/** Resolves to the reader page once its engine has started and answered a call. */
async function startReaderPage(context, reader = createChromiumReader(context)) {
    await expect(readCorruptImage(reader)).rejects.toMatchObject(UNREADABLE_ERROR);
    return context.pages().at(-1);
}

async function sendRequests(serverUrl) {
    const loadElement = (tagName) =>
        new Promise((resolve) => {
            const attributes = { src: `${serverUrl}/${tagName}`, onload: resolve, onerror: resolve };
            document.documentElement.append(Object.assign(document.createElement(tagName), attributes));
        });
    navigator.sendBeacon(`${serverUrl}/beacon`);
    await Promise.allSettled([fetch(`${serverUrl}/fetch`), loadElement('img'), loadElement('script')]);
}

test('the phone’s reader page reads a slip', async ({ app, context }) => {
    const expectedFields = { amountSatang: 127550, occurredAt: Date.parse('2027-02-09T18:45+07:00') };
    await app.launch();
    const bytes = Buffer.from((await app.callHook('drawSampleSlip', expectedFields)).split(',')[1], 'base64');

    const reading = await readSlip(createChromiumReader(context, 'ios'), { bytes }, { now: expectedFields.occurredAt });

    expect(reading).toMatchObject({ ...expectedFields, readState: 'read' });
});

test('the reader page can make no request, while a page without its policy can', async ({ context, page, server }) => {
    await (await startReaderPage(context)).evaluate(sendRequests, server.url);
    await page.goto(process.env.SLIPJAI_APP_URL, { waitUntil: 'commit' });
    expect(server.requestPaths).toEqual([]);

    await page.evaluate(sendRequests, server.url);

    await expect.poll(() => server.requestPaths.toSorted()).toEqual(['/beacon', '/fetch', '/img', '/script']);
});

test('the reader page cannot navigate', async ({ context, page, server }) => {
    const readerPage = await startReaderPage(context);

    await readerPage.evaluate((url) => location.assign(`${url}/reader`), server.url);
    await page.evaluate((url) => location.assign(`${url}/control`), server.url);

    await expect.poll(() => server.requestPaths).toEqual(['/control']);
});

test('the reader works again after its page is destroyed', async ({ context }) => {
    const reader = createChromiumReader(context);
    await (await startReaderPage(context, reader)).close();

    await expect(readCorruptImage(reader)).rejects.toMatchObject(UNREADABLE_ERROR);
});

test('the reader page reports that WebAssembly is unavailable', async ({ context }) => {
    await context.addInitScript(() => delete window.WebAssembly);

    const reading = readCorruptImage(createChromiumReader(context));

    await expect(reading).rejects.toMatchObject({ code: READER_ERROR_CODES.unsupported });
});

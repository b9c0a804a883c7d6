import fc from 'fast-check';
import { RESPONSE_TIMEOUT_MS } from '../../reader/host/createPageSession';
import { createReaderClient, IDLE_TIMEOUT_MS } from '../../reader/host/createReaderClient';
import { decodeRequest, encodeRequest, READER_ERROR_CODES, STARTUP_REQUEST_ID } from '../../reader/host/protocol';

let pages;
let reader;

function openFakePage({ onMessage, onCrash }) {
    const page = {
        requests: [],
        isClosed: false,
        crash: () => onCrash('Simulated crash'),
        respond: (response) => onMessage(JSON.stringify(response)),
        postMessage: (message) => page.requests.push(decodeRequest(message)),
        close() {
            page.isClosed = true;
        },
    };
    pages.push(page);
    return page;
}

/** Calls the reader and resolves to `{ outcome }`, a promise of the call's result or error. */
async function startCall(args = {}) {
    const outcome = reader.readLines(args).catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { outcome };
}

async function startCallOnNewPage(args) {
    const call = await startCall(args);
    pages.at(-1).respond({ id: STARTUP_REQUEST_ID });
    await jest.advanceTimersByTimeAsync(0);
    return call;
}

function respondToLastRequest(response) {
    const page = pages.at(-1);
    page.respond({ id: page.requests.at(-1).id, ...response });
}

beforeEach(() => {
    jest.useFakeTimers();
    pages = [];
    reader = createReaderClient(openFakePage);
});

afterEach(() => jest.useRealTimers());

test('opens no page before the first call', () => {
    expect(pages).toHaveLength(0);
});

test('sends no request before the page has started', async () => {
    await startCall();

    expect(pages[0].requests).toEqual([]);
});

test('resolves a call with the result from the page', async () => {
    const { outcome } = await startCallOnNewPage();

    respondToLastRequest({ result: ['line'] });

    expect(await outcome).toEqual(['line']);
});

test('reuses the open page for the next call', async () => {
    await startCallOnNewPage();
    respondToLastRequest({ result: null });

    await startCall();

    expect(pages.map((page) => page.requests.length)).toEqual([2]);
});

test('closes the page when idle', async () => {
    await startCallOnNewPage();
    respondToLastRequest({ result: null });

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(pages[0].isClosed).toBe(true);
});

test('keeps the page open during a call that outlasts the idle timeout', async () => {
    await startCallOnNewPage();
    respondToLastRequest({ result: null });
    await startCall();

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(pages[0].isClosed).toBe(false);
});

describe.each([
    ['crashes', () => pages[0].crash()],
    ['hangs', () => jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS)],
    ['reports an error', () => respondToLastRequest({ error: { code: READER_ERROR_CODES.crashed, message: 'abort' } })],
])('when the page %s', (description, causeFailure) => {
    test('rejects the call', async () => {
        const { outcome } = await startCallOnNewPage();

        await causeFailure();

        expect(await outcome).toMatchObject({ name: 'AppError', code: READER_ERROR_CODES.crashed });
    });

    test('replaces the page for the next call', async () => {
        await startCallOnNewPage();
        await causeFailure();

        await startCall();

        expect(pages.map((page) => page.isClosed)).toEqual([true, false]);
    });
});

test('keeps the page open after an image that cannot be decoded', async () => {
    const { outcome } = await startCallOnNewPage();

    respondToLastRequest({ error: { code: 'scan.errors.imageUnreadable', message: 'Cannot decode bytes' } });

    expect(await outcome).toMatchObject({ code: 'scan.errors.imageUnreadable' });
    expect(pages[0].isClosed).toBe(false);
});

test('ignores a late crash event from a page that was replaced', async () => {
    await startCallOnNewPage();
    pages[0].crash();
    const { outcome } = await startCallOnNewPage();

    pages[0].crash();
    respondToLastRequest({ result: 'read' });

    expect(await outcome).toBe('read');
});

test('reports a page that never starts as unavailable', async () => {
    const { outcome } = await startCall();

    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: READER_ERROR_CODES.unavailable });
});

test('a request carries any bytes and text unchanged', () => {
    const bytesArbitrary = fc.uint8Array({ maxLength: 40_000, size: 'max' });
    const roundTripProperty = fc.property(bytesArbitrary, fc.string({ unit: 'binary' }), (bytes, text) => {
        const { args } = decodeRequest(encodeRequest({ id: 1, methodName: 'openImage', args: [bytes, { text }] }));

        expect(Buffer.compare(args[0], bytes)).toBe(0);
        expect(args[1]).toEqual({ text });
    });
    fc.assert(roundTripProperty, { numRuns: 20 });
});

import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { createWebViewReader } from '../../device/scan/createWebViewReader';
import { IDLE_TIMEOUT_MS } from '../../reader/host/createReaderClient';
import { decodeRequest, READER_ERROR_CODES, STARTUP_REQUEST_ID } from '../../reader/host/protocol';

const PAGE_URI = 'file:///cache/readerPage.html';
const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/readerPage.html' }) }) },
}));
jest.mock('react-native-webview', () => ({
    WebView({ ref }) {
        require('react').useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
        return null;
    },
}));

function findWebView() {
    return screen.UNSAFE_queryByType(WebView);
}

function sendFromPage(response) {
    return act(async () => findWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(response) } }));
}

/** Mounts the host and calls the reader. Resolves to `{ outcome }`, a promise of the call's result or error. */
async function startCall() {
    const { reader, ReaderHost } = createWebViewReader();
    render(<ReaderHost />);
    let outcome;
    await act(async () => {
        outcome = reader.openImage(Uint8Array.of(1, 2, 3), {}).catch((error) => error);
    });
    await sendFromPage({ id: STARTUP_REQUEST_ID });
    return { outcome };
}

function respondToCall(result) {
    return sendFromPage({ id: decodeRequest(mockPostMessage.mock.lastCall[0]).id, result });
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

test('mounts no WebView before the first call', () => {
    const { ReaderHost } = createWebViewReader();

    render(<ReaderHost />);

    expect(findWebView()).toBeNull();
});

test('carries a call to the page and its result back', async () => {
    const { outcome } = await startCall();

    await respondToCall({ width: 990 });

    expect(await outcome).toEqual({ width: 990 });
});

test('unmounts the WebView when idle', async () => {
    await startCall();
    await respondToCall(null);

    await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS));

    expect(findWebView()).toBeNull();
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s rejects the call', async (eventProp) => {
    const { outcome } = await startCall();

    await act(async () => findWebView().props[eventProp]());

    expect(await outcome).toMatchObject({ code: READER_ERROR_CODES.crashed });
});

test.each([
    [PAGE_URI, true],
    ['https://example.invalid/readerPage.html', false],
    ['file:///documents/SQLite/slipjai.db#/readerPage.html', false],
    ['file:///documents/SQLite/slipjai.db', false],
    ['slipjai://review', false],
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
    await startCall();

    expect(findWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('hands no address to the system browser', async () => {
    await startCall();

    expect(findWebView().props.originWhitelist).toEqual(['*']);
});

import { createScryptClient, MESSAGE_TIMEOUT_MS } from '../../device/scrypt/createScryptClient';

/** `outcome` is a promise of the derivation's key or error. */
async function startDerivation(options = {}) {
    const page = { postMessage: jest.fn(), close: jest.fn() };
    const openPage = jest.fn(() => page);
    const outcome = createScryptClient(openPage)('passphrase', Uint8Array.of(1), options).catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    const [{ onMessage, onCrash }] = openPage.mock.lastCall;
    return { page, outcome, crashPage: onCrash, sendFromPage: (message) => onMessage(JSON.stringify(message)) };
}

beforeEach(() => jest.useFakeTimers());

test('closes the page once the key arrives', async () => {
    const { page, outcome, sendFromPage } = await startDerivation();

    sendFromPage({ type: 'key', value: 'AQI=' });

    expect(await outcome).toEqual(Uint8Array.of(1, 2));
    expect(page.close).toHaveBeenCalledTimes(1);
});

test('reports the page’s progress', async () => {
    const onProgress = jest.fn();
    const { sendFromPage } = await startDerivation({ onProgress });

    sendFromPage({ type: 'progress', value: 0.5 });

    expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('rejects when the page crashes', async () => {
    const { outcome, crashPage } = await startDerivation();

    crashPage('out of memory');

    expect((await outcome).message).toContain('out of memory');
});

test('rejects when the page sends no message', async () => {
    const { outcome } = await startDerivation();

    await jest.advanceTimersByTimeAsync(MESSAGE_TIMEOUT_MS);

    expect((await outcome).message).toContain('No message');
});

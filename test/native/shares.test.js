import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import { links } from '../../device/intake/links';
import { shares } from '../../device/intake/shares';

const mockTextsByUri = new Map();

jest.mock('expo-linking', () => ({
    addEventListener: jest.fn(() => ({ remove: () => {} })),
    getLinkingURL: jest.fn(),
    clearInitialURL: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
    parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
    getShareExtensionKey: () => 'slipjaiShareKey',
    ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn(async () => {}), clearShareIntent: jest.fn() },
}));
jest.mock('expo-file-system', () => {
    class File {
        constructor(uri) {
            Object.assign(this, { uri, name: uri.split('/').pop() });
        }
        text = async () => mockTextsByUri.get(this.uri);
        delete = () => mockTextsByUri.delete(this.uri);
    }
    function Directory(...parts) {
        const listUris = () => [...mockTextsByUri.keys()].filter((uri) => uri.startsWith(parts.join('/')));
        return { exists: true, list: () => listUris().map((uri) => new File(uri)) };
    }
    const appleSharedContainers = { 'group.app': Directory('file:///group') };
    return {
        File,
        Directory,
        Paths: { document: 'file:///documents', cache: { uri: 'file:///cache/' }, appleSharedContainers },
    };
});

const listener = jest.fn();
const onError = jest.fn();
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function subscribeOn(platform, textsByUri = {}) {
    jest.replaceProperty(Platform, 'OS', platform);
    Object.entries(textsByUri).forEach(([uri, text]) => mockTextsByUri.set(uri, text));
    shares.subscribe(listener, onError);
    await flushPromises();
}

async function emitShareEvent(eventName, value) {
    ShareIntentModule.addListener.mock.calls.find(([name]) => name === eventName)[1]({ value });
    await flushPromises();
}

beforeEach(() => {
    jest.clearAllMocks();
    mockTextsByUri.clear();
    Linking.getLinkingURL.mockReturnValue(null);
    Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
});

describe('Android', () => {
    test('asks for the share that launched the app', async () => {
        await subscribeOn('android');

        expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith('');
    });

    test('deletes the cached copy of a shared image and never the user’s own file', async () => {
        await subscribeOn('android', { 'file:///cache/a.jpg': '', 'file:///storage/b.jpg': '' });

        const files = ['/cache/a.jpg', '/storage/b.jpg'].map((filePath, index) => ({
            filePath,
            contentUri: `content://${index}`,
            mimeType: 'image/jpeg',
        }));
        await emitShareEvent('onChange', { files });

        expect(listener).toHaveBeenCalledWith({ uris: ['content://0', 'content://1'] });
        expect([...mockTextsByUri.keys()]).toEqual(['file:///storage/b.jpg']);
    });

    test('reads images that share a file name from their content URIs', async () => {
        await subscribeOn('android', { 'file:///cache/slip.jpg': '' });

        const files = ['content://1', 'content://2'].map((contentUri) => ({
            filePath: '/cache/slip.jpg',
            contentUri,
            mimeType: 'image/jpeg',
        }));
        await emitShareEvent('onChange', { files });

        expect(listener).toHaveBeenCalledWith({ uris: ['content://1', 'content://2'] });
    });

    test('percent-encodes the file name of a single shared image', async () => {
        await subscribeOn('android');

        const file = { filePath: '/cache/slip [#1].jpg', contentUri: 'content://1', mimeType: 'image/jpeg' };
        await emitShareEvent('onChange', { files: [file, ['type', 'file']] });

        expect(listener).toHaveBeenCalledWith({ uris: ['file:///cache/slip%20%5B%231%5D.jpg'] });
    });

    test('discards an intent that the module cannot read', async () => {
        ShareIntentModule.getShareIntent.mockRejectedValueOnce(new Error('SecurityException'));

        await subscribeOn('android');

        expect(ShareIntentModule.clearShareIntent).toHaveBeenCalled();
        expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'inbox.errors.shareFailed' }));
    });

    test('reports a native failure', async () => {
        await subscribeOn('android');

        await emitShareEvent('onError', 'empty uri for file sharing');

        expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'inbox.errors.shareFailed' }));
    });
});

describe('iOS', () => {
    test('delivers each of the extension’s images once and deletes them', async () => {
        await subscribeOn('ios', {
            'file:///group/a.png': '',
            'file:///group/screenshot_a.png': '',
            'file:///group/.metadata.plist': '',
        });

        await emitShareEvent(
            'onChange',
            JSON.stringify({ files: [{ path: 'file:///group/a.png', mimeType: 'image/png' }] }),
        );

        expect(listener.mock.calls).toEqual([[{ uris: ['file:///group/a.png'] }]]);
        expect([...mockTextsByUri.keys()]).toEqual(['file:///group/.metadata.plist']);
    });

    test('keeps an image that could not be queued', async () => {
        listener.mockRejectedValueOnce(new Error('disk full'));

        await subscribeOn('ios', { 'file:///group/a.png': '' });

        expect(mockTextsByUri.size).toBe(1);
        expect(onError).toHaveBeenCalled();
    });

    test('clears shared text from the app group', async () => {
        await subscribeOn('ios');

        await emitShareEvent('onChange', JSON.stringify({ text: 'alert', type: 'text' }));

        expect(listener).toHaveBeenCalledWith({ text: 'alert' });
        expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('slipjaiShareKey');
    });

    test('collects the alerts that the App Intent queued', async () => {
        await subscribeOn('ios', { 'file:///documents/queuedAlerts/1.json': '{"text":"alert","receivedAt":5}' });

        expect(listener).toHaveBeenCalledWith({ text: 'alert', receivedAt: 5 });
        expect(mockTextsByUri.size).toBe(0);
    });

    test.each([
        ['slipjai://dataUrl=slipjaiShareKey?nonce=A1-B2#text', 1],
        ['slipjai://dataUrl=slipjaiShareKey', 0],
    ])('passes %s to the native module %i times', async (url, callCount) => {
        Linking.getLinkingURL.mockReturnValue(url);

        await subscribeOn('ios');

        expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(callCount);
    });
});

test('the link that launched the app is delivered once', () => {
    Linking.getLinkingURL.mockReturnValue('slipjai://scan');

    links.subscribe(listener)();
    links.subscribe(listener)();

    expect(listener.mock.calls).toEqual([['slipjai://scan']]);
});

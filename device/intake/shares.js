import { Directory, File, Paths } from 'expo-file-system';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import { AppError } from '../../rules/AppError';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { appState } from '../system';
import { getAppGroup } from './appGroup';
import { subscribeToUrls } from './links';

/** Any app can open our scheme, and the iOS module crashes on a share URL that has no fragment. */
const SHARE_EXTENSION_URL_PATTERN = /^slipjai:\/\/dataUrl=slipjaiShareKey(?:\?nonce=[\w-]+)?#(?:media|file|text)$/;

/** Where RecordAlertIntent (plugins/appIntents) leaves one JSON file for each alert. */
function getIntentDirectory() {
    return new Directory(Paths.document, 'queuedAlerts');
}

function listFiles(directory, namePattern) {
    const entries = directory?.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File && namePattern.test(entry.name));
}

function listIntentFiles() {
    return listFiles(getIntentDirectory(), /\.json$/);
}

/** The iOS share extension copies each image into the app group and never deletes it. */
function listExtensionFiles() {
    return listFiles(getAppGroup()?.directory, /^[^.]/);
}

/** Reading the directory, and not the extension's list, also recovers a share during which the app was killed. */
async function deliverExtensionFiles(listener) {
    const files = listExtensionFiles();
    // An image that arrives as data is written twice, first under this prefix.
    const uris = files.filter((file) => !file.name.startsWith('screenshot_')).map((file) => file.uri);
    if (uris.length > 0) await listener({ uris });
    files.forEach((file) => file.delete());
}

async function deliverIntentAlerts(listener) {
    for (const file of listIntentFiles()) {
        const { text, receivedAt } = JSON.parse(await file.text());
        await listener({ text, receivedAt });
        file.delete();
    }
}

/** parseShareIntent leaves a path unencoded, which breaks a file name that contains "#", "%" or "[". */
function toFileUri(filePath) {
    return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

async function deliverAndroidFiles(listener, nativeValue) {
    // For a single image, the module appends an element that is not a file.
    const files = nativeValue.files.filter((file) => file.contentUri);
    const fileUris = files.filter((file) => file.filePath).map((file) => toFileUri(file.filePath));
    // A path outside the cache directory is the user's own file, and two images with one name share one cached copy.
    const cachedUris = [...new Set(fileUris)].filter((uri) => uri.startsWith(Paths.cache.uri));
    await listener({ uris: cachedUris.length === files.length ? cachedUris : files.map((file) => file.contentUri) });
    cachedUris.forEach((uri) => new File(uri).delete());
}

async function deliverShareIntent(listener, nativeValue) {
    const { text, files } = parseShareIntent(nativeValue, {});
    ShareIntentModule.clearShareIntent(getShareExtensionKey());
    if (text) {
        await listener({ text });
    } else if (Platform.OS === 'ios') {
        await deliverExtensionFiles(listener);
    } else if (files?.length > 0) {
        await deliverAndroidFiles(listener, nativeValue);
    }
}

export const shares = {
    /** `listener({ uris } | { text, receivedAt? })` resolves once it has stored the share, whose files are then deleted. */
    subscribe(listener, onError) {
        const enqueue = createTaskQueue();
        const enqueueDelivery = (deliver, ...args) => enqueue(() => deliver(listener, ...args)).catch(onError);

        async function requestShareIntent(url) {
            try {
                await ShareIntentModule.getShareIntent(url);
            } catch (cause) {
                // The module keeps an intent that it could not read, which would fail again at each resume.
                ShareIntentModule.clearShareIntent(getShareExtensionKey());
                onError(new AppError('inbox.errors.shareFailed', cause.message, { cause }));
            }
        }

        function collectWaitingShares() {
            if (Platform.OS === 'android') {
                requestShareIntent('');
            } else {
                enqueueDelivery(deliverExtensionFiles);
                enqueueDelivery(deliverIntentAlerts);
            }
        }

        const subscriptions = [
            ShareIntentModule.addListener('onChange', ({ value }) => enqueueDelivery(deliverShareIntent, value)),
            ShareIntentModule.addListener('onError', ({ value }) =>
                onError(new AppError('inbox.errors.shareFailed', value)),
            ),
            { remove: subscribeToUrls((url) => SHARE_EXTENSION_URL_PATTERN.test(url), requestShareIntent) },
            { remove: appState.subscribe((state) => state === 'active' && collectWaitingShares()) },
        ];
        collectWaitingShares();
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async clear() {
        ShareIntentModule.clearShareIntent(getShareExtensionKey());
        [...listExtensionFiles(), ...listIntentFiles()].forEach((file) => file.delete());
    },
};

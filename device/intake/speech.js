import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { AppError } from '../../rules/AppError';

/** Below Android 13, on-device recognition is a preference that the system may ignore. */
const MIN_ANDROID_API_LEVEL = 33;
const PHRASE_LANGUAGES = ['th', 'en'];
const ERROR_CODES = {
    'not-allowed': 'add.errors.microphoneDenied',
    'no-speech': 'add.errors.noSpeech',
    'speech-timeout': 'add.errors.noSpeech',
};

/** iOS silently uses Apple's servers for a locale without a model, and reports on the phone's own locale only. */
function findIosLocale({ locales }) {
    const { languageCode, languageTag, regionCode } = getLocales()[0];
    const isSystemLocale = languageTag === `${languageCode}-${regionCode}`;
    return isSystemLocale && PHRASE_LANGUAGES.includes(languageCode) && locales.includes(languageTag)
        ? languageTag
        : null;
}

export const speech = {
    /** Resolves to a locale that is guaranteed to be recognised on the device, or to null. */
    async findOnDeviceLocale(language) {
        const isEnforced = Platform.OS === 'ios' || Platform.Version >= MIN_ANDROID_API_LEVEL;
        if (!isEnforced || !recognizer.supportsOnDeviceRecognition()) return null;

        const support = await recognizer.getSupportedLocales({});
        if (Platform.OS === 'ios') return findIosLocale(support);
        return support.installedLocales.find((locale) => locale.split('-')[0] === language) ?? null;
    },

    /** The speech-recognition permission covers only Apple's servers, so it is never requested. */
    requestMicrophone: async () => (await recognizer.requestMicrophonePermissionsAsync()).granted,

    /** Calls `onTranscript(text)` as words are recognised, and settles when the session ends. */
    listen({ locale, onTranscript }) {
        return new Promise((resolve, reject) => {
            const subscriptions = [
                recognizer.addListener('result', ({ results }) => {
                    if (results[0]?.transcript) onTranscript(results[0].transcript);
                }),
                recognizer.addListener('error', ({ error, message }) => {
                    if (error === 'aborted') return;
                    reject(new AppError(ERROR_CODES[error] ?? 'add.errors.speechFailed', `${error}: ${message}`));
                }),
                recognizer.addListener('end', () => {
                    subscriptions.forEach((subscription) => subscription.remove());
                    resolve();
                }),
            ];
            recognizer.start({ lang: locale, requiresOnDeviceRecognition: true, interimResults: true });
        });
    },

    /** Ends the session after a final transcript. */
    stop: () => recognizer.stop(),

    /** Ends the session at once. */
    abort: () => recognizer.abort(),
};

import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speech } from '../../device/intake/speech';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const listenersByEvent = new Map();

function setPhone({
    system,
    version = 34,
    isOnDevice = true,
    installedLocales = ['th-TH'],
    languageTag = 'th-TH',
    regionCode = 'TH',
}) {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    getLocales.mockReturnValue([{ languageTag, regionCode, languageCode: languageTag.slice(0, 2) }]);
    recognizer.supportsOnDeviceRecognition = () => isOnDevice;
    recognizer.getSupportedLocales = async () => ({ locales: ['en-US', 'th-TH'], installedLocales });
}

beforeEach(() => {
    recognizer.start = jest.fn();
    recognizer.addListener = (eventName, listener) => {
        listenersByEvent.set(eventName, listener);
        return { remove: () => listenersByEvent.delete(eventName) };
    };
});

test.each([
    [{ system: 'android' }, 'th-TH'],
    [{ system: 'android', version: 32 }, null],
    [{ system: 'android', installedLocales: ['en-US'] }, null],
    [{ system: 'ios' }, 'th-TH'],
    [{ system: 'ios', isOnDevice: false }, null],
    [{ system: 'ios', languageTag: 'en-US', regionCode: 'US' }, 'en-US'],
    [{ system: 'ios', languageTag: 'en-US' }, null],
    [{ system: 'ios', languageTag: 'en-TH' }, null],
])('with a Thai interface on %j the on-device locale is %s', async (phone, expectedLocale) => {
    setPhone(phone);

    expect(await speech.findOnDeviceLocale('th')).toBe(expectedLocale);
});

test('a session requires on-device recognition', () => {
    speech.listen({ locale: 'th-TH' });

    expect(recognizer.start).toHaveBeenCalledWith(
        expect.objectContaining({ lang: 'th-TH', requiresOnDeviceRecognition: true }),
    );
});

test('an empty final result does not erase the transcript', async () => {
    const onTranscript = jest.fn();
    const session = speech.listen({ locale: 'th-TH', onTranscript });

    listenersByEvent.get('result')({ results: [{ transcript: 'กาแฟ 65' }] });
    listenersByEvent.get('result')({ results: [] });
    listenersByEvent.get('end')();
    await session;

    expect(onTranscript.mock.calls).toEqual([['กาแฟ 65']]);
});

test('silence rejects with its own message', async () => {
    const session = speech.listen({ locale: 'th-TH' });

    listenersByEvent.get('error')({ error: 'no-speech', message: '' });
    listenersByEvent.get('end')();

    await expect(session).rejects.toMatchObject({ code: 'add.errors.noSpeech' });
});

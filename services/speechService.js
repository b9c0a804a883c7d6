import { getLanguage } from '../locales/i18n';
import { AppError } from '../rules/AppError';

/** Resolves to null when the phone cannot guarantee that speech stays on the device. */
export function findSpeechLocale(services) {
    return services.speech.findOnDeviceLocale(getLanguage(services));
}

export async function prepareMicrophone(services) {
    if (!(await services.speech.requestMicrophone())) {
        throw new AppError('add.errors.microphoneDenied', 'The microphone permission was not granted');
    }
}

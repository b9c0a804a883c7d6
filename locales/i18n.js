import { createInstance } from 'i18next';
import en from './en';
import th from './th';

export const i18n = createInstance();

i18n.init({
    resources: { en: { translation: en }, th: { translation: th } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes its own output.
    interpolation: { escapeValue: false },
});

/** The interface language, 'th' or 'en': the user's choice, or else the phone's. */
export function getLanguage(services) {
    const chosenLanguage = services.settings.get()?.language ?? 'system';
    if (chosenLanguage !== 'system') {
        return chosenLanguage;
    }
    return services.locale.getLanguageCode() === 'th' ? 'th' : 'en';
}

/** The `t` function for text that services produce outside React, such as widgets and exported files. */
export function getTranslator(services) {
    return i18n.getFixedT(getLanguage(services));
}

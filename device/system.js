import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

export const clock = {
    now: () => Date.now(),
    getMonotonicMs: () => performance.now(),
};

export const locale = {
    getLanguageCode: () => getLocales()[0].languageCode,
};

export const appState = {
    getCurrentState: () => AppState.currentState,
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
};

export const systemSettings = {
    open: () => Linking.openSettings(),
};

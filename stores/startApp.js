import { getLanguage, i18n } from '../locales/i18n';
import { getToday } from '../services/cycleService';
import { invalidateQueries, useAppStore } from './appStore';
import { dispatchLockEvent } from './lockStore';
import { dismissToast } from './toastStore';
import { trackSystemUi } from './trackSystemUi';

const DATE_CHECK_INTERVAL_MS = 15_000;

function syncLanguage(services) {
    const language = getLanguage(services);
    if (i18n.language !== language) {
        i18n.changeLanguage(language);
    }
}

function syncToday(services) {
    const today = getToday(services);
    if (today !== useAppStore.getState().today) {
        useAppStore.setState({ today });
        invalidateQueries();
    }
}

function handleSettingsChange(services, settings) {
    syncLanguage(services);
    // A toast's text is fixed when it is created, so it could still hold an amount.
    if (settings.hideAmounts && useAppStore.getState().settings?.hideAmounts === false) dismissToast();
    useAppStore.setState({ settings, settingsError: null });
    dispatchLockEvent({
        type: 'settingsChanged',
        isEnabled: settings.lockEnabled,
        delayMs: settings.lockDelaySeconds * 1000,
    });
    invalidateQueries();
}

function handleAppStateChange(services, appState) {
    dispatchLockEvent({ type: 'appStateChanged', appState });
    if (appState === 'active') {
        syncLanguage(services);
        syncToday(services);
        useAppStore.setState((state) => ({ foregroundCount: state.foregroundCount + 1 }));
        invalidateQueries();
    }
}

export async function loadSettings(services) {
    try {
        await services.settings.load();
    } catch (settingsError) {
        useAppStore.setState({ settingsError });
    }
}

export async function openDatabase(services) {
    try {
        await services.database.open();
        useAppStore.setState({ isDatabaseOpen: true, databaseError: null });
    } catch (databaseError) {
        useAppStore.setState({ databaseError });
    }
}

/** Connects the stores to the services and starts loading. Returns the function that disconnects them. */
export function startApp(entryServices) {
    const services = trackSystemUi(entryServices);
    useAppStore.setState({ services });
    syncLanguage(services);
    syncToday(services);
    dispatchLockEvent({ type: 'appStateChanged', appState: services.appState.getCurrentState() });

    const dateCheckTimer = setInterval(() => syncToday(services), DATE_CHECK_INTERVAL_MS);
    const unsubscribers = [
        services.settings.subscribe((settings) => handleSettingsChange(services, settings)),
        services.appState.subscribe((appState) => handleAppStateChange(services, appState)),
        services.database.subscribe(invalidateQueries),
    ];
    loadSettings(services);
    openDatabase(services);

    return function stopApp() {
        clearInterval(dateCheckTimer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
}

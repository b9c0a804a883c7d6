import { publishWidgets } from '../services/widgetService';
import { useAppStore } from './appStore';
import { useScanStore } from './scanStore';
import { showError } from './toastStore';

const DEBOUNCE_MS = 1000;

/**
 * Keeps the widgets current, and returns the function that stops. A settings change is published at once, since it
 * may hide amounts. Other changes are debounced and wait for a running scan, unless the user is leaving the app.
 */
export function syncWidgets(services) {
    let debounceTimer = null;
    let isStale = false;

    function publishNow() {
        clearTimeout(debounceTimer);
        isStale = false;
        publishWidgets(services).catch(showError);
    }

    function schedulePublishing() {
        clearTimeout(debounceTimer);
        if (isStale && !useScanStore.getState().isScanning) debounceTimer = setTimeout(publishNow, DEBOUNCE_MS);
    }

    function handleStoreChange(state, previousState) {
        if (state.revision === previousState.revision) return;
        isStale = true;
        schedulePublishing();
    }

    function handleAppStateChange(appState) {
        if (appState !== 'active' && isStale) publishNow();
    }

    const unsubscribers = [
        useAppStore.subscribe(handleStoreChange),
        useScanStore.subscribe(schedulePublishing),
        services.settings.subscribe(publishNow),
        services.appState.subscribe(handleAppStateChange),
    ];
    publishNow();

    return () => {
        clearTimeout(debounceTimer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
}

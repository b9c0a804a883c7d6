import { useEffect } from 'react';
import { canReadPhotos } from '../rules/photos';
import { useAppStore } from '../stores/appStore';
import { refreshPhotoAccess, requestScan, stopScan, useScanStore } from '../stores/scanStore';
import { showError } from '../stores/toastStore';
import { useFeature } from './useFeature';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Saving one photo fires several change events, the first of them before its file is complete. */
const LIBRARY_CHANGE_DEBOUNCE_MS = 400;

function subscribeToLibraryChanges(services, listener) {
    let debounceTimer = null;
    const unsubscribe = services.photoLibrary.subscribe(() => {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(listener, LIBRARY_CHANGE_DEBOUNCE_MS);
    });
    return () => {
        clearTimeout(debounceTimer);
        unsubscribe();
    };
}

/**
 * Scans at launch, on returning to the app, when premium widens the window, and when the library changes.
 * It waits for onboarding, because photo access outlives "Erase all my data" and a scan would undo the erase.
 */
export function useAutomaticScan() {
    const services = useServices();
    const isOnboardingComplete = useSetting('isOnboardingComplete');
    const foregroundCount = useAppStore((state) => state.foregroundCount);
    const hasBackScan = useFeature('backScan');
    const hasAccess = useScanStore((state) => canReadPhotos(state.access));

    useEffect(() => {
        if (isOnboardingComplete) {
            requestScan(services);
        } else {
            refreshPhotoAccess(services).catch(showError);
        }
    }, [services, isOnboardingComplete, foregroundCount, hasBackScan]);

    useEffect(() => {
        // On iOS, subscribing without access would open the permission dialog.
        if (!isOnboardingComplete || !hasAccess) return undefined;
        return subscribeToLibraryChanges(services, () => requestScan(services));
    }, [services, isOnboardingComplete, hasAccess]);

    useEffect(
        () => () => {
            stopScan();
        },
        [],
    );
}

import { create } from 'zustand';
import { i18n } from '../locales/i18n';
import { canReadPhotos } from '../rules/photos';
import { importPickedFiles } from '../services/pickerService';
import { clearRetryDelays, scanLibrary } from '../services/scanService';
import { openSystemSettings } from '../services/settingsService';
import { createTaskQueue } from '../utils/createTaskQueue';
import { showImportResults } from './showImportResults';
import { showError, showToast } from './toastStore';

const EMPTY_PROGRESS = { doneCount: 0, totalCount: 0, slipCount: 0 };

export const useScanStore = create(() => ({
    /** 'granted', 'limited', 'denied' or 'undetermined'; null until it has been read. */
    access: null,
    isScanning: false,
    isStartedByUser: false,
    /** The progress of the running scan, or the final progress of the last one. */
    progress: EMPTY_PROGRESS,
    /** The progress of reading picked images, or null. */
    pickProgress: null,
    /** Why the last scan stopped early, or null. */
    error: null,
}));

/** Scans and picker imports are serialized, so that no photo is read twice. */
const enqueueImports = createTaskQueue();
let scanController = new AbortController();

export async function refreshPhotoAccess(services) {
    const access = await services.photoLibrary.getAccess();
    useScanStore.setState({ access });
    return access;
}

/** A restarted scan lists only the remaining photos, so its counts continue from those of the scan it replaces. */
function addProgress(previousProgress, { doneCount, totalCount, slipCount }) {
    return {
        doneCount: previousProgress.doneCount + doneCount,
        totalCount: previousProgress.doneCount + totalCount,
        slipCount: previousProgress.slipCount + slipCount,
    };
}

async function scanIfAllowed(services, signal) {
    if (signal.aborted) return;
    if (!canReadPhotos(await refreshPhotoAccess(services)) || services.settings.get().isScanPaused) return;

    const previousProgress = useScanStore.getState().progress;
    await scanLibrary(services, {
        signal,
        onProgress: (progress) => useScanStore.setState({ progress: addProgress(previousProgress, progress) }),
    });

    const { isStartedByUser, progress } = useScanStore.getState();
    if (isStartedByUser && progress.slipCount === 0 && !signal.aborted) {
        showToast({ message: i18n.t('scan.noNewSlips') });
    }
}

async function runScan(services, signal) {
    const error = await scanIfAllowed(services, signal).then(
        () => null,
        (scanError) => scanError,
    );
    const isLatestScan = signal === scanController.signal;
    if (isLatestScan) useScanStore.setState({ isScanning: false, isStartedByUser: false, error });
}

/**
 * Scans if access allows it and the scan is not paused; it never prompts.
 * A running scan restarts after its current photo, so that a slip saved just now is read next.
 */
export function requestScan(services) {
    scanController.abort();
    scanController = new AbortController();
    const { signal } = scanController;
    if (!useScanStore.getState().isScanning) {
        useScanStore.setState({ isScanning: true, progress: EMPTY_PROGRESS, error: null });
    }
    enqueueImports(() => runScan(services, signal));
}

function showAccessDeniedToast(services) {
    showToast({
        message: i18n.t('scan.accessNeeded'),
        actionLabel: i18n.t('common.openSettings'),
        onAction: () => openSystemSettings(services).catch(showError),
    });
}

/** A user-initiated scan: requests access if undetermined and ends a pause. Resolves once the scan has started. */
export async function startScan(services) {
    const access = await refreshPhotoAccess(services);
    if (access === 'undetermined') {
        useScanStore.setState({ access: await services.photoLibrary.requestAccess() });
    } else if (access === 'denied') {
        showAccessDeniedToast(services);
    }
    if (services.settings.get().isScanPaused) await services.settings.update({ isScanPaused: false });
    requestScan(services);
    useScanStore.setState({ isStartedByUser: true });
}

/** Resolves when no scan or picked image is being read. */
export async function stopScan() {
    scanController.abort();
    await enqueueImports(() => {});
}

/** The pause lasts, also across restarts, until startScan is called. */
export async function pauseScan(services) {
    await services.settings.update({ isScanPaused: true });
    await stopScan();
}

export async function allowMorePhotos(services) {
    await services.photoLibrary.presentLimitedPicker();
    requestScan(services);
}

export async function retryDeferredPhotos(services) {
    await clearRetryDelays(services);
    requestScan(services);
}

/** Opens the picker and reads the chosen images, ahead of the rest of a running scan. */
export async function importPickedImages(services) {
    const uris = await services.imagePicker.presentPicker();
    if (uris.length === 0) return;

    const pickedImports = enqueueImports(() =>
        importPickedFiles(services, uris, { onProgress: (pickProgress) => useScanStore.setState({ pickProgress }) }),
    );
    if (useScanStore.getState().isScanning) requestScan(services);
    try {
        showImportResults(services, await pickedImports);
    } finally {
        useScanStore.setState({ pickProgress: null });
    }
}

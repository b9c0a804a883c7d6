import { completeOnboarding, continueArchiving, startArchiving } from '../services/onboardingService';
import { useScanStore } from './scanStore';
import { showError } from './toastStore';

function getScanCompletion(services) {
    const { isScanning, error, progress } = useScanStore.getState();
    const isInterrupted =
        error !== null || services.settings.get().isScanPaused || progress.doneCount < progress.totalCount;
    return { isScanComplete: !isScanning && !isInterrupted };
}

export function archiveHistory(services) {
    return startArchiving(services, getScanCompletion(services));
}

export async function finishOnboarding(services, { shouldArchive }) {
    if (shouldArchive) await archiveHistory(services);
    await completeOnboarding(services);
}

/** Archives the older slips that a running scan finds after archiveHistory. Returns the unsubscribe function. */
export function archiveDuringScan(services) {
    return useScanStore.subscribe((scan, previousScan) => {
        const hasNewSlip = scan.progress.slipCount > previousScan.progress.slipCount;
        const hasStopped = previousScan.isScanning && !scan.isScanning;
        if (hasNewSlip || hasStopped) continueArchiving(services, getScanCompletion(services)).catch(showError);
    });
}

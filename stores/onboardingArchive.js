import { completeOnboarding, continueArchiving, startArchiving } from '../services/onboardingService';
import { useScanStore } from './scanStore';
import { showError } from './toastStore';

function getScanCompletion(services) {
    const { isScanning, error, progress } = useScanStore.getState();
    const isInterrupted =
        error !== null || services.settings.get().isScanPaused || progress.doneCount < progress.totalCount;
    return { isScanComplete: !isScanning && !isInterrupted };
}

export async function finishOnboarding(services, { shouldArchive }) {
    if (shouldArchive) await startArchiving(services, getScanCompletion(services));
    await completeOnboarding(services);
}

/** Archives the older slips that the first scan finds after onboarding has ended. Returns the unsubscribe function. */
export function archiveDuringFirstScan(services) {
    return useScanStore.subscribe((scan, previousScan) => {
        const hasNewSlip = scan.progress.slipCount > previousScan.progress.slipCount;
        const hasStopped = previousScan.isScanning && !scan.isScanning;
        if (hasNewSlip || hasStopped) continueArchiving(services, getScanCompletion(services)).catch(showError);
    });
}

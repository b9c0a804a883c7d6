import { useEffect } from 'react';
import { MINUTE_MS } from '../rules/dates';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

// On Android the receiving app can read a shared file well after the share sheet has closed.
const RETENTION_MS = 15 * MINUTE_MS;

/** Deletes exported files once they have expired: at launch, then every minute. */
export function useExportCleanup() {
    const { files } = useServices();

    useEffect(() => {
        const clearExpiredFiles = () => files.clearTemporaryFiles({ minimumAgeMs: RETENTION_MS }).catch(showError);
        clearExpiredFiles();
        const timer = setInterval(clearExpiredFiles, MINUTE_MS);
        return () => clearInterval(timer);
    }, [files]);
}

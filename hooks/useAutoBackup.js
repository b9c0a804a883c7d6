import { useEffect } from 'react';
import { isAutoBackupDue } from '../rules/backupPolicy';
import { startAutoBackup } from '../stores/autoBackupStore';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

// The first check also waits this long, so that a backup does not delay the first screen's queries.
const CHECK_INTERVAL_MS = 3000;

/** Starts the daily backup, and the retry of a failed one, when it is due. */
export function useAutoBackup() {
    const services = useServices();
    const isAutoBackupEnabled = useSetting('isAutoBackupEnabled');

    useEffect(() => {
        if (!isAutoBackupEnabled) return undefined;
        const timer = setInterval(() => {
            if (isAutoBackupDue(services.settings.get(), services.clock.now())) startAutoBackup(services);
        }, CHECK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [services, isAutoBackupEnabled]);
}

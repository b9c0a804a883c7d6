import { create } from 'zustand';
import { runAutoBackup } from '../services/autoBackupService';

/** `fraction` is the running automatic backup's progress, or null. `error` is the cause of the last failure. */
export const useAutoBackupStore = create(() => ({ fraction: null, error: null }));

/** Never rejects, and does nothing while a backup is already running. */
export async function startAutoBackup(services) {
    if (useAutoBackupStore.getState().fraction !== null) return;
    useAutoBackupStore.setState({ fraction: 0, error: null });
    try {
        await runAutoBackup(services, (fraction) => useAutoBackupStore.setState({ fraction }));
    } catch (error) {
        useAutoBackupStore.setState({ error });
    } finally {
        useAutoBackupStore.setState({ fraction: null });
    }
}

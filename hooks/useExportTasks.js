import { useAutoBackup } from './useAutoBackup';
import { useExportCleanup } from './useExportCleanup';

export function useExportTasks() {
    useExportCleanup();
    useAutoBackup();
}

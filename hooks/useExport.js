import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../stores/confirmationStore';
import { confirmIdentityIfLockEnabled, waitUntilUnlocked } from '../stores/lockStore';
import { useAction } from './useAction';
import { useProgress } from './useProgress';
import { useAreAmountsHidden } from './useSetting';

/**
 * The check before any export. `confirmExport()` warns when amounts are hidden, authenticates when
 * the lock is enabled, and resolves to whether the export may proceed.
 */
export function useExportGuard() {
    const { t } = useTranslation();
    const areAmountsHidden = useAreAmountsHidden();

    function confirmRealAmounts() {
        return askConfirmation({
            icon: 'eye-outline',
            title: t('exportGuard.title'),
            message: t('exportGuard.message'),
            confirmLabel: t('common.continue'),
        });
    }

    return async function confirmExport() {
        if (areAmountsHidden && !(await confirmRealAmounts())) return false;
        return confirmIdentityIfLockEnabled();
    };
}

/**
 * `run(input)` passes the guard and then shares a file.
 * `createFile(services, input, onProgress)` resolves to its `{ fileName, mimeType, bytes }`.
 */
export function useExport(createFile, { onShared, onError } = {}) {
    const confirmExport = useExportGuard();
    const { fraction, trackProgress } = useProgress();

    async function exportFile(services, input) {
        if (!(await confirmExport())) return;
        const file = await trackProgress((onProgress) => createFile(services, input, onProgress));
        // The app can lock during a long export, and the share sheet would open above the lock screen.
        await waitUntilUnlocked();
        await services.files.presentShareSheet(file);
        onShared?.();
    }

    return { ...useAction(exportFile, { onError }), fraction };
}

import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../stores/confirmationStore';
import { confirmIdentityIfLockEnabled } from '../stores/lockStore';
import { waitUntilUnlocked } from '../stores/waitUntilUnlocked';
import { useAction } from './useAction';
import { useProgress } from './useProgress';
import { useAreAmountsHidden } from './useSetting';

/**
 * The guard for every file that leaves the app. `run(input)` warns when amounts are hidden, authenticates when the
 * lock is enabled, then shares the `{ fileName, mimeType, bytes }` of `createFile(services, input, onProgress)`.
 */
export function useExport(createFile, { onShared, onError } = {}) {
    const { t } = useTranslation();
    const areAmountsHidden = useAreAmountsHidden();
    const { fraction, trackProgress } = useProgress();

    function confirmRealAmounts() {
        return askConfirmation({
            icon: 'eye-outline',
            title: t('exportGuard.title'),
            message: t('exportGuard.message'),
            confirmLabel: t('common.continue'),
        });
    }

    async function exportFile(services, input) {
        if (areAmountsHidden && !(await confirmRealAmounts())) return;
        if (!(await confirmIdentityIfLockEnabled())) return;
        const file = await trackProgress((onProgress) => createFile(services, input, onProgress));
        // The app can lock during a long export, and the share sheet would open above the lock screen.
        await waitUntilUnlocked();
        await services.files.presentShareSheet(file);
        onShared?.();
    }

    return { ...useAction(exportFile, { onError }), fraction };
}

import { useTranslation } from 'react-i18next';
import { eraseAllData } from '../services/privacyService';
import { useAppStore } from '../stores/appStore';
import { askConfirmation } from '../stores/confirmationStore';
import { waitForInboxRun } from '../stores/inboxStore';
import { confirmIdentity } from '../stores/lockStore';
import { stopScan } from '../stores/scanStore';
import { openDatabase } from '../stores/startApp';
import { showToast } from '../stores/toastStore';
import { useAction } from './useAction';

/** "Erase all my data": asks, authenticates, then erases with every screen and background task unmounted. */
export function useEraseAction() {
    const { t } = useTranslation();

    return useAction(async (services) => {
        const isConfirmed = await askConfirmation({
            title: t('privacy.eraseTitle'),
            message: t('privacy.eraseMessage'),
            confirmLabel: t('privacy.eraseConfirm'),
            isDestructive: true,
        });
        if (!isConfirmed || !(await confirmIdentity())) return;

        useAppStore.setState({ isDatabaseOpen: false });
        try {
            await Promise.all([stopScan(), waitForInboxRun()]);
            await eraseAllData(services);
            showToast({ message: t('privacy.erased') });
        } finally {
            await openDatabase(services);
        }
    });
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useProgress } from '../../hooks/useProgress';
import { getTranslator } from '../../locales/i18n';
import { openBackup, restoreBackup } from '../../services/backupService';
import { askConfirmation } from '../../stores/confirmationStore';
import { confirmIdentityIfLockEnabled } from '../../stores/lockStore';
import { requestScan, stopScan } from '../../stores/scanStore';
import { showToast } from '../../stores/toastStore';
import { PassphraseSheet } from './PassphraseSheet';

/** Opens the backup in `bytes`, says what it holds, and restores it once the user agrees. */
export const RestoreSheet = ({ title, bytes, isFromStore, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const [error, setError] = useState(null);
    const { fraction, trackProgress } = useProgress();

    function confirmRestore({ createdAt, transactionCount }) {
        return askConfirmation({
            icon: 'cloud-download-outline',
            title: t('backup.restoreTitle'),
            message: t('backup.restoreMessage', { time: formatDateTime(createdAt), count: transactionCount }),
            confirmLabel: t('backup.restore'),
        });
    }

    async function restoreWithPassphrase(services, passphrase) {
        const backup = await trackProgress((onProgress) => openBackup(services, bytes, passphrase, onProgress));
        setError(null);
        if (!(await confirmRestore(backup)) || !(await confirmIdentityIfLockEnabled())) return;
        await stopScan();
        try {
            await trackProgress((onProgress) => restoreBackup(services, backup, { isFromStore, onProgress }));
        } finally {
            requestScan(services);
        }
        navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
        // The restored settings can change the language, and `t` is bound to the previous one.
        showToast({ message: getTranslator(services)('backup.restored') });
    }

    const restoreAction = useAction(restoreWithPassphrase, { onError: setError });

    return <PassphraseSheet title={title} action={{ ...restoreAction, fraction, error }} onClose={onClose} />;
};

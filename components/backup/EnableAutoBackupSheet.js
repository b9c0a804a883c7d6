import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useProgress } from '../../hooks/useProgress';
import { enableAutoBackup } from '../../services/autoBackupService';
import { askConfirmation } from '../../stores/confirmationStore';
import { confirmIdentityIfLockEnabled } from '../../stores/lockStore';
import { PassphraseSheet } from './PassphraseSheet';

export const EnableAutoBackupSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const [error, setError] = useState(null);
    const { fraction, trackProgress } = useProgress();

    function confirmOverwrite() {
        return askConfirmation({
            icon: 'cloud-upload-outline',
            title: t('backup.replaceCloudTitle'),
            message: t('backup.replaceCloudMessage'),
            confirmLabel: t('backup.replace'),
            isDestructive: true,
        });
    }

    async function enableWithPassphrase(services, passphrase) {
        if (!(await confirmIdentityIfLockEnabled())) return;
        await trackProgress((onProgress) => enableAutoBackup(services, passphrase, { confirmOverwrite, onProgress }));
        onClose();
    }

    const enableAction = useAction(enableWithPassphrase, { onError: setError });

    return (
        <PassphraseSheet
            isNew
            title={t('backup.auto')}
            action={{ ...enableAction, fraction, error }}
            onClose={onClose}
        />
    );
};

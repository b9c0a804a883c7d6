import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../hooks/useExport';
import { createBackupFile } from '../../services/backupService';
import { PassphraseSheet } from './PassphraseSheet';

export const SaveFileSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const [error, setError] = useState(null);
    const fileExport = useExport(createBackupFile, { onShared: onClose, onError: setError });

    return <PassphraseSheet isNew title={t('backup.saveFile')} action={{ ...fileExport, error }} onClose={onClose} />;
};

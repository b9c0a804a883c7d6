import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { isAutoBackupPaused } from '../../services/autoBackupService';
import { Notice } from '../common';

/** Reports a failed automatic backup on Home, and renders nothing otherwise. */
export const BackupNotice = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isAutoBackupEnabled = useSetting('isAutoBackupEnabled');
    const lastBackupFailedAt = useSetting('lastBackupFailedAt');
    const { data: isPaused } = useQuery(isAutoBackupPaused);

    if (!isAutoBackupEnabled || lastBackupFailedAt === null) return null;
    return (
        <Notice
            tone="warning"
            icon="cloud-offline"
            message={t(isPaused ? 'backup.errors.keyMissing' : 'backup.failedNotice')}
            actionLabel={t('backup.open')}
            onAction={() => navigation.navigate('Backup')}
        />
    );
};

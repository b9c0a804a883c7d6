import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetting } from '../../hooks/useSetting';
import { startAutoBackup, useAutoBackupStore } from '../../stores/autoBackupStore';
import { ListRow } from '../cards';

export const BackUpNowRow = () => {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const lastBackupAt = useSetting('lastBackupAt');
    const percent = useAutoBackupStore(({ fraction }) => (fraction === null ? null : Math.round(fraction * 100)));
    const backupAction = useAction(startAutoBackup);

    function getDetail() {
        if (percent !== null) return t('backup.backingUp', { percent });
        return lastBackupAt === null
            ? t('backup.neverBackedUp')
            : t('backup.lastBackup', { time: formatDateTime(lastBackupAt) });
    }

    return <ListRow icon="sync" title={t('backup.backUpNow')} detail={getDetail()} onPress={backupAction.run} />;
};

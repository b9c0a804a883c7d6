import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { loadStoredBackup } from '../../services/autoBackupService';
import { pickBackupFile } from '../../services/backupService';
import { ListRow } from '../cards';
import { RestoreSheet } from './RestoreSheet';

/** Restores from the BackupStore with `isFromStore`, and otherwise from a file that the user picks. */
export const RestoreRow = ({ isFromStore = false }) => {
    const { t } = useTranslation();
    const [bytes, setBytes] = useState(null);
    const loadAction = useAction(isFromStore ? loadStoredBackup : pickBackupFile, { onSuccess: setBytes });
    const title = t(isFromStore ? 'backup.restoreCloud' : 'backup.restoreFile');

    return (
        <>
            <ListRow
                icon={isFromStore ? 'cloud-download' : 'folder-open'}
                title={title}
                detail={t(loadAction.isRunning ? 'common.loading' : 'backup.restoreDetail')}
                onPress={loadAction.run}
            />
            {bytes && (
                <RestoreSheet title={title} bytes={bytes} isFromStore={isFromStore} onClose={() => setBytes(null)} />
            )}
        </>
    );
};

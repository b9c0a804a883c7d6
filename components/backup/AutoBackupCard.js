import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { disableAutoBackup, isAutoBackupPaused } from '../../services/autoBackupService';
import { useAutoBackupStore } from '../../stores/autoBackupStore';
import { describeError } from '../../utils/describeError';
import { ListCard } from '../cards';
import { ErrorNotice, Notice } from '../common';
import { SwitchRow } from '../inputs';
import { BackUpNowRow } from './BackUpNowRow';
import { EnableAutoBackupSheet } from './EnableAutoBackupSheet';
import { RestoreRow } from './RestoreRow';

export const AutoBackupCard = () => {
    const { t } = useTranslation();
    const isEnabled = useSetting('isAutoBackupEnabled');
    const hasFailed = useSetting('lastBackupFailedAt') !== null;
    const error = useAutoBackupStore((state) => state.error);
    const { data: isPaused, error: keyError } = useQuery(isAutoBackupPaused);
    const disableAction = useAction(disableAutoBackup);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = () => setIsSheetOpen(true);

    return (
        <>
            <ErrorNotice error={keyError} />
            {isPaused && (
                <Notice
                    tone="warning"
                    icon="key"
                    message={t('backup.errors.keyMissing')}
                    actionLabel={t('backup.enterPassphrase')}
                    onAction={openSheet}
                />
            )}
            {hasFailed && !isPaused && (
                <Notice
                    tone="warning"
                    icon="cloud-offline"
                    message={error ? describeError(t, error) : t('backup.failedNotice')}
                />
            )}
            <ListCard>
                <SwitchRow
                    icon="cloud-upload"
                    title={t('backup.auto')}
                    detail={t('backup.autoDetail')}
                    value={isEnabled}
                    onChange={isEnabled ? disableAction.run : openSheet}
                />
                {isEnabled && !isPaused && <BackUpNowRow />}
                <RestoreRow isFromStore />
            </ListCard>
            {isSheetOpen && <EnableAutoBackupSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

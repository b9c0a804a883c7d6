import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../cards';
import { RestoreRow } from './RestoreRow';
import { SaveFileSheet } from './SaveFileSheet';

export const BackupFileCard = () => {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <ListCard>
                <ListRow
                    icon="save"
                    title={t('backup.saveFile')}
                    detail={t('backup.saveFileDetail')}
                    onPress={() => setIsSheetOpen(true)}
                />
                <RestoreRow />
            </ListCard>
            {isSheetOpen && <SaveFileSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { openSystemSettings } from '../../services/settingsService';
import { allowMorePhotos, useScanStore } from '../../stores/scanStore';
import { Notice } from '../common';

/** The banner for denied or limited photo access. */
export const PhotoAccessNotice = () => {
    const { t } = useTranslation();
    const access = useScanStore((state) => state.access);
    const openSettingsAction = useAction(openSystemSettings);
    const allowMoreAction = useAction(allowMorePhotos);

    if (access === 'denied') {
        return (
            <Notice
                tone="warning"
                icon="images-outline"
                message={t('scan.denied')}
                actionLabel={t('common.openSettings')}
                onAction={openSettingsAction.run}
            />
        );
    }
    if (access === 'limited') {
        return (
            <Notice
                icon="images-outline"
                message={t('scan.limited')}
                actionLabel={t('scan.allowMore')}
                onAction={allowMoreAction.run}
            />
        );
    }
    return null;
};

import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../common';

/** The progress of useExport. It renders nothing while no file is being prepared. */
export const ExportProgress = ({ fraction }) => {
    const { t } = useTranslation();
    return fraction === null ? null : <ProgressBar fraction={fraction} label={t('exportGuard.progress')} />;
};

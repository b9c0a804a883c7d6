import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useSetting';
import { canReadPhotos } from '../../rules/photos';
import { pauseScan, startScan, useScanStore } from '../../stores/scanStore';
import { ErrorNotice, Notice } from '../common';
import { DeferredPhotosCard } from './DeferredPhotosCard';
import { ScanProgressCard } from './ScanProgressCard';

/** What the scan is doing, or why it has stopped. */
export const ScanActivity = () => {
    const { t } = useTranslation();
    const { access, isScanning, progress, pickProgress, error } = useScanStore();
    const isPaused = useSetting('isScanPaused');
    const pauseAction = useAction(pauseScan);
    const startAction = useAction(startScan);

    if (pickProgress) return <ScanProgressCard title={t('scan.pickedTitle')} progress={pickProgress} />;
    if (!canReadPhotos(access)) return null;
    if (isPaused) {
        return (
            <Notice
                tone="neutral"
                icon="pause"
                message={t('scan.paused')}
                actionLabel={t('scan.resume')}
                onAction={startAction.run}
            />
        );
    }
    if (error) {
        return <ErrorNotice error={error} actionLabel={t('common.retry')} onAction={startAction.run} />;
    }
    if (isScanning && progress.totalCount > 0) {
        return <ScanProgressCard title={t('scan.title')} progress={progress} onPause={pauseAction.run} />;
    }
    return <DeferredPhotosCard />;
};

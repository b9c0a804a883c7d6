import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { startScan, useScanStore } from '../../stores/scanStore';
import { Button } from '../buttons';
import { EmptyState } from '../common';
import { PickSlipsButton } from '../scan';

export const ReviewEmptyState = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const scanAction = useAction(startScan);
    const isAccessDenied = useScanStore((state) => state.access === 'denied');
    const isReading = useScanStore(
        (state) => state.pickProgress !== null || (state.isScanning && state.progress.totalCount > 0),
    );

    if (isReading) {
        return (
            <EmptyState icon="receipt-outline" title={t('review.readingTitle')} message={t('review.readingMessage')} />
        );
    }
    return (
        <EmptyState
            icon="checkmark-done-circle-outline"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
        >
            {!isAccessDenied && <Button icon="scan" label={t('review.scanPhotos')} onPress={scanAction.run} />}
            <PickSlipsButton />
            <Button
                variant="text"
                label={t('review.addManually')}
                onPress={() => navigation.navigate('TransactionForm')}
            />
        </EmptyState>
    );
};

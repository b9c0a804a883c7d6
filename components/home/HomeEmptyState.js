import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { startScan, useScanStore } from '../../stores/scanStore';
import { Button } from '../buttons';
import { EmptyState } from '../common';
import { PickSlipsButton } from '../scan';

export const HomeEmptyState = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const scanAction = useAction(startScan);
    const isAccessDenied = useScanStore((state) => state.access === 'denied');
    const isScanning = useScanStore((state) => state.isScanning);

    return (
        <EmptyState icon="receipt-outline" title={t('home.empty.title')} message={t('home.empty.message')}>
            {isAccessDenied ? (
                <PickSlipsButton />
            ) : (
                <Button icon="scan" label={t('home.empty.scan')} isBusy={isScanning} onPress={scanAction.run} />
            )}
            <Button
                variant="secondary"
                icon="create-outline"
                label={t('home.empty.addByHand')}
                onPress={() => navigation.navigate('TransactionForm')}
            />
        </EmptyState>
    );
};

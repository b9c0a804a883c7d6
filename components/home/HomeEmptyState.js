import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { startScan, useScanStore } from '../../stores/scanStore';
import { Button } from '../buttons';
import { EmptyState } from '../common';
import { PickSlipsButton } from '../scan';

export const HomeEmptyState = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [hasRequestedScan, setHasRequestedScan] = useState(false);
    const scanAction = useAction(startScan, { onSuccess: () => setHasRequestedScan(true) });
    const isAccessDenied = useScanStore((state) => state.access === 'denied');
    const isScanning = useScanStore((state) => state.isScanning);
    const hasFoundNothing = hasRequestedScan && !isScanning && !isAccessDenied;
    const message = t(hasFoundNothing ? 'home.empty.nothingFound' : 'home.empty.message');

    return (
        <EmptyState icon="receipt-outline" title={t('home.empty.title')} message={message}>
            {isAccessDenied || hasFoundNothing ? (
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

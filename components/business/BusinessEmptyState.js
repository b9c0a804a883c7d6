import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../stores/navigationStore';
import { Button } from '../buttons';
import { EmptyState } from '../common';

export const BusinessEmptyState = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <EmptyState icon="storefront-outline" title={t('business.empty.title')} message={t('business.empty.message')}>
            <Button
                icon="add"
                label={t('business.empty.create')}
                onPress={() => navigation.navigate('PocketForm', { defaults: { isBusiness: true } })}
            />
            <Button variant="secondary" label={t('business.empty.choose')} onPress={() => openTab('Pockets')} />
        </EmptyState>
    );
};

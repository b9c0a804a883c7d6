import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { EmptyState } from '../common';

export const HistoryEmptyState = ({ hasFilters, onClearFilters }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    if (hasFilters) {
        return (
            <EmptyState icon="search-outline" title={t('history.noMatchTitle')} message={t('history.noMatchMessage')}>
                <Button variant="secondary" label={t('history.clearFilters')} onPress={onClearFilters} />
            </EmptyState>
        );
    }
    return (
        <EmptyState icon="time-outline" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
            <Button
                icon="add"
                label={t('history.addTransaction')}
                onPress={() => navigation.navigate('TransactionForm')}
            />
        </EmptyState>
    );
};

import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { EmptyState } from '../common';
import { SplitCard } from './SplitCard';

export const SplitList = ({ splits }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <FlashList
            data={splits}
            keyExtractor={(split) => split.id}
            renderItem={({ item }) => (
                <View style={styles.item}>
                    <SplitCard split={item} />
                </View>
            )}
            ListEmptyComponent={
                <EmptyState icon="people-outline" title={t('splits.emptyTitle')} message={t('splits.emptyMessage')} />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
        />
    );
};

const useStyles = createStyles((theme) => ({
    content: { paddingVertical: theme.spacing.lg },
    item: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Column } from './Column';

/** Card-shaped placeholders for content that is loading. */
export const LoadingState = () => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <Column gap="md" accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
            <View style={styles.block} />
            <View style={styles.block} />
            <View style={styles.block} />
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    block: {
        height: theme.sizes.thumbnail,
        borderRadius: theme.radii.lg,
        backgroundColor: theme.colors.skeleton,
        opacity: theme.opacity.disabled,
    },
}));

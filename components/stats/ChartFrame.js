import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { createStyles } from '../../hooks/useTheme';
import { AppText, Column, Icon } from '../common';

/** Presents a chart to screen readers as one image named `label`, and replaces it while amounts are hidden. */
export const ChartFrame = ({ label, children }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isHidden = useAreAmountsHidden();

    if (isHidden) {
        return (
            <Column gap="sm" align="center" style={styles.cover}>
                <Icon name="eye-off-outline" size="lg" color="neutralText" />
                <AppText variant="detail" color="neutralText" align="center">
                    {t('stats.chartHidden')}
                </AppText>
            </Column>
        );
    }
    return (
        <View accessible role="img" aria-label={label} testID="chart">
            {children}
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    cover: { padding: theme.spacing.xxl, borderRadius: theme.radii.md, backgroundColor: theme.colors.neutralFill },
}));

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../hooks/useTheme';
import { HeaderFigure } from '../budget';
import { Touchable } from '../buttons';
import { AppText, Icon, Row } from '../common';

/** The left-to-spend amount in Home's header. Pressing it opens the Breakdown screen. */
export const LeftToSpendHeadline = ({ summary }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const { formatAmount, formatShortDate } = useFormatters();
    const { leftSatang, reservedSatang, cycle } = summary;
    const label = t('home.headline', {
        startDate: formatShortDate(cycle.startDate),
        endDate: formatShortDate(cycle.endDate),
    });

    return (
        <Touchable style={styles.headline} onPress={() => navigation.navigate('Breakdown')}>
            <HeaderFigure isHero label={label} satang={leftSatang} testID="left-to-spend" />
            <Row gap="xs" style={styles.pill}>
                <AppText variant="detail" weight="semibold" color="onGradient" style={styles.pillText}>
                    {reservedSatang > 0
                        ? t('home.afterReserved', { amount: formatAmount(reservedSatang) })
                        : t('home.seeBreakdown')}
                </AppText>
                <Icon name="chevron-forward" size="sm" color="onGradient" />
            </Row>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    headline: { gap: theme.spacing.xs },
    pill: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingLeft: theme.spacing.md,
        paddingRight: theme.spacing.sm,
        paddingVertical: theme.spacing.xs,
        borderRadius: theme.radii.lg,
        backgroundColor: theme.colors.gradientPill,
    },
    pillText: { flexShrink: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../hooks/useTheme';
import { addDays } from '../../rules/dates';
import { useAppStore } from '../../stores/appStore';
import { Divider } from '../cards';
import { AppText } from '../common';
import { TransactionRow } from './TransactionRow';

/** One item of markDayBoundaries. The items of a day join up into one card under its heading. */
export const DayListItem = ({ transaction, date, isFirstOfDay, isLastOfDay }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatDate } = useFormatters();
    const today = useAppStore((state) => state.today);

    function getHeading() {
        if (date === today) return t('history.today');
        return date === addDays(today, -1) ? t('history.yesterday') : formatDate(date);
    }

    return (
        <View>
            {isFirstOfDay && (
                <AppText
                    role="heading"
                    aria-level={2}
                    variant="label"
                    weight="semibold"
                    color="secondary"
                    style={styles.heading}
                >
                    {getHeading()}
                </AppText>
            )}
            <View style={[styles.surface, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
                {!isFirstOfDay && <Divider />}
                <TransactionRow transaction={transaction} showDate={false} />
            </View>
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    heading: { paddingTop: theme.spacing.md, paddingBottom: theme.spacing.sm, paddingHorizontal: theme.spacing.xs },
    surface: {
        paddingHorizontal: theme.spacing.lg,
        borderColor: theme.colors.neutralFill,
        borderLeftWidth: theme.sizes.hairline,
        borderRightWidth: theme.sizes.hairline,
        backgroundColor: theme.colors.card,
    },
    first: {
        borderTopWidth: theme.sizes.hairline,
        borderTopLeftRadius: theme.radii.xl,
        borderTopRightRadius: theme.radii.xl,
    },
    last: {
        borderBottomWidth: theme.sizes.hairline,
        borderBottomLeftRadius: theme.radii.xl,
        borderBottomRightRadius: theme.radii.xl,
    },
}));

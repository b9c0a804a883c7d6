import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TAX_TAG_ICONS } from '../../config/taxTags';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { createStyles } from '../../hooks/useTheme';
import { getDayStart, toBangkokParts } from '../../rules/dates';
import { getTaxSummary } from '../../services/taxService';
import { useAppStore } from '../../stores/appStore';
import { ErrorNotice, Notice } from '../common';

/** The total of `taxTag` in the year of `endDate`, or else the current year. It opens the Tax screen at that year. */
export const TagTotalNotice = ({ taxTag, endDate }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const { formatAmount, formatYear } = useFormatters();
    const today = useAppStore((state) => state.today);
    const { year } = toBangkokParts(getDayStart(endDate ?? today));
    const { data: summary, error } = useQuery(getTaxSummary, year);
    const tagTotal = summary?.totals.find((total) => total.taxTag === taxTag);

    return (
        <View style={styles.container}>
            <ErrorNotice error={error} />
            {tagTotal && (
                <Notice
                    icon={TAX_TAG_ICONS[taxTag]}
                    message={`${t('tax.yearlyTotal')} ${formatYear(year)} · ${formatAmount(tagTotal.totalSatang)}`}
                    actionLabel={t('menu.Tax.title')}
                    onAction={() => navigation.navigate('Tax', { year })}
                />
            )}
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    container: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
}));

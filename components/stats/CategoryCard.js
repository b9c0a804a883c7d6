import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { groupByKey } from '../../rules/grouping';
import { sumSatang } from '../../rules/money';
import { Card } from '../cards';
import { AppText } from '../common';
import { DonutChart } from './DonutChart';
import { LegendRow } from './LegendRow';

/** `categories` are ordered largest first. Those past the palette's length share its last colour and one slice. */
export const CategoryCard = ({ categories }) => {
    const { t } = useTranslation();
    const { series } = useTheme().colors;
    const rows = categories.map(({ categoryId, spendingSatang }, index) => ({
        label: t(`categories.${categoryId}`),
        amountSatang: spendingSatang,
        color: series[Math.min(index, series.length - 1)],
    }));
    const slices = groupByKey(rows, (row) => row.color).map((group) => ({
        color: group[0].color,
        amountSatang: sumSatang(group),
    }));
    const topPercent = Math.round((100 * rows[0].amountSatang) / sumSatang(rows));

    return (
        <Card testID="category-card">
            <DonutChart label={t('stats.byCategory')} slices={slices}>
                <AppText variant="h1">{`${topPercent}%`}</AppText>
                <AppText variant="detail" color="secondary" align="center">
                    {rows[0].label}
                </AppText>
            </DonutChart>
            {rows.map(({ label, color, amountSatang }) => (
                <LegendRow key={label} color={color} label={label} satang={amountSatang} />
            ))}
        </Card>
    );
};

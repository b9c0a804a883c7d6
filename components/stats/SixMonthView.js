import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { sumSatang } from '../../rules/money';
import { getSixMonthStats } from '../../services/statsService';
import { Card, ListCard, ListRow } from '../cards';
import { Amount, Column, QueryView, Section } from '../common';
import { BarChart } from './BarChart';
import { LegendRow } from './LegendRow';

export const SixMonthView = () => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatMonth, formatMonthName } = useFormatters();
    const monthsQuery = useQuery(getSixMonthStats);

    return (
        <QueryView query={monthsQuery}>
            {(months) => (
                <>
                    <Card testID="six-month-card">
                        <BarChart
                            label={t('stats.byMonth')}
                            groups={months.map((row) => [row.incomeSatang, row.spendingSatang])}
                            seriesColors={[colors.green, colors.accent]}
                            axisLabels={months.map((row) => formatMonthName(row.month))}
                        />
                        <LegendRow
                            color={colors.green}
                            label={t('stats.income')}
                            satang={sumSatang(months, (row) => row.incomeSatang)}
                        />
                        <LegendRow
                            color={colors.accent}
                            label={t('stats.spending')}
                            satang={sumSatang(months, (row) => row.spendingSatang)}
                        />
                    </Card>
                    <Section title={t('stats.byMonth')}>
                        <ListCard>
                            {[...months].reverse().map(({ month, incomeSatang, spendingSatang }) => (
                                <ListRow
                                    key={month}
                                    title={formatMonth(month)}
                                    trailing={
                                        <Column align="flex-end">
                                            <Amount satang={incomeSatang} showPlusSign variant="label" color="green" />
                                            <Amount satang={-spendingSatang} variant="label" />
                                        </Column>
                                    }
                                />
                            ))}
                        </ListCard>
                    </Section>
                </>
            )}
        </QueryView>
    );
};

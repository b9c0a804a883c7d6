import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, DetailRow, Divider } from '../cards';
import { Amount, AppText, Column } from '../common';

export const CycleTotalsCard = ({ stats: { period, totals } }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const [startDate, endDate] = [period.startDate, period.endDate].map(formatShortDate);

    return (
        <Card>
            <Column>
                <AppText variant="label" color="secondary">
                    {t('stats.spentBetween', { startDate, endDate })}
                </AppText>
                <Amount satang={totals.spendingSatang} variant="h1" testID="cycle-spending" />
            </Column>
            <Divider />
            <DetailRow label={t('stats.income')}>
                <Amount satang={totals.incomeSatang} color="green" testID="cycle-income" />
            </DetailRow>
            {totals.returnedSatang > 0 && (
                <DetailRow label={t('stats.returned')}>
                    <Amount satang={totals.returnedSatang} />
                </DetailRow>
            )}
        </Card>
    );
};

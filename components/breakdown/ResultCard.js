import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Divider } from '../cards';
import { BreakdownLine } from './BreakdownLine';

export const ResultCard = ({ summary }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const { balanceSatang, reservedSatang, leftSatang, dailySatang, daysRemaining, cycle } = summary;
    const divisionText = t('breakdown.division', {
        days: t('budget.dayCount', { count: daysRemaining }),
        date: formatShortDate(cycle.endDate),
    });

    return (
        <Card>
            <BreakdownLine label={t('breakdown.balances')} satang={balanceSatang} />
            <BreakdownLine label={t('breakdown.reserved')} satang={-reservedSatang} />
            <Divider />
            <BreakdownLine isTotal label={t('budget.leftToSpend')} satang={leftSatang} />
            <BreakdownLine
                label={t('breakdown.daily')}
                detail={leftSatang < 0 ? t('breakdown.neverNegative') : divisionText}
                satang={dailySatang}
            />
        </Card>
    );
};

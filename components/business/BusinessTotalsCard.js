import { useTranslation } from 'react-i18next';
import { calculateProfit } from '../../rules/stats';
import { Card, DetailRow, Divider } from '../cards';
import { Amount, AppText, Column } from '../common';

export const BusinessTotalsCard = ({ totals }) => {
    const { t } = useTranslation();

    return (
        <Card>
            <Column>
                <AppText variant="label" color="secondary">
                    {t('business.sales')}
                </AppText>
                <Amount satang={totals.salesSatang} variant="h1" color="green" testID="business-sales" />
            </Column>
            <DetailRow label={t('business.costs')}>
                <Amount satang={totals.costsSatang} />
            </DetailRow>
            <DetailRow label={t('business.profit')}>
                <Amount satang={calculateProfit(totals)} testID="business-profit" />
            </DetailRow>
            <Divider />
            <Column gap="xs">
                <DetailRow label={t('business.draws')}>
                    <Amount satang={totals.drawsSatang} />
                </DetailRow>
                <AppText variant="caption" color="muted">
                    {t('business.drawsHint')}
                </AppText>
            </Column>
        </Card>
    );
};

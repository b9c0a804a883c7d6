import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { BASELINE_MONTH_COUNT } from '../../rules/baseline';
import { Card, DetailRow, Divider } from '../cards';
import { Amount, AppText, Column, Notice } from '../common';

export const BaselineCard = ({ baseline: { baselineSatang, months } }) => {
    const { t } = useTranslation();
    const { formatMonth } = useFormatters();

    if (baselineSatang === null) return <Notice message={t('income.baseline.noData')} />;
    return (
        <Card>
            <Column>
                <AppText variant="label" color="secondary">
                    {t('income.baseline.label')}
                </AppText>
                <Amount satang={baselineSatang} variant="h1" color="accent" testID="income-baseline" />
                <AppText variant="detail" color="secondary">
                    {t('income.baseline.explanation')}
                </AppText>
            </Column>
            <Divider />
            {months.map(({ month, incomeSatang }) => (
                <DetailRow key={month} label={formatMonth(month)}>
                    <Amount
                        satang={incomeSatang}
                        variant="label"
                        color={incomeSatang === baselineSatang ? 'accent' : 'text'}
                    />
                </DetailRow>
            ))}
            {months.length < BASELINE_MONTH_COUNT && (
                <Notice message={t('income.baseline.fewMonths', { count: months.length })} />
            )}
        </Card>
    );
};

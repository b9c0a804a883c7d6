import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { LAST_DAY_OF_MONTH } from '../../rules/dates';

/** Returns a function that gives an income source's amount and days as one line: "฿20,000.00 · day 15, month end". */
export function useIncomeDescription() {
    const { t } = useTranslation();
    const { formatAmount } = useFormatters();

    function describePayDay(day) {
        return day === LAST_DAY_OF_MONTH ? t('income.monthEnd') : t('income.payDay', { day });
    }

    return function describeIncome({ kind, expectedSatang, payDays }) {
        const scheduleText = kind === 'shopSales' ? t('income.daily') : payDays.map(describePayDay).join(', ');
        return expectedSatang === null ? scheduleText : `${formatAmount(expectedSatang)} · ${scheduleText}`;
    };
}

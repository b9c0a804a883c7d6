import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { AppText, Column, ProgressBar, Row } from '../common';

/** What is spent and what remains of a pocket's budget this cycle. */
export const PocketBudget = ({ pocket, style }) => {
    const { t } = useTranslation();
    const { formatAmount } = useFormatters();
    const isHidden = useAreAmountsHidden();
    const { spentSatang, budgetSatang } = pocket;
    const isExceeded = !isHidden && spentSatang > budgetSatang;

    return (
        <Column gap="xs" style={style}>
            <ProgressBar fraction={isHidden ? 0 : spentSatang / budgetSatang} label={t('pockets.form.budget')} />
            <Row wrap gap="xs" justify="space-between">
                <AppText variant="detail" color="secondary">
                    {t('pockets.budget.spent', { amount: formatAmount(spentSatang) })}
                </AppText>
                <AppText variant="detail" weight="semibold">
                    {t(isExceeded ? 'pockets.budget.beyond' : 'pockets.budget.remaining', {
                        amount: formatAmount(Math.abs(budgetSatang - spentSatang)),
                    })}
                </AppText>
            </Row>
        </Column>
    );
};

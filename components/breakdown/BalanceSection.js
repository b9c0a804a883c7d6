import { useTranslation } from 'react-i18next';
import { isSpendable } from '../../rules/pockets';
import { BreakdownSection } from './BreakdownSection';

export const BalanceSection = ({ summary }) => {
    const { t } = useTranslation();
    const lines = summary.pockets.filter(isSpendable).map((pocket) => ({
        id: pocket.id,
        label: pocket.name,
        detail: pocket.balanceAsOf === null && t('balance.notSet'),
        satang: pocket.balanceSatang,
    }));
    const total = { label: t('breakdown.total'), satang: summary.balanceSatang };

    return <BreakdownSection title={t('breakdown.balances')} lines={lines} total={total} />;
};

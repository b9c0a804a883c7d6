import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getDueId, isStatement } from '../../rules/dues';
import { BreakdownSection } from './BreakdownSection';

export const ReservationSection = ({ summary }) => {
    const { t } = useTranslation();
    const { formatAmount, formatShortDate } = useFormatters();
    const lines = summary.reservations.map((due) => ({
        id: getDueId(due),
        label: due.name,
        detail: t(`breakdown.reasons.${isStatement(due) ? 'statement' : due.kind}`, {
            date: formatShortDate(due.dueDate),
            number: due.instalmentNumber,
            amount: formatAmount(due.amountSatang - due.reservedSatang),
        }),
        satang: -due.reservedSatang,
    }));
    const total = { label: t('breakdown.total'), satang: -summary.reservedSatang };

    return <BreakdownSection title={t('breakdown.reserved')} lines={lines} total={total} />;
};

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getDueStatus } from '../../rules/dues';
import { useAppStore } from '../../stores/appStore';
import { AppText } from '../common';

const COLOR_BY_STATUS = { paid: 'green', overdue: 'amber', today: 'amber', tomorrow: 'amber' };

export const DueStatus = ({ due, cycle }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const today = useAppStore((state) => state.today);
    const status = getDueStatus(due, cycle, today);

    return (
        <AppText variant="detail" color={COLOR_BY_STATUS[status] ?? 'secondary'}>
            {t(`bills.status.${status}`, { date: formatShortDate(due.dueDate) })}
        </AppText>
    );
};

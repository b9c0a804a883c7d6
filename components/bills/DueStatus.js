import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getDueStatus } from '../../rules/dues';
import { useAppStore } from '../../stores/appStore';
import { AppText } from '../common';

const COLOR_BY_STATUS = { paid: 'green', overdue: 'accent', today: 'accent', tomorrow: 'accent' };

export const DueStatus = ({ due, cycle }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const today = useAppStore((state) => state.today);
    const status = getDueStatus(due, cycle, today);
    const highlightColor = COLOR_BY_STATUS[status];

    return (
        <AppText
            variant="detail"
            weight={highlightColor ? 'semibold' : 'regular'}
            color={highlightColor ?? 'secondary'}
        >
            {t(`bills.status.${status}`, { date: formatShortDate(due.dueDate) })}
        </AppText>
    );
};

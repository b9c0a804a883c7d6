import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { movePayday } from '../../services/cycleService';
import { getPaydayStatus } from '../../services/paydayService';
import { askConfirmation } from '../../stores/confirmationStore';
import { openTab } from '../../stores/navigationStore';
import { ErrorNotice, Notice } from '../common';

/** Says that the salary is awaited, or offers to start the cycle when it came early. Otherwise renders nothing. */
export const PaydayNotice = () => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const { data: status, error } = useQuery(getPaydayStatus);

    const startCycleAction = useAction(async (services, earlySalary) => {
        const isConfirmed = await askConfirmation({
            icon: 'calendar',
            title: t('income.early.title'),
            message: t('income.early.message', { date: formatShortDate(earlySalary.actualDate) }),
            confirmLabel: t('income.early.confirm'),
        });
        if (isConfirmed) await movePayday(services, earlySalary);
    });

    return (
        <>
            <ErrorNotice error={error} />
            {status?.isWaiting && (
                <Notice
                    icon="hourglass-outline"
                    message={t('income.waiting.notice')}
                    actionLabel={t('income.waiting.action')}
                    onAction={() => openTab('Review')}
                />
            )}
            {status?.earlySalary && (
                <Notice
                    tone="success"
                    icon="cash-outline"
                    message={t('income.early.notice')}
                    actionLabel={t('income.early.action')}
                    onAction={() => startCycleAction.run(status.earlySalary)}
                />
            )}
        </>
    );
};

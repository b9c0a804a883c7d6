import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { getArchivePreview } from '../../services/onboardingService';
import { askConfirmation } from '../../stores/confirmationStore';
import { archiveHistory } from '../../stores/onboardingArchive';
import { ErrorNotice, Notice } from '../common';

/** Fewer slips than this are quick to review one by one. */
const MIN_SLIP_COUNT = 10;

/** Offers onboarding's archive step again, after a later back-scan has filled the review queue with history. */
export const OlderSlipsNotice = () => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { data: preview, error } = useQuery(getArchivePreview);
    const actionLabel = t('onboarding.finish.archiveUnknownCount');

    const archiveAction = useAction(async (services) => {
        const isConfirmed = await askConfirmation({
            icon: 'archive',
            title: actionLabel,
            message: t('onboarding.finish.archiveHint', { date: formatDate(preview.cycle.startDate) }),
            confirmLabel: t('common.confirm'),
        });
        if (isConfirmed) await archiveHistory(services);
    });

    if (error) return <ErrorNotice error={error} />;
    if (!preview || preview.olderCount < MIN_SLIP_COUNT) return null;
    return (
        <Notice
            icon="archive"
            message={t('onboarding.olderSlips', { slipCount: preview.olderCount })}
            actionLabel={actionLabel}
            onAction={archiveAction.run}
        />
    );
};

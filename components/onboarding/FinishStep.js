import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { getArchivePreview } from '../../services/onboardingService';
import { finishOnboarding } from '../../stores/onboardingArchive';
import { useScanStore } from '../../stores/scanStore';
import { canReadPhotos } from '../../rules/photos';
import { Button } from '../buttons';
import { ListCard, ListRow } from '../cards';
import { QueryView } from '../common';
import { SwitchRow } from '../inputs';
import { ScanStatus } from '../scan';
import { StepPage } from './StepPage';

export const FinishStep = () => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const hasPhotoAccess = useScanStore((state) => canReadPhotos(state.access));
    const previewQuery = useQuery(getArchivePreview);
    const finishAction = useAction(finishOnboarding);
    const [shouldArchive, setShouldArchive] = useState(true);
    const finishButton = (
        <Button
            icon="home"
            label={t('onboarding.finish.open')}
            isBusy={finishAction.isRunning}
            onPress={() => finishAction.run({ shouldArchive })}
        />
    );

    return (
        <StepPage footer={finishButton}>
            <QueryView query={previewQuery}>
                {({ cycle, olderCount, currentCount }) => (
                    <ListCard>
                        <ListRow
                            icon="calendar"
                            title={t('onboarding.finish.cycle')}
                            detail={[cycle.startDate, cycle.endDate].map(formatShortDate).join(' – ')}
                        />
                        {currentCount > 0 && (
                            <ListRow
                                icon="receipt"
                                title={t('onboarding.finish.toReview', { count: currentCount })}
                                detail={t('onboarding.finish.toReviewHint')}
                            />
                        )}
                        {(olderCount > 0 || hasPhotoAccess) && (
                            <SwitchRow
                                icon="archive"
                                title={t(`onboarding.finish.${olderCount > 0 ? 'archive' : 'archiveUnknownCount'}`, {
                                    count: olderCount,
                                })}
                                detail={t('onboarding.finish.archiveHint', { date: formatShortDate(cycle.startDate) })}
                                value={shouldArchive}
                                onChange={setShouldArchive}
                            />
                        )}
                    </ListCard>
                )}
            </QueryView>
            <ScanStatus />
        </StepPage>
    );
};

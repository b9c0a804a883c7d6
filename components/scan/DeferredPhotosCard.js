import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { countDeferredPhotos, dismissDeferredPhotos } from '../../services/scanService';
import { retryDeferredPhotos } from '../../stores/scanStore';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, Column, ErrorNotice, IconDisc, Row } from '../common';

const ICON_BY_REASON = { inCloud: 'cloud-outline', tooLarge: 'resize', unreadable: 'image-outline' };

/** Says how many photos the scan could not read, and why. Renders nothing when there are none. */
export const DeferredPhotosCard = () => {
    const { t } = useTranslation();
    const { data: deferralCounts, error } = useQuery(countDeferredPhotos);
    const dismissAction = useAction(dismissDeferredPhotos);
    const retryAction = useAction(retryDeferredPhotos);

    if (error) return <ErrorNotice error={error} />;
    if (!deferralCounts?.length) return null;
    return (
        <Card aria-live="polite">
            {deferralCounts.map(({ reason, photoCount }) => (
                <Row key={reason}>
                    <IconDisc name={ICON_BY_REASON[reason]} color="amber" />
                    <Column fill>
                        <AppText variant="label">{t(`scan.deferred.${reason}`, { count: photoCount })}</AppText>
                    </Column>
                </Row>
            ))}
            <Row>
                <Button compact fill variant="neutral" label={t('scan.dismiss')} onPress={dismissAction.run} />
                <Button compact fill variant="secondary" label={t('common.retry')} onPress={retryAction.run} />
            </Row>
        </Card>
    );
};

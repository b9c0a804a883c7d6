import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useExportGuard } from '../../hooks/useExport';
import { useServices } from '../../hooks/useServices';
import { createSupportMail } from '../../services/supportService';
import { waitUntilUnlocked } from '../../stores/lockStore';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText } from '../common';

/** Offers to mail an unreadable slip to support. It only opens the composer. */
export const SupportCard = ({ slip }) => {
    const { t } = useTranslation();
    const hasSupportAddress = useServices().mail.getSupportAddress() !== null;
    const confirmExport = useExportGuard();

    const composeAction = useAction(async (services) => {
        if (!(await confirmExport())) return;
        const draft = await createSupportMail(services, slip);
        await waitUntilUnlocked();
        await services.mail.presentComposer(draft);
    });

    return (
        <Card gap="sm">
            <AppText weight="semibold">{t('support.title')}</AppText>
            <AppText variant="detail" color="secondary">
                {t('support.explanation')}
            </AppText>
            {!hasSupportAddress && (
                <AppText variant="detail" color="amber">
                    {t('support.noAddress')}
                </AppText>
            )}
            <Button
                compact
                variant="secondary"
                icon="mail-outline"
                label={t('support.send')}
                isBusy={composeAction.isRunning}
                onPress={composeAction.run}
            />
        </Card>
    );
};

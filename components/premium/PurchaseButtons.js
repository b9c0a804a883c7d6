import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { TRIAL_DAY_COUNT } from '../../rules/premium';
import { purchasePremium, restorePremium } from '../../services/premiumService';
import { showToast } from '../../stores/toastStore';
import { Button } from '../buttons';

export const PurchaseButtons = ({ status: { isActive, isTrialAvailable } }) => {
    const { t } = useTranslation();
    const purchaseAction = useAction(purchasePremium);
    const restoreAction = useAction(restorePremium, {
        onSuccess: (status) =>
            showToast({ message: t(status.isActive ? 'premium.restored' : 'premium.nothingToRestore') }),
    });

    return (
        <>
            {!isActive && (
                <Button
                    icon="sparkles"
                    label={
                        isTrialAvailable
                            ? t('premium.startTrial', { dayCount: TRIAL_DAY_COUNT })
                            : t('premium.subscribe')
                    }
                    isBusy={purchaseAction.isRunning}
                    onPress={purchaseAction.run}
                />
            )}
            <Button
                variant="text"
                compact
                label={t('premium.restore')}
                isBusy={restoreAction.isRunning}
                onPress={restoreAction.run}
            />
        </>
    );
};

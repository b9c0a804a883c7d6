import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { getShareStatus } from '../../rules/splits';
import { reopenShare } from '../../services/manualSettlement';
import { askConfirmation } from '../../stores/confirmationStore';
import { TickButton } from '../buttons';
import { ListRow } from '../cards';
import { Amount, AppText, Badge } from '../common';
import { SettleSheet } from './SettleSheet';

const TONE_BY_STATUS = { open: 'neutral', partial: 'warning', settled: 'success' };

/** One friend's debt. Its tick settles it by hand, or reopens it. */
export const ShareRow = ({ share }) => {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const status = getShareStatus(share);
    const isSettled = status === 'settled';

    const reopenAction = useAction(async (services) => {
        const isConfirmed = await askConfirmation({
            title: t('splits.reopenTitle', { name: share.friendName }),
            message: t('splits.reopenMessage'),
            confirmLabel: t('splits.reopen'),
        });
        if (isConfirmed) await reopenShare(services, share.id);
    });

    const tickButton = (
        <TickButton
            isChecked={isSettled}
            label={t('splits.settleLabel', { name: share.friendName })}
            onPress={isSettled ? reopenAction.run : () => setIsSheetOpen(true)}
        />
    );

    return (
        <>
            <ListRow
                testID="split-share"
                title={share.friendName}
                trailing={
                    <Amount
                        satang={isSettled ? share.amountSatang : share.owedSatang}
                        color={isSettled ? 'muted' : 'text'}
                    />
                }
                control={tickButton}
            >
                <Badge tone={TONE_BY_STATUS[status]} label={t(`splits.status.${status}`)} />
                {Boolean(share.hasPendingDeposit) && (
                    <AppText variant="caption" color="secondary">
                        {t('splits.depositPending')}
                    </AppText>
                )}
            </ListRow>
            {isSheetOpen && <SettleSheet share={share} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

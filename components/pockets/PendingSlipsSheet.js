import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { AppText } from '../common';
import { Sheet } from '../modals';

/** Asks whether a new pocket's balance includes its pending slips. Closing it answers yes, as a bank's balance does. */
export const PendingSlipsSheet = ({ pendingCount, onAnswer }) => {
    const { t } = useTranslation();

    return (
        <Sheet title={t('balance.includesPending', { count: pendingCount })} onClose={() => onAnswer(true)}>
            <AppText variant="label" color="secondary">
                {t('balance.includesPendingHint')}
            </AppText>
            <Button label={t('balance.included')} onPress={() => onAnswer(true)} />
            <Button variant="neutral" label={t('balance.notYet')} onPress={() => onAnswer(false)} />
        </Sheet>
    );
};

import { useTranslation } from 'react-i18next';
import { DiscardedCard } from './DiscardedCard';
import { RestoreButton } from './RestoreButton';

export const DeletedCard = ({ payment }) => {
    const { t } = useTranslation();

    return (
        <DiscardedCard
            testID="deleted-card"
            payment={payment}
            badgeLabel={t('duplicates.lists.deleted.title')}
            badgeIcon="trash-outline"
        >
            <RestoreButton transactionId={payment.transactionId} label={t('duplicates.restore')} />
        </DiscardedCard>
    );
};

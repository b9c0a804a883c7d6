import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { restoreDeletedTransaction } from '../../services/transactionService';
import { showToast } from '../../stores/toastStore';
import { Button } from '../buttons';

/** Restores the deleted transaction `transactionId`. */
export const RestoreButton = ({ transactionId, label }) => {
    const { t } = useTranslation();
    const restoreAction = useAction(restoreDeletedTransaction, {
        onSuccess: () => showToast({ message: t('duplicates.restored') }),
    });

    return (
        <Button
            compact
            variant="secondary"
            icon="arrow-undo"
            label={label}
            onPress={() => restoreAction.run(transactionId)}
        />
    );
};

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { dismissAllDuplicates } from '../../services/duplicateService';
import { confirmFullyReadWithUndo } from '../../stores/undoableActions';
import { Button } from '../buttons';
import { AppText, Notice } from '../common';

/** The bulk actions above the review cards. `queue` is the result of listReviewCards. */
export const QueueActions = ({ queue }) => {
    const { t } = useTranslation();
    const confirmAllAction = useAction(confirmFullyReadWithUndo);
    const dismissAllAction = useAction(dismissAllDuplicates);

    if (queue.pendingCount === 0) {
        return (
            queue.duplicates.length > 0 && (
                <Notice
                    tone="success"
                    message={t('review.onlyDuplicates')}
                    actionLabel={t('review.dismissDuplicates')}
                    onAction={dismissAllAction.run}
                />
            )
        );
    }
    return (
        <>
            {queue.fullyReadCount > 1 && (
                <Button
                    compact
                    variant="secondary"
                    icon="checkmark-done"
                    label={t('review.confirmFullyRead', { cardCount: queue.fullyReadCount })}
                    isBusy={confirmAllAction.isRunning}
                    onPress={confirmAllAction.run}
                />
            )}
            <AppText variant="detail" color="secondary" align="center">
                {t('review.swipeHint')}
            </AppText>
        </>
    );
};

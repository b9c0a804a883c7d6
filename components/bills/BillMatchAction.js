import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { findDueForTransaction } from '../../services/dueMatchService';
import { confirmAndTickWithUndo } from '../../stores/undoableActions';
import { ErrorNotice, Notice } from '../common';

/** "Confirm and tick" on the review card of a transaction that looks like the payment of a due. */
export const BillMatchAction = ({ transaction }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const { data: match, error } = useQuery(findDueForTransaction, transaction.id);
    // A recycled list cell keeps the previous card's result until its own query resolves.
    const due = match?.transactionId === transaction.id ? match.due : null;
    const linkAction = useAction(confirmAndTickWithUndo);

    if (error) return <ErrorNotice error={error} />;
    if (!due) return null;
    return (
        <Notice
            tone="success"
            icon="link"
            message={t(due.tick ? 'ticks.looksLikeRecorded' : 'ticks.looksLikeDue', {
                name: due.name,
                date: formatShortDate(due.dueDate),
            })}
            actionLabel={t(due.tick ? 'ticks.confirmAndReplace' : 'ticks.confirmAndTick')}
            onAction={() => linkAction.run(due, transaction.id)}
        />
    );
};

import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listDuplicates } from '../../services/duplicateService';
import { listDeletedTransactions } from '../../services/transactionService';
import { EmptyState } from '../common';
import { CardList } from './CardList';
import { DeletedCard } from './DeletedCard';
import { DuplicateCard } from './DuplicateCard';

const LISTS_BY_KIND = {
    duplicates: {
        icon: 'copy-outline',
        loadPage: listDuplicates,
        getItems: (page) => page.duplicates,
        renderCard: (duplicate) => <DuplicateCard duplicate={duplicate} />,
    },
    deleted: {
        icon: 'trash-outline',
        loadPage: listDeletedTransactions,
        getItems: (page) => page.deleted.map((payment) => ({ ...payment, id: payment.transactionId })),
        renderCard: (payment) => <DeletedCard payment={payment} />,
    },
};

/** Every discarded copy or every deleted payment: `kind` is duplicates or deleted, and must not change. */
export const DiscardedList = ({ kind, header }) => {
    const { t } = useTranslation();
    const { icon, loadPage, getItems, renderCard } = LISTS_BY_KIND[kind];
    const query = usePagedQuery(loadPage);

    const emptyState = (
        <EmptyState
            icon={icon}
            title={t(`duplicates.lists.${kind}.emptyTitle`)}
            message={t(`duplicates.lists.${kind}.emptyMessage`)}
        />
    );

    return (
        <CardList query={query} getItems={getItems} renderCard={renderCard} header={header} emptyState={emptyState} />
    );
};

import { addLockedFields, isReviewed, pickFields, ROUTE_FIELDS } from './paymentFields';
import { hasAllPockets } from './routing';

const EMPTY_VALUES = { counterparty: '', note: '', categoryId: 'other', taxTag: null, purpose: 'general' };

/** Everything that a typed transaction says came from the user, whether or not it was edited afterwards. */
function getUserFields({ transaction, drafts }) {
    const isUserValue = (field) =>
        transaction[field] !== EMPTY_VALUES[field] && (drafts.length === 0 || ['taxTag', 'purpose'].includes(field));
    return addLockedFields(transaction, Object.keys(EMPTY_VALUES).filter(isUserValue));
}

function shouldTakeRoute(kept, removed) {
    const hasChosenRoute = ({ lockedFields }) => lockedFields.some((field) => ROUTE_FIELDS.includes(field));
    if (!hasAllPockets(removed.transaction)) return false;
    if (isReviewed(removed.transaction) && !hasAllPockets(kept.transaction)) return true;
    const isTypedTransfer = removed.drafts.length === 0 && removed.transaction.direction === 'transfer';
    return !hasChosenRoute(kept.transaction) && (hasChosenRoute(removed.transaction) || isTypedTransfer);
}

/**
 * The columns of the `kept` payment after `removed` is merged into it. It takes over the user's values from `removed`
 * where it has none of its own, and counts if either did.
 */
export function getMergedFields(kept, removed) {
    const typedFigures = kept.drafts.length === 0 ? ['amountSatang', 'occurredAt'] : [];
    const keptFields = [...getUserFields(kept), ...typedFigures];
    const takenFields = getUserFields(removed).filter(
        (field) => !keptFields.includes(field) && !ROUTE_FIELDS.includes(field),
    );
    const takesRoute = shouldTakeRoute(kept, removed);
    const takenRouteLocks = removed.transaction.lockedFields.filter(
        (field) => takesRoute && ROUTE_FIELDS.includes(field),
    );
    const transactions = [kept.transaction, removed.transaction];
    const statusSource =
        transactions.find(isReviewed) ?? transactions.find(({ status }) => status !== 'pending') ?? kept.transaction;
    return {
        amountSatang: kept.transaction.amountSatang ?? removed.transaction.amountSatang,
        occurredAt: kept.transaction.occurredAt ?? removed.transaction.occurredAt,
        ...pickFields(removed.transaction, takesRoute ? [...takenFields, ...ROUTE_FIELDS] : takenFields),
        ...pickFields(statusSource, ['status', 'isUnreviewed']),
        lockedFields: addLockedFields(kept.transaction, [...keptFields, ...takenFields, ...takenRouteLocks]),
    };
}

/** The drafts of `removed` whose role `kept` already fills. They become discarded copies. */
export function findRedundantDrafts(kept, removed) {
    const getRole = (draft) => (draft.kind === 'alert' ? draft.ownSide : `slip:${draft.isReceipt}`);
    const filledRoles = kept.drafts.filter((draft) => !draft.duplicateReason).map(getRole);
    return removed.drafts.filter((draft) => !draft.duplicateReason && filledRoles.includes(getRole(draft)));
}

/** Orders two payments as `[kept, removed]`: a slip knows more than an alert, and an alert more than a typed entry. */
export function orderForMerge(earlier, later) {
    const getRank = ({ drafts, transaction }) => {
        if (drafts.length === 0) return transaction.source === 'payday' ? 0 : 1;
        return drafts.some((draft) => draft.kind === 'slip') ? 3 : 2;
    };
    return getRank(later) > getRank(earlier) ? [later, earlier] : [earlier, later];
}

import { addLockedFields, isReviewed, pickFields, ROUTE_FIELDS } from './paymentFields';
import { hasAllPockets } from './routing';

const EMPTY_VALUES = { counterparty: '', note: '', categoryId: 'other', taxTag: null, purpose: 'general' };

/** The columns that the user set. Without evidence, every non-default value is the user's, locked or not. */
function getUserFields({ transaction, drafts }) {
    const isUserValue = (field) =>
        transaction[field] !== EMPTY_VALUES[field] && (drafts.length === 0 || ['taxTag', 'purpose'].includes(field));
    return addLockedFields(transaction, Object.keys(EMPTY_VALUES).filter(isUserValue));
}

/** A typed salary takes its payday card's earlier time, because a balance typed in between already includes it. */
function getMergedTime(kept, removed) {
    const [keptAt, removedAt] = [kept.transaction.occurredAt, removed.transaction.occurredAt];
    const isTypedSalary = kept.drafts.length === 0 && removed.transaction.source === 'payday';
    return isTypedSalary ? Math.min(keptAt, removedAt) : (keptAt ?? removedAt);
}

function shouldTakeRoute(kept, removed) {
    const hasChosenRoute = ({ lockedFields }) => lockedFields.some((field) => ROUTE_FIELDS.includes(field));
    if (!hasAllPockets(removed.transaction)) return false;
    if (isReviewed(removed.transaction) && !hasAllPockets(kept.transaction)) return true;
    const isTypedTransfer = removed.drafts.length === 0 && removed.transaction.direction === 'transfer';
    return !hasChosenRoute(kept.transaction) && (hasChosenRoute(removed.transaction) || isTypedTransfer);
}

/**
 * The columns of the `kept` payment after `removed` is merged into it. User-set values are copied from `removed` unless
 * `kept` has its own, and the result is pending only if both were.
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
        occurredAt: getMergedTime(kept, removed),
        ...pickFields(removed.transaction, takesRoute ? [...takenFields, ...ROUTE_FIELDS] : takenFields),
        ...pickFields(statusSource, ['status', 'isUnreviewed']),
        lockedFields: addLockedFields(kept.transaction, [...keptFields, ...takenFields, ...takenRouteLocks]),
    };
}

/** The drafts of `removed` for which `kept` has a draft in the same role. They become discarded copies. */
export function findRedundantDrafts(kept, removed) {
    const getRole = (draft) => (draft.kind === 'alert' ? draft.ownSide : `slip:${draft.isReceipt}`);
    const filledRoles = kept.drafts.filter((draft) => !draft.duplicateReason).map(getRole);
    return removed.drafts.filter((draft) => !draft.duplicateReason && filledRoles.includes(getRole(draft)));
}

/** Orders two payments as `[kept, removed]`. The precedence is slip, alert, typed entry, then payday card. */
export function orderForMerge(earlier, later) {
    const getRank = ({ drafts, transaction }) => {
        if (drafts.length === 0) return transaction.source === 'payday' ? 0 : 1;
        return drafts.some((draft) => draft.kind === 'slip') ? 3 : 2;
    };
    return getRank(later) > getRank(earlier) ? [later, earlier] : [earlier, later];
}

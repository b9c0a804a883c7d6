/** Converts between a transaction and the values of its form. */
import { AppError } from '../rules/AppError';
import { findById } from '../rules/lookups';
import { parseAmount, parseBalance } from '../rules/money';
import { isSpendable } from '../rules/pockets';
import { isFutureTime } from '../rules/transactionChecks';
import { toAmountText } from './formatMoney';

/** The value of a pocket field that stands for a pocket which saving creates. */
export const PROPOSED_POCKET_ID = 'proposed';

/** Repayments and balance adjustments are set by other features, and the form keeps them. */
function canMarkRefund({ purpose }) {
    return purpose === 'general' || purpose === 'refund';
}

/** Any deposit can be a refund, but only a business pocket pays one out. */
export function hasRefundField(transaction, { direction, pocketId, isRefund }, pockets) {
    if (!canMarkRefund(transaction) || direction === 'transfer') return false;
    return direction === 'in' || isRefund || Boolean(findById(pockets, pocketId)?.isBusiness);
}

/** A fee is rare, so its field appears only for a transfer, a known fee or a slip that was not fully read. */
export function hasFeeField({ feeSatang, slip }, direction) {
    const canHaveFee = feeSatang > 0 || (slip !== null && slip.readState !== 'read');
    return direction === 'transfer' || (direction === 'out' && canHaveFee);
}

export function parseFee(text) {
    return text.trim() === '' || parseBalance(text) === 0 ? 0 : parseAmount(text);
}

export function assertNotFuture(occurredAt, now) {
    if (isFutureTime(occurredAt, now)) {
        throw new AppError('ledger.blockers.dateFuture', `occurredAt ${occurredAt} is after now ${now}`);
    }
}

/** A manual entry before its first save. Payments that leave no slip are mostly cash, so that pocket is preferred. */
export function createBlankTransaction({ now, pockets }) {
    const spendingPockets = pockets.filter(isSpendable);
    const defaultPocket = spendingPockets.find((pocket) => pocket.kind === 'cash') ?? spendingPockets[0];
    return {
        source: 'manual',
        direction: 'out',
        purpose: 'general',
        amountSatang: null,
        feeSatang: 0,
        occurredAt: now,
        pocketId: defaultPocket?.id ?? null,
        counterparty: '',
        categoryId: null,
        taxTag: null,
        note: '',
        slip: null,
        alerts: [],
        separableEvidence: [],
        doubtfulFields: [],
    };
}

/**
 * The new pocket that the form offers for `direction`, or null. An imported account belongs to one side of the
 * payment, so it is not offered for the other side. A user who has no pocket is offered a generic one.
 */
export function getPocketProposal(t, transaction, { direction, pockets }) {
    const hasEvidence = transaction.slip !== null || transaction.alerts.length > 0;
    const isSameSide = (direction === 'in') === (transaction.direction === 'in');
    if (transaction.proposedPocket && (isSameSide || !hasEvidence)) return transaction.proposedPocket;
    if (pockets.length > 0) return null;
    const kind = transaction.source === 'manual' ? 'cash' : 'bank';
    return { name: t(`pocketKinds.${kind}`), kind, bankCode: null, accountSuffix: null };
}

export function toFormValues(transaction, proposal) {
    const { direction, occurredAt, counterparty, categoryId, taxTag, note } = transaction;
    return {
        direction,
        amount: toAmountText(transaction.amountSatang),
        fee: toAmountText(transaction.feeSatang || null),
        occurredAt,
        pocketId: transaction.pocketId ?? (proposal ? PROPOSED_POCKET_ID : null),
        toPocketId: transaction.toPocketId ?? (transaction.proposedToPocket ? PROPOSED_POCKET_ID : null),
        counterparty,
        categoryId,
        taxTag,
        note,
        isRefund: transaction.purpose === 'refund',
    };
}

/** The argument of saveTransaction. A field that the form does not show is undefined, which leaves it unchanged. */
export function fromFormValues({ amount, fee, isRefund, pocketId, toPocketId, ...values }, transaction, proposal) {
    const isTransfer = values.direction === 'transfer';
    const purpose = isRefund && !isTransfer ? 'refund' : 'general';
    return {
        ...values,
        id: transaction.id,
        amountSatang: parseAmount(amount),
        feeSatang: hasFeeField(transaction, values.direction) ? parseFee(fee) : undefined,
        purpose: canMarkRefund(transaction) ? purpose : undefined,
        ...(pocketId === PROPOSED_POCKET_ID ? { pocketId: null, proposedPocket: proposal } : { pocketId }),
        toPocketId: isTransfer && toPocketId !== PROPOSED_POCKET_ID ? toPocketId : null,
    };
}

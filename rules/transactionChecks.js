import { AppError } from './AppError';
import { MINUTE_MS } from './dates';
import { assertValidAmount } from './money';
import { findUnresolvedColumn } from './routing';

export const MAX_COUNTERPARTY_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;

/** A bank's clock can be ahead of the phone's. */
export const CLOCK_SKEW_MS = 5 * MINUTE_MS;

export function isFutureTime(occurredAt, now) {
    return occurredAt > now + CLOCK_SKEW_MS;
}

/** What must be fixed before a transaction can be confirmed. Each has a text under `ledger.blockers`. */
export function getConfirmBlockers(transaction, { now, hasQuestion = false }) {
    const conditions = {
        amountMissing: transaction.amountSatang == null,
        dateMissing: transaction.occurredAt == null,
        dateFuture: isFutureTime(transaction.occurredAt, now),
        pocketMissing: findUnresolvedColumn(transaction) !== null,
        questionOpen: hasQuestion,
    };
    return Object.keys(conditions).filter((blocker) => conditions[blocker]);
}

export function assertConfirmable(transaction, context) {
    const [blocker] = getConfirmBlockers(transaction, context);
    if (blocker) {
        throw new AppError(`ledger.blockers.${blocker}`, `transaction cannot be confirmed: ${blocker}`);
    }
}

function assertTextLength(field, text, maxLength) {
    if ((text ?? '').length > maxLength) {
        throw new AppError('errors.textTooLong', `${field} has ${text.length} characters; max ${maxLength}`, {
            params: { maxLength },
        });
    }
}

/** Checks the values that are present. Missing ones are blockers, which a pending transaction may have. */
export function assertValidFields({ direction, amountSatang, feeSatang, pocketId, toPocketId, counterparty, note }) {
    if (amountSatang != null) assertValidAmount(amountSatang);
    if (feeSatang) assertValidAmount(feeSatang);
    assertTextLength('counterparty', counterparty, MAX_COUNTERPARTY_LENGTH);
    assertTextLength('note', note, MAX_NOTE_LENGTH);
    if (direction === 'transfer' && pocketId != null && pocketId === toPocketId) {
        throw new AppError('ledger.errors.samePocket', 'pocketId and toPocketId of a transfer must differ');
    }
}

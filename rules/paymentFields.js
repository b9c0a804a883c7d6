/** Derives a transaction's columns from its evidence (see groupEvidence), except those that the user has set. */
import { isAccountDoubtful } from './drafts';
import { getPocketColumns, OWN_SIDES_BY_DIRECTION, resolveRoute } from './routing';
import { MAX_COUNTERPARTY_LENGTH, MAX_NOTE_LENGTH } from './transactionChecks';

export const ROUTE_FIELDS = ['direction', 'pocketId', 'toPocketId', 'proposedPocket', 'proposedToPocket'];

const COLUMN_BY_DOUBTFUL_FIELD = {
    amount: 'amountSatang',
    date: 'occurredAt',
    counterparty: 'counterparty',
    pocket: 'pocketId',
};

export function pickFields(record, fields) {
    return Object.fromEntries(fields.filter((field) => field in record).map((field) => [field, record[field]]));
}

/** The entries of `fields` whose value differs from that in `record`. */
export function getChangedFields(record, fields) {
    const isChanged = (field) =>
        fields[field] !== undefined && JSON.stringify(fields[field]) !== JSON.stringify(record[field]);
    return pickFields(fields, Object.keys(fields).filter(isChanged));
}

export function addLockedFields(transaction, fields) {
    return [...new Set([...transaction.lockedFields, ...fields])];
}

export function isReviewed(transaction) {
    return transaction.status !== 'pending' && !transaction.isUnreviewed;
}

/**
 * Calls resolveRoute with the user's choices as constraints. `releasedSide` is a side whose alert has moved to
 * another payment, and `keepsDirection` forbids turning a confirmed payment into a transfer.
 */
export function resolveTransactionRoute(transaction, evidence, pockets, { releasedSide, keepsDirection } = {}) {
    const { direction, lockedFields, purpose } = transaction;
    const fixedColumns = getPocketColumns(direction).filter(
        ({ side, idField }) => lockedFields.includes(idField) || (isReviewed(transaction) && side !== releasedSide),
    );
    const isDirectionFixed = lockedFields.includes('direction') || (keepsDirection && isReviewed(transaction));
    const impliedDirection = purpose === 'repayment' ? 'in' : null;
    return resolveRoute(evidence.all, pockets, {
        direction: isDirectionFixed ? direction : impliedDirection,
        fixedPocketIds: Object.fromEntries(fixedColumns.map(({ side, idField }) => [side, transaction[idField]])),
    });
}

function isVerified(draft, field) {
    return draft[field] !== null && !draft.reading?.doubtfulFields.includes(field);
}

function findBestSource(evidence, field) {
    return evidence.all.find((draft) => isVerified(draft, field)) ?? evidence.all[0];
}

function listDoubtfulFields(evidence, direction) {
    const doubtfulReadingFields = evidence.all[0].reading?.doubtfulFields ?? [];
    const isDoubtfulByField = {
        amount:
            !evidence.all.some((draft) => isVerified(draft, 'amountSatang')) ||
            doubtfulReadingFields.includes('feeSatang'),
        date: !evidence.all.some((draft) => isVerified(draft, 'occurredAt')),
        counterparty: doubtfulReadingFields.includes(direction === 'in' ? 'senderName' : 'recipientName'),
        pocket: isAccountDoubtful(evidence.all[0], OWN_SIDES_BY_DIRECTION[direction][0]),
    };
    return Object.keys(isDoubtfulByField).filter((field) => isDoubtfulByField[field]);
}

/** The columns other than the route and the category. Those in `transaction.lockedFields` are left out. */
export function deriveDetailFields(transaction, evidence) {
    const { direction, lockedFields } = transaction;
    const [mainDraft] = evidence.all;
    const counterpartySide = direction === 'in' ? 'payer' : 'payee';
    const counterparty = evidence.all.map((draft) => draft[counterpartySide].name).find(Boolean);
    // Moving a confirmed time could carry the payment across a typed balance or a cycle boundary.
    const keepsTime =
        isReviewed(transaction) &&
        evidence.all.some((draft) => isVerified(draft, 'occurredAt') && draft.occurredAt === transaction.occurredAt);
    const fields = {
        amountSatang: mainDraft.amountSatang ?? transaction.amountSatang,
        feeSatang: lockedFields.includes('amountSatang') ? transaction.feeSatang : mainDraft.feeSatang,
        occurredAt: (keepsTime ? null : findBestSource(evidence, 'occurredAt').occurredAt) ?? transaction.occurredAt,
        counterparty: (counterparty ?? '').slice(0, MAX_COUNTERPARTY_LENGTH),
        note: (mainDraft.reading?.memo ?? '').slice(0, MAX_NOTE_LENGTH),
        purpose: evidence.alerts.some(({ alert }) => alert.isRefund) ? 'refund' : transaction.purpose,
        slipId: mainDraft.slipId ?? null,
        doubtfulFields: listDoubtfulFields(evidence, direction).filter(
            (field) => !lockedFields.includes(COLUMN_BY_DOUBTFUL_FIELD[field]),
        ),
    };
    return pickFields(
        fields,
        Object.keys(fields).filter((field) => !lockedFields.includes(field)),
    );
}

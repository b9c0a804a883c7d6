/** Typed and spoken entries have no reference or hash, so a match creates a question and never a merge. */
import { toBangkokDate } from '../dates';
import { SIDES } from '../drafts';
import { getPocketIdsBySide, OWN_SIDES_BY_DIRECTION } from '../routing';
import {
    COPY_WINDOW_MS,
    doAmountsMatch,
    findCandidateToAsk,
    getTimeDifference,
    LATE_RECORD_WINDOW_MS,
} from './comparisons';

/** A payment whose amount or time no evidence shows, such as an unreadable slip that was filled in by hand. */
function isTyped({ transaction, evidence }) {
    return !evidence.all.some((draft) => doAmountsMatch(draft, transaction) && draft.occurredAt !== null);
}

function getDraftPocketIds(draft) {
    if (draft.kind === 'entry') return getPocketIdsBySide(draft);
    return Object.fromEntries(SIDES.map((side) => [side, draft[side].pocketIds[0] ?? null]));
}

/** The pocket of a spoken entry or a ticked bill is inferred. Only a pocket chosen in the form excludes a match. */
function hasChosenPocket({ source, lockedFields }) {
    return source === 'manual' && lockedFields.includes('pocketId');
}

/** A ticked bill or a split is recorded with the time of the tap, which can be days after the payment. */
function isInTypedWindow(typed, imported) {
    const delayMs = typed.occurredAt - imported.occurredAt;
    const canBeRecordedLate = typed.source === 'manual' && !hasChosenPocket(typed);
    return (
        toBangkokDate(typed.occurredAt) === toBangkokDate(imported.occurredAt) ||
        (canBeRecordedLate && delayMs > 0 && delayMs <= LATE_RECORD_WINDOW_MS)
    );
}

function canBeSamePayment(draft, payment) {
    const { transaction } = payment;
    const [typed, other] = draft.kind === 'entry' ? [draft, transaction] : [transaction, draft];
    const areBothTyped = draft.kind === 'entry' && payment.evidence.all.length === 0;
    const isInWindow = areBothTyped ? getTimeDifference(typed, other) <= COPY_WINDOW_MS : isInTypedWindow(typed, other);
    const mustSharePocket = areBothTyped || hasChosenPocket(typed);
    const pocketIds = [getDraftPocketIds(draft), getPocketIdsBySide(transaction)];
    const sharesSide = OWN_SIDES_BY_DIRECTION[draft.direction].some((side) => {
        const [draftPocketId, storedPocketId] = pocketIds.map((idsBySide) => idsBySide[side]);
        const isOtherPocket = draftPocketId !== null && storedPocketId !== null && draftPocketId !== storedPocketId;
        return OWN_SIDES_BY_DIRECTION[transaction.direction].includes(side) && !(mustSharePocket && isOtherPocket);
    });
    return isInWindow && sharesSide;
}

/** `{ payment }` for the nearest payment of that day which `draft` may repeat, when one of the two was typed. */
export function findTypedMatch(draft, payments) {
    const candidates = payments
        .filter((payment) => !payment.isDeleted && (draft.kind === 'entry' || isTyped(payment)))
        .filter(({ transaction }) => transaction.source !== 'payday' && transaction.purpose !== 'adjustment')
        .map((payment) => ({ payment, cost: getTimeDifference(draft, payment.transaction) }))
        .filter(({ payment, cost }) => cost !== Infinity && doAmountsMatch(draft, payment.transaction))
        .filter(({ payment }) => canBeSamePayment(draft, payment));
    return findCandidateToAsk(candidates);
}

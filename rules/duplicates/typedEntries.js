/** Typed and spoken entries carry no proof, so a match with one only ever asks. */
import { toBangkokDate } from '../dates';
import { SIDES } from '../drafts';
import { getPocketIdsBySide, OWN_SIDES_BY_DIRECTION } from '../routing';
import { COPY_WINDOW_MS, doAmountsMatch, findCheapest, getTimeDifference } from './comparisons';

/** A payment whose amount or time no evidence shows, such as an unreadable slip that was filled in by hand. */
function isTyped({ transaction, evidence }) {
    return !evidence.all.some((draft) => doAmountsMatch(draft, transaction) && draft.occurredAt !== null);
}

function getDraftPocketIds(draft) {
    if (draft.kind === 'entry') return getPocketIdsBySide(draft);
    return Object.fromEntries(SIDES.map((side) => [side, draft[side].pocketIds[0] ?? null]));
}

/** The pocket of a spoken entry or a ticked bill is a guess. Only one chosen in the form rules a match out. */
function hasChosenPocket({ source, lockedFields }) {
    return source === 'manual' && lockedFields.includes('pocketId');
}

function canBeSamePayment(draft, payment) {
    const { transaction } = payment;
    const areBothTyped = draft.kind === 'entry' && payment.evidence.all.length === 0;
    const isInWindow = areBothTyped
        ? getTimeDifference(draft, transaction) <= COPY_WINDOW_MS
        : toBangkokDate(draft.occurredAt) === toBangkokDate(transaction.occurredAt);
    const mustSharePocket = areBothTyped || hasChosenPocket(draft.kind === 'entry' ? draft : transaction);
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
    return findCheapest(candidates);
}

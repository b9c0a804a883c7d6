/** Matches transactions to dues. A match is only a suggestion: the user creates the tick. */
import { addDays, DAY_MS, getDayStart } from './dates';
import { isStatement } from './dues';
import { findMinBy } from './lookups';
import { doNamesMatch, normalizeName } from './names';
import { hasThaiLetter } from './text';

const AMOUNT_TOLERANCE_PERCENT = 1;
// Half a month, so that a late payment of the previous due is not taken for an early one.
const EARLY_PAYMENT_DAYS = 15;
const PLACEHOLDER_WINDOW_MS = 7 * DAY_MS;
const MIN_THAI_FRAGMENT_LENGTH = 4;

/** An open due, or one whose recorded payment a slip may still replace. */
export function isAwaitingPayment(due) {
    return !due.tick || due.tick.isPlaceholder;
}

/** `{ amountSatang, minSatang, maxSatang, startAt }`: what is expected of a suggested payment of `due`. */
export function getMatchBounds(due, cycle) {
    const amountSatang = due.tick?.paidSatang ?? due.amountSatang;
    const toleranceSatang = Math.floor((amountSatang * AMOUNT_TOLERANCE_PERCENT) / 100);
    const earlyDate = due.kind === 'allocation' ? due.dueDate : addDays(due.dueDate, -EARLY_PAYMENT_DAYS);
    // Many people pay all of a cycle's bills on payday.
    const startDate = due.dueDate <= cycle.endDate && cycle.startDate < earlyDate ? cycle.startDate : earlyDate;
    return {
        amountSatang,
        minSatang: amountSatang - toleranceSatang,
        maxSatang: amountSatang + toleranceSatang,
        startAt: Math.min(getDayStart(startDate), (due.tick?.paidAt ?? Infinity) - PLACEHOLDER_WINDOW_MS),
    };
}

/** An expense can pay any due. A transfer must go to the due's `toPocketId` or `payLaterPocketId`. */
export function canPayDue(transaction, due) {
    if (transaction.direction === 'transfer') {
        return (
            transaction.toPocketId !== null && [due.toPocketId, due.payLaterPocketId].includes(transaction.toPocketId)
        );
    }
    return transaction.direction === 'out' && (due.toPocketId === null || transaction.pocketId !== due.toPocketId);
}

/** Thai has no spaces between words, so a Thai name may be any long enough part of the counterparty. */
function containsName(counterparty, name) {
    const [text, fragment] = [counterparty, name].map(normalizeName);
    if (hasThaiLetter(fragment)) {
        return fragment.length >= MIN_THAI_FRAGMENT_LENGTH && text.includes(fragment);
    }
    return fragment !== '' && ` ${text} `.includes(` ${fragment} `);
}

/** An allocation is paid to the slip's own sender, and a pay-later instalment to the provider. */
function listExpectedRecipients({ senderName }, due) {
    const impliedName = due.kind === 'allocation' ? senderName : due.payLaterPocketName;
    return [due.counterparty, due.name, impliedName].filter(Boolean);
}

function hasMatchingCounterparty(transaction, due) {
    const { direction, counterparty } = transaction;
    const isMatchingName = (name) => doNamesMatch(counterparty, name) || containsName(counterparty, name);
    return direction === 'transfer' || listExpectedRecipients(transaction, due).some(isMatchingName);
}

/** A recorded payment has no printed name, so the exact amount within a week also identifies its slip. */
function isSlipOfPlaceholder(transaction, due) {
    const offsetMs = transaction.occurredAt - due.tick.paidAt;
    if (offsetMs > PLACEHOLDER_WINDOW_MS) return false;
    const isExactAndRecent = transaction.amountSatang === due.tick.paidSatang && offsetMs >= -PLACEHOLDER_WINDOW_MS;
    return isExactAndRecent || hasMatchingCounterparty(transaction, due);
}

function isEligiblePayment(transaction, due, cycle) {
    return (
        !transaction.isRejected &&
        isAwaitingPayment(due) &&
        canPayDue(transaction, due) &&
        transaction.occurredAt >= getMatchBounds(due, cycle).startAt
    );
}

function hasMatchingAmount({ amountSatang }, due, cycle) {
    const { minSatang, maxSatang } = getMatchBounds(due, cycle);
    return amountSatang >= minSatang && amountSatang <= maxSatang;
}

export function isSuggestedPayment(transaction, due, cycle) {
    if (!isEligiblePayment(transaction, due, cycle)) return false;
    // A statement's amount changes every month, so any transfer to its card matches.
    if (isStatement(due) && !due.tick && transaction.direction === 'transfer') return true;
    if (!hasMatchingAmount(transaction, due, cycle)) return false;
    return due.tick ? isSlipOfPlaceholder(transaction, due) : hasMatchingCounterparty(transaction, due);
}

/** Whether to list the transaction above "Record payment". Until a due has a recipient, the amount is enough. */
export function isOfferedOnTick(transaction, due, cycle) {
    const matchesByAmount =
        due.counterparty === '' &&
        isEligiblePayment(transaction, due, cycle) &&
        hasMatchingAmount(transaction, due, cycle);
    return matchesByAmount || isSuggestedPayment(transaction, due, cycle);
}

/** The matching due that is nearest in time, or null. */
export function findMatchingDue(transaction, dues, cycle) {
    const getDistanceMs = (due) => Math.abs(transaction.occurredAt - (due.tick?.paidAt ?? getDayStart(due.dueDate)));
    const matchingDues = dues.filter((due) => isSuggestedPayment(transaction, due, cycle));
    return findMinBy(matchingDues, getDistanceMs);
}

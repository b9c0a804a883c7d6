/**
 * A commitment is a bill, a plan or an allocation, with its `ticks`. A due is one occurrence of a commitment:
 * `{ kind, commitmentId, dueDate, name, amountSatang, payingPocketId, toPocketId, tick, … }`.
 * `toPocketId` is set when paying it is an own transfer, and `tick` is null while it is open.
 */
import { getInstalmentSatang, getPlanProgress } from './commitments';
import { listPaydays } from './cycles';
import {
    addDays,
    addMonths,
    compareDates,
    getDateInMonth,
    getDayEnd,
    getDayStart,
    getMonth,
    listMonths,
} from './dates';
import { findMinBy } from './lookups';

/** The fields that identify a due. */
export function getDueKey({ commitmentId, dueDate }) {
    return { commitmentId, dueDate };
}

export function getDueId({ commitmentId, dueDate }) {
    return `${commitmentId}/${dueDate}`;
}

export function isStatement(due) {
    return due.kind === 'bill' && due.toPocketId !== null;
}

/** 'paid', 'skipped', 'overdue', 'today', 'tomorrow', 'upcoming', or 'later' for a due after the cycle. */
export function getDueStatus({ tick, dueDate }, cycle, today) {
    if (tick) return tick.method === 'skipped' ? 'skipped' : 'paid';
    if (dueDate < today) return 'overdue';
    if (dueDate === today) return 'today';
    if (dueDate === addDays(today, 1)) return 'tomorrow';
    return dueDate <= cycle.endDate ? 'upcoming' : 'later';
}

/** False once a real transaction pays the due. */
export function canLinkPayment({ tick }) {
    return !tick || tick.transactionId === null || tick.isPlaceholder;
}

/** The distinct salary days of the month in ascending order. Calendar-month cycles start on day 1. */
export function listPayDaysOfMonth(schedule) {
    const payDays = [...new Set(schedule.salaries.flatMap((salary) => salary.payDays))];
    return payDays.length > 0 ? payDays.sort((first, second) => first - second) : [1];
}

/** The salary days of the month that start `cycle`: more than one when they fall on the same date. */
export function listPayDaysOfCycle(cycle, schedule) {
    if (!cycle.hasPayday) return listPayDaysOfMonth(schedule);
    return listPaydays({ startDate: cycle.startDate, endDate: cycle.startDate }, schedule).map(({ payDay }) => payDay);
}

/** The salary day nearest to `allocation.payDay`, so that every allocation has one after the paydays are edited. */
export function getAllocationPayDay(allocation, schedule) {
    const getDistance = (payDay) => Math.abs(payDay - allocation.payDay);
    return findMinBy(listPayDaysOfMonth(schedule), getDistance);
}

function listOccurrences(commitment, months) {
    const ticksByMonth = new Map(commitment.ticks.map((tick) => [getMonth(tick.dueDate), tick]));
    const { id, name, counterparty, remindDaysBefore } = commitment;
    return months
        .filter((month) => month >= commitment.firstDueMonth)
        .map((month) => ({
            commitmentId: id,
            name,
            counterparty,
            remindDaysBefore,
            month,
            tick: ticksByMonth.get(month) ?? null,
        }));
}

function listBillOccurrences(bill, months) {
    return listOccurrences(bill, months).map((occurrence) => ({
        ...occurrence,
        kind: 'bill',
        amountSatang: bill.amountSatang,
        payingPocketId: bill.pocketId,
        toPocketId: bill.cardPocketId,
    }));
}

/** A skipped month moves the remaining instalments one month later. */
function listPlanOccurrences(plan, months) {
    const occurrences = [];
    let openCount = getPlanProgress(plan).remainingCount;
    let instalmentNumber = plan.initialPaidCount + 1;

    for (const occurrence of listOccurrences(plan, months)) {
        if (!occurrence.tick && openCount === 0) continue;
        occurrences.push({
            ...occurrence,
            kind: 'plan',
            amountSatang: getInstalmentSatang(plan, instalmentNumber),
            payingPocketId: plan.payingPocketId,
            toPocketId: null,
            planPocketId: plan.pocketId,
            // Only a pay-later plan is paid from a pocket other than its own.
            payLaterPocketId: plan.pocketId === plan.payingPocketId ? null : plan.pocketId,
            payLaterPocketName: plan.payLaterPocketName,
            instalmentNumber,
            totalCount: plan.totalCount,
        });
        if (!occurrence.tick) openCount -= 1;
        if (occurrence.tick?.method !== 'skipped') instalmentNumber += 1;
    }
    return occurrences;
}

/** Keeps what is open up to the cycle's end, the first open due after it, and what was settled in or for the cycle. */
function filterCycleDues(occurrences, dueDay, cycle) {
    const cycleStartAt = getDayStart(cycle.startDate);
    const dues = occurrences
        .filter(({ tick }) => !tick || tick.dueDate >= cycle.startDate || tick.createdAt >= cycleStartAt)
        .map(({ month, ...occurrence }) => ({ ...occurrence, dueDate: getDateInMonth(month, dueDay) }));
    const firstLaterDue = dues.find((due) => !due.tick && due.dueDate > cycle.endDate);
    return dues.filter((due) => due.tick || due.dueDate <= cycle.endDate || due === firstLaterDue);
}

/** From the earliest first due month to the month after the cycle or after the last tick. */
function listCandidateMonths(commitments, cycle) {
    const knownMonths = commitments
        .flatMap(({ firstDueMonth, ticks }) => [firstDueMonth, ...ticks.map((tick) => getMonth(tick.dueDate))])
        .concat(getMonth(cycle.endDate))
        .sort();
    return listMonths(knownMonths[0], addMonths(knownMonths.at(-1), 1));
}

function listAllocationDues(allocations, cycle, schedule) {
    const cyclePayDays = listPayDaysOfCycle(cycle, schedule);
    // The tick's own time also counts, because moving a payday changes the cycle's start date.
    const isInCycle = ({ dueDate, createdAt }) =>
        dueDate === cycle.startDate ||
        (createdAt >= getDayStart(cycle.startDate) && createdAt <= getDayEnd(cycle.endDate));

    return allocations
        .filter((allocation) => cyclePayDays.includes(getAllocationPayDay(allocation, schedule)))
        .map((allocation) => ({
            kind: 'allocation',
            commitmentId: allocation.id,
            dueDate: cycle.startDate,
            name: allocation.toPocketName,
            counterparty: '',
            remindDaysBefore: null,
            amountSatang: allocation.amountSatang,
            payingPocketId: allocation.fromPocketId,
            toPocketId: allocation.toPocketId,
            tick: allocation.ticks.find(isInCycle) ?? null,
        }));
}

/** The dues to display and reserve during `cycle`, earliest first. */
export function listDues({ bills, plans, allocations }, cycle, schedule) {
    const months = listCandidateMonths([...bills, ...plans], cycle);
    return [
        ...bills.flatMap((bill) => filterCycleDues(listBillOccurrences(bill, months), bill.dueDay, cycle)),
        ...plans.flatMap((plan) => filterCycleDues(listPlanOccurrences(plan, months), plan.dueDay, cycle)),
        ...listAllocationDues(allocations, cycle, schedule),
    ].sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

export function getAllocationStatus({ due, toPocket }) {
    if (!due) return 'upcoming';
    if (due.tick) return due.tick.method === 'skipped' ? 'skipped' : 'done';
    return toPocket.isSavings ? 'reserved' : 'open';
}

/** Input rules and progress of bills and instalment plans. */
import { AppError } from './AppError';
import { addMonths, getDateInMonth, getMonth, LAST_DAY_OF_MONTH } from './dates';
import { parseDisplayName } from './displayName';
import { assertValidAmount } from './money';
import { normalizeText } from './text';

export const DEFAULT_REMIND_DAYS_BEFORE = 1;

const MAX_REMIND_DAYS_BEFORE = 14;
const MAX_INSTALMENT_COUNT = 600;
const DUE_DAY_RANGE = { name: 'dueDay', min: 1, max: LAST_DAY_OF_MONTH };

/** Removes the words that people type around a day or a count: "วันที่ ๒๕", "25th", "10 งวด". */
function toIntegerText(value) {
    return normalizeText(String(value)).replace(
        /^(?:ทุก)?วันที่ ?| ?(?:st|nd|rd|th|months?|install?ments?|งวด|(?:ของ(?:ทุก)?)?เดือน)$/gi,
        '',
    );
}

function isIntegerInRange(text, { min, max }) {
    return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

function parseInteger(value, { name, min, max }) {
    const text = toIntegerText(value);
    if (!isIntegerInRange(text, { min, max })) {
        throw new AppError('budget.errors.integerRange', `${name} must be an integer from ${min} to ${max}`, {
            params: { min, max },
        });
    }
    return Number(text);
}

export function isDueDayText(text) {
    return isIntegerInRange(toIntegerText(text), DUE_DAY_RANGE);
}

export function parseDueDay(value) {
    return parseInteger(value, DUE_DAY_RANGE);
}

export function parseTotalCount(value) {
    return parseInteger(value, { name: 'totalCount', min: 1, max: MAX_INSTALMENT_COUNT });
}

export function parsePaidCount(value) {
    return parseInteger(value, { name: 'paidCount', min: 0, max: MAX_INSTALMENT_COUNT });
}

export function assertPaidWithinTotal(paidCount, totalCount) {
    if (paidCount > totalCount) {
        throw new AppError('plans.errors.paidExceedsTotal', `paidCount ${paidCount} exceeds totalCount ${totalCount}`);
    }
}

/** Validates the columns that bills and plans share. */
export function parseCommitmentFields(values) {
    const { remindDaysBefore = DEFAULT_REMIND_DAYS_BEFORE } = values;
    assertValidAmount(values.amountSatang);
    return {
        name: parseDisplayName(values.name),
        amountSatang: values.amountSatang,
        dueDay: parseDueDay(values.dueDay),
        pocketId: values.pocketId ?? null,
        counterparty: (values.counterparty ?? '').trim(),
        remindDaysBefore:
            remindDaysBefore === null
                ? null
                : parseInteger(remindDaysBefore, { name: 'remindDaysBefore', min: 0, max: MAX_REMIND_DAYS_BEFORE }),
    };
}

/** The last due date before `today`, and the first on or after it. */
export function getAdjacentDueDates(dueDay, today) {
    const month = getMonth(today);
    const nextMonth = getDateInMonth(month, dueDay) >= today ? month : addMonths(month, 1);
    return {
        previousDate: getDateInMonth(addMonths(nextMonth, -1), dueDay),
        nextDate: getDateInMonth(nextMonth, dueDay),
    };
}

/** Due dates before setup count as paid, unless `isPreviousUnpaid` says otherwise for the last of them. */
export function getFirstDueMonth({ dueDay, isPreviousUnpaid }, today) {
    const { previousDate, nextDate } = getAdjacentDueDates(dueDay, today);
    return getMonth(isPreviousUnpaid ? previousDate : nextDate);
}

/** Once a due date has passed or been ticked, an edit keeps `firstDueMonth`, so that it cannot drop an overdue one. */
export function hasStarted(commitment, today) {
    return commitment.ticks.length > 0 || getDateInMonth(commitment.firstDueMonth, commitment.dueDay) < today;
}

export function getInstalmentSatang(plan, instalmentNumber) {
    return instalmentNumber === plan.totalCount ? (plan.finalAmountSatang ?? plan.amountSatang) : plan.amountSatang;
}

export function getPlanPriceSatang(plan) {
    return (plan.totalCount - 1) * plan.amountSatang + getInstalmentSatang(plan, plan.totalCount);
}

/** Ticks with the method 'skipped' do not count as paid instalments. */
export function getPlanProgress(plan) {
    const paidCount = plan.initialPaidCount + plan.ticks.filter((tick) => tick.method !== 'skipped').length;
    const remainingCount = plan.totalCount - paidCount;
    const remainingSatang =
        remainingCount > 0 ? (remainingCount - 1) * plan.amountSatang + getInstalmentSatang(plan, plan.totalCount) : 0;
    return { paidCount, remainingCount, remainingSatang };
}

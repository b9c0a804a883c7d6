/**
 * A pay schedule is `{ salaries, overrides }`: the income sources of kind 'salary', and the actual date of each moved
 * payday by its scheduled date. A cycle runs from one payday to the day before the next.
 */
import { AppError } from './AppError';
import { addDays, addMonths, countDaysBetween, getDateInMonth, getMonth, getWeekday } from './dates';

export const LAST_DAY_OF_MONTH = 31;

const MAX_PAYDAY_MOVE_DAYS = 14;
const WEEKEND_DAYS = [0, 6];
// A weekend or an override can move a payday into the adjacent month.
const SEARCH_MARGIN_MONTHS = 2;

export function isWeekend(date) {
    return WEEKEND_DAYS.includes(getWeekday(date));
}

function getPreviousWorkingDay(date) {
    return isWeekend(date) ? getPreviousWorkingDay(addDays(date, -1)) : date;
}

/** Every month from `firstMonth` to `lastMonth` inclusive. */
export function listMonths(firstMonth, lastMonth) {
    const months = [];
    for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
        months.push(month);
    }
    return months;
}

function listPaydaysOfMonth(month, { salaries, overrides }) {
    return salaries.flatMap((salary) =>
        salary.payDays.map((payDay) => {
            const calendarDate = getDateInMonth(month, payDay);
            const scheduledDate = salary.usesPreviousWorkingDay ? getPreviousWorkingDay(calendarDate) : calendarDate;
            const actualDate = overrides[scheduledDate] ?? scheduledDate;
            return { incomeSourceId: salary.id, payDay, scheduledDate, actualDate };
        }),
    );
}

function listPaydaysAround({ startDate, endDate }, schedule) {
    const firstMonth = addMonths(getMonth(startDate), -SEARCH_MARGIN_MONTHS);
    const lastMonth = addMonths(getMonth(endDate), SEARCH_MARGIN_MONTHS);
    return listMonths(firstMonth, lastMonth)
        .flatMap((month) => listPaydaysOfMonth(month, schedule))
        .sort((first, second) => compareDates(first.actualDate, second.actualDate));
}

/** An ascending comparator for Array.prototype.sort. */
export function compareDates(firstDate, secondDate) {
    return Number(firstDate > secondDate) - Number(firstDate < secondDate);
}

/**
 * Each salary payment whose actual date is in the range, as `{ incomeSourceId, payDay, scheduledDate, actualDate }`.
 */
export function listPaydays({ startDate, endDate }, schedule) {
    return listPaydaysAround({ startDate, endDate }, schedule).filter(
        ({ actualDate }) => actualDate >= startDate && actualDate <= endDate,
    );
}

/** Without a salary payday, cycles are calendar months. */
export function getCycleForDate(date, schedule) {
    const paydays = listPaydaysAround({ startDate: date, endDate: date }, schedule);
    if (paydays.length === 0) {
        return {
            startDate: getDateInMonth(getMonth(date), 1),
            endDate: getDateInMonth(getMonth(date), LAST_DAY_OF_MONTH),
            hasPayday: false,
        };
    }
    const nextIndex = paydays.findIndex(({ actualDate }) => actualDate > date);
    return {
        startDate: paydays[nextIndex - 1].actualDate,
        endDate: addDays(paydays[nextIndex].actualDate, -1),
        hasPayday: true,
    };
}

/** The last `count` cycles, oldest first, ending with the cycle that contains `date`. */
export function getRecentCycles(date, schedule, count) {
    const cycles = [getCycleForDate(date, schedule)];
    while (cycles.length < count) {
        cycles.unshift(getCycleForDate(addDays(cycles[0].startDate, -1), schedule));
    }
    return cycles;
}

/** Includes `date` itself, so the cycle's last day gives 1. */
export function countRemainingDays(date, cycle) {
    return countDaysBetween(date, cycle.endDate) + 1;
}

export function assertValidPaydayMove({ scheduledDate, actualDate }) {
    const distanceDays = Math.abs(countDaysBetween(scheduledDate, actualDate));
    if (!(distanceDays <= MAX_PAYDAY_MOVE_DAYS)) {
        throw new AppError(
            'budget.errors.paydayTooFar',
            `actualDate ${actualDate} must be within ${MAX_PAYDAY_MOVE_DAYS} days of scheduledDate ${scheduledDate}`,
            { params: { maxDays: MAX_PAYDAY_MOVE_DAYS } },
        );
    }
}

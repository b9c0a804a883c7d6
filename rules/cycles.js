/**
 * A pay schedule is `{ salaries, overrides }`: the income sources of kind 'salary', and the actual date of each moved
 * payday by its scheduled date. A cycle runs from one payday to the day before the next.
 */
import { AppError } from './AppError';
import {
    addDays,
    addMonths,
    compareDates,
    countDaysBetween,
    getDateInMonth,
    getMonth,
    isWeekend,
    listMonths,
} from './dates';
import { getMonthPeriod } from './periods';

const MAX_PAYDAY_MOVE_DAYS = 14;
// A weekend or an override can move a payday into the adjacent month.
const SEARCH_MARGIN_MONTHS = 2;

function getPreviousWorkingDay(date) {
    return isWeekend(date) ? getPreviousWorkingDay(addDays(date, -1)) : date;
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
        return { ...getMonthPeriod(getMonth(date)), hasPayday: false };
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

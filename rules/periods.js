/** A period is `{ startDate, endDate }`, both inclusive. A cycle is one. */
import { addDays, countDaysBetween, getDateInMonth, getDayEnd, getDayStart, LAST_DAY_OF_MONTH } from './dates';

export function getMonthPeriod(month) {
    return { startDate: getDateInMonth(month, 1), endDate: getDateInMonth(month, LAST_DAY_OF_MONTH) };
}

export function getPeriodAround(date, radiusDays) {
    return { startDate: addDays(date, -radiusDays), endDate: addDays(date, radiusDays) };
}

export function toInstantRange({ startDate, endDate }) {
    return { startAt: getDayStart(startDate), endAt: getDayEnd(endDate) };
}

export function listDates({ startDate, endDate }) {
    return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

/**
 * Asia/Bangkok calendar arithmetic that ignores the device's time zone and calendar.
 * An instant (`…At`) is epoch milliseconds, a date (`…Date`) is "YYYY-MM-DD" and a month is "YYYY-MM".
 * Dates and months compare correctly as strings.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const BUDDHIST_ERA_OFFSET_YEARS = 543;
export const LAST_DAY_OF_MONTH = 31;

// Thailand has no daylight saving time, so a fixed offset is exact.
const BANGKOK_OFFSET_MS = 7 * HOUR_MS;
const DATE_FORMAT = 'YYYY-MM-DD';
// Sunday and Saturday, as dayjs numbers them.
const WEEKEND_DAYS = [0, 6];

function toWallClock(instant) {
    return dayjs.utc(instant + BANGKOK_OFFSET_MS);
}

export function toBangkokDate(instant) {
    return toWallClock(instant).format(DATE_FORMAT);
}

export function toBangkokIsoString(instant) {
    return toWallClock(instant).format('YYYY-MM-DDTHH:mm:ss[+07:00]');
}

/** `month` is 1 to 12 and `year` is Gregorian. */
export function toBangkokParts(instant) {
    const wallClock = toWallClock(instant);
    return {
        year: wallClock.year(),
        month: wallClock.month() + 1,
        day: wallClock.date(),
        hour: wallClock.hour(),
        minute: wallClock.minute(),
        second: wallClock.second(),
    };
}

/** The inverse of toBangkokParts. Returns null when the parts name no real time, such as 30 February or 25:00. */
export function fromBangkokParts({ year, month, day, hour = 0, minute = 0, second = 0 }) {
    const instant = Date.UTC(year, month - 1, day, hour, minute, second) - BANGKOK_OFFSET_MS;
    const actualParts = toBangkokParts(instant);
    const expectedParts = { year, month, day, hour, minute, second };
    return Object.keys(expectedParts).every((unit) => actualParts[unit] === expectedParts[unit]) ? instant : null;
}

/** The instant of 00:00 in Bangkok on `date`. */
export function getDayStart(date) {
    return dayjs.utc(date).valueOf() - BANGKOK_OFFSET_MS;
}

/** The last millisecond of `date` in Bangkok. */
export function getDayEnd(date) {
    return getDayStart(date) + DAY_MS - 1;
}

export function addDays(date, dayCount) {
    return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`, and 0 when they are equal. */
export function countDaysBetween(startDate, endDate) {
    return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getDayOfMonth(date) {
    return dayjs.utc(date).date();
}

export function getMonth(date) {
    return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
    return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Clamps to the month's last day, so day 31 of "2027-02" is "2027-02-28". */
export function getDateInMonth(month, dayOfMonth) {
    const firstDay = dayjs.utc(`${month}-01`);
    return firstDay.date(Math.min(dayOfMonth, firstDay.daysInMonth())).format(DATE_FORMAT);
}

export function isWeekend(date) {
    return WEEKEND_DAYS.includes(dayjs.utc(date).day());
}

/** Every month from `firstMonth` to `lastMonth` inclusive. */
export function listMonths(firstMonth, lastMonth) {
    const months = [];
    for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
        months.push(month);
    }
    return months;
}

/** An ascending comparator for Array.prototype.sort. */
export function compareDates(firstDate, secondDate) {
    if (firstDate === secondDate) return 0;
    return firstDate < secondDate ? -1 : 1;
}

import { BUDDHIST_ERA_OFFSET_YEARS, getDayOfMonth, toBangkokDate, toBangkokParts } from '../rules/dates';
import { MONTH_NAMES } from '../rules/months';

/** Date formatters for `language`, always in Bangkok time. Thai uses the Buddhist era. */
export function createDateFormatters(language) {
    const monthNames = MONTH_NAMES[language].short;

    /** "2027" */
    function formatYear(gregorianYear) {
        return String(language === 'th' ? gregorianYear + BUDDHIST_ERA_OFFSET_YEARS : gregorianYear);
    }

    /** "Feb" */
    function formatMonthName(month) {
        return monthNames[Number(month.slice(5, 7)) - 1];
    }

    /** "Feb 2027" */
    function formatMonth(month) {
        return `${formatMonthName(month)} ${formatYear(Number(month.slice(0, 4)))}`;
    }

    /** "15 Feb" */
    function formatShortDate(date) {
        return `${getDayOfMonth(date)} ${formatMonthName(date)}`;
    }

    /** "15 Feb 2027" */
    function formatDate(date) {
        return `${getDayOfMonth(date)} ${formatMonth(date)}`;
    }

    /** "13:20" */
    function formatTime(instant) {
        const { hour, minute } = toBangkokParts(instant);
        return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
    }

    /** "15 Feb 2027 13:20" */
    function formatDateTime(instant) {
        return `${formatDate(toBangkokDate(instant))} ${formatTime(instant)}`;
    }

    return { formatYear, formatMonthName, formatMonth, formatShortDate, formatDate, formatTime, formatDateTime };
}

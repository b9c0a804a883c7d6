import { addDays, getDayStart, HOUR_MS } from './dates';
import { normalizeText } from './text';

const REMINDER_TIME_OF_DAY_MS = 9 * HOUR_MS;
// Any number, except a single digit that starts a word, as in "3BB".
const NUMBER_PATTERN = /฿? ?\d(?:[\d,.]+k?|k?(?![a-z]))(?: ?(?:บาท|baht|thb|฿|-))?/gi;

function hasReminder(due) {
    return !due.tick && due.remindDaysBefore !== null;
}

/** Notifications show outside the lock, and people put amounts in names: "Rent 8,000" gives "Rent". */
export function removeNumbers(name) {
    return normalizeText(normalizeText(name).replace(NUMBER_PATTERN, ' '));
}

/**
 * The next reminder of each bill and plan, as `{ commitmentId, name, daysBefore, remindAt }`. An open due is reminded
 * of at 09:00 in Bangkok on its chosen day, and again on its due date.
 */
export function listNextReminders(dues, now) {
    const reminders = dues
        .filter(hasReminder)
        .flatMap(({ commitmentId, name, dueDate, remindDaysBefore }) =>
            [remindDaysBefore, 0].map((daysBefore) => {
                const remindAt = getDayStart(addDays(dueDate, -daysBefore)) + REMINDER_TIME_OF_DAY_MS;
                return { commitmentId, name, daysBefore, remindAt };
            }),
        )
        .filter(({ remindAt }) => remindAt > now);
    return reminders.filter(
        (reminder) => reminder === reminders.find(({ commitmentId }) => commitmentId === reminder.commitmentId),
    );
}

/** The open dues whose reminder day has come. */
export function countActiveReminders(dues, today) {
    return dues.filter((due) => hasReminder(due) && addDays(due.dueDate, -due.remindDaysBefore) <= today).length;
}

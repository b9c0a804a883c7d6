/**
 * `services.reminders` is optional. It has:
 * - `schedule(billId, date, text)`, which replaces the reminder of that bill or plan. `date` is a Date.
 * - `cancel(billId)` and `cancelAll()`.
 * - `getPermission()` and `requestPermission()`, which resolve to 'granted', 'denied' or 'undetermined'.
 */
import { getTranslator } from '../locales/i18n';
import { listNextReminders, removeNumbers } from '../rules/reminders';
import { createTaskQueue } from '../utils/createTaskQueue';
import { getToday } from './cycleService';
import { loadDueState } from './dueService';

/** The permission, or 'unavailable' when no Reminders service was handed in. */
export async function getReminderStatus(services) {
    return services.reminders ? services.reminders.getPermission() : 'unavailable';
}

export async function requestReminderPermission(services) {
    if ((await getReminderStatus(services)) === 'undetermined') {
        await services.reminders.requestPermission();
    }
}

export async function cancelAllReminders(services) {
    await services.reminders?.cancelAll();
}

function formatReminderText(t, { name, daysBefore }) {
    const params = { name: removeNumbers(name) || t('reminders.unnamed'), count: daysBefore };
    if (daysBefore === 0) return t('reminders.dueToday', params);
    return daysBefore === 1 ? t('reminders.dueTomorrow', params) : t('reminders.dueInDays', params);
}

/** The reminders that should be scheduled now, as `{ billId, remindAt, text }`. */
export async function listPlannedReminders(services) {
    if ((await getReminderStatus(services)) !== 'granted') return [];

    const t = getTranslator(services);
    const { dues } = await services.database.read((sql) => loadDueState(sql, getToday(services)));
    return listNextReminders(dues, services.clock.now()).map((reminder) => ({
        billId: reminder.commitmentId,
        remindAt: reminder.remindAt,
        text: formatReminderText(t, reminder),
    }));
}

/** Returns `syncReminders(plannedReminders)`, which makes only the calls needed since its previous run. */
export function createReminderSync(services) {
    const enqueue = createTaskQueue();
    let scheduledReminders = null;

    async function applyChanges(plannedReminders) {
        if (scheduledReminders === null) {
            // An earlier launch may have scheduled reminders for bills that no longer exist.
            await cancelAllReminders(services);
            scheduledReminders = [];
        }
        for (const { billId } of scheduledReminders) {
            if (!plannedReminders.some((planned) => planned.billId === billId)) {
                await services.reminders.cancel(billId);
            }
        }
        for (const { billId, remindAt, text } of plannedReminders) {
            const scheduled = scheduledReminders.find((reminder) => reminder.billId === billId);
            if (scheduled?.remindAt !== remindAt || scheduled.text !== text) {
                await services.reminders.schedule(billId, new Date(remindAt), text);
            }
        }
        scheduledReminders = plannedReminders;
    }

    return (plannedReminders) => enqueue(() => applyChanges(plannedReminders));
}

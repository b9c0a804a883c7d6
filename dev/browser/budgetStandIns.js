import { reminders, tapReminder, useReminderState } from '../standIns/reminders';

export const budgetStandIns = {
    services: { reminders },
    testHooks: { tapReminder, listReminders: () => useReminderState.getState().reminders },
};

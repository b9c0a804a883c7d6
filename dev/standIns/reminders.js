import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { setAppState, simulateSystemUi } from './appState';
import { createLocalReminders, INITIAL_REMINDER_STATE, REMINDER_URL } from './createLocalReminders';
import { openLink } from './links';

export const useReminderState = create(persist(() => INITIAL_REMINDER_STATE, { name: 'slipjai.dev.reminders' }));

const localReminders = createLocalReminders(useReminderState);

export const reminders = {
    ...localReminders,
    requestPermission: () => simulateSystemUi(localReminders.requestPermission),
};

/** A tap on a notification delivers its link and brings the app to the front. */
export function tapReminder() {
    openLink(REMINDER_URL);
    setAppState('active');
}

import { useEffect, useMemo } from 'react';
import { createReminderSync, listPlannedReminders } from '../services/reminderService';
import { showError } from '../stores/toastStore';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/** Keeps the scheduled reminders equal to the open bills and instalments. */
export function useReminderSync() {
    const services = useServices();
    const syncReminders = useMemo(() => createReminderSync(services), [services]);
    const { data: plannedReminders, error } = useQuery(listPlannedReminders);

    useEffect(() => {
        if (error) showError(error);
        if (plannedReminders) syncReminders(plannedReminders).catch(showError);
    }, [syncReminders, plannedReminders, error]);
}

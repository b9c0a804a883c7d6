import { requestReminderPermission } from '../services/reminderService';
import { invalidateQueries } from '../stores/appStore';
import { useAction } from './useAction';

/** Asks for permission to notify, if it was never asked, and refreshes what depends on the answer. */
export function useReminderPermissionAction() {
    return useAction(requestReminderPermission, { onSuccess: invalidateQueries });
}

import { useCycleRollover } from './useCycleRollover';
import { useReminderSync } from './useReminderSync';

export function useBudgetTasks() {
    useCycleRollover();
    useReminderSync();
}

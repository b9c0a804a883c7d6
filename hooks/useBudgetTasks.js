export function useBudgetTasks() {}

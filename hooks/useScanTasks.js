export function useScanTasks() {}

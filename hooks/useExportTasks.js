export function useExportTasks() {}

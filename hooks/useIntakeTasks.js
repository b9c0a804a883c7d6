export function useIntakeTasks() {}

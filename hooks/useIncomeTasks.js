export function useIncomeTasks() {}

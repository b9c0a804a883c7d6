export function useLedgerTasks() {}

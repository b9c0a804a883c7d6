import { inboxItemsTable } from './tables';

export function selectInboxItems(sql) {
    return inboxItemsTable.select(sql, 'ORDER BY receivedAt, rowid');
}

export async function isAlertQueued(sql, alertText, { startAt, endAt }) {
    const clauses = 'WHERE alertText = ? AND receivedAt BETWEEN ? AND ? LIMIT 1';
    return (await inboxItemsTable.select(sql, clauses, [alertText, startAt, endAt])).length > 0;
}

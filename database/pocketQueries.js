import { pocketsTable } from './tables';

export function selectActivePockets(sql) {
    return pocketsTable.select(sql, 'WHERE isArchived = 0 ORDER BY createdAt, rowid');
}

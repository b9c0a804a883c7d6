import { incomeSourcesTable } from './tables';

export function selectSalaries(sql) {
    return incomeSourcesTable.select(sql, "WHERE kind = 'salary' ORDER BY createdAt, rowid");
}

export function selectPaydayOverrides(sql) {
    return sql.getAll('SELECT scheduledDate, actualDate FROM paydayOverrides');
}

export function upsertPaydayOverride(sql, { scheduledDate, actualDate }) {
    return sql.run('INSERT OR REPLACE INTO paydayOverrides (scheduledDate, actualDate) VALUES (?, ?)', [
        scheduledDate,
        actualDate,
    ]);
}

export async function hasRollover(sql, cycleStartDate) {
    return (await sql.getFirst('SELECT 1 FROM rollovers WHERE cycleStartDate = ?', [cycleStartDate])) !== null;
}

export function insertRollover(sql, cycleStartDate) {
    return sql.run('INSERT OR IGNORE INTO rollovers (cycleStartDate) VALUES (?)', [cycleStartDate]);
}

export function archiveConfirmedBefore(sql, beforeAt) {
    return sql.run("UPDATE transactions SET status = 'archived' WHERE status = 'confirmed' AND occurredAt < ?", [
        beforeAt,
    ]);
}

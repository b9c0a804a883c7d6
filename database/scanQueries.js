import { createPlaceholders } from './defineTable';

/** These tables describe one phone's photo library. Restoring another phone's backup empties them. */
export const SCAN_TABLE_NAMES = ['seenPhotos', 'deferredPhotos', 'scanWindow'];

/** Returns null before the first scan. */
export async function selectScanWindowStart(sql) {
    const row = await sql.getFirst('SELECT startAt FROM scanWindow');
    return row?.startAt ?? null;
}

export async function upsertScanWindowStart(sql, startAt) {
    await sql.run('INSERT OR REPLACE INTO scanWindow (id, startAt) VALUES (1, ?)', [startAt]);
}

/** Returns the set of those `assetIds` that are seen, or deferred with a retry that is due after `now`. */
export async function selectSkippedAssetIds(sql, assetIds, now) {
    const rows = await sql.getAll(
        `SELECT assetId
         FROM (SELECT assetId FROM seenPhotos UNION ALL SELECT assetId FROM deferredPhotos WHERE retryAt > ?)
         WHERE assetId IN (${createPlaceholders(assetIds)})`,
        [now, ...assetIds],
    );
    return new Set(rows.map((row) => row.assetId));
}

export async function selectDueAssetIds(sql, now) {
    const rows = await sql.getAll('SELECT assetId FROM deferredPhotos WHERE retryAt <= ? ORDER BY attemptCount', [now]);
    return rows.map((row) => row.assetId);
}

export async function selectAttemptCount(sql, assetId) {
    const row = await sql.getFirst('SELECT attemptCount FROM deferredPhotos WHERE assetId = ?', [assetId]);
    return row?.attemptCount ?? 0;
}

export async function upsertDeferredPhoto(sql, { assetId, attemptCount, retryAt }) {
    await sql.run(
        `INSERT INTO deferredPhotos (assetId, attemptCount, retryAt) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET attemptCount = excluded.attemptCount, retryAt = excluded.retryAt`,
        [assetId, attemptCount, retryAt],
    );
}

export async function updateDeferralReason(sql, { assetId, reason, errorMessage }) {
    await sql.run('UPDATE deferredPhotos SET reason = ?, errorMessage = ? WHERE assetId = ?', [
        reason,
        errorMessage,
        assetId,
    ]);
}

export async function deleteDeferredPhoto(sql, assetId) {
    await sql.run('DELETE FROM deferredPhotos WHERE assetId = ?', [assetId]);
}

export async function markPhotoSeen(sql, assetId) {
    await sql.run('INSERT OR IGNORE INTO seenPhotos (assetId) VALUES (?)', [assetId]);
    await deleteDeferredPhoto(sql, assetId);
}

/** Returns `{ reason, photoCount }` rows for the deferrals that the user has not dismissed. */
export function selectDeferralCounts(sql) {
    return sql.getAll(
        `SELECT reason, COUNT(*) AS photoCount FROM deferredPhotos
         WHERE reason IS NOT NULL AND isDismissed = 0 GROUP BY reason ORDER BY reason`,
    );
}

export async function markDeferralsDismissed(sql) {
    await sql.run('UPDATE deferredPhotos SET isDismissed = 1 WHERE reason IS NOT NULL');
}

export async function markDeferralsDue(sql) {
    await sql.run('UPDATE deferredPhotos SET retryAt = 0');
}

export async function selectReferencedFileNames(sql) {
    const rows = await sql.getAll(
        `SELECT fileName FROM slips WHERE fileName IS NOT NULL
         UNION ALL SELECT fileName FROM inboxItems WHERE fileName IS NOT NULL`,
    );
    return rows.map((row) => row.fileName);
}

import { SCAN_TABLE_NAMES, upsertScanWindowStart } from './scanQueries';

/**
 * Clears another device's asset ids, which can identify unrelated photos on this one. The next scan starts at the
 * first scanned slip and relinks each photo that it finds by hash or reference.
 */
export async function detachPhotoLibrary(sql) {
    const { firstScannedAt } = await sql.getFirst(
        'SELECT MIN(createdAt) AS firstScannedAt FROM slips WHERE assetId IS NOT NULL',
    );
    await sql.exec(SCAN_TABLE_NAMES.map((tableName) => `DELETE FROM ${tableName};`).join('\n'));
    await sql.run('UPDATE slips SET assetId = NULL WHERE assetId IS NOT NULL');
    if (firstScannedAt !== null) await upsertScanWindowStart(sql, firstScannedAt);
}

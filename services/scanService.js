import {
    markDeferralsDismissed,
    markDeferralsDue,
    selectDeferralCounts,
    selectScanWindowStart,
    upsertScanWindowStart,
} from '../database/scanQueries';
import { READER_ERROR_CODES } from '../reader/host/protocol';
import { addMonths, getDateInMonth, getDayOfMonth, getDayStart, getMonth } from '../rules/dates';
import { getCurrentCycle, getToday } from './cycleService';
import { hasFeature } from './premiumService';
import { scanPhoto } from './scanPhoto';
import { buildScanQueue } from './scanQueue';

const BACK_SCAN_MONTH_COUNT = 12;
/** This many consecutive crashes indicate a faulty reader rather than faulty photos, and stop the scan. */
const MAX_CONSECUTIVE_CRASH_COUNT = 3;

async function getCurrentWindowStart(services) {
    if (hasFeature(services, 'backScan')) {
        const today = getToday(services);
        return getDayStart(getDateInMonth(addMonths(getMonth(today), -BACK_SCAN_MONTH_COUNT), getDayOfMonth(today)));
    }
    return getDayStart((await getCurrentCycle(services)).startDate);
}

function storeWindowStart(services, startAt) {
    return services.database.write((sql) => upsertScanWindowStart(sql, startAt), { notify: false });
}

function isReaderCrash(result) {
    return result.error?.code === READER_ERROR_CODES.crashed;
}

/** The system can end the reader's process at any time, so a crash gets one immediate retry on a restarted reader. */
async function scanPhotoWithRetry(services, photo) {
    const result = await scanPhoto(services, photo);
    return isReaderCrash(result) ? scanPhoto(services, photo) : result;
}

async function scanPhotos(services, photos, { signal, onProgress }) {
    let slipCount = 0;
    let consecutiveCrashCount = 0;
    onProgress({ doneCount: 0, totalCount: photos.length, slipCount });

    for (const [index, photo] of photos.entries()) {
        if (signal.aborted) return;
        const result = await scanPhotoWithRetry(services, photo);
        consecutiveCrashCount = isReaderCrash(result) ? consecutiveCrashCount + 1 : 0;
        if (consecutiveCrashCount === MAX_CONSECUTIVE_CRASH_COUNT) throw result.error;
        if (result.outcome === 'created' || result.outcome === 'merged') slipCount += 1;
        onProgress({ doneCount: index + 1, totalCount: photos.length, slipCount });
    }
}

/**
 * Reads the unread photos saved in the current cycle, or in the last 12 months with premium. It requires photo access.
 * Aborting `signal` stops it after the current photo. `onProgress` receives `{ doneCount, totalCount, slipCount }`.
 *
 * The stored window moves forward only after a scan of the whole library has finished, so that photos saved shortly
 * before a cycle ended are still read in the next one.
 */
export async function scanLibrary(services, { signal = new AbortController().signal, onProgress = () => {} } = {}) {
    const hasFullAccess = (await services.photoLibrary.getAccess()) === 'granted';
    const currentStartAt = await getCurrentWindowStart(services);
    const storedStartAt = await services.database.read(selectScanWindowStart);
    const savedSinceAt = Math.min(currentStartAt, storedStartAt ?? Infinity);
    if (savedSinceAt !== storedStartAt) await storeWindowStart(services, savedSinceAt);

    const photos = await buildScanQueue(services, { savedSinceAt, signal });
    if (signal.aborted) return;
    await scanPhotos(services, photos, { signal, onProgress });

    if (hasFullAccess && !signal.aborted && currentStartAt > savedSinceAt) {
        await storeWindowStart(services, currentStartAt);
    }
}

/** Resolves to `{ reason, photoCount }` rows for the photos that could not be read yet. */
export function countDeferredPhotos(services) {
    return services.database.read(selectDeferralCounts);
}

/** Stops reporting the deferred photos. They are still retried. */
export function dismissDeferredPhotos(services) {
    return services.database.write(markDeferralsDismissed);
}

/** Makes the next scan retry every deferred photo. */
export function clearRetryDelays(services) {
    return services.database.write(markDeferralsDue, { notify: false });
}

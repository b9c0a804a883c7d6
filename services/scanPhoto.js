import {
    deleteDeferredPhoto,
    markPhotoSeen,
    selectAttemptCount,
    updateDeferralReason,
    upsertDeferredPhoto,
} from '../database/scanQueries';
import { READER_ERROR_CODES } from '../reader/host/protocol';
import { AppError } from '../rules/AppError';
import { canReadPhotos, getRetryDelayMs } from '../rules/photos';
import { assertImageSize } from '../utils/assertImageSize';
import { importImage } from './importService';

/** Errors that are not specific to one photo. */
const SCAN_STOPPING_ERROR_CODES = [
    'errors.diskFull',
    'errors.databaseDamaged',
    READER_ERROR_CODES.unavailable,
    READER_ERROR_CODES.unsupported,
];
const DEFERRAL_REASON_BY_ERROR_CODE = {
    'scan.errors.photoInCloud': 'inCloud',
    'scan.errors.imageTooLarge': 'tooLarge',
};

/**
 * Records the attempt before the photo is opened, so that a photo which gets the app killed (out of memory) is not
 * opened again at every launch. Resolves to the number of attempts, this one included.
 */
function beginAttempt(services, assetId) {
    return services.database.write(
        async (sql) => {
            const failureCount = await selectAttemptCount(sql, assetId);
            const retryAt = services.clock.now() + getRetryDelayMs(failureCount);
            await upsertDeferredPhoto(sql, { assetId, attemptCount: failureCount + 1, retryAt });
            return failureCount + 1;
        },
        { notify: false },
    );
}

function cancelAttempt(services, { assetId, attemptCount }) {
    return services.database.write(
        (sql) => upsertDeferredPhoto(sql, { assetId, attemptCount: attemptCount - 1, retryAt: 0 }),
        { notify: false },
    );
}

function recordFailedAttempt(services, { assetId, attemptCount, error }) {
    return services.database.write(async (sql) => {
        if (error.code === 'scan.errors.photoMissing') {
            await deleteDeferredPhoto(sql, assetId);
            return;
        }
        const retryAt = services.clock.now() + getRetryDelayMs(attemptCount);
        await upsertDeferredPhoto(sql, { assetId, attemptCount, retryAt });
        const reason = DEFERRAL_REASON_BY_ERROR_CODE[error.code] ?? 'unreadable';
        await updateDeferralReason(sql, { assetId, reason, errorMessage: error.message });
    });
}

async function findScanStoppingError(services, error) {
    if (SCAN_STOPPING_ERROR_CODES.includes(error.code)) return error;
    const access = await services.photoLibrary.getAccess();
    return canReadPhotos(access)
        ? null
        : new AppError('scan.errors.accessWithdrawn', `Photo access became "${access}"`, { cause: error });
}

async function importPhoto(services, { assetId, width, height }) {
    assertImageSize({ width, height });
    return importImage(services, { assetId }, { origin: 'scan', beforeCommit: (sql) => markPhotoSeen(sql, assetId) });
}

/**
 * Imports one library photo and marks it seen in the same transaction. Resolves to the import's result, or to
 * `{ outcome: 'deferred', error }` when only this photo failed. Rejects when the scan cannot continue.
 */
export async function scanPhoto(services, photo) {
    const { assetId } = photo;
    const attemptCount = await beginAttempt(services, assetId);
    try {
        return await importPhoto(services, photo);
    } catch (error) {
        const stoppingError = await findScanStoppingError(services, error);
        if (stoppingError) {
            await cancelAttempt(services, { assetId, attemptCount });
            throw stoppingError;
        }
        await recordFailedAttempt(services, { assetId, attemptCount, error });
        return { outcome: 'deferred', error };
    }
}

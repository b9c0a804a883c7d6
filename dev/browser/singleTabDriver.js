import { sqliteDriver } from '../../device/sqliteDriver';
import { AppError } from '../../rules/AppError';

// Long enough for the previous page to release the lock during a reload.
const LOCK_TIMEOUT_MS = 2000;

let hasTabLock = false;

function acquireTabLock() {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request('slipjai.database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
                resolve();
                // The lock is held until this promise settles, which is when the tab closes.
                return new Promise(() => {});
            })
            .catch((cause) =>
                reject(new AppError('errors.databaseInUse', 'Another tab holds the database', { cause })),
            );
    });
}

/** expo-sqlite's web build cannot recover from a failed open in a second tab, so that tab must not attempt one. */
export const singleTabDriver = {
    ...sqliteDriver,
    async open() {
        if (!hasTabLock) {
            await acquireTabLock();
            hasTabLock = true;
        }
        return sqliteDriver.open();
    },
};

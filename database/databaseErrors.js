import { AppError } from '../rules/AppError';

// expo-sqlite exposes SQLite's result only through the error message.
const KNOWN_FAILURES = [
    { pattern: /database or disk is full/i, code: 'errors.diskFull' },
    { pattern: /disk image is malformed|file is not a database|malformed database/i, code: 'errors.databaseDamaged' },
];

/** Converts SQLite failures that the user can act on into an AppError, and returns any other error unchanged. */
export function translateDatabaseError(error) {
    const failure = KNOWN_FAILURES.find(({ pattern }) => pattern.test(error.message));
    return failure ? new AppError(failure.code, error.message, { cause: error }) : error;
}

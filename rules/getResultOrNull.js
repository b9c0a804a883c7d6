import { AppError } from './AppError';

/** For input that may be incomplete: returns the result of `applyRule()`, or null when it rejects the input. */
export function getResultOrNull(applyRule) {
    try {
        return applyRule();
    } catch (error) {
        if (error instanceof AppError) return null;
        throw error;
    }
}

import { AppError } from '../rules/AppError';

/** User-facing text for any error. Technical messages are never shown, because they can contain amounts. */
export function describeError(t, error) {
    return error instanceof AppError ? t(error.code, error.params) : t('errors.unexpected');
}

import { AppError } from './AppError';
import { normalizeText } from './text';

export const MAX_NAME_LENGTH = 60;

/** Trims and validates the name of a pocket, bill, plan or income source. */
export function parseDisplayName(text) {
    const name = text.replace(/\s+/g, ' ').trim();
    if (normalizeText(name) === '') {
        throw new AppError('errors.required', 'name is blank');
    }
    if (name.length > MAX_NAME_LENGTH) {
        throw new AppError('errors.textTooLong', `name exceeds ${MAX_NAME_LENGTH} characters`, {
            params: { maxLength: MAX_NAME_LENGTH },
        });
    }
    return name;
}

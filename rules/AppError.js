/**
 * An expected failure that the interface can explain.
 * `code` is the translation key of the user-facing text, `params` holds its interpolation values, and `message` is
 * the technical description. Money belongs in neither `params` nor the translated text, because errors are not masked.
 */
export class AppError extends Error {
    constructor(code, message, { params = {}, cause } = {}) {
        super(message, { cause });
        this.name = 'AppError';
        this.code = code;
        this.params = params;
    }
}

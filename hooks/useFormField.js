import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../utils/describeError';

/**
 * Binds a control to a react-hook-form field. `validate(value, formValues)` runs on a non-blank value and rejects it
 * by throwing an AppError, so that a form uses the same rule function as the service behind it.
 */
export function useFormField({ control, name, required = false, validate }) {
    const { t } = useTranslation();

    function validateValue(value, formValues) {
        if (value == null || String(value).trim() === '') {
            return required ? t('errors.required') : undefined;
        }
        try {
            validate?.(value, formValues);
            return undefined;
        } catch (error) {
            return describeError(t, error);
        }
    }

    const { field, fieldState } = useController({ control, name, rules: { validate: validateValue } });
    const { value, onChange, onBlur, ref: inputRef } = field;
    return { value, onChange, onBlur, inputRef, errorMessage: fieldState.error?.message };
}

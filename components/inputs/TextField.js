import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { HIDDEN_TEXT } from '../../utils/formatMoney';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

/**
 * A text input bound to a form; see useFormField for `required` and `validate`.
 * While amounts are hidden, an `isPrivate` field masks any value that the user did not just type. Typing replaces a
 * masked single-line value; a masked multiline value is read-only, so that a keystroke cannot erase a note.
 */
export const TextField = ({ control, name, label, hint, required, validate, isPrivate = false, ...inputProps }) => {
    const { t } = useTranslation();
    const { value, onChange, onBlur, inputRef, errorMessage } = useFormField({ control, name, required, validate });
    const [typedText, setTypedText] = useState('');
    const isMasked = useAreAmountsHidden() && isPrivate && Boolean(value) && value !== typedText;
    const isReadOnly = isMasked && Boolean(inputProps.multiline);

    function handleChangeText(text) {
        setTypedText(text);
        onChange(text);
    }

    return (
        <FieldFrame label={label} hint={isReadOnly ? t('common.showAmountsToEdit') : hint} errorMessage={errorMessage}>
            <TextBox
                {...inputProps}
                ref={inputRef}
                label={label}
                value={isMasked ? '' : (value ?? '')}
                placeholder={isMasked ? HIDDEN_TEXT : inputProps.placeholder}
                readOnly={isReadOnly}
                isInvalid={Boolean(errorMessage)}
                onChangeText={handleChangeText}
                onBlur={onBlur}
            />
        </FieldFrame>
    );
};

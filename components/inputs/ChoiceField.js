import { useFormField } from '../../hooks/useFormField';
import { ChipGroup } from './ChipGroup';
import { FieldFrame } from './FieldFrame';

/** A ChipGroup bound to a form. */
export const ChoiceField = ({ label, hint, options, ...fieldOptions }) => {
    const { value, onChange, inputRef, errorMessage } = useFormField(fieldOptions);

    return (
        <FieldFrame ref={inputRef} label={label} hint={hint} errorMessage={errorMessage}>
            <ChipGroup label={label} options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
};

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { OptionSheet } from '../modals/OptionSheet';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** A form field that chooses one of many `options` in an OptionSheet. An option that `creation` adds is chosen. */
export const SelectField = ({ label, hint, options, creation, ...fieldOptions }) => {
    const { t } = useTranslation();
    const { value, onChange, inputRef, errorMessage } = useFormField(fieldOptions);
    const [isOpen, setIsOpen] = useState(false);
    const [valuesBeforeCreation, setValuesBeforeCreation] = useState(null);
    const createdValue =
        valuesBeforeCreation && options.find((option) => !valuesBeforeCreation.includes(option.value))?.value;

    useEffect(() => {
        if (createdValue) onChange(createdValue);
    }, [createdValue, onChange]);

    function startCreation() {
        setValuesBeforeCreation(options.map((option) => option.value));
        creation.onPress();
    }

    return (
        <FieldFrame ref={inputRef} label={label} hint={hint} errorMessage={errorMessage}>
            <PickerButton
                label={label}
                valueText={options.find((option) => option.value === value)?.label}
                placeholder={t('common.choose')}
                isInvalid={Boolean(errorMessage)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={label}
                    options={options}
                    creation={creation && { ...creation, onPress: startCreation }}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </FieldFrame>
    );
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { OptionSheet } from '../modals/OptionSheet';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** A form field that chooses one of many `options` in an OptionSheet. */
export const SelectField = ({ label, hint, options, creation, ...fieldOptions }) => {
    const { t } = useTranslation();
    const { value, onChange, errorMessage } = useFormField(fieldOptions);
    const [isOpen, setIsOpen] = useState(false);

    return (
        <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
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
                    creation={creation}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </FieldFrame>
    );
};

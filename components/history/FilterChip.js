import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../buttons';
import { OptionSheet } from '../modals';

/** A chip that shows `title` until one of `options` is chosen. `value` is null for no filter. */
export const FilterChip = ({ title, options, value = null, onChange }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <Chip label={selectedOption?.label ?? title} isSelected={value !== null} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet
                    title={title}
                    options={[{ value: null, label: t('history.all'), icon: 'apps' }, ...options]}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

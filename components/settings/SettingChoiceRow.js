import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useSetting';
import { updateSettings } from '../../services/settingsService';
import { ListRow } from '../cards';
import { OptionSheet } from '../modals';

/** A row that shows the setting `settingKey` and changes it to one of `options`. */
export const SettingChoiceRow = ({ settingKey, icon, title, options }) => {
    const value = useSetting(settingKey);
    const updateAction = useAction(updateSettings);
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <ListRow icon={icon} title={title} detail={selectedOption?.label} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet
                    title={title}
                    options={options}
                    value={value}
                    onChange={(nextValue) => updateAction.run({ [settingKey]: nextValue })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useSetting';
import { updateSettings } from '../../services/settingsService';
import { SwitchRow } from '../inputs';

/** A switch for the boolean setting `settingKey`, titled by `settings.<settingKey>`. */
export const SettingSwitchRow = ({ settingKey, icon, onChange }) => {
    const { t } = useTranslation();
    const value = useSetting(settingKey);
    const updateAction = useAction(updateSettings);

    return (
        <SwitchRow
            icon={icon}
            title={t(`settings.${settingKey}.title`)}
            detail={t(`settings.${settingKey}.detail`)}
            value={value}
            onChange={onChange ?? ((nextValue) => updateAction.run({ [settingKey]: nextValue }))}
        />
    );
};

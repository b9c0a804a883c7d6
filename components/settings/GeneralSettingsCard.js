import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateSettings } from '../../services/settingsService';
import { ListCard } from '../cards';
import { SettingChoiceRow } from './SettingChoiceRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export const GeneralSettingsCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const updateAction = useAction(updateSettings);
    const languageOptions = ['system', 'th', 'en'].map((value) => ({ value, label: t(`settings.languages.${value}`) }));

    // Consent is given only on the form that shows what would be sent.
    function changeAiConsent(aiConsent) {
        if (aiConsent) {
            navigation.navigate('Assistant');
        } else {
            updateAction.run({ aiConsent });
        }
    }

    return (
        <ListCard>
            <SettingChoiceRow
                settingKey="language"
                icon="language"
                title={t('settings.language')}
                options={languageOptions}
            />
            <SettingSwitchRow settingKey="aiConsent" icon="chatbubbles" onChange={changeAiConsent} />
        </ListCard>
    );
};

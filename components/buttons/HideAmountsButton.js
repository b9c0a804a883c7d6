import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { updateSettings } from '../../services/settingsService';
import { RoundButton } from './RoundButton';

/** The header button that hides or shows every amount. */
export const HideAmountsButton = () => {
    const { t } = useTranslation();
    const isHidden = useAreAmountsHidden();
    const updateAction = useAction(updateSettings);

    return (
        <RoundButton
            variant="header"
            icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(isHidden ? 'common.showAmounts' : 'common.hideAmounts')}
            onPress={() => updateAction.run({ hideAmounts: !isHidden })}
        />
    );
};

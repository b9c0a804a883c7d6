import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../stores/appStore';
import { replaceUnreadableSettings } from '../../stores/lockStore';
import { loadSettings } from '../../stores/startApp';
import { Button } from '../buttons';
import { BrandCover } from '../common';
import { FailureView } from './FailureView';

/** Renders `children` only once settings have loaded. */
export const SettingsGate = ({ children }) => {
    const { t } = useTranslation();
    const hasSettings = useAppStore((state) => state.settings !== null);
    const settingsError = useAppStore((state) => state.settingsError);
    const loadAction = useAction(loadSettings);
    const replaceAction = useAction(replaceUnreadableSettings, {
        onError: (error) => useAppStore.setState({ settingsError: error }),
    });

    if (settingsError) {
        return (
            <FailureView error={settingsError} onRetry={loadAction.run}>
                <Button variant="secondary" label={t('lock.resetSettings')} onPress={replaceAction.run} />
            </FailureView>
        );
    }
    return hasSettings ? children : <BrandCover />;
};

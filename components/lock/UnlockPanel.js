import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { requestAuthentication, useLockStore } from '../../stores/lockStore';
import { Button } from '../buttons';
import { Column, ErrorNotice } from '../common';

export const UnlockPanel = () => {
    const { t } = useTranslation();
    const promptError = useLockStore((state) => state.promptError);
    const isPromptOpen = useLockStore((state) => state.isPromptOpen);
    const cancelAction = useAction((services) => services.authenticator.cancelPrompt());
    // A visible prompt covers the button, so a press while one is open means that the system has dropped it.
    const handleUnlock = isPromptOpen ? cancelAction.run : requestAuthentication;

    // Back must leave the app instead of reaching the navigator behind the lock.
    useBackButton(() => BackHandler.exitApp());
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    return (
        <Column gap="md">
            <ErrorNotice error={promptError} />
            <Button variant="secondary" icon="lock-open" label={t('lock.unlock')} onPress={handleUnlock} />
        </Column>
    );
};

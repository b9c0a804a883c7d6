import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSpeechInput } from '../../hooks/useSpeechInput';
import { openSystemSettings } from '../../services/settingsService';
import { ErrorNotice, Notice } from '../common';
import { MicrophoneButton } from './MicrophoneButton';

/** The microphone button, or a notice when on-device speech recognition is unavailable. */
export const VoiceInput = ({ onTranscript }) => {
    const { t } = useTranslation();
    const { status, error, toggle } = useSpeechInput(onTranscript);
    const settingsAction = useAction(openSystemSettings);

    if (status === 'unavailable') {
        return (
            <Notice
                tone="neutral"
                icon="mic-off"
                message={t(error ? 'add.errors.speechFailed' : 'add.speechUnavailable')}
            />
        );
    }
    return (
        <>
            <MicrophoneButton isListening={status === 'listening'} disabled={status === 'loading'} onPress={toggle} />
            <ErrorNotice
                error={error}
                actionLabel={t('common.openSettings')}
                onAction={error?.code === 'add.errors.microphoneDenied' ? settingsAction.run : undefined}
            />
        </>
    );
};

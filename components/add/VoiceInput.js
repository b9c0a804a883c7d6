import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSpeechInput } from '../../hooks/useSpeechInput';
import { openSystemSettings } from '../../services/settingsService';
import { describeError } from '../../utils/describeError';
import { Notice } from '../common';
import { MicrophoneButton } from './MicrophoneButton';

/** The microphone, or the reason to type instead. */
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
            {error && (
                <Notice
                    tone="warning"
                    message={describeError(t, error)}
                    actionLabel={t('add.openSettings')}
                    onAction={error.code === 'add.errors.microphoneDenied' ? settingsAction.run : undefined}
                />
            )}
        </>
    );
};

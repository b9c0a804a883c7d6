import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { findSpeechLocale, prepareMicrophone } from '../services/speechService';
import { useIsUnlocked } from '../stores/lockStore';
import { useAction } from './useAction';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/** On-device dictation. `status` is 'loading', 'unavailable', 'idle' or 'listening'. */
export function useSpeechInput(onTranscript) {
    const { speech } = useServices();
    const localeQuery = useQuery(findSpeechLocale);
    const isFocused = useIsFocused();
    const isUnlocked = useIsUnlocked();
    const [isListening, setIsListening] = useState(false);
    const [error, setError] = useState(null);

    async function listen(services) {
        setError(null);
        await prepareMicrophone(services);
        setIsListening(true);
        try {
            await speech.listen({ locale: localeQuery.data, onTranscript });
        } finally {
            setIsListening(false);
        }
    }

    const listenAction = useAction(listen, { onError: setError });

    // The microphone closes when the screen is covered, locked or closed.
    useEffect(() => {
        if (!isListening) return undefined;
        return () => speech.abort();
    }, [speech, isListening, isFocused, isUnlocked]);

    function getStatus() {
        if (isListening) return 'listening';
        if (localeQuery.isLoading) return 'loading';
        return localeQuery.data ? 'idle' : 'unavailable';
    }

    return {
        status: getStatus(),
        error: error ?? localeQuery.error,
        toggle: isListening ? speech.stop : listenAction.run,
    };
}

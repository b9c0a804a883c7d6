import { useEffect } from 'react';
import { clearConversation } from '../stores/assistantStore';
import { useSetting } from './useSetting';

/** Clears the assistant's conversation when consent is withdrawn. */
export function useConversationReset() {
    const aiConsent = useSetting('aiConsent');

    useEffect(() => {
        if (!aiConsent) clearConversation();
    }, [aiConsent]);
}

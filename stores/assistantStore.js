import { create } from 'zustand';
import { askAssistant } from '../services/assistantService';

/** The `{ question, answer }` pairs since launch. They are never stored. */
export const useAssistantStore = create(() => ({ exchanges: [] }));

export async function sendQuestion(services, text) {
    const exchange = await askAssistant(services, text);
    // Consent can be withdrawn, or the data erased, while the request is in flight.
    if (services.settings.get().aiConsent) {
        useAssistantStore.setState((state) => ({ exchanges: [...state.exchanges, exchange] }));
    }
}

export function clearConversation() {
    useAssistantStore.setState({ exchanges: [] });
}

import { create } from 'zustand';
import { appState, setAppState } from './appState';
import { usePhoneState } from './phoneState';

/** `prompt` is the open system prompt, or null. `promptCount` counts the prompts opened since the page loaded. */
export const useAuthenticatorState = create(() => ({ prompt: null, promptCount: 0 }));

export const authenticator = {
    async authenticate(message) {
        if (!usePhoneState.getState().hasPasscode) {
            return 'noPasscode';
        }
        // Face ID makes the app inactive for as long as it is open.
        setAppState('inactive');
        const result = await new Promise((resolve) => {
            useAuthenticatorState.setState((state) => ({
                prompt: { message, resolve },
                promptCount: state.promptCount + 1,
            }));
        });
        useAuthenticatorState.setState({ prompt: null });
        if (appState.getCurrentState() === 'inactive') {
            setAppState('active');
        }
        if (result === 'error') {
            throw new Error('Simulated authenticator failure');
        }
        return result;
    },

    cancelPrompt: async () => useAuthenticatorState.getState().prompt?.resolve('failed'),
};

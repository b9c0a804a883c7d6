import { create } from 'zustand';

const SYSTEM_UI_TRANSITION_MS = 30;

export const useAppState = create(() => ({ currentState: 'active' }));

export const appState = {
    getCurrentState: () => useAppState.getState().currentState,
    subscribe: (listener) => useAppState.subscribe((state) => listener(state.currentState)),
};

export function setAppState(currentState) {
    useAppState.setState({ currentState });
}

/** Runs `task` as Android runs a picker, share sheet or permission dialog: with the app in the background. */
export async function simulateSystemUi(task) {
    setAppState('background');
    try {
        await new Promise((resolve) => setTimeout(resolve, SYSTEM_UI_TRANSITION_MS));
        return await task();
    } finally {
        setAppState('active');
    }
}

import { create } from 'zustand';

export const useAppStore = create(() => ({
    services: null,
    settings: null,
    settingsError: null,
    isDatabaseOpen: false,
    databaseError: null,
    /** The current Bangkok date. */
    today: null,
    /** Increases each time the app becomes active again. */
    foregroundCount: 0,
    /** Increases whenever derived data may be stale: after a write, a settings change, a resume or a new day. */
    revision: 0,
}));

export function invalidateQueries() {
    useAppStore.setState((state) => ({ revision: state.revision + 1 }));
}

import { create } from 'zustand';

/** `revision` increases whenever derived data may be stale: after a write, a settings change or a new Bangkok day. */
export const useAppStore = create(() => ({ services: null, settings: null, revision: 0 }));

export function invalidateQueries() {
    useAppStore.setState((state) => ({ revision: state.revision + 1 }));
}

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** The widgets' storage. Like a phone's, it outlives the app. */
export const useWidgetState = create(persist(() => ({ timeline: null }), { name: 'slipjai.dev.widgets' }));

export const widgets = {
    publish: async (timeline) => useWidgetState.setState({ timeline }),
};

import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { simulateSystemUi } from './appState';

/** `supportAddress` stands in for the SLIPJAI_SUPPORT_EMAIL build setting. */
const useMailSettings = create(persist(() => ({ supportAddress: null }), { name: 'slipjai.dev.mail' }));

/** `draft` is the mail in the open composer, with its `close` function, or null. */
export const useMailComposer = create(() => ({ draft: null }));

export const mail = {
    getSupportAddress: () => useMailSettings.getState().supportAddress,

    presentComposer: (draft) =>
        simulateSystemUi(async () => {
            await new Promise((close) => useMailComposer.setState({ draft: { ...draft, close } }));
            useMailComposer.setState({ draft: null });
        }),
};

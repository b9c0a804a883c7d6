import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { AppError } from '../../rules/AppError';
import { simulateSystemUi } from './appState';

const LISTENING_DURATION_MS = 1200;

export const useSpeechState = create(
    persist(() => ({ hasOfflineModel: true, isMicrophoneAllowed: true, spokenText: 'กาแฟหกสิบห้าบาทเงินสด' }), {
        name: 'slipjai.dev.speech',
    }),
);

let endSession = () => {};

/** Hears the text typed into the controls. The browser's own recognition would send audio to a server. */
export const speech = {
    findOnDeviceLocale: async (language) => (useSpeechState.getState().hasOfflineModel ? language : null),

    requestMicrophone: () => simulateSystemUi(() => useSpeechState.getState().isMicrophoneAllowed),

    async listen({ onTranscript }) {
        const { isAborted } = await new Promise((resolve) => {
            endSession = resolve;
            setTimeout(resolve, LISTENING_DURATION_MS, { isAborted: false });
        });
        if (isAborted) return;
        const { spokenText } = useSpeechState.getState();
        if (spokenText === '') throw new AppError('add.errors.noSpeech', 'spokenText is empty');
        onTranscript(spokenText);
    },

    stop: () => endSession({ isAborted: false }),

    abort: () => endSession({ isAborted: true }),
};

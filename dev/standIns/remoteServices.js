import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { clock } from './clock';
import { createLocalAssistant } from './createLocalAssistant';
import { createLocalEntitlements } from './createLocalEntitlements';

export const useRemoteServiceState = create(
    persist(() => ({ isStoreReachable: true, assistantBehavior: 'answer' }), { name: 'slipjai.dev.remoteServices' }),
);

/** Everything that the app has sent to the assistant since the page loaded. */
export const assistantRequests = [];

const localAssistant = createLocalAssistant({ getBehavior: () => useRemoteServiceState.getState().assistantBehavior });

export const assistant = {
    ask(question, summary) {
        assistantRequests.push({ question, summary });
        return localAssistant.ask(question, summary);
    },
};

export const entitlements = createLocalEntitlements({
    storage: AsyncStorage,
    clock,
    isReachable: () => useRemoteServiceState.getState().isStoreReachable,
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { clock } from '../standIns/clock';
import { createLocalAssistant } from '../standIns/createLocalAssistant';
import { createLocalEntitlements } from '../standIns/createLocalEntitlements';

export const useRemoteServiceState = create(
    persist(() => ({ isStoreReachable: true, assistantBehavior: 'answer' }), { name: 'slipjai.dev.remoteServices' }),
);

const assistantRequests = [];
const localAssistant = createLocalAssistant({ getBehavior: () => useRemoteServiceState.getState().assistantBehavior });

export const incomeStandIns = {
    services: {
        assistant: {
            ask(question, summary) {
                assistantRequests.push({ question, summary });
                return localAssistant.ask(question, summary);
            },
        },
        entitlements: createLocalEntitlements({
            storage: AsyncStorage,
            clock,
            isReachable: () => useRemoteServiceState.getState().isStoreReachable,
        }),
    },
    testHooks: { getAssistantRequests: () => assistantRequests },
};

import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { usePhoneState } from './phoneState';

const BACKUP_CACHE_KEY = '/latest.slipjai';

export const useCloudState = create(persist(() => ({ isReachable: true }), { name: 'slipjai.dev.cloud' }));

async function openCloudCache() {
    if (!useCloudState.getState().isReachable || !usePhoneState.getState().isOnline) {
        throw new Error('The simulated cloud storage is unreachable');
    }
    return caches.open('slipjai.dev.cloud');
}

/** A BackupStore in the browser's Cache Storage, which survives "Reset to a fresh install" as a cloud drive would. */
export const browserBackupStore = {
    async put(bytes) {
        const cache = await openCloudCache();
        await cache.put(BACKUP_CACHE_KEY, new Response(bytes));
    },

    async get() {
        const cache = await openCloudCache();
        const response = await cache.match(BACKUP_CACHE_KEY);
        return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
};

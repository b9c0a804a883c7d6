import { useEffect } from 'react';
import { useAppStore } from '../stores/appStore';
import { processInbox, receiveShare } from '../stores/inboxStore';
import { useIsUnlocked } from '../stores/lockStore';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

/** Queues shares as they arrive, and imports the queue after each unlock and resume. */
export function useIncomingShares() {
    const services = useServices();
    const isUnlocked = useIsUnlocked();
    const foregroundCount = useAppStore((state) => state.foregroundCount);

    useEffect(() => services.shares.subscribe((share) => receiveShare(services, share), showError), [services]);

    useEffect(() => {
        if (isUnlocked) processInbox(services).catch(showError);
    }, [services, isUnlocked, foregroundCount]);
}

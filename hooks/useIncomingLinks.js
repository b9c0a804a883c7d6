import { useEffect, useSyncExternalStore } from 'react';
import { receiveLink, runPendingLinks, useLinkStore } from '../stores/linkStore';
import { useIsUnlocked } from '../stores/lockStore';
import { navigationRef, useNavigationStore } from '../stores/navigationStore';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

function subscribeToNavigation(listener) {
    const unsubscribers = [navigationRef.addListener('state', listener), useNavigationStore.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** False until the Tabs route has replaced the Onboarding route. */
function areTabsMounted() {
    return useNavigationStore.getState().isNavigationReady && navigationRef.getRootState()?.routes[0].name === 'Tabs';
}

/** Receives slipjai:// links at any time, and acts on them once the app is unlocked and past onboarding. */
export function useIncomingLinks() {
    const services = useServices();
    const isUnlocked = useIsUnlocked();
    const canNavigate = useSyncExternalStore(subscribeToNavigation, areTabsMounted);
    const pendingActions = useLinkStore((state) => state.pendingActions);

    useEffect(() => services.links.subscribe((url) => receiveLink(services, url).catch(showError)), [services]);

    useEffect(() => {
        if (isUnlocked && canNavigate && pendingActions.length > 0) runPendingLinks(services).catch(showError);
    }, [services, isUnlocked, canNavigate, pendingActions]);
}

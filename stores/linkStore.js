import { create } from 'zustand';
import { parseLink } from '../rules/links';
import { receiveShare } from './inboxStore';
import { navigationRef, openTab } from './navigationStore';
import { startScan } from './scanStore';

const openScreen = (routeName) => navigationRef.navigate(routeName, undefined, { pop: true });

const NAVIGATION_BY_ACTION = {
    home: () => openTab('Home'),
    review: () => openTab('Review'),
    scan: () => openTab('Review'),
    add: () => openScreen('Add'),
    bills: () => openScreen('Bills'),
    premium: () => openScreen('Premium'),
};

/** `pendingActions` holds each waiting action once, the most recent last. */
export const useLinkStore = create(() => ({ pendingActions: [] }));

export async function receiveLink(services, url) {
    const link = parseLink(url);
    if (link?.action === 'sms') {
        await receiveShare(services, { text: link.text });
    } else if (link) {
        useLinkStore.setState(({ pendingActions }) => ({
            pendingActions: [...pendingActions.filter((action) => action !== link.action), link.action],
        }));
    }
}

/** Opens the screen of the most recent link, and starts a scan if any link asked for one. */
export async function runPendingLinks(services) {
    const { pendingActions } = useLinkStore.getState();
    useLinkStore.setState({ pendingActions: [] });
    NAVIGATION_BY_ACTION[pendingActions.at(-1)]?.();
    if (pendingActions.includes('scan')) await startScan(services);
}

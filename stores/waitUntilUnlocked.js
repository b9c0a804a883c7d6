import { isUnlocked } from '../rules/lock';
import { useLockStore } from './lockStore';

/** Resolves at once while the app is unlocked, and otherwise at the next unlock. */
export async function waitUntilUnlocked() {
    if (isUnlocked(useLockStore.getState())) return;
    await new Promise((resolve) => {
        const unsubscribe = useLockStore.subscribe((lockState) => {
            if (isUnlocked(lockState)) {
                unsubscribe();
                resolve();
            }
        });
    });
}

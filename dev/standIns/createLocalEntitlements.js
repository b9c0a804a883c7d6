import { DAY_MS } from '../../rules/dates';
import { isPremiumActive, TRIAL_DAY_COUNT } from '../../rules/premium';

export const PURCHASE_STORAGE_KEY = 'slipjai.dev.premiumUntil';
const SUBSCRIPTION_DAY_COUNT = 30;

/**
 * The local Entitlements. The first purchase is the trial and each later one is a month.
 * `storage` (AsyncStorage) plays the user's store account, so a purchase outlives erasing the app's data.
 */
export function createLocalEntitlements({ storage, clock, isReachable = () => true }) {
    async function getStatus() {
        if (!isReachable()) {
            throw new Error('The simulated app store is unreachable');
        }
        const premiumUntil = JSON.parse(await storage.getItem(PURCHASE_STORAGE_KEY));
        return { premiumUntil, isTrialAvailable: premiumUntil === null };
    }

    async function purchase() {
        const { premiumUntil, isTrialAvailable } = await getStatus();
        if (!isPremiumActive(premiumUntil, clock.now())) {
            const dayCount = isTrialAvailable ? TRIAL_DAY_COUNT : SUBSCRIPTION_DAY_COUNT;
            await storage.setItem(PURCHASE_STORAGE_KEY, JSON.stringify(clock.now() + dayCount * DAY_MS));
        }
        return getStatus();
    }

    return { status: getStatus, purchase, restore: getStatus };
}

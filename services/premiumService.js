/**
 * `services.entitlements` is optional. Its `status()`, `purchase()` and `restore()` each resolve to
 * `{ premiumUntil, isTrialAvailable }` and reject when the app store is unreachable.
 */
import { AppError } from '../rules/AppError';
import { isFeatureAvailable, isPremiumActive } from '../rules/premium';

/** `feature` is a key of PREMIUM_FEATURE_ICONS. */
export function hasFeature(services, feature) {
    return isFeatureAvailable(feature, services.settings.get()?.premiumUntil, services.clock.now());
}

export function assertFeature(services, feature) {
    if (!hasFeature(services, feature)) {
        throw new AppError('premium.errors.required', `The feature "${feature}" requires premium`);
    }
}

async function callEntitlements(services, methodName) {
    if (!services.entitlements) {
        throw new AppError('premium.errors.storeMissing', 'services.entitlements was not provided');
    }
    try {
        return await services.entitlements[methodName]();
    } catch (error) {
        throw new AppError('premium.errors.storeUnreachable', `entitlements.${methodName}() failed`, { cause: error });
    }
}

function getLastKnownStatus(services) {
    const { premiumUntil } = services.settings.get();
    return { premiumUntil, isActive: isPremiumActive(premiumUntil, services.clock.now()) };
}

async function storeEntitlement(services, { premiumUntil, isTrialAvailable }) {
    if (premiumUntil !== services.settings.get().premiumUntil) {
        await services.settings.update({ premiumUntil });
    }
    return { ...getLastKnownStatus(services), isTrialAvailable, storeError: null };
}

/**
 * Resolves to `{ premiumUntil, isActive, isTrialAvailable, storeError }`.
 * When the store does not answer, `storeError` says why and the last known `premiumUntil` applies.
 */
export function refreshPremiumStatus(services) {
    return callEntitlements(services, 'status').then(
        (entitlement) => storeEntitlement(services, entitlement),
        (storeError) => ({ ...getLastKnownStatus(services), isTrialAvailable: false, storeError }),
    );
}

/** The store begins with the free trial when the user has not had one. */
export async function purchasePremium(services) {
    return storeEntitlement(services, await callEntitlements(services, 'purchase'));
}

export async function restorePremium(services) {
    return storeEntitlement(services, await callEntitlements(services, 'restore'));
}

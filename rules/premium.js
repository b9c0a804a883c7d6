export const TRIAL_DAY_COUNT = 7;

/** Everything that is premium, in display order, with its Ionicons name. Anything that is not listed here is free. */
export const PREMIUM_FEATURES = {
    business: { icon: 'storefront' },
    sixMonthStats: { icon: 'bar-chart' },
    cycleSummary: { icon: 'newspaper' },
    unlimitedAssistant: { icon: 'chatbubbles' },
    backScan: { icon: 'images' },
    allWidgets: { icon: 'apps' },
    taxPdf: { icon: 'document-text' },
};

export function isPremiumActive(premiumUntil, now) {
    return premiumUntil != null && now < premiumUntil;
}

export function isFeatureAvailable(feature, premiumUntil, now) {
    if (!(feature in PREMIUM_FEATURES)) {
        throw new Error(`feature must be a key of PREMIUM_FEATURES, received "${feature}"`);
    }
    return isPremiumActive(premiumUntil, now);
}

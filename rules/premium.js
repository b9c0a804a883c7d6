export const TRIAL_DAY_COUNT = 7;

/** Everything that is premium, in display order, with its Ionicons name. Anything that is not listed here is free. */
export const PREMIUM_FEATURE_ICONS = {
    business: 'storefront',
    sixMonthStats: 'bar-chart',
    cycleSummary: 'newspaper',
    unlimitedAssistant: 'chatbubbles',
    backScan: 'images',
    allWidgets: 'apps',
    taxPdf: 'document-text',
};

export function isPremiumActive(premiumUntil, now) {
    return premiumUntil != null && now < premiumUntil;
}

export function isFeatureAvailable(feature, premiumUntil, now) {
    if (!(feature in PREMIUM_FEATURE_ICONS)) {
        throw new Error(`feature must be a key of PREMIUM_FEATURE_ICONS, received "${feature}"`);
    }
    return isPremiumActive(premiumUntil, now);
}

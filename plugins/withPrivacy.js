const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

/** expo-notifications links Firebase Messaging, although the app schedules only local notifications. */
const DISABLED_FIREBASE_FLAGS = [
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
    'firebase_messaging_auto_init_enabled',
];

/** Firebase and ML Kit (linked by expo-camera) find the backend that uploads their metrics through this service. */
const METRICS_BACKEND_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function withoutGoogleReporting(config) {
    return withAndroidManifest(config, (modConfig) => {
        const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
        for (const flagName of DISABLED_FIREBASE_FLAGS) {
            AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, 'false');
        }
        application.service = [
            ...(application.service ?? []).filter((service) => service.$['android:name'] !== METRICS_BACKEND_SERVICE),
            { $: { 'android:name': METRICS_BACKEND_SERVICE, 'tools:node': 'remove' } },
        ];
        return modConfig;
    });
}

function withoutPushEntitlement(config) {
    return withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
}

/**
 * Removes the reporting and the push entitlement that libraries add by default.
 * It must be first in `plugins`: mods run in reverse order, so the first plugin's changes are applied last.
 */
module.exports = function withPrivacy(config) {
    return withPlugins(config, [withoutGoogleReporting, withoutPushEntitlement]);
};

const { AndroidConfig, CodeGenerator, withAndroidManifest, withMainApplication } = require('expo/config-plugins');

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const AUTHORITY_SUFFIX = '.rnwidget.imageprovider';

// A grant ends at reboot. Every widget update starts the app's process first, which renews it.
const GRANT_KOTLIN = `    val homeIntent = android.content.Intent(android.content.Intent.ACTION_MAIN)
      .addCategory(android.content.Intent.CATEGORY_HOME)
    packageManager.resolveActivity(homeIntent, android.content.pm.PackageManager.MATCH_DEFAULT_ONLY)?.let {
      grantUriPermission(
        it.activityInfo.packageName,
        android.net.Uri.parse("content://" + packageName + "${AUTHORITY_SUFFIX}"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
      )
    }`;

function restrictProvider(modConfig) {
    const androidManifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
    application.provider ??= [];
    if (application.provider.some((provider) => provider.$['android:name'] === PROVIDER_NAME)) return modConfig;

    application.provider.push({
        $: {
            'android:name': PROVIDER_NAME,
            'android:authorities': `\${applicationId}${AUTHORITY_SUFFIX}`,
            'android:exported': 'false',
            'android:grantUriPermissions': 'true',
            'tools:replace': 'android:exported',
        },
    });
    // From Android 11, resolveActivity sees only the apps that the manifest queries.
    androidManifest.manifest.queries.push({
        intent: [
            {
                action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
                category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
            },
        ],
    });
    return modConfig;
}

function grantLauncherAccess(modConfig) {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
        src: modConfig.modResults.contents,
        newSrc: GRANT_KOTLIN,
        tag: 'slipjai-widget-images',
        anchor: /super\.onCreate\(\)/,
        offset: 1,
        comment: '//',
    }).contents;
    return modConfig;
}

/**
 * react-native-android-widget serves each widget's picture from an exported provider under a guessable name, so any
 * installed app could read the amounts. This makes the provider private and lets only the default launcher read it.
 */
module.exports = function withPrivateWidgetImages(config) {
    return withMainApplication(withAndroidManifest(config, restrictProvider), grantLauncherAccess);
};

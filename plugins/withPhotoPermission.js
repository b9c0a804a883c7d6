const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PHOTO_PERMISSION = 'android.permission.READ_MEDIA_IMAGES';

/**
 * expo-screen-capture declares PHOTO_PERMISSION with maxSdkVersion 33, which would end photo access on Android 14.
 * Expo's Gradle plugin removes that attribute too, but cannot parse the paths of a build on Windows.
 */
module.exports = function withPhotoPermission(config) {
    return withAndroidManifest(config, (modConfig) => {
        const androidManifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
        AndroidConfig.Permissions.ensurePermission(androidManifest, PHOTO_PERMISSION);
        const permission = androidManifest.manifest['uses-permission'].find(
            (element) => element.$['android:name'] === PHOTO_PERMISSION,
        );
        permission.$['tools:remove'] = 'android:maxSdkVersion';
        return modConfig;
    });
};

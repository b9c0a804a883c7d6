const { readBuildSettings } = require('./config/buildSettings');
const englishTexts = require('./locales/native/en.json');
const thaiTexts = require('./locales/native/th.json');
const { version } = require('./package.json');
const { INTAKE_PLUGINS } = require('./plugins/intakeConfig');
const { PALETTES } = require('./utils/palette');

const { appId, appleTeamId, isDevelopmentBuild, isInternetAllowed, supportEmail } = readBuildSettings(process.env);

/** Blocking also removes a permission that a library's own manifest adds when Gradle merges the manifests. */
const BLOCKED_PERMISSIONS = [
    'android.permission.ACCESS_ADSERVICES_AD_ID',
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_MEDIA_LOCATION',
    'android.permission.CAMERA',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_SMS',
    'android.permission.RECEIVE_SMS',
    'android.permission.SEND_SMS',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'com.google.android.gms.permission.AD_ID',
    ...(isInternetAllowed ? [] : ['android.permission.INTERNET']),
];

/** Apple's reason codes for the APIs that React Native, the Expo modules and the widgets' shared storage call. */
const REASON_CODES_BY_API_CATEGORY = {
    NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

module.exports = {
    name: 'Slipjai',
    slug: 'slipjai',
    scheme: 'slipjai',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PALETTES.light.accent,
    backgroundColor: PALETTES.light.gradientTop,
    icon: './assets/icons/icon.png',
    locales: { en: englishTexts, th: thaiTexts },
    updates: { enabled: false },
    extra: { supportEmail },
    android: {
        package: appId,
        allowBackup: false,
        blockedPermissions: BLOCKED_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: './assets/icons/adaptive-foreground.png',
            monochromeImage: './assets/icons/adaptive-foreground.png',
            backgroundImage: './assets/icons/adaptive-background.png',
        },
    },
    ios: {
        bundleIdentifier: appId,
        appleTeamId,
        infoPlist: { ...englishTexts.ios, CFBundleAllowMixedLocalizations: true },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(([category, reasonCodes]) => ({
                NSPrivacyAccessedAPIType: category,
                NSPrivacyAccessedAPITypeReasons: reasonCodes,
            })),
        },
    },
    plugins: [
        './plugins/withPrivacy',
        './plugins/withBackupExclusion',
        './plugins/withPhotoPermission',
        // An app that is built with the iOS 27 SDK crashes at launch without the scene life cycle.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        // Do not set `microphonePermission: false` on these two: it removes the microphone from voice entry too.
        ['expo-camera', { cameraPermission: false }],
        ['expo-image-picker', { cameraPermission: false }],
        ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
        'expo-local-authentication',
        ['expo-localization', { supportedLocales: ['en', 'th'] }],
        [
            'expo-media-library',
            { granularPermissions: ['photo'], savePhotosPermission: false, preventAutomaticLimitedAccessAlert: true },
        ],
        ['expo-notifications', { icon: './assets/icons/logo.png', color: PALETTES.light.accent }],
        // Its data extraction rules keep the database and files out of Android's device-to-device transfer.
        'expo-secure-store',
        'expo-speech-recognition',
        [
            'expo-splash-screen',
            {
                image: './assets/icons/logo.png',
                imageWidth: 140,
                backgroundColor: PALETTES.light.gradientTop,
                dark: { image: './assets/icons/logo.png', backgroundColor: PALETTES.dark.gradientTop },
            },
        ],
        ...INTAKE_PLUGINS,
    ],
};

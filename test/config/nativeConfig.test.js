import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import lockfile from '../../package-lock.json';
import { PROJECT_ROOT } from '../../dev/node/runExpo';
import { createExpoProject } from '../support/expoProject';

const USAGE_DESCRIPTION_KEYS = [
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
];

let project;
let releaseConfig;

beforeAll(() => {
    project = createExpoProject();
    releaseConfig = project.introspectConfig();
});

afterAll(() => project.removeDirectory());

const getManifest = (config) => config._internal.modResults.android.manifest.manifest;
const getApplication = (config) => getManifest(config).application[0];
const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

function getMetaDataValue(config, name) {
    return getApplication(config)['meta-data'].find((element) => getName(element) === name).$['android:value'];
}

function listRemovedPermissions(config) {
    return getManifest(config)['uses-permission'].filter(isRemoved).map(getName);
}

function listLibraryPermissions() {
    return Object.keys(lockfile.packages)
        .filter((packagePath) => packagePath.startsWith('node_modules/'))
        .map((packagePath) => path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'))
        .filter((manifestPath) => existsSync(manifestPath))
        .flatMap((manifestPath) => [
            ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
        ])
        .map((match) => match[1]);
}

/** Merges the app's and the npm packages' permissions as Gradle does. Maven artifacts' manifests are not available. */
function listMergedPermissions(config) {
    const declaredPermissions = [...getManifest(config)['uses-permission'].map(getName), ...listLibraryPermissions()];
    const removedPermissions = listRemovedPermissions(config);
    return [...new Set(declaredPermissions)].filter((name) => !removedPermissions.includes(name)).sort();
}

describe('Android release configuration', () => {
    test('has exactly the permissions that its features use', () => {
        expect(listMergedPermissions(releaseConfig)).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.DETECT_SCREEN_CAPTURE',
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_IMAGES',
            'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.RECORD_AUDIO',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'android.permission.VIBRATE',
        ]);
    });

    test.each([
        'android.permission.INTERNET',
        'android.permission.CAMERA',
        'android.permission.READ_SMS',
        'android.permission.RECEIVE_SMS',
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_MEDIA_LOCATION',
        'android.permission.READ_MEDIA_VIDEO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.gms.permission.AD_ID',
        'com.google.android.c2dm.permission.RECEIVE',
    ])('removes %s even if a library declares it', (permission) => {
        expect(listRemovedPermissions(releaseConfig)).toContain(permission);
    });

    test('keeps the photo permission on Android 14 and later', () => {
        const permissions = getManifest(releaseConfig)['uses-permission'].map((element) => element.$);

        expect(permissions).toContainEqual({
            'android:name': 'android.permission.READ_MEDIA_IMAGES',
            'tools:remove': 'android:maxSdkVersion',
        });
    });

    test('disables auto-backup', () => {
        expect(getApplication(releaseConfig).$['android:allowBackup']).toBe('false');
    });

    test('limits device-to-device transfer to shared preferences', () => {
        const rulesResource = getApplication(releaseConfig).$['android:dataExtractionRules'].replace('@', '');
        const resourceDirectory = path.join(PROJECT_ROOT, 'node_modules/expo-secure-store/android/src/main/res');
        const rulesXml = readFileSync(path.join(resourceDirectory, `${rulesResource}.xml`), 'utf8');

        const [transferRules] = rulesXml.match(/<device-transfer>.*<\/device-transfer>/s);

        expect(transferRules.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
    });

    test.each([
        'firebase_analytics_collection_enabled',
        'firebase_data_collection_default_enabled',
        'firebase_messaging_auto_init_enabled',
        'expo.modules.updates.ENABLED',
    ])('sets %s to false', (name) => {
        expect(getMetaDataValue(releaseConfig, name)).toBe('false');
    });

    test('removes the service through which Firebase and ML Kit upload metrics', () => {
        expect(getApplication(releaseConfig).service.filter(isRemoved).map(getName)).toEqual([
            'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
        ]);
    });
});

describe('build settings', () => {
    test('a development build keeps INTERNET', () => {
        const config = project.introspectConfig({ SLIPJAI_VARIANT: 'development' });

        expect(listMergedPermissions(config)).toContain('android.permission.INTERNET');
    });

    test('SLIPJAI_ALLOW_INTERNET restores INTERNET and no other permission', () => {
        const config = project.introspectConfig({ SLIPJAI_ALLOW_INTERNET: 'true' });

        const expectedPermissions = [...listMergedPermissions(releaseConfig), 'android.permission.INTERNET'].sort();
        expect(listMergedPermissions(config)).toEqual(expectedPermissions);
    });

    test('there is no default support address', () => {
        expect(releaseConfig.extra).not.toHaveProperty('supportEmail');
    });
});

describe('iOS release configuration', () => {
    const getIosResults = () => releaseConfig._internal.modResults.ios;

    test('can ask only for photos, the microphone, speech recognition and Face ID', () => {
        const usageKeys = Object.keys(getIosResults().infoPlist).filter((key) => key.endsWith('UsageDescription'));

        // A build phase of expo-dev-launcher strips its local-network key from non-debug builds.
        expect(usageKeys.sort()).toEqual([...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
    });

    test('adopts the scene life cycle', () => {
        expect(getIosResults().infoPlist).toHaveProperty('UIApplicationSceneManifest');
    });

    test('has no push entitlement', () => {
        expect(getIosResults().entitlements).not.toHaveProperty('aps-environment');
    });

    test('has no background mode', () => {
        expect(getIosResults().infoPlist).not.toHaveProperty('UIBackgroundModes');
    });

    test('disables over-the-air updates', () => {
        expect(getIosResults().expoPlist.EXUpdatesEnabled).toBe(false);
    });
});

describe('generated iOS project', () => {
    let iosProject;

    beforeAll(() => {
        iosProject = createExpoProject();
        iosProject.prebuild('ios');
    });

    afterAll(() => iosProject.removeDirectory());

    const readAppFile = (relativePath) => iosProject.readFile(`ios/Slipjai/${relativePath}`);

    test('the privacy manifest declares no tracking and no collected data', () => {
        const manifestXml = readAppFile('PrivacyInfo.xcprivacy');

        expect(manifestXml).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
        expect(manifestXml).toMatch(/<key>NSPrivacyTrackingDomains<\/key>\s*<array\/>/);
        expect(manifestXml).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    });

    test('the Documents directory is excluded from backups at launch', () => {
        expect(readAppFile('AppDelegate.swift')).toMatch(
            /didFinishLaunchingWithOptions.*URL\.documentsDirectory.*isExcludedFromBackup = true.*reactNativeFactory = factory/s,
        );
    });

    test.each([
        ['en', 'Slipjai'],
        ['th', 'สลิปใจ'],
    ])('the name and every permission text are localized in %s', (language, appName) => {
        const strings = readAppFile(`Supporting/${language}.lproj/InfoPlist.strings`);

        for (const key of ['CFBundleDisplayName', ...USAGE_DESCRIPTION_KEYS]) {
            expect(strings).toContain(`${key} = "${appName}`);
        }
    });
});

/**
 * Usage: node --require esbuild-register dev/commands/checkPrebuild.js
 *
 * Generates both native projects in a temporary copy of the app, and exits with 1 unless they contain the widgets,
 * the control, the App Intents and the share targets. It compiles nothing, so it needs no mobile SDK.
 */
import { ANDROID_WIDGETS } from '../../config/widgets';
import { createExpoProject } from '../../test/support/expoProject';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/com/slipjai/app/MainActivity.kt';
const XCODE_PROJECT_PATH = 'ios/Slipjai.xcodeproj/project.pbxproj';
const APP_GROUP_PATTERN = /application-groups<\/key>\s*<array>\s*<string>group\.[\w.]+<\/string>\s*<\/array>/;

/** Each check is `[description, file path, pattern that the file must match]`. */
const CHECKS = [
    ...Object.keys(ANDROID_WIDGETS).flatMap((name) => [
        [
            `Android widget ${name} is declared`,
            MANIFEST_PATH,
            new RegExp(`<receiver android:name="\\.widget\\.${name}"`),
        ],
        [
            `Android widget ${name} refreshes itself`,
            `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
            /updatePeriodMillis="[1-9]/,
        ],
    ]),
    [
        'Other apps cannot read the widget pictures',
        MANIFEST_PATH,
        /RNWidgetImageProvider"[^>]*android:exported="false"/,
    ],
    ['Android accepts shared text', MANIFEST_PATH, /action\.SEND"\/>\s*<data android:mimeType="text\/plain"/],
    ['Android accepts several images', MANIFEST_PATH, /action\.SEND_MULTIPLE"\/>\s*<data android:mimeType="image\/\*"/],
    ['Android opens slipjai:// links', MANIFEST_PATH, /android:scheme="slipjai"/],
    [
        'Android discards a replayed intent before any module reads it',
        MAIN_ACTIVITY_PATH,
        /fun onCreate.*setIntent\(.*super\.onCreate/s,
    ],
    [
        'Android stores a share until JavaScript collects it',
        MAIN_ACTIVITY_PATH,
        /class MainActivity.*fun onNewIntent.*ExpoShareIntentSingleton\.intent = intent/s,
    ],
    [
        'expo-share-intent declares the property that stores a share',
        'node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent/ExpoShareIntentSingleton.kt',
        /^object ExpoShareIntentSingleton\b.*^\s*var intent: Intent\?/ms,
    ],
    ['iOS embeds the widget extension', XCODE_PROJECT_PATH, /SlipjaiWidgets\.appex in (Embed|Copy)/],
    ['iOS embeds the share extension', XCODE_PROJECT_PATH, /SavetoSlipjai\.appex in (Embed|Copy)/],
    [
        'The widget extension compiles targets/widgets',
        XCODE_PROJECT_PATH,
        /productName = SlipjaiWidgets;[^}]*fileSystemSynchronizedGroups = \(\s*\w+ \/\* widgets/,
    ],
    [
        'The widget bundle lists the widget and the control',
        'targets/widgets/SlipjaiWidgets.swift',
        /LeftToSpendWidget\(\)[\s\S]*AddPaymentControl\(\)/,
    ],
    [
        'The app target compiles the control’s intent',
        XCODE_PROJECT_PATH,
        /\/\* Slipjai \*\/;\s*membershipExceptions = \(\s*_shared\/AddPaymentIntent\.swift/,
    ],
    [
        'The app target compiles the App Intents',
        XCODE_PROJECT_PATH,
        /AppDelegate\.swift in Sources \*\/,[^)]*SlipjaiIntents\.swift in Sources/,
    ],
    [
        'The SMS intent contains the alert filter',
        'ios/Slipjai/SlipjaiIntents.swift',
        /RecordAlertIntent[\s\S]*var alertFilter=/,
    ],
    ['iOS opens slipjai:// links', 'ios/Slipjai/Info.plist', /<string>slipjai<\/string>/],
    ['The app is in the app group', 'ios/Slipjai/Slipjai.entitlements', APP_GROUP_PATTERN],
    ['The share extension is in the app group', 'ios/SavetoSlipjai/ShareExtension.entitlements', APP_GROUP_PATTERN],
    [
        'The widget extension is in the app group',
        'ios/.targets/SlipjaiWidgets/generated.entitlements',
        APP_GROUP_PATTERN,
    ],
];

function runCheck(project, [description, relativePath, pattern]) {
    const isPassing = pattern.test(project.readFile(relativePath));
    console.log(
        isPassing ? `ok      ${description}` : `FAILED  ${description}: expected ${pattern} in ${relativePath}`,
    );
    return isPassing;
}

const project = createExpoProject();
try {
    project.prebuild('all');
    const results = CHECKS.map((check) => runCheck(project, check));
    process.exitCode = results.every(Boolean) ? 0 : 1;
} finally {
    project.removeDirectory();
}

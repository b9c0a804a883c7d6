/**
 * Usage: node dev/commands/checkPrebuild.js
 *
 * Generates both native projects in a temporary copy of the app, and exits with 1 unless they contain the widgets,
 * the control, the App Intents and the share targets. It compiles nothing, so it needs no mobile SDK.
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { ANDROID_WIDGETS } = require('../../config/widgets');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const UNCOPIED_ENTRIES = ['.git', '.expo', 'android', 'dev', 'dist', 'ios', 'node_modules', 'test', 'test-results'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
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

function generateNativeProjects(outputDirectory) {
    for (const entry of fs.readdirSync(PROJECT_DIRECTORY).filter((name) => !UNCOPIED_ENTRIES.includes(name))) {
        fs.cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(outputDirectory, entry), { recursive: true });
    }
    fs.symlinkSync(
        path.join(PROJECT_DIRECTORY, 'node_modules'),
        path.join(outputDirectory, 'node_modules'),
        'junction',
    );
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: outputDirectory,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
        stdio: 'inherit',
    });
}

function runCheck(outputDirectory, [description, relativePath, pattern]) {
    const filePath = path.join(outputDirectory, relativePath);
    const isPassing = fs.existsSync(filePath) && pattern.test(fs.readFileSync(filePath, 'utf8'));
    console.log(
        isPassing ? `ok      ${description}` : `FAILED  ${description}: expected ${pattern} in ${relativePath}`,
    );
    return isPassing;
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'slipjai-prebuild-'));
try {
    generateNativeProjects(outputDirectory);
    const results = CHECKS.map((check) => runCheck(outputDirectory, check));
    process.exitCode = results.every(Boolean) ? 0 : 1;
} finally {
    fs.rmSync(outputDirectory, { recursive: true });
}

const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

/** For each top-level directory, the other top-level directories that it may import. */
const UI_DEPENDENCIES = ['stores', 'services', 'rules', 'utils', 'config', 'locales'];
const ALLOWED_IMPORTS = {
    navigation: ['screens', 'components', 'hooks', ...UI_DEPENDENCIES],
    screens: ['components', 'hooks', ...UI_DEPENDENCIES],
    components: ['hooks', ...UI_DEPENDENCIES],
    hooks: UI_DEPENDENCIES,
    stores: ['services', 'rules', 'utils', 'config', 'locales'],
    services: ['database', 'reader', 'rules', 'utils', 'config', 'locales'],
    device: ['reader', 'rules', 'utils', 'config'],
    database: ['rules', 'utils', 'config'],
    reader: ['rules', 'utils', 'config'],
    utils: ['rules', 'config'],
    locales: [],
    config: [],
    rules: [],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];
const NON_UI_DIRECTORIES = ['services', 'database', 'reader', 'rules'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_MESSAGE = 'App source makes no network request. Hand a networked service in through an entry point.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function restrictImports(directory) {
    const allowedDirectories = [directory, ...ALLOWED_IMPORTS[directory]];
    const forbiddenDirectories = ALL_DIRECTORIES.filter((name) => !allowedDirectories.includes(name));
    const patterns = [
        {
            regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
            message: `${directory}/ may import only from: ${allowedDirectories.join(', ')}.`,
        },
    ];
    if (NON_UI_DIRECTORIES.includes(directory)) {
        patterns.push({ regex: '^@?(react|expo|zustand)', message: `${directory}/ must run in plain Node.` });
    } else if (directory !== 'device') {
        patterns.push({
            regex: '^(expo-(?!font$|image$|status-bar$)|@react-native-|react-native-(webview|android-widget))',
            message: 'Native modules belong in device/ and reach the app through the services object.',
        });
    }
    const paths = [
        {
            name: 'react-native',
            importNames: ['Alert', 'Modal'],
            message: 'Native dialogs render above the lock screen. Use components/modals.',
        },
    ];
    return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

module.exports = [
    { ignores: ['**/dist/', '**/.expo/', '**/generated/', 'ios/', 'android/', 'test-results/'] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    { ...reactHooks.configs.flat.recommended, ignores: ['test/browser/**'] },
    {
        languageOptions: {
            globals: {
                ...globals['shared-node-browser'],
                require: 'readonly',
                process: 'readonly',
                requestAnimationFrame: 'readonly',
            },
        },
        settings: { react: { version: 'detect' } },
        rules: {
            'react/prop-types': 'off',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'no-var': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['index.js', 'App.js', ...Object.keys(ALLOWED_IMPORTS).map((directory) => `${directory}/**`)],
        rules: {
            'no-console': 'error',
            'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE }))],
            'no-restricted-properties': [
                'error',
                ...['globalThis', 'window', 'self'].flatMap((object) =>
                    NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
                ),
                ...['sendBeacon', 'downloadFileAsync', 'uploadAsync'].map((property) => ({
                    property,
                    message: NETWORK_MESSAGE,
                })),
                ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'DisplayNames'].map((property) => ({
                    object: 'Intl',
                    property,
                    message: HERMES_MESSAGE,
                })),
                ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property, message: HERMES_MESSAGE })),
                ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
                    property,
                    message: 'The result depends on the device calendar and time zone. Use the formatters in utils/.',
                })),
            ],
        },
    },
    ...Object.keys(ALLOWED_IMPORTS).map((directory) => ({
        files: [`${directory}/**`],
        rules: restrictImports(directory),
    })),
    {
        files: ['rules/**', 'database/**', 'services/**', 'screens/**', 'components/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
                    message: 'Take the current time from services.clock or as a parameter.',
                },
            ],
        },
    },
    {
        files: ['test/browser/**/*.spec.js'],
        rules: {
            'no-restricted-imports': [
                'error',
                { name: '@playwright/test', message: 'Import from support/fixtures, which adds the network guard.' },
            ],
        },
    },
    {
        files: ['*.config.js', 'plugins/**', 'scripts/**', 'targets/**', '.ci/**', 'dev/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['reader/page/**', 'dev/**', 'test/browser/**'], languageOptions: { globals: globals.browser } },
    { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
];

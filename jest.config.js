const [ignoredPackages, ...otherIgnoredPaths] = require('jest-expo/jest-preset').transformIgnorePatterns;

const nodeProject = {
    displayName: 'node',
    testEnvironment: 'node',
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/native/'],
    transform: { '\\.js$': '<rootDir>/test/support/esbuildTransformer.js' },
    transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
    setupFiles: ['<rootDir>/test/support/seedPropertyTests.js'],
};

const nativeProject = {
    displayName: 'native',
    preset: 'jest-expo',
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeModules.js'],
    transformIgnorePatterns: [ignoredPackages.replace('(?!(', '(?!(@noble|@shopify/flash-list|'), ...otherIgnoredPaths],
};

module.exports = { projects: [nodeProject, nativeProject], maxWorkers: '100%', testTimeout: 120_000 };

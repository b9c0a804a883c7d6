import { readBuildSettings } from '../../config/buildSettings';

test('the default is a release without internet access', () => {
    expect(readBuildSettings({})).toMatchObject({ isDevelopmentBuild: false, isInternetAllowed: false });
});

test('a blank variable is unset', () => {
    expect(readBuildSettings({ SLIPJAI_SUPPORT_EMAIL: ' ' }).supportEmail).toBeUndefined();
});

test('spaces around a value are ignored', () => {
    expect(readBuildSettings({ SLIPJAI_SUPPORT_EMAIL: ' help@example.com ' }).supportEmail).toBe('help@example.com');
});

test.each([
    ['SLIPJAI_VARIANT', 'dev'],
    ['SLIPJAI_ALLOW_INTERNET', 'no'],
    ['SLIPJAI_APP_ID', 'slipjai'],
    ['SLIPJAI_APPLE_TEAM_ID', 'My Team'],
    ['SLIPJAI_SUPPORT_EMAIL', 'one@example.com,two@example.com'],
])('%s=%s is rejected with a message that names the variable', (variableName, value) => {
    expect(() => readBuildSettings({ [variableName]: value })).toThrow(`${variableName} must be`);
});

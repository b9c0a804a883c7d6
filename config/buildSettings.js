const DEFAULT_APP_ID = 'com.slipjai.app';

const FORMATS_BY_VARIABLE = {
    SLIPJAI_VARIANT: { pattern: /^(release|development)$/, description: '"release" or "development"' },
    SLIPJAI_ALLOW_INTERNET: { pattern: /^(true|false)$/, description: '"true" or "false"' },
    SLIPJAI_APP_ID: { pattern: /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, description: 'a reverse-DNS identifier' },
    SLIPJAI_APPLE_TEAM_ID: { pattern: /^[A-Z\d]{10}$/, description: '10 upper-case letters or digits' },
    SLIPJAI_SUPPORT_EMAIL: { pattern: /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, description: 'one e-mail address' },
};

/** Returns undefined for an unset or blank variable, and throws for a malformed one. */
function readVariable(environment, variableName) {
    const value = environment[variableName]?.trim() || undefined;
    const { pattern, description } = FORMATS_BY_VARIABLE[variableName];
    if (value !== undefined && !pattern.test(value)) {
        throw new Error(`${variableName} must be ${description}, received "${value}"`);
    }
    return value;
}

/** Parses the environment variables that docs/phone-build.md lists. Only app.config.js calls it, at build time. */
export function readBuildSettings(environment) {
    const isDevelopmentBuild = readVariable(environment, 'SLIPJAI_VARIANT') === 'development';
    return {
        isDevelopmentBuild,
        // A development build loads its JavaScript from Metro over the network.
        isInternetAllowed: readVariable(environment, 'SLIPJAI_ALLOW_INTERNET') === 'true' || isDevelopmentBuild,
        appId: readVariable(environment, 'SLIPJAI_APP_ID') ?? DEFAULT_APP_ID,
        appleTeamId: readVariable(environment, 'SLIPJAI_APPLE_TEAM_ID'),
        supportEmail: readVariable(environment, 'SLIPJAI_SUPPORT_EMAIL'),
    };
}

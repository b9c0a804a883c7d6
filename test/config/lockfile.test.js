import lockfile from '../../package-lock.json';

/** Matched as whole words of a package's scope or name, so that "ads" does not match "threads". */
const FORBIDDEN_TERMS_BY_CATEGORY = {
    advertising: 'ads admob adsense advertising applovin chartboost fbads idfa inmobi ironsource pangle vungle',
    attribution: 'adjust airbridge appsflyer fbsdk kochava react-native-branch singular tenjin tracking-transparency',
    analytics: `amplitude analytics aptabase clarity countly expo-insights expo-observe firebase flurry fullstory gtag
        heap hotjar logrocket matomo mixpanel mparticle pendo plausible posthog rudderstack segment smartlook snowplow
        statsig telemetry telemetrydeck uxcam vexo`,
    engagement: 'airship braze clevertap customerio intercom moengage onesignal',
    crashReporting: `appcenter bugsee bugsnag crashlytics datadog dynatrace embrace-io honeybadger instabug newrelic
        opentelemetry raygun raygun4reactnative rollbar sentry`,
    overTheAirUpdates: 'code-push codepush expo-updates hot-updater',
};

/** Native protocol declarations that expo-dev-client compiles against; it contains no update client. */
const ALLOWED_PACKAGES = ['expo-updates-interface'];

const FORBIDDEN_TERMS = Object.values(FORBIDDEN_TERMS_BY_CATEGORY).flatMap((terms) => terms.split(/\s+/));
const FORBIDDEN_NAME_PATTERN = new RegExp(`\\b(${FORBIDDEN_TERMS.join('|')})\\b`);

/** `packages` is a lockfile's map from install path to entry. An entry has a `name` when installed under an alias. */
function findForbiddenPackages(packages) {
    return Object.entries(packages)
        .map(([installPath, entry]) => entry.name ?? installPath.split('node_modules/').at(-1))
        .filter((name) => FORBIDDEN_NAME_PATTERN.test(name) && !ALLOWED_PACKAGES.includes(name));
}

test('the lockfile has no ad, analytics, crash-reporting or over-the-air update library', () => {
    expect(findForbiddenPackages(lockfile.packages)).toEqual([]);
});

test.each([
    'react-native-google-mobile-ads',
    '@react-native-firebase/crashlytics',
    '@sentry/react-native',
    '@segment/analytics-react-native',
    'posthog-react-native',
    'react-native-fbsdk-next',
    'expo-tracking-transparency',
    'expo-updates',
])('the check detects %s as a transitive dependency', (name) => {
    expect(findForbiddenPackages({ [`node_modules/parent/node_modules/${name}`]: {} })).toEqual([name]);
});

test('the check detects a library installed under an alias', () => {
    expect(findForbiddenPackages({ 'node_modules/alias': { name: '@sentry/core' } })).toEqual(['@sentry/core']);
});

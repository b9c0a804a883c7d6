const { name, slug, scheme, version, platforms, userInterfaceStyle, extra, android, ios } = require('../../app.config');

// This workspace only serves JavaScript. The development build that loads it is compiled from the root project.
module.exports = {
    name,
    slug,
    scheme,
    version,
    platforms,
    userInterfaceStyle,
    extra,
    android: { package: android.package },
    ios: { bundleIdentifier: ios.bundleIdentifier },
};

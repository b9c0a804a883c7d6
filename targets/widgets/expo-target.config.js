const { PALETTES } = require('../../utils/palette');

function getDynamicColor(name) {
    return { light: PALETTES.light[name], dark: PALETTES.dark[name] };
}

module.exports = (config) => ({
    type: 'widget',
    name: 'SlipjaiWidgets',
    displayName: config.name,
    bundleIdentifier: '.widgets',
    // containerBackground needs iOS 17.
    deploymentTarget: '17.0',
    // expo-share-intent adds the app to this group.
    entitlements: { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] },
    colors: {
        $accent: getDynamicColor('accent'),
        $widgetBackground: getDynamicColor('gradientTop'),
        gradientTop: getDynamicColor('gradientTop'),
        gradientBottom: getDynamicColor('gradientBottom'),
    },
});

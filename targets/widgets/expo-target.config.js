const { PALETTES } = require('../../utils/palette');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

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
    entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
    colors: {
        $accent: getDynamicColor('accent'),
        $widgetBackground: getDynamicColor('gradientTop'),
        gradientTop: getDynamicColor('gradientTop'),
        gradientBottom: getDynamicColor('gradientBottom'),
    },
});

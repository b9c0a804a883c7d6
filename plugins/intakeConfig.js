const { ANDROID_WIDGETS } = require('../config/widgets');

const MAX_SHARED_IMAGE_COUNT = 100;
/** The shortest period that Android allows. It is what moves a widget to the next day's entry. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** Android's formula for the size of a widget that spans `cellCount` launcher cells. */
function getCellSpan(cellCount) {
    return `${70 * cellCount - 30}dp`;
}

const androidWidgets = Object.entries(ANDROID_WIDGETS).map(([name, { columnCount, rowCount }]) => ({
    name,
    label: '@string/app_name',
    minWidth: getCellSpan(columnCount),
    minHeight: getCellSpan(rowCount),
    targetCellWidth: columnCount,
    targetCellHeight: rowCount,
    updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
}));

/** The config plugins for sharing, widgets and App Intents. */
const INTAKE_PLUGINS = [
    [
        'expo-share-intent',
        {
            androidIntentFilters: ['text/plain', 'image/*'],
            androidMultiIntentFilters: ['image/*'],
            iosShareExtensionName: 'Save to Slipjai',
            iosActivationRules: {
                NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
                NSExtensionActivationSupportsText: true,
            },
        },
    ],
    './plugins/withIntentDelivery',
    ['react-native-android-widget', { widgets: androidWidgets }],
    './plugins/withPrivateWidgetImages',
    '@bacons/apple-targets',
    './plugins/withAppIntents',
];

module.exports = { INTAKE_PLUGINS };

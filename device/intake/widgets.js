import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { ANDROID_WIDGETS } from '../../config/widgets';
import { getCurrentEntry } from '../../rules/widgets';
import { clock } from '../system';
import { AndroidWidget } from './AndroidWidget';
import { getAppGroup } from './appGroup';

/** targets/widgets/WidgetTimeline.swift reads the same key. */
const TIMELINE_KEY = 'slipjai.widgetTimeline';

async function renderAndroidWidget({ widgetName }) {
    const timeline = JSON.parse(await AsyncStorage.getItem(TIMELINE_KEY));
    const props = {
        size: ANDROID_WIDGETS[widgetName].size,
        labels: timeline?.labels,
        entry: timeline && getCurrentEntry(timeline, clock.now()),
    };
    return {
        light: <AndroidWidget colorScheme="light" {...props} />,
        dark: <AndroidWidget colorScheme="dark" {...props} />,
    };
}

/** Android redraws widgets through a headless task, so an entry point must call this as its module loads. */
export function registerWidgetTask() {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
        renderWidget(await renderAndroidWidget(widgetInfo)),
    );
}

export const widgets = {
    /** Replaces the stored timeline (services/widgetService.js), or empties it when given null, and redraws. */
    async publish(timeline) {
        const timelineJson = JSON.stringify(timeline);
        if (Platform.OS === 'ios') {
            new ExtensionStorage(getAppGroup().id).set(TIMELINE_KEY, timelineJson);
            ExtensionStorage.reloadWidget();
            ExtensionStorage.reloadControls();
            return;
        }
        await AsyncStorage.setItem(TIMELINE_KEY, timelineJson);
        await Promise.all(
            Object.keys(ANDROID_WIDGETS).map((widgetName) =>
                requestWidgetUpdate({ widgetName, renderWidget: renderAndroidWidget }),
            ),
        );
    },
};

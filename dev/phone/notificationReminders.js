import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { REMINDER_URL } from '../standIns/createLocalReminders';

const CHANNEL_ID = 'bill-reminders';

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Android 13 reports 'denied' before the first request, so only `canAskAgain` identifies a refusal. */
function toPermission({ status, canAskAgain }) {
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel() {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: i18n.t('menu.Bills.title'),
            importance: Notifications.AndroidImportance.DEFAULT,
        });
    }
}

/** The Reminders interface on scheduled local notifications. */
export const notificationReminders = {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
        // Android shows the dialog only to an app that has a channel.
        await createChannel();
        return toPermission(await Notifications.requestPermissionsAsync());
    },

    async schedule(billId, date, text) {
        await createChannel();
        await Notifications.scheduleNotificationAsync({
            identifier: billId,
            content: { title: text },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
    },

    cancel: (billId) => Notifications.cancelScheduledNotificationAsync(billId),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
};

/** Returns a `links` service that also delivers reminder taps, so that they pass the lock like any other link. */
export function addReminderLinks(links) {
    return {
        ...links,
        subscribe(listener) {
            function deliverTap() {
                Notifications.clearLastNotificationResponse();
                listener(REMINDER_URL);
            }

            const unsubscribeFromLinks = links.subscribe(listener);
            const tapSubscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
            // The tap that launched the app arrived before any listener existed.
            if (Notifications.getLastNotificationResponse()) deliverTap();

            return () => {
                unsubscribeFromLinks();
                tapSubscription.remove();
            };
        },
    };
}

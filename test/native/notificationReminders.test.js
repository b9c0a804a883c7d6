import * as Notifications from 'expo-notifications';
import { addReminderLinks, notificationReminders } from '../../dev/phone/notificationReminders';

jest.mock('expo-notifications', () => ({
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
}));

function subscribeToLinks() {
    const listener = jest.fn();
    addReminderLinks({ subscribe: jest.fn() }).subscribe(listener);
    return listener;
}

beforeEach(() => jest.resetAllMocks());

test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notificationReminders.getPermission()).toBe(expectedPermission);
});

test('a reminder is scheduled under its bill id, so that the next one replaces it', async () => {
    const date = new Date('2027-02-19T02:00:00Z');

    await notificationReminders.schedule('rent', date, 'Rent due tomorrow');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'rent',
        content: { title: 'Rent due tomorrow' },
        trigger: { type: 'date', date, channelId: 'bill-reminders' },
    });
});

test('the tap that launched the app is delivered as a link and then cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });

    const listener = subscribeToLinks();

    expect(listener.mock.calls).toEqual([['slipjai://bills']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is delivered as a link', () => {
    const listener = subscribeToLinks();
    const [[handleTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

    handleTap();

    expect(listener.mock.calls).toEqual([['slipjai://bills']]);
});

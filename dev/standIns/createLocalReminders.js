export const REMINDER_URL = 'slipjai://bills';

/** `permissionAnswer` is what the simulated user chooses in the permission dialog. */
export const INITIAL_REMINDER_STATE = { permission: 'undetermined', permissionAnswer: 'granted', reminders: [] };

/** The Reminders interface on a zustand `store` that starts from INITIAL_REMINDER_STATE. */
export function createLocalReminders(store) {
    const listOtherReminders = (billId) => store.getState().reminders.filter((reminder) => reminder.billId !== billId);

    return {
        getPermission: async () => store.getState().permission,

        async requestPermission() {
            store.setState({ permission: store.getState().permissionAnswer });
            return store.getState().permission;
        },

        async schedule(billId, date, text) {
            store.setState({ reminders: [...listOtherReminders(billId), { billId, remindAt: date.getTime(), text }] });
        },

        cancel: async (billId) => store.setState({ reminders: listOtherReminders(billId) }),

        cancelAll: async () => store.setState({ reminders: [] }),
    };
}

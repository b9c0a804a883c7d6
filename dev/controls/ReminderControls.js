import { createDateFormatters } from '../../utils/formatDate';
import { setAppState } from '../standIns/appState';
import { tapReminder, useReminderState } from '../standIns/reminders';
import { ControlGroup, StateSelect } from './ControlGroup';

const { formatDateTime } = createDateFormatters('en');

export const ReminderControls = () => {
    const reminders = useReminderState((state) => state.reminders);

    return (
        <ControlGroup title="Reminders">
            <StateSelect
                label="Notifications"
                store={useReminderState}
                stateKey="permission"
                labelsByValue={{ undetermined: 'not asked yet', granted: 'allowed', denied: 'refused' }}
                onChange={() => setAppState('active')}
            />
            <StateSelect
                label="When asked to notify"
                store={useReminderState}
                stateKey="permissionAnswer"
                labelsByValue={{ granted: 'allow', denied: 'refuse' }}
            />
            {reminders.length === 0 && <p>No reminder is scheduled.</p>}
            {reminders.map(({ billId, remindAt, text }) => (
                <button key={billId} onClick={tapReminder}>
                    Tap “{text}” ({formatDateTime(remindAt)})
                </button>
            ))}
        </ControlGroup>
    );
};

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useReminderPermissionAction } from '../../hooks/useReminderPermissionAction';
import { getReminderStatus } from '../../services/reminderService';
import { openSystemSettings } from '../../services/settingsService';
import { Notice } from '../common';

/** Says when reminders show only as a badge, and offers the way to turn notifications on if there is one. */
export const ReminderNotice = () => {
    const { t } = useTranslation();
    const statusQuery = useQuery(getReminderStatus);
    const permissionAction = useReminderPermissionAction();
    const settingsAction = useAction(openSystemSettings);
    const status = statusQuery.error ? 'unavailable' : statusQuery.data;
    const actionPropsByStatus = {
        undetermined: { actionLabel: t('reminders.allow'), onAction: permissionAction.run },
        denied: { actionLabel: t('reminders.openSettings'), onAction: settingsAction.run },
    };

    if (statusQuery.isLoading || status === 'granted') return null;
    return (
        <Notice
            tone="neutral"
            icon="notifications-off"
            message={t(status === 'unavailable' ? 'reminders.unavailable' : 'reminders.off')}
            {...actionPropsByStatus[status]}
        />
    );
};

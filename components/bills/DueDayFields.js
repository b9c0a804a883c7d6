import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getAdjacentDueDates, hasStarted, isDueDayText, parseDueDay } from '../../rules/commitments';
import { useAppStore } from '../../stores/appStore';
import { Card } from '../cards';
import { Column, Notice } from '../common';
import { ChoiceField, SwitchField, TextField } from '../inputs';

const REMINDER_DAY_COUNTS = [1, 3, 7];

/** The due day and reminder of a bill or plan. `commitment` is the stored one, if it is being edited. */
export const DueDayFields = ({ control, commitment }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const today = useAppStore((state) => state.today);
    const [dueDayText, isPreviousUnpaid] = useWatch({ control, name: ['dueDay', 'isPreviousUnpaid'] });
    const canChooseFirstDue = !(commitment && hasStarted(commitment, today)) && isDueDayText(dueDayText);
    const dueDates = canChooseFirstDue ? getAdjacentDueDates(parseDueDay(dueDayText), today) : null;
    const reminderOptions = [
        { value: null, label: t('common.none') },
        { value: 0, label: t('reminders.onTheDay') },
        ...REMINDER_DAY_COUNTS.map((count) => ({ value: count, label: t('reminders.daysBefore', { count }) })),
    ];

    return (
        <Card>
            <TextField
                control={control}
                name="dueDay"
                label={t('bills.form.dueDay')}
                hint={t('bills.form.dueDayHint')}
                keyboardType="number-pad"
                required
                validate={parseDueDay}
            />
            {dueDates && (
                <Column>
                    <Notice
                        icon="calendar"
                        message={t('bills.form.firstDue', {
                            date: formatShortDate(isPreviousUnpaid ? dueDates.previousDate : dueDates.nextDate),
                        })}
                    />
                    <SwitchField
                        control={control}
                        name="isPreviousUnpaid"
                        label={t('bills.form.previousUnpaid', { date: formatShortDate(dueDates.previousDate) })}
                    />
                </Column>
            )}
            <ChoiceField
                control={control}
                name="remindDaysBefore"
                label={t('reminders.label')}
                options={reminderOptions}
            />
        </Card>
    );
};

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayStart, toBangkokDate } from '../../rules/dates';
import { overridePayday } from '../../services/paydayService';
import { describeError } from '../../utils/describeError';
import { Button } from '../buttons';
import { DateTimeField } from '../inputs';
import { Sheet } from '../modals';

export const PaydayMoveSheet = ({ payday: { scheduledDate, actualDate }, onClose }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const form = useForm({ defaultValues: { paidAt: getDayStart(actualDate) } });
    const moveAction = useAction((services, date) => overridePayday(services, { scheduledDate, actualDate: date }), {
        onSuccess: onClose,
        onError: (error) => form.setError('paidAt', { message: describeError(t, error) }),
    });

    return (
        <Sheet title={t('income.move.title')} onClose={onClose}>
            <DateTimeField
                control={form.control}
                name="paidAt"
                dateOnly
                label={t('income.move.date')}
                hint={t('income.move.hint')}
            />
            <Button
                icon="checkmark-circle"
                label={t('common.save')}
                isBusy={moveAction.isRunning}
                onPress={() => moveAction.run(toBangkokDate(form.getValues('paidAt')))}
            />
            {actualDate !== scheduledDate && (
                <Button
                    variant="neutral"
                    label={t('income.move.reset', { date: formatShortDate(scheduledDate) })}
                    onPress={() => moveAction.run(scheduledDate)}
                />
            )}
        </Sheet>
    );
};

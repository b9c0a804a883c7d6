import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDayStart } from '../../rules/dates';
import { getDatePresets, toDateFilter } from '../../rules/search';
import { useAppStore } from '../../stores/appStore';
import { Button } from '../buttons';
import { ChipGroup, DateTimeField } from '../inputs';
import { Sheet } from '../modals';

export const DateFilterSheet = ({ startDate, endDate, onChange, onClose }) => {
    const { t } = useTranslation();
    const presets = getDatePresets(useAppStore((state) => state.today));
    const presetNames = Object.keys(presets);
    const { control, getValues } = useForm({
        defaultValues: { startAt: startDate && getDayStart(startDate), endAt: endDate && getDayStart(endDate) },
    });

    function applyDates(dates) {
        onClose();
        onChange(dates);
    }

    return (
        <Sheet title={t('common.date')} onClose={onClose}>
            <ChipGroup
                label={t('common.date')}
                options={presetNames.map((name) => ({ value: name, label: t(`history.dates.${name}`) }))}
                value={presetNames.find(
                    (name) => presets[name].startDate === startDate && presets[name].endDate === endDate,
                )}
                onChange={(name) => applyDates(presets[name])}
            />
            <DateTimeField dateOnly control={control} name="startAt" label={t('history.dates.start')} />
            <DateTimeField dateOnly control={control} name="endAt" label={t('history.dates.end')} />
            <Button label={t('history.dates.apply')} onPress={() => applyDates(toDateFilter(getValues()))} />
        </Sheet>
    );
};

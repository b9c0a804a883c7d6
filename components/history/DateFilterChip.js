import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip } from '../buttons';
import { DateFilterSheet } from './DateFilterSheet';

export const DateFilterChip = ({ startDate = null, endDate = null, onChange }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const [isOpen, setIsOpen] = useState(false);

    function getLabel() {
        if (startDate && endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
        if (startDate) return t('history.dates.since', { start: formatDate(startDate) });
        if (endDate) return t('history.dates.until', { end: formatDate(endDate) });
        return t('common.date');
    }

    return (
        <>
            <Chip
                icon="calendar-outline"
                label={getLabel()}
                isSelected={Boolean(startDate || endDate)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <DateFilterSheet
                    startDate={startDate}
                    endDate={endDate}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

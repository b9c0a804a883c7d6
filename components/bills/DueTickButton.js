import { useState } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { TickButton } from '../buttons';
import { TickSheet } from './TickSheet';

/** The checkbox of a due. It opens the sheet that says how the due was paid, or unticks it. */
export const DueTickButton = ({ due }) => {
    const { formatShortDate } = useFormatters();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <TickButton
                label={`${due.name}, ${formatShortDate(due.dueDate)}`}
                isChecked={due.tick !== null}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <TickSheet due={due} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

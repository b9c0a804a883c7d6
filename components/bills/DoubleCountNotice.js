import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';
import { TickSheet } from './TickSheet';

/** For a due that is deducted twice, because its payment is confirmed but not linked. */
export const DoubleCountNotice = ({ due }) => {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Notice
                tone="warning"
                icon="link"
                message={t(due.tick ? 'ticks.recordedTwice' : 'ticks.matchedNotTicked', { name: due.name })}
                actionLabel={t('ticks.checkMatch')}
                onAction={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <TickSheet due={due} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../buttons';
import { ListRow } from '../cards';
import { Badge } from '../common';
import { PaydayMoveSheet } from './PaydayMoveSheet';

export const PaydayRow = ({ icon, label, payday }) => {
    const { t } = useTranslation();
    const { formatDate, formatShortDate } = useFormatters();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const moveButton = (
        <Button
            variant="text"
            compact
            label={t('income.move.action')}
            accessibilityLabel={`${t('income.move.action')}: ${label}`}
            onPress={() => setIsSheetOpen(true)}
        />
    );

    return (
        <>
            <ListRow icon={icon} title={formatDate(payday.actualDate)} detail={label} control={moveButton}>
                {payday.actualDate !== payday.scheduledDate && (
                    <Badge
                        tone="info"
                        label={t('income.move.movedFrom', { date: formatShortDate(payday.scheduledDate) })}
                    />
                )}
            </ListRow>
            {isSheetOpen && <PaydayMoveSheet payday={payday} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

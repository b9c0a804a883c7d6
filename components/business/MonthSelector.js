import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { addMonths } from '../../rules/dates';
import { RoundButton } from '../buttons';
import { AppText, Row } from '../common';

export const MonthSelector = ({ month, lastMonth, onChange }) => {
    const { t } = useTranslation();
    const { formatMonth } = useFormatters();

    return (
        <Row justify="space-between">
            <RoundButton
                icon="chevron-back"
                label={t('business.previousMonth')}
                onPress={() => onChange(addMonths(month, -1))}
            />
            <AppText aria-live="polite" variant="h4">
                {formatMonth(month)}
            </AppText>
            <RoundButton
                icon="chevron-forward"
                label={t('business.nextMonth')}
                disabled={month >= lastMonth}
                onPress={() => onChange(addMonths(month, 1))}
            />
        </Row>
    );
};

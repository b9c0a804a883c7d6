import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Column, IconDisc, Row } from '../common';

const ICON_BY_KIND = {
    surplus: 'leaf',
    deficit: 'wallet',
    unchanged: 'reorder-two',
    decrease: 'trending-down',
    increase: 'trending-up',
    topCategory: 'pie-chart',
    topDay: 'calendar',
    daysWithoutSpending: 'moon',
};

export const ObservationRow = ({ observation: { kind, amountSatang, categoryId, date, dayCount } }) => {
    const { t } = useTranslation();
    const { formatAmount, formatShortDate } = useFormatters();
    const text = t(`stats.observations.${kind}`, {
        amount: formatAmount(amountSatang ?? 0),
        category: categoryId && t(`categories.${categoryId}`),
        date: date && formatShortDate(date),
        count: dayCount,
    });

    return (
        <Row>
            <IconDisc name={ICON_BY_KIND[kind]} />
            <Column fill>
                <AppText variant="label">{text}</AppText>
            </Column>
        </Row>
    );
};

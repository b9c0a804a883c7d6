import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Amount, AppText, Row } from '../common';
import { HomeTile } from './HomeTile';

const FIGURE_PROPS = { variant: 'h4', align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true };

export const HomeTiles = ({ summary, pending }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatAmount } = useFormatters();
    const { cycle, dailySatang, daysRemaining } = summary;
    const reviewCaption =
        pending.totalSatang > 0
            ? t('home.amountToReview', { amount: formatAmount(pending.totalSatang) })
            : t('home.toReview');

    return (
        <Row gap="sm" align="stretch">
            <HomeTile
                isWide
                icon="sunny"
                iconColor="green"
                caption={t('home.perDay')}
                onPress={() => navigation.navigate('Breakdown')}
            >
                <Amount {...FIGURE_PROPS} satang={dailySatang} testID="daily-amount" />
            </HomeTile>
            <HomeTile
                icon="calendar"
                caption={t(cycle.hasPayday ? 'home.toPayday' : 'home.toMonthEnd')}
                onPress={() => navigation.navigate('Income')}
            >
                <AppText {...FIGURE_PROPS} testID="days-remaining">
                    {t('budget.dayCount', { count: daysRemaining })}
                </AppText>
            </HomeTile>
            <HomeTile icon="receipt" caption={reviewCaption} onPress={() => navigation.navigate('Review')}>
                <AppText {...FIGURE_PROPS} testID="pending-count">
                    {t('home.slipCount', { count: pending.count })}
                </AppText>
            </HomeTile>
        </Row>
    );
};

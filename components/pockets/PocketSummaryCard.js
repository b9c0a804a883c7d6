import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../buttons';
import { Card, DetailRow, Divider } from '../cards';
import { Amount, AppText } from '../common';
import { PocketBudget } from './PocketBudget';

/** A pocket's budget, and the time from which transactions move its balance. */
export const PocketSummaryCard = ({ pocket }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();

    return (
        <Card>
            {pocket.budgetSatang !== null && (
                <>
                    <DetailRow label={t('pockets.form.budget')}>
                        <Amount variant="label" satang={pocket.budgetSatang} />
                    </DetailRow>
                    <PocketBudget pocket={pocket} />
                    <Divider />
                </>
            )}
            <AppText variant="detail" color="secondary">
                {pocket.balanceAsOf === null
                    ? t('balance.neverSet')
                    : t('balance.countsFrom', { time: formatDateTime(pocket.balanceAsOf + 1) })}
            </AppText>
            <Button
                compact
                icon="sync"
                label={t(pocket.kind === 'bank' ? 'balance.matchBank' : 'balance.title')}
                onPress={() => navigation.navigate('BalanceForm', { pocketId: pocket.id })}
            />
        </Card>
    );
};

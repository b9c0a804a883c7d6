import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { toBangkokDate } from '../../rules/dates';
import { ListRow } from '../cards';
import { Amount, AppText, Badge, Column, PrivateText } from '../common';

/** One row of searchTransactions. `showDate={false}` shows the time instead, for a list that is grouped by day. */
export const TransactionRow = ({ transaction, showDate = true }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatShortDate, formatTime } = useFormatters();
    const { direction, amountSatang, occurredAt, note, purpose, taxTag } = transaction;

    const trailing = (
        <Column align="flex-end">
            <Amount
                variant="label"
                satang={direction === 'out' ? -amountSatang : amountSatang}
                showPlusSign={direction === 'in'}
                color={direction === 'in' ? 'green' : 'text'}
            />
            <AppText variant="caption" color="muted">
                {showDate ? formatShortDate(toBangkokDate(occurredAt)) : formatTime(occurredAt)}
            </AppText>
        </Column>
    );

    return (
        <ListRow
            testID="transaction-row"
            icon={transaction.categoryIcon}
            iconColor={direction === 'in' ? 'green' : 'accent'}
            title={transaction.counterparty || t(transaction.categoryName)}
            detail={[transaction.pocketName, transaction.toPocketName].filter(Boolean).join(' → ')}
            trailing={trailing}
            onPress={() => navigation.navigate('TransactionForm', { transactionId: transaction.id })}
        >
            {Boolean(note) && (
                <PrivateText variant="detail" color="secondary" numberOfLines={1}>
                    {note}
                </PrivateText>
            )}
            {['refund', 'repayment'].includes(purpose) && (
                <Badge tone="neutral" label={t(`history.purposes.${purpose}`)} />
            )}
            {taxTag && <Badge tone="info" label={t(`taxTags.${taxTag}`)} />}
        </ListRow>
    );
};

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { toBangkokDate } from '../../rules/dates';
import { SATANG_PER_BAHT } from '../../rules/money';
import { isUnreadable } from '../../rules/reviewQueue';
import { AppText } from '../common';
import { FieldHighlight } from './FieldHighlight';
import { PaymentAmount } from './PaymentAmount';

/** From this amount on, the largest type no longer fits beside the thumbnail on a small phone. */
const LONG_AMOUNT_SATANG = 100_000 * SATANG_PER_BAHT;

const TextHeadline = ({ title, detail }) => (
    <>
        <AppText variant="h4">{title}</AppText>
        <AppText variant="detail" color="secondary">
            {detail}
        </AppText>
    </>
);

/** The amount, counterparty and time of a review card. Payday and unreadable cards show a message instead. */
export const CardHeadline = ({ card }) => {
    const { t } = useTranslation();
    const { formatAmount, formatDate, formatDateTime } = useFormatters();
    const { amountSatang, counterparty, direction, doubtfulFields, occurredAt } = card;

    if (card.source === 'payday') {
        const title =
            amountSatang === null
                ? t('review.didSalaryArrive')
                : t('review.didAmountArrive', { amount: formatAmount(amountSatang) });
        return <TextHeadline title={title} detail={`${counterparty} · ${formatDate(toBangkokDate(occurredAt))}`} />;
    }
    if (isUnreadable(card)) {
        return <TextHeadline title={t('review.failedTitle')} detail={t('review.failedDetail')} />;
    }
    return (
        <>
            <FieldHighlight isDoubtful={doubtfulFields.includes('amount')}>
                <PaymentAmount
                    payment={card}
                    variant={amountSatang < LONG_AMOUNT_SATANG ? 'h2' : 'h3'}
                    color={direction === 'in' ? 'green' : 'text'}
                />
            </FieldHighlight>
            {Boolean(counterparty) && (
                <FieldHighlight isDoubtful={doubtfulFields.includes('counterparty')}>
                    <AppText weight="semibold" numberOfLines={2}>
                        {direction === 'in' ? t('review.receivedFrom', { name: counterparty }) : counterparty}
                    </AppText>
                </FieldHighlight>
            )}
            <FieldHighlight isDoubtful={doubtfulFields.includes('date') || card.blockers.includes('dateFuture')}>
                <AppText variant="detail" color="secondary">
                    {occurredAt === null ? t('review.noDate') : formatDateTime(occurredAt)}
                </AppText>
            </FieldHighlight>
        </>
    );
};

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../cards';
import { AppText, Badge, Column, PrivateText, Row } from '../common';
import { SlipImage } from '../scan';
import { PaymentAmount } from './PaymentAmount';
import { PaymentThumbnail } from './PaymentThumbnail';

/** Groups of four characters are easier to compare, and let a long reference wrap between groups. */
function formatReference(qrRef) {
    return qrRef.match(/.{1,4}/g).join(' ');
}

function renderEvidence(payment) {
    if (payment.slip) return <SlipImage slip={payment.slip} />;
    if (payment.alertText) return <PrivateText variant="detail">{payment.alertText}</PrivateText>;
    return <PaymentThumbnail payment={payment} />;
}

/** An original and its duplicate side by side, with each field on one row. */
export const PairComparison = ({ duplicate }) => {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();

    const cellRenderers = {
        role: (payment) =>
            payment === duplicate ? (
                <Badge icon="copy-outline" label={t('duplicates.badge')} />
            ) : (
                <Badge tone="info" icon="receipt-outline" label={t('duplicates.original')} />
            ),
        evidence: renderEvidence,
        amount: (payment) => <PaymentAmount payment={payment} variant="h4" />,
        counterparty: (payment) => (
            <AppText variant="label" weight="semibold">
                {payment.counterparty}
            </AppText>
        ),
        time: (payment) => (
            <AppText variant="detail" color="secondary">
                {payment.occurredAt === null ? t('review.noDate') : formatDateTime(payment.occurredAt)}
            </AppText>
        ),
        reference: ({ slip }) =>
            slip && (
                <AppText variant="caption" color="secondary">
                    {slip.qrRef ? formatReference(slip.qrRef) : t('duplicates.noReference')}
                </AppText>
            ),
    };

    return (
        <Card gap="sm" testID="duplicate-pair">
            {Object.entries(cellRenderers).map(([field, renderCell]) => (
                <Row key={field} align="flex-start">
                    <Column fill>{renderCell(duplicate.original)}</Column>
                    <Column fill>{renderCell(duplicate)}</Column>
                </Row>
            ))}
        </Card>
    );
};

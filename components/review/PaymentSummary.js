import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../hooks/useTheme';
import { AppText, Column, Row } from '../common';
import { PaymentAmount } from './PaymentAmount';
import { PaymentThumbnail } from './PaymentThumbnail';

/** A read-only payment in muted colours: a duplicate, a deleted payment or the other side of a question. */
export const PaymentSummary = ({ payment, badge, isFaded = false }) => {
    const { formatDateTime } = useFormatters();
    const styles = useStyles();

    return (
        <Row>
            <View style={isFaded && styles.faded}>
                <PaymentThumbnail payment={payment} />
            </View>
            <Column fill>
                {badge}
                <PaymentAmount payment={payment} variant="h4" color="neutralText" />
                {Boolean(payment.counterparty) && (
                    <AppText variant="label" color="neutralText" numberOfLines={2}>
                        {payment.counterparty}
                    </AppText>
                )}
                {payment.occurredAt !== null && (
                    <AppText variant="detail" color="neutralText">
                        {formatDateTime(payment.occurredAt)}
                    </AppText>
                )}
            </Column>
        </Row>
    );
};

const useStyles = createStyles((theme) => ({ faded: { opacity: theme.opacity.disabled } }));

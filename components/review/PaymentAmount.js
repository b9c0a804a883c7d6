import { useTranslation } from 'react-i18next';
import { Amount, AppText } from '../common';

/** The payment's amount, with a plus sign for money received. Takes AppText's props. */
export const PaymentAmount = ({ payment, ...textProps }) => {
    const { t } = useTranslation();

    if (payment.amountSatang === null) {
        return (
            <AppText {...textProps} variant="body" weight="bold">
                {t('review.noAmount')}
            </AppText>
        );
    }
    return <Amount satang={payment.amountSatang} showPlusSign={payment.direction === 'in'} {...textProps} />;
};

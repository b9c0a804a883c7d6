import { useTranslation } from 'react-i18next';
import { isCreditKind, parsePocketBalance } from '../../rules/pockets';
import { AmountField } from '../inputs';

/** The form field "balance", which for a card or pay-later pocket is the amount owed. */
export const BalanceField = ({ control, pocketKind, required }) => {
    const { t } = useTranslation();
    const isCredit = isCreditKind(pocketKind);

    return (
        <AmountField
            control={control}
            name="balance"
            label={t(isCredit ? 'balance.owed' : 'balance.current')}
            hint={t(isCredit ? 'balance.owedHint' : 'balance.currentHint')}
            isBalance={!isCredit}
            required={required}
            validate={(text, formValues) => parsePocketBalance(text, formValues.kind ?? pocketKind)}
        />
    );
};

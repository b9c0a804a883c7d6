import { useTranslation } from 'react-i18next';
import { MAX_COUNTERPARTY_LENGTH } from '../../rules/transactionChecks';
import { TextField } from '../inputs';

export const CounterpartyField = ({ control }) => {
    const { t } = useTranslation();

    return (
        <TextField
            control={control}
            name="counterparty"
            label={t('bills.form.counterparty')}
            hint={t('bills.form.counterpartyHint')}
            maxLength={MAX_COUNTERPARTY_LENGTH}
        />
    );
};

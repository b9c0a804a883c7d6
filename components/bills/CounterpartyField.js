import { useTranslation } from 'react-i18next';
import { TextField } from '../inputs';

const MAX_COUNTERPARTY_LENGTH = 200;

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

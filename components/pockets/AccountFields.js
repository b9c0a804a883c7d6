import { useTranslation } from 'react-i18next';
import { listBanksForKind, parseAccountSuffix } from '../../rules/pockets';
import { Card } from '../cards';
import { SelectField, TextField } from '../inputs';

/** The bank and account suffix by which slips find a pocket. */
export const AccountFields = ({ control, pocketKind }) => {
    const { t, i18n } = useTranslation();
    const bankOptions = listBanksForKind(pocketKind).map((bank) => ({ value: bank.code, label: bank[i18n.language] }));

    return (
        <Card>
            <SelectField
                control={control}
                name="bankCode"
                label={t('pockets.form.bank')}
                options={[{ value: null, label: t('pockets.form.anyBank') }, ...bankOptions]}
            />
            <TextField
                control={control}
                name="accountSuffix"
                label={t('pockets.form.suffix')}
                hint={t('pockets.form.suffixHint')}
                keyboardType="number-pad"
                validate={parseAccountSuffix}
            />
        </Card>
    );
};

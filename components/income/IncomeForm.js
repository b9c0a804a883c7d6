import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INCOME_KIND_ICONS } from '../../config/incomeKinds';
import { useServices } from '../../hooks/useServices';
import { parseDisplayName } from '../../rules/displayName';
import { parseAmount } from '../../rules/money';
import { isCreditKind } from '../../rules/pockets';
import { canBalanceIncludeSalary, markSalaryInBalance } from '../../services/earlySalaryService';
import { deleteIncomeSource, saveIncomeSource } from '../../services/incomeService';
import { askConfirmation } from '../../stores/confirmationStore';
import { toAmountText } from '../../utils/formatMoney';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, ChoiceField, PocketField, SwitchField, TextField } from '../inputs';
import { PayDaysField } from './PayDaysField';

function toFormValues(source) {
    return {
        kind: source.kind ?? 'salary',
        name: source.name ?? '',
        amountText: toAmountText(source.expectedSatang),
        payDays: source.payDays ?? [],
        usesPreviousWorkingDay: source.usesPreviousWorkingDay ?? false,
        pocketId: source.pocketId ?? null,
        counterparty: source.counterparty ?? '',
    };
}

/** `source` is a stored income source, or the initial values of a new one. */
export const IncomeForm = ({ title, source }) => {
    const { t } = useTranslation();
    const services = useServices();
    const form = useForm({ defaultValues: toFormValues(source) });
    const { control } = form;
    const kind = useWatch({ control, name: 'kind' });
    const kindLabel = t(`income.kinds.${kind}`);
    const kindOptions = Object.entries(INCOME_KIND_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`income.kinds.${value}`),
    }));

    function askIfBalanceIncludesSalary() {
        return askConfirmation({
            title: t('income.form.paydayNear'),
            message: t('income.form.isSalaryInBalance'),
            confirmLabel: t('balance.included'),
            cancelLabel: t('balance.notYet'),
        });
    }

    async function saveValues({ amountText, name, ...values }) {
        const expectedSatang = amountText.trim() === '' ? null : parseAmount(amountText);
        const id = await saveIncomeSource(services, {
            ...values,
            id: source.id,
            name: name.trim() || kindLabel,
            expectedSatang,
        });
        if ((await canBalanceIncludeSalary(services, id)) && (await askIfBalanceIncludesSalary())) {
            await markSalaryInBalance(services, id);
        }
    }

    const deletion = source.id && {
        title: t('income.form.deleteTitle'),
        message: t('income.form.deleteMessage'),
        onDelete: () => deleteIncomeSource(services, source.id),
    };

    return (
        <FormPage title={title} form={form} onSubmit={saveValues} deletion={deletion}>
            <Card>
                <ChoiceField
                    control={control}
                    name="kind"
                    label={t('income.form.kind')}
                    hint={t(`income.form.kindHints.${kind}`)}
                    options={kindOptions}
                />
                <AmountField
                    control={control}
                    name="amountText"
                    required={false}
                    label={t(kind === 'shopSales' ? 'income.form.dailyAmount' : 'income.form.amount')}
                    hint={t('income.form.amountHint')}
                />
            </Card>
            {kind !== 'shopSales' && (
                <Card>
                    <PayDaysField control={control} name="payDays" />
                    {kind === 'salary' && (
                        <SwitchField
                            control={control}
                            name="usesPreviousWorkingDay"
                            label={t('income.form.previousWorkingDay')}
                            hint={t('income.form.previousWorkingDayHint')}
                        />
                    )}
                </Card>
            )}
            <Card>
                <PocketField
                    control={control}
                    name="pocketId"
                    label={t('income.form.pocket')}
                    filter={(pocket) => !isCreditKind(pocket.kind)}
                />
                <TextField
                    control={control}
                    name="name"
                    label={t('income.form.name')}
                    placeholder={kindLabel}
                    validate={parseDisplayName}
                />
                {kind !== 'shopSales' && (
                    <TextField
                        control={control}
                        name="counterparty"
                        label={t('income.form.sender')}
                        hint={t('income.form.senderHint')}
                    />
                )}
            </Card>
        </FormPage>
    );
};

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { parseAmount } from '../../rules/money';
import { assertDifferentPockets, getDefaultPayingPocketId } from '../../rules/pockets';
import { deleteAllocation, saveAllocation } from '../../services/allocationService';
import { toAmountText } from '../../utils/formatMoney';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, PocketField } from '../inputs';

/** Edits `allocation`, or adds a line that starts from `defaults`. */
export const AllocationForm = ({ title, allocation, defaults = {}, pockets }) => {
    const { t } = useTranslation();
    const services = useServices();
    const initial = allocation ?? defaults;
    const form = useForm({
        defaultValues: {
            amount: toAmountText(initial.amountSatang),
            fromPocketId: initial.fromPocketId ?? getDefaultPayingPocketId(pockets),
            toPocketId: initial.toPocketId ?? null,
        },
    });
    const { control } = form;
    const deletion = allocation && {
        title: t('salarySplit.deleteTitle'),
        message: t('salarySplit.deleteMessage'),
        onDelete: () => deleteAllocation(services, allocation.id),
    };

    function submitLine({ amount, ...pocketIds }) {
        const { id, payDay } = initial;
        return saveAllocation(services, { ...pocketIds, id, payDay, amountSatang: parseAmount(amount) });
    }

    return (
        <FormPage title={title} form={form} onSubmit={submitLine} deletion={deletion}>
            <Card>
                <AmountField control={control} name="amount" label={t('common.amount')} />
                <PocketField control={control} name="fromPocketId" label={t('salarySplit.from')} required />
                <PocketField
                    control={control}
                    name="toPocketId"
                    label={t('salarySplit.to')}
                    required
                    validate={(toPocketId, { fromPocketId }) => assertDifferentPockets(fromPocketId, toPocketId)}
                />
            </Card>
        </FormPage>
    );
};

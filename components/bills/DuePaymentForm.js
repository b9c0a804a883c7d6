import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { getDueKey } from '../../rules/dues';
import { parseAmount } from '../../rules/money';
import { recordPayment } from '../../services/tickService';
import { toAmountText } from '../../utils/formatMoney';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, PocketField } from '../inputs';

/** Records the payment of a due with an amount or a pocket other than the usual one. */
export const DuePaymentForm = ({ title, due }) => {
    const { t } = useTranslation();
    const services = useServices();
    const form = useForm({ defaultValues: { amount: toAmountText(due.amountSatang), pocketId: due.payingPocketId } });

    function submitPayment({ amount, pocketId }) {
        return recordPayment(services, getDueKey(due), { amountSatang: parseAmount(amount), pocketId });
    }

    return (
        <FormPage
            title={title}
            subtitle={due.name}
            form={form}
            submitLabel={t('ticks.saveAndTick')}
            onSubmit={submitPayment}
        >
            <Card>
                <AmountField control={form.control} name="amount" label={t('common.amount')} />
                <PocketField
                    control={form.control}
                    name="pocketId"
                    label={t('budget.paidFrom')}
                    filter={({ id }) => id !== due.toPocketId && id !== due.payLaterPocketId}
                    required
                />
            </Card>
        </FormPage>
    );
};

import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { getDefaultPayingPocketId, isCreditKind } from '../../rules/pockets';
import { deleteBill, saveBill } from '../../services/billService';
import { NameField } from '../budget';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, PocketField } from '../inputs';
import { CounterpartyField } from './CounterpartyField';
import { DueDayFields } from './DueDayFields';
import { useCommitmentForm } from './useCommitmentForm';

const isCreditPocket = (pocket) => isCreditKind(pocket.kind);

/** Edits `bill`, or adds one that starts from `defaults`. */
export const BillForm = ({ title, bill, defaults, pockets }) => {
    const { t } = useTranslation();
    const services = useServices();
    const initial = bill ?? { pocketId: getDefaultPayingPocketId(pockets), ...defaults };
    const extraValues = { cardPocketId: initial.cardPocketId ?? null };
    const { form, submitValues } = useCommitmentForm({ initial, extraValues, saveCommitment: saveBill });
    const { control } = form;
    const deletion = bill && {
        title: t('budget.deleteTitle', { name: bill.name }),
        message: t('bills.form.deleteMessage'),
        onDelete: () => deleteBill(services, bill.id),
    };

    return (
        <FormPage title={title} form={form} onSubmit={submitValues} deletion={deletion}>
            <Card>
                <NameField control={control} placeholder={t('bills.form.namePlaceholder')} />
                <AmountField control={control} name="amount" label={t('common.amount')} />
            </Card>
            <DueDayFields control={control} commitment={bill} />
            <Card>
                <PocketField control={control} name="pocketId" label={t('budget.paidFrom')} />
                {pockets.some(isCreditPocket) && (
                    <PocketField
                        control={control}
                        name="cardPocketId"
                        label={t('bills.form.statementOf')}
                        hint={t('bills.form.statementHint')}
                        filter={isCreditPocket}
                        extraOptions={[{ value: null, label: t('bills.form.notStatement'), icon: 'receipt' }]}
                    />
                )}
                <CounterpartyField control={control} />
            </Card>
        </FormPage>
    );
};

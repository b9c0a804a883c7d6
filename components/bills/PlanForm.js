import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { assertPaidWithinTotal, parsePaidCount, parseTotalCount } from '../../rules/commitments';
import { getDefaultPayingPocketId, hasDebt } from '../../rules/pockets';
import { deletePlan, savePlan } from '../../services/planService';
import { InclusionField, NameField } from '../budget';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, PocketField, TextField } from '../inputs';
import { CounterpartyField } from './CounterpartyField';
import { DueDayFields } from './DueDayFields';
import { useCommitmentForm } from './useCommitmentForm';

function validatePaidCount(text, { totalCount }) {
    const paidCount = parsePaidCount(text);
    if (totalCount !== '') assertPaidWithinTotal(paidCount, parseTotalCount(totalCount));
}

/** Edits `plan`, or adds one that starts from `defaults`. */
export const PlanForm = ({ title, plan, defaults, pockets }) => {
    const { t } = useTranslation();
    const services = useServices();
    const initial = plan ?? { payingPocketId: getDefaultPayingPocketId(pockets), ...defaults };
    const extraValues = {
        totalCount: String(initial.totalCount ?? ''),
        initialPaidCount: String(initial.initialPaidCount ?? ''),
        payingPocketId: initial.payingPocketId,
        isIncludedInDebt: null,
    };
    const { form, submitValues } = useCommitmentForm({ initial, extraValues, saveCommitment: savePlan });
    const { control } = form;
    const pocketId = useWatch({ control, name: 'pocketId' });
    const pocket = pockets.find(({ id }) => id === pocketId);
    const asksAboutDebt = !plan && pocket !== undefined && hasDebt(pocket);
    const deletion = plan && {
        title: t('budget.deleteTitle', { name: plan.name }),
        message: t('bills.form.deleteMessage'),
        onDelete: () => deletePlan(services, plan.id),
    };

    function submitPlan(values) {
        return submitValues({
            ...values,
            initialPaidCount: values.initialPaidCount.trim() || 0,
            isIncludedInDebt: asksAboutDebt && values.isIncludedInDebt,
        });
    }

    return (
        <FormPage title={title} form={form} onSubmit={submitPlan} deletion={deletion}>
            <Card>
                <NameField control={control} placeholder={t('plans.form.namePlaceholder')} />
                <AmountField control={control} name="amount" label={t('plans.form.amount')} />
                <TextField
                    control={control}
                    name="totalCount"
                    label={t('plans.form.totalCount')}
                    keyboardType="number-pad"
                    required
                    validate={parseTotalCount}
                />
                <TextField
                    control={control}
                    name="initialPaidCount"
                    label={t('plans.form.paidCount')}
                    hint={plan?.ticks.length > 0 && t('plans.form.paidCountHint')}
                    placeholder="0"
                    keyboardType="number-pad"
                    validate={validatePaidCount}
                />
            </Card>
            <DueDayFields control={control} commitment={plan} />
            <Card>
                <PocketField
                    control={control}
                    name="pocketId"
                    label={t('plans.form.pocket')}
                    hint={t('plans.form.pocketHint')}
                />
                {pocket?.kind === 'paylater' && (
                    <PocketField
                        control={control}
                        name="payingPocketId"
                        label={t('budget.paidFrom')}
                        filter={({ kind }) => kind !== 'paylater'}
                    />
                )}
                {asksAboutDebt && (
                    <InclusionField
                        control={control}
                        name="isIncludedInDebt"
                        label={t('plans.form.includedInDebt', { pocket: pocket.name })}
                        hint={t('plans.form.includedInDebtHint')}
                    />
                )}
                <CounterpartyField control={control} />
            </Card>
        </FormPage>
    );
};

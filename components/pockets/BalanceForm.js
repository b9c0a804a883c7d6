import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { getResultOrNull } from '../../rules/getResultOrNull';
import { isSalarySized } from '../../rules/income';
import { isCreditKind, parsePocketBalance } from '../../rules/pockets';
import { setPocketBalance } from '../../services/balanceService';
import { InclusionField } from '../budget';
import { Card, DetailRow, Divider } from '../cards';
import { Amount, FormPage } from '../common';
import { BalanceField } from './BalanceField';

export const BalanceForm = ({ title, pocket, pendingCount, hasPendingSalary, upcomingSalary, planPrincipalSatang }) => {
    const { t } = useTranslation();
    const services = useServices();
    const { formatAmount } = useFormatters();
    const form = useForm({
        defaultValues: { balance: '', includesPending: null, includesSalary: null, includesPlans: null },
    });
    const { control } = form;
    const balanceText = useWatch({ control, name: 'balance' });
    const typedSatang = getResultOrNull(() => parsePocketBalance(balanceText, pocket.kind));
    const hasSalarySizedIncrease =
        upcomingSalary !== null &&
        typedSatang !== null &&
        isSalarySized(typedSatang - pocket.balanceSatang, upcomingSalary);

    function submitBalance({ balance, includesPending, includesSalary, includesPlans }) {
        return setPocketBalance(services, {
            pocketId: pocket.id,
            balanceSatang: parsePocketBalance(balance, pocket.kind),
            includesPending: includesPending ?? true,
            includesSalary: includesSalary ?? true,
            includesEarlySalary: hasSalarySizedIncrease && includesSalary,
            includesPlans: includesPlans ?? false,
        });
    }

    return (
        <FormPage title={title} subtitle={pocket.name} form={form} onSubmit={submitBalance}>
            <Card>
                <DetailRow label={t('balance.recorded')}>
                    <Amount variant="label" satang={pocket.balanceSatang} />
                </DetailRow>
                <Divider />
                <BalanceField control={control} pocketKind={pocket.kind} required />
                {pendingCount > 0 && (
                    <InclusionField
                        control={control}
                        name="includesPending"
                        label={t('balance.includesPending', { count: pendingCount })}
                        hint={t('balance.includesPendingHint')}
                    />
                )}
                {hasPendingSalary && (
                    <InclusionField control={control} name="includesSalary" label={t('balance.includesSalary')} />
                )}
                {hasSalarySizedIncrease && (
                    <InclusionField control={control} name="includesSalary" label={t('balance.includesEarlySalary')} />
                )}
                {isCreditKind(pocket.kind) && planPrincipalSatang > 0 && (
                    <InclusionField
                        control={control}
                        name="includesPlans"
                        label={t('balance.includesPlans', { amount: formatAmount(planPrincipalSatang) })}
                        hint={t('plans.form.includedInDebtHint')}
                    />
                )}
            </Card>
        </FormPage>
    );
};

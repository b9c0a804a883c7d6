import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { toBangkokDate } from '../../rules/dates';
import { getResultOrNull } from '../../rules/getResultOrNull';
import { parseAmount } from '../../rules/money';
import { listExpenseCandidates } from '../../services/splitService';
import { ErrorNotice } from '../common';
import { DateTimeField, PocketField, SelectField } from '../inputs';

/** The form's `expenseId` until the payments that match its total have loaded. */
export const UNRESOLVED_EXPENSE_ID = '';

/** Chooses the split's one expense: a recorded payment of the same total when there is one, or else a pocket. */
export const ExpenseFields = ({ form: { control, setValue }, hasPockets }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const [total, expenseId] = useWatch({ control, name: ['total', 'expenseId'] });
    const totalSatang = getResultOrNull(() => parseAmount(total));
    const { data: candidates, error } = useQuery(listExpenseCandidates, totalSatang);
    const expenses = candidates?.expenses ?? [];
    const suggestedId = candidates?.totalSatang === totalSatang ? candidates.suggestedId : UNRESOLVED_EXPENSE_ID;

    useEffect(() => {
        setValue('expenseId', suggestedId);
    }, [setValue, suggestedId]);

    const expenseOptions = expenses.map((expense) => ({
        value: expense.id,
        icon: expense.categoryIcon,
        label: `${formatShortDate(toBangkokDate(expense.occurredAt))} · ${expense.counterparty || t(expense.categoryName)}`,
        detail: expense.pocketName,
    }));
    const newPocketOption = { value: null, label: t('transactionForm.newPocket', { name: t('pocketKinds.bank') }) };

    return (
        <>
            <ErrorNotice error={error} />
            {expenses.length > 0 && (
                <SelectField
                    control={control}
                    name="expenseId"
                    label={t('splits.form.expense')}
                    hint={t('splits.form.expenseHint')}
                    options={[...expenseOptions, { value: null, icon: 'add', label: t('splits.form.newExpense') }]}
                />
            )}
            {!expenseId && (
                <>
                    <PocketField
                        required={hasPockets}
                        extraOptions={hasPockets ? [] : [newPocketOption]}
                        control={control}
                        name="pocketId"
                        label={t('splits.form.pocket')}
                    />
                    <DateTimeField dateOnly control={control} name="paidAt" label={t('common.date')} />
                </>
            )}
        </>
    );
};

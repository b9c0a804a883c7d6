import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { getResultOrNull } from '../../rules/getResultOrNull';
import { parseAmount } from '../../rules/money';
import { listExpenseCandidates } from '../../services/splitService';
import { PocketField, SelectField } from '../inputs';

/** Chooses the split's one expense: a recorded payment of the same total when there is one, or else a pocket. */
export const ExpenseFields = ({ form: { control, setValue } }) => {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const [total, expenseId] = useWatch({ control, name: ['total', 'expenseId'] });
    const totalSatang = getResultOrNull(() => parseAmount(total));
    const { expenses = [], suggestedId = null } = useQuery(listExpenseCandidates, totalSatang).data ?? {};

    useEffect(() => {
        setValue('expenseId', suggestedId);
    }, [setValue, suggestedId, totalSatang]);

    const expenseOptions = expenses.map((expense) => ({
        value: expense.id,
        icon: expense.categoryIcon,
        label: expense.counterparty || t(expense.categoryName),
        detail: formatDateTime(expense.occurredAt),
    }));

    return (
        <>
            {expenses.length > 0 && (
                <SelectField
                    control={control}
                    name="expenseId"
                    label={t('splits.form.expense')}
                    hint={t('splits.form.expenseHint')}
                    options={[...expenseOptions, { value: null, icon: 'add', label: t('splits.form.newExpense') }]}
                />
            )}
            {expenseId === null && (
                <PocketField required control={control} name="pocketId" label={t('splits.form.pocket')} />
            )}
        </>
    );
};

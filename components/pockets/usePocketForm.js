import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { parseAmount } from '../../rules/money';
import { parsePocketBalance } from '../../rules/pockets';
import { getBalanceQuestions, setPocketBalance } from '../../services/balanceService';
import { savePocket } from '../../services/pocketService';
import { toAmountText } from '../../utils/formatMoney';

function toFormValues({ name, kind, bankCode, accountSuffix, budgetSatang, isSavings, isBusiness }) {
    return {
        name: name ?? '',
        kind: kind ?? 'bank',
        balance: '',
        bankCode: bankCode ?? null,
        accountSuffix: accountSuffix ?? '',
        budget: toAmountText(budgetSatang),
        isSavings: isSavings ?? false,
        isBusiness: isBusiness ?? false,
    };
}

/** `initial` is the stored pocket, or the defaults of a new one. `pendingQuestion` holds PendingSlipsSheet's props. */
export function usePocketForm(initial) {
    const services = useServices();
    const form = useForm({ defaultValues: toFormValues(initial) });
    const [pendingQuestion, setPendingQuestion] = useState(null);

    // Pending slips find a new pocket only once it is saved, so this question cannot be a field of the form.
    const pendingQuestionAction = useAction(async (_, { pocketId, balanceSatang }) => {
        const { pendingCount } = await getBalanceQuestions(services, pocketId);
        if (pendingCount === 0) return;
        const includesPending = await new Promise((resolve) => setPendingQuestion({ pendingCount, onAnswer: resolve }));
        setPendingQuestion(null);
        if (!includesPending) {
            await setPocketBalance(services, { pocketId, balanceSatang, includesPending });
        }
    });

    async function submitValues({ balance, budget, ...values }) {
        const balanceSatang = balance.trim() === '' ? null : parsePocketBalance(balance, values.kind);
        const budgetSatang = budget.trim() === '' ? null : parseAmount(budget);
        const pocketId = await savePocket(services, { ...values, id: initial.id, balanceSatang, budgetSatang });
        if (balanceSatang !== null) {
            await pendingQuestionAction.run({ pocketId, balanceSatang });
        }
    }

    return { form, submitValues, pendingQuestion };
}

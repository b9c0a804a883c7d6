import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { parseAmount } from '../../rules/money';
import { parsePocketBalance } from '../../rules/pockets';
import { getBalanceQuestions, setPocketBalance } from '../../services/balanceService';
import { savePocket } from '../../services/pocketService';
import { askConfirmation } from '../../stores/confirmationStore';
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
    const { t } = useTranslation();
    const services = useServices();
    const form = useForm({ defaultValues: toFormValues(initial) });
    const [pendingQuestion, setPendingQuestion] = useState(null);

    async function askIfBalanceIncludesPending(pendingCount) {
        const includesPending = await new Promise((resolve) => setPendingQuestion({ pendingCount, onAnswer: resolve }));
        setPendingQuestion(null);
        return includesPending;
    }

    function askIfBalanceIncludesSalary() {
        return askConfirmation({
            title: t('income.kinds.salary'),
            message: t('balance.includesSalary'),
            confirmLabel: t('balance.included'),
            cancelLabel: t('balance.notYet'),
        });
    }

    // Pending cards find a new pocket only once it is saved, so these questions cannot be fields of the form.
    const pendingQuestionAction = useAction(async (_, { pocketId, balanceSatang }) => {
        const { pendingCount, hasPendingSalary } = await getBalanceQuestions(services, pocketId);
        const includesPending = pendingCount > 0 ? await askIfBalanceIncludesPending(pendingCount) : true;
        const includesSalary = hasPendingSalary ? await askIfBalanceIncludesSalary() : null;
        if (!includesPending || hasPendingSalary) {
            await setPocketBalance(services, { pocketId, balanceSatang, includesPending, includesSalary });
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

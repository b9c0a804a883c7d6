import { useForm } from 'react-hook-form';
import { useReminderPermissionAction } from '../../hooks/useReminderPermissionAction';
import { useServices } from '../../hooks/useServices';
import { DEFAULT_REMIND_DAYS_BEFORE } from '../../rules/commitments';
import { parseAmount } from '../../rules/money';
import { toAmountText } from '../../utils/formatMoney';

function toFormValues({ name, amountSatang, dueDay, pocketId, counterparty, remindDaysBefore }) {
    return {
        name: name ?? '',
        amount: toAmountText(amountSatang),
        dueDay: String(dueDay ?? ''),
        isPreviousUnpaid: false,
        pocketId: pocketId ?? null,
        counterparty: counterparty ?? '',
        remindDaysBefore: remindDaysBefore === undefined ? DEFAULT_REMIND_DAYS_BEFORE : remindDaysBefore,
    };
}

/**
 * The form state that bills and plans share. `initial` is the stored record or the defaults of a new one, and
 * `extraValues` are the form's other fields.
 */
export function useCommitmentForm({ initial, extraValues, saveCommitment }) {
    const services = useServices();
    const permissionAction = useReminderPermissionAction();
    const form = useForm({ defaultValues: { ...toFormValues(initial), ...extraValues } });

    async function submitValues({ amount, ...values }) {
        await saveCommitment(services, { ...values, id: initial.id, amountSatang: parseAmount(amount) });
        if (values.remindDaysBefore !== null) {
            await permissionAction.run();
        }
    }

    return { form, submitValues };
}

import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { isUnreadable } from '../../rules/reviewQueue';
import { MAX_COUNTERPARTY_LENGTH, MAX_NOTE_LENGTH } from '../../rules/transactionChecks';
import { saveTransaction } from '../../services/transactionService';
import { openTab } from '../../stores/navigationStore';
import { showToast } from '../../stores/toastStore';
import { deleteWithUndo } from '../../stores/undoableActions';
import {
    assertNotFuture,
    fromFormValues,
    getPocketProposal,
    hasFeeField,
    parseFee,
    toFormValues,
} from '../../utils/transactionForm';
import { HideAmountsButton } from '../buttons';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, DateTimeField, TextField } from '../inputs';
import { SlipImage } from '../scan';
import { ClassificationFields } from './ClassificationFields';
import { DirectionField } from './DirectionField';
import { EvidenceSection } from './EvidenceSection';
import { PocketFields } from './PocketFields';
import { SupportCard } from './SupportCard';

/** An import can change the transaction while its form is open. Untouched fields follow it; edited ones do not. */
const RESET_OPTIONS = { keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true };

/** Edits `transaction`, or adds it when it has no id. Saving confirms it. */
export const TransactionForm = ({ title, transaction, pockets, categories }) => {
    const { t } = useTranslation();
    const services = useServices();
    const getProposal = (direction) => getPocketProposal(t, transaction, { direction, pockets });
    const form = useForm({
        values: toFormValues(transaction, getProposal(transaction.direction)),
        resetOptions: RESET_OPTIONS,
    });
    const { control } = form;
    const direction = useWatch({ control, name: 'direction' });
    const proposal = getProposal(direction);
    const { id, slip } = transaction;
    const isConfirmedOnSave = transaction.status === 'pending' && !transaction.question;
    const doubtfulFields = isUnreadable(transaction) ? [] : transaction.doubtfulFields;
    const getHint = (field) => doubtfulFields.includes(field) && t('transactionForm.doubtful');

    async function saveValues(values) {
        const { hasQuestion } = await saveTransaction(services, fromFormValues(values, transaction, proposal));
        if (hasQuestion) {
            showToast({
                message: t('transactionForm.savedWithQuestion'),
                actionLabel: t('tabs.Review'),
                onAction: () => openTab('Review'),
            });
        } else {
            showToast({ message: t('transactionForm.saved') });
        }
    }

    const deletion = id && {
        title: t('transactionForm.deleteTitle'),
        message: t('transactionForm.deleteMessage'),
        onDelete: () => deleteWithUndo(services, id),
    };

    return (
        <FormPage
            title={title}
            actions={<HideAmountsButton />}
            form={form}
            submitLabel={t(isConfirmedOnSave ? 'transactionForm.saveAndConfirm' : 'common.save')}
            deletion={deletion}
            onSubmit={saveValues}
        >
            {slip && <SlipImage slip={slip} />}
            <DirectionField form={form} transaction={transaction} />
            <Card gap="lg">
                <AmountField control={control} name="amount" label={t('common.amount')} hint={getHint('amount')} />
                {hasFeeField(transaction, direction) && (
                    <AmountField
                        control={control}
                        name="fee"
                        label={t('transactionForm.fee')}
                        required={false}
                        validate={parseFee}
                    />
                )}
                {direction !== 'transfer' && (
                    <TextField
                        control={control}
                        name="counterparty"
                        label={t(`transactionForm.counterparty.${direction}`)}
                        hint={getHint('counterparty')}
                        maxLength={MAX_COUNTERPARTY_LENGTH}
                    />
                )}
                <DateTimeField
                    required
                    control={control}
                    name="occurredAt"
                    label={t('transactionForm.dateAndTime')}
                    hint={getHint('date')}
                    validate={(occurredAt) => assertNotFuture(occurredAt, services.clock.now())}
                />
                <PocketFields
                    control={control}
                    transaction={transaction}
                    direction={direction}
                    proposal={proposal}
                    hint={getHint('pocket')}
                />
            </Card>
            <Card gap="lg">
                <ClassificationFields
                    control={control}
                    transaction={transaction}
                    pockets={pockets}
                    categories={categories}
                />
                <TextField
                    isPrivate
                    multiline
                    control={control}
                    name="note"
                    label={t('common.note')}
                    maxLength={MAX_NOTE_LENGTH}
                />
            </Card>
            <EvidenceSection transaction={transaction} />
            {slip && slip.readState !== 'read' && <SupportCard slip={slip} />}
        </FormPage>
    );
};

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { askConfirmation } from '../../stores/confirmationStore';
import { describeError } from '../../utils/describeError';
import { Button } from '../buttons/Button';
import { Notice } from './Notice';
import { Page } from './Page';

/**
 * A Page for a react-hook-form `form`, with a pinned save button and a question before edits are discarded.
 * `onSubmit(values)` may reject: the error is shown and the fields keep their values. When it resolves, the screen
 * closes, or `onSaved(result)` navigates instead. `deletion` is `{ title, message, onDelete }` and adds Delete.
 */
export const FormPage = ({ form, onSubmit, onSaved, submitLabel, deletion, children, ...pageProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isDirty, errors } = useFormState({ control: form.control });
    const allowLeaving = useDiscardGuard(isDirty);
    const showFailure = (error) => form.setError('root', { message: describeError(t, error) });
    const hasFieldErrors = Object.keys(errors).some((fieldName) => fieldName !== 'root');

    useEffect(() => {
        if (!errors.root) return undefined;
        return form.watch(() => form.clearErrors('root')).unsubscribe;
    }, [form, errors.root]);

    async function saveValues(values) {
        const result = await onSubmit(values);
        allowLeaving();
        if (onSaved) {
            onSaved(result);
        } else {
            navigation.goBack();
        }
    }

    async function deleteRecord() {
        const { onDelete, ...texts } = deletion;
        if (await askConfirmation({ ...texts, confirmLabel: t('common.delete'), isDestructive: true })) {
            await onDelete();
            allowLeaving();
            navigation.goBack();
        }
    }

    const submitAction = useAction(() => form.handleSubmit(saveValues)(), { onError: showFailure });
    const deleteAction = useAction(deleteRecord, { onError: showFailure });

    const footer = (
        <>
            {errors.root && <Notice tone="warning" message={errors.root.message} />}
            {hasFieldErrors && <Notice tone="warning" message={t('errors.checkFields')} />}
            <Button
                icon="checkmark-circle"
                label={submitLabel ?? t('common.save')}
                isBusy={submitAction.isRunning}
                onPress={submitAction.run}
            />
        </>
    );

    return (
        <Page {...pageProps} footer={footer}>
            {children}
            {deletion && (
                <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={deleteAction.run} />
            )}
        </Page>
    );
};

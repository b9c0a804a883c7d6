import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { canReceivePromptPay, formatPromptPayId, parsePromptPayId } from '../../rules/promptPay';
import { removePromptPayId, savePromptPayId } from '../../services/promptPayService';
import { Card } from '../cards';
import { FormPage, Notice } from '../common';
import { PocketField, TextField } from '../inputs';

const MAX_TYPED_ID_LENGTH = 40;

export const PromptPayForm = ({ promptPayId, pocketId }) => {
    const { t } = useTranslation();
    const services = useServices();
    const form = useForm({ defaultValues: { promptPayId: formatPromptPayId(promptPayId), pocketId } });
    const deletion = {
        title: t('promptPay.removeTitle'),
        message: t('promptPay.removeMessage'),
        onDelete: () => removePromptPayId(services),
    };

    return (
        <FormPage
            form={form}
            title={t('menu.PromptPay.title')}
            deletion={promptPayId ? deletion : null}
            onSubmit={(values) => savePromptPayId(services, values)}
        >
            <Notice icon="qr-code" message={t('promptPay.explanation')} />
            <Card>
                <TextField
                    required
                    control={form.control}
                    name="promptPayId"
                    label={t('promptPay.id')}
                    hint={t('promptPay.idHint')}
                    keyboardType="phone-pad"
                    maxLength={MAX_TYPED_ID_LENGTH}
                    validate={parsePromptPayId}
                />
                <PocketField
                    required
                    control={form.control}
                    name="pocketId"
                    label={t('promptPay.pocket')}
                    filter={canReceivePromptPay}
                />
            </Card>
        </FormPage>
    );
};

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/cards';
import { FormPage, Notice } from '../components/common';
import { TextField } from '../components/inputs';
import { useServices } from '../hooks/useServices';
import { importAlert } from '../services/importService';
import { assertRecordableAlert } from '../services/inboxService';
import { openTab } from '../stores/navigationStore';
import { showImportResults } from '../stores/showImportResults';

export default function PasteAlertScreen({ navigation }) {
    const { t } = useTranslation();
    const services = useServices();
    const form = useForm({ defaultValues: { alertText: '' } });

    function showResult(result) {
        openTab('Review');
        if (result.outcome !== 'created') showImportResults(services, [result]);
    }

    return (
        <FormPage
            title={t('add.ways.PasteAlert.title')}
            form={form}
            submitLabel={t('add.submit')}
            onSubmit={({ alertText }) => importAlert(services, alertText)}
            onSaved={showResult}
        >
            <Card>
                <TextField
                    control={form.control}
                    name="alertText"
                    label={t('pasteAlert.label')}
                    placeholder={t('pasteAlert.placeholder')}
                    hint={t('pasteAlert.hint')}
                    autoCorrect={false}
                    validate={(text) => assertRecordableAlert(services, text)}
                    multiline
                    required
                    isPrivate
                />
            </Card>
            <Notice
                icon="flash"
                message={t('pasteAlert.automationTip')}
                actionLabel={t('pasteAlert.openGuide')}
                onAction={() => navigation.navigate('Guide', { topic: 'sms' })}
            />
        </FormPage>
    );
}

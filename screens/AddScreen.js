import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryMethodList, ExamplePhrases, PhrasePreview, VoiceInput } from '../components/add';
import { Card } from '../components/cards';
import { FormPage } from '../components/common';
import { TextField } from '../components/inputs';
import { useServices } from '../hooks/useServices';
import { interpretPhrase, recordPhrase } from '../services/phraseService';
import { openTab } from '../stores/navigationStore';

export default function AddScreen() {
    const { t } = useTranslation();
    const services = useServices();
    const form = useForm({ defaultValues: { phrase: '' } });
    const phrase = useWatch({ control: form.control, name: 'phrase' });
    const { errors } = useFormState({ control: form.control });
    const isBlank = phrase.trim() === '';
    const setPhrase = (text) => form.setValue('phrase', text, { shouldDirty: true, shouldValidate: true });

    return (
        <FormPage
            title={t('add.title')}
            form={form}
            submitLabel={t('add.submit')}
            onSubmit={(values) => recordPhrase(services, values.phrase)}
            onSaved={() => openTab('Review')}
        >
            <Card>
                <VoiceInput onTranscript={setPhrase} />
                <TextField
                    control={form.control}
                    name="phrase"
                    label={t('add.phrase')}
                    placeholder={t('add.placeholder')}
                    autoCapitalize="none"
                    returnKeyType="done"
                    validate={(text) => interpretPhrase(services, text, [])}
                    required
                    isPrivate
                />
                {isBlank && <ExamplePhrases onChoose={setPhrase} />}
            </Card>
            {!isBlank && !errors.phrase && <PhrasePreview text={phrase} />}
            <EntryMethodList />
        </FormPage>
    );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppError } from '../../rules/AppError';
import { assertValidPassphrase, MIN_PASSPHRASE_LENGTH } from '../../rules/backupFormat';
import { Button } from '../buttons';
import { AppText, ErrorNotice, Notice, ProgressBar } from '../common';
import { TextField } from '../inputs';
import { Sheet } from '../modals';

const SECRET_FIELD_PROPS = { required: true, secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false };

function assertSamePassphrase(repeatedPassphrase, { passphrase }) {
    if (repeatedPassphrase !== passphrase) {
        throw new AppError('backup.errors.passphraseMismatch', 'repeatedPassphrase differs from passphrase');
    }
}

/**
 * Asks for a passphrase, twice when `isNew`, and passes it to `action.run`.
 * `action` is `{ run, isRunning, fraction, error }`. The sheet cannot be closed while it runs.
 */
export const PassphraseSheet = ({ title, isNew = false, action, onClose }) => {
    const { t } = useTranslation();
    const { control, handleSubmit } = useForm({ defaultValues: { passphrase: '', repeatedPassphrase: '' } });

    function submitPassphrase({ passphrase }) {
        Keyboard.dismiss();
        action.run(passphrase);
    }

    function closeIfIdle() {
        if (!action.isRunning) onClose();
    }

    return (
        <Sheet title={title} onClose={closeIfIdle}>
            {isNew && <Notice icon="key" message={t('backup.passphraseWarning')} />}
            <TextField
                {...SECRET_FIELD_PROPS}
                control={control}
                name="passphrase"
                label={t('backup.passphrase')}
                hint={isNew && t('backup.passphraseHint', { minLength: MIN_PASSPHRASE_LENGTH })}
                validate={isNew ? assertValidPassphrase : undefined}
            />
            {isNew && (
                <TextField
                    {...SECRET_FIELD_PROPS}
                    control={control}
                    name="repeatedPassphrase"
                    label={t('backup.repeatPassphrase')}
                    validate={assertSamePassphrase}
                />
            )}
            {!action.isRunning && <ErrorNotice error={action.error} />}
            {action.fraction !== null && (
                <>
                    <ProgressBar fraction={action.fraction} label={title} />
                    <AppText variant="detail" color="secondary" align="center">
                        {t('backup.working')}
                    </AppText>
                </>
            )}
            <Button label={t('common.continue')} isBusy={action.isRunning} onPress={handleSubmit(submitPassphrase)} />
        </Sheet>
    );
};

import { useTranslation } from 'react-i18next';
import { parseDisplayName } from '../../rules/displayName';
import { TextField } from '../inputs';

/** The form field "name" of a pocket, bill or plan. */
export const NameField = (fieldProps) => {
    const { t } = useTranslation();
    return <TextField name="name" label={t('common.name')} required validate={parseDisplayName} {...fieldProps} />;
};

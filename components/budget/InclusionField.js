import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../inputs';

/** Asks whether a typed amount includes something. It has no default, because either answer changes the number. */
export const InclusionField = (fieldProps) => {
    const { t } = useTranslation();
    const options = [
        { value: true, label: t('balance.included') },
        { value: false, label: t('balance.notIncluded') },
    ];

    return <ChoiceField required options={options} {...fieldProps} />;
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../common';

/** The one status line above the question field, if there is anything to say. */
export const ChatNotice = ({ isSending, isQuotaUsed, error }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    if (isSending) return <Notice icon="ellipsis-horizontal" message={t('assistant.waiting')} />;
    if (isQuotaUsed) {
        return (
            <Notice
                icon="sparkles"
                message={t('assistant.errors.quotaUsed')}
                actionLabel={t('premium.open')}
                onAction={() => navigation.navigate('Premium')}
            />
        );
    }
    return <ErrorNotice error={error} tone="neutral" />;
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../common';

/** The highest-priority status notice above the question field, if any. */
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

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ErrorNotice, Notice } from '../common';

export const PremiumStatusNotice = ({ status: { premiumUntil, isActive, storeError } }) => {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();

    return (
        <>
            {premiumUntil !== null && (
                <Notice
                    tone={isActive ? 'success' : 'neutral'}
                    message={t(isActive ? 'premium.activeUntil' : 'premium.endedAt', {
                        time: formatDateTime(premiumUntil),
                    })}
                />
            )}
            <ErrorNotice error={storeError} icon="cloud-offline" />
        </>
    );
};

import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

export const ErrorState = ({ error, onRetry, children }) => {
    const { t } = useTranslation();

    return (
        <EmptyState
            testID="error-state"
            icon="alert-circle-outline"
            title={t('errors.title')}
            message={describeError(t, error)}
        >
            <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
            {children}
        </EmptyState>
    );
};

import { useTranslation } from 'react-i18next';
import { FailureView } from '../components/app';
import { Button } from '../components/buttons';
import { ErrorBoundary } from '../components/common';

/** Confines a rendering error to its screen and offers a way back. */
const ScreenBoundary = ({ navigation, children }) => {
    const { t } = useTranslation();

    return (
        <ErrorBoundary
            renderFallback={({ error, retry }) => (
                <FailureView error={error} onRetry={retry}>
                    {navigation.canGoBack() && (
                        <Button variant="secondary" label={t('common.back')} onPress={() => navigation.goBack()} />
                    )}
                </FailureView>
            )}
        >
            {children}
        </ErrorBoundary>
    );
};

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ navigation, children }) {
    return <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>;
}

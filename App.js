import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundTasks, DatabaseGate, FailureView, SettingsGate } from './components/app';
import { ErrorBoundary } from './components/common';
import { LockGate } from './components/lock';
import { ConfirmationDialog, ModalHost } from './components/modals';
import { FONT_ASSETS } from './config/fonts';
import { useServices } from './hooks/useServices';
import { ThemeContext, useSystemTheme } from './hooks/useTheme';
import { useToastLifecycle } from './hooks/useToastLifecycle';
import { i18n } from './locales/i18n';
import { RootStack } from './navigation/RootStack';
import { useAppStore } from './stores/appStore';
import { startApp } from './stores/startApp';

const AppShell = () => {
    const { ReaderHost, ScryptHost } = useServices();
    const isDatabaseOpen = useAppStore((state) => state.isDatabaseOpen);
    useToastLifecycle();

    return (
        <SettingsGate>
            {ReaderHost && <ReaderHost />}
            {ScryptHost && <ScryptHost />}
            {isDatabaseOpen && <BackgroundTasks />}
            <LockGate>
                <ModalHost>
                    <DatabaseGate>
                        <RootStack />
                    </DatabaseGate>
                    <ConfirmationDialog />
                </ModalHost>
            </LockGate>
        </SettingsGate>
    );
};

/** `services` holds everything that touches the outside world; docs/architecture.md lists its members. */
export default function App({ services }) {
    const theme = useSystemTheme();
    const isStarted = useAppStore((state) => state.services !== null);
    // After a font error the text falls back to the system font.
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

    useEffect(() => startApp(services), [services]);

    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.gradientTop }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeContext value={theme}>
                    <I18nextProvider i18n={i18n}>
                        <StatusBar style="light" />
                        <ErrorBoundary
                            renderFallback={({ error, retry }) => <FailureView error={error} onRetry={retry} />}
                        >
                            {isStarted && (areFontsLoaded || fontError) && <AppShell />}
                        </ErrorBoundary>
                    </I18nextProvider>
                </ThemeContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

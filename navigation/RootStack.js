import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSetting } from '../hooks/useSetting';
import { useTheme } from '../hooks/useTheme';
import { navigationRef, useNavigationStore } from '../stores/navigationStore';
import { BottomTabs } from './BottomTabs';
import { STACK_ROUTES } from './routes';
import { renderScreenLayout } from './ScreenBoundary';

const Stack = createStackNavigator();

function getNavigationTheme({ isDark, colors }) {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

export const RootStack = () => {
    const theme = useTheme();
    const isMotionReduced = useReducedMotion();
    const isOnboardingComplete = useSetting('isOnboardingComplete');

    useEffect(() => () => useNavigationStore.setState({ isNavigationReady: false }), []);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={getNavigationTheme(theme)}
            documentTitle={{ enabled: false }}
            onReady={() => useNavigationStore.setState({ isNavigationReady: true })}
        >
            <Stack.Navigator
                initialRouteName={isOnboardingComplete ? 'Tabs' : 'Onboarding'}
                screenLayout={renderScreenLayout}
                screenOptions={{
                    headerShown: false,
                    cardStyle: { flex: 1 },
                    animation: isMotionReduced ? 'none' : 'slide_from_right',
                }}
            >
                <Stack.Screen name="Tabs" component={BottomTabs} />
                {Object.entries(STACK_ROUTES).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

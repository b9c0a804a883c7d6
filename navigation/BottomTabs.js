import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_ROUTES } from './routes';
import { renderScreenLayout } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export const BottomTabs = () => (
    <Tabs.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
        {Object.entries(TAB_ROUTES).map(([name, component]) => (
            <Tabs.Screen key={name} name={name} component={component} />
        ))}
    </Tabs.Navigator>
);

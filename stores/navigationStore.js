import { createNavigationContainerRef } from '@react-navigation/native';
import { create } from 'zustand';

/** For navigating from outside a screen. Use it only while `isNavigationReady` is true. */
export const navigationRef = createNavigationContainerRef();

export const useNavigationStore = create(() => ({ isNavigationReady: false }));

/** Switches to a tab, closing any screens above the tabs. */
export function openTab(tabName, params) {
    navigationRef.navigate('Tabs', { screen: tabName, params }, { pop: true });
}

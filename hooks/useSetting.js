import { useAppStore } from '../stores/appStore';

/** The current value of one setting, or undefined until settings have loaded. */
export function useSetting(key) {
    return useAppStore((state) => state.settings?.[key]);
}

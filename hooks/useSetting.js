import { useAppStore } from '../stores/appStore';

/** The current value of one setting, or undefined until settings have loaded. */
export function useSetting(key) {
    return useAppStore((state) => state.settings?.[key]);
}

/** True until settings have loaded, so that no amount is drawn before the preference is known. */
export function useAreAmountsHidden() {
    return useSetting('hideAmounts') ?? true;
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsUnlocked } from '../stores/lockStore';
import { dismissToast, useToastStore } from '../stores/toastStore';

const TOAST_DURATION_MS = 7000;

/** Announces each toast and dismisses it after a timeout. Both wait while the app is locked. */
export function useToastLifecycle() {
    const toast = useToastStore((state) => state.toast);
    const isUnlocked = useIsUnlocked();

    useEffect(() => {
        if (!toast || !isUnlocked) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast, isUnlocked]);
}

import { create } from 'zustand';
import { i18n } from '../locales/i18n';
import { describeError } from '../utils/describeError';

export const useToastStore = create(() => ({ toast: null }));

/** Shows one transient message: `{ message, actionLabel?, onAction? }`. */
export function showToast(toast) {
    useToastStore.setState({ toast });
}

/** Shows a failure that has no field or screen of its own to appear in. */
export function showError(error) {
    showToast({ message: describeError(i18n.t, error) });
}

export function dismissToast() {
    useToastStore.setState({ toast: null });
}

import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Shows one transient message: `{ message, actionLabel?, onAction? }`. */
export function showToast(toast) {
    useToastStore.setState({ toast });
}

/** Shows a failure that has no field or screen of its own to appear in. */
export function showError(error) {
    useToastStore.setState({ toast: { error } });
}

export function dismissToast() {
    useToastStore.setState({ toast: null });
}

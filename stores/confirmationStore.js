import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

/**
 * Asks a yes-or-no question and resolves to true when the user confirms.
 * `question` is `{ title, message, confirmLabel, cancelLabel?, icon?, isDestructive? }`. It cancels an open question.
 */
export function askConfirmation(question) {
    answerConfirmation(false);
    return new Promise((resolve) => useConfirmationStore.setState({ request: { ...question, resolve } }));
}

export function answerConfirmation(isConfirmed) {
    useConfirmationStore.getState().request?.resolve(isConfirmed);
    useConfirmationStore.setState({ request: null });
}

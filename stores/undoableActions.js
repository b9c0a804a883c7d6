/** Ledger actions that end with an Undo toast. The toast outlives the card or form that started the action. */
import { i18n } from '../locales/i18n';
import { getDueKey } from '../rules/dues';
import { confirmFullyReadCards } from '../services/reviewService';
import { linkPayment, untickDue } from '../services/tickService';
import {
    confirmTransaction,
    deleteTransaction,
    restoreDeletedTransaction,
    undoConfirmation,
} from '../services/transactionService';
import { showError, showToast } from './toastStore';

function showUndoToast(message, undoAction) {
    showToast({ message, actionLabel: i18n.t('common.undo'), onAction: () => undoAction().catch(showError) });
}

function showConfirmation(services, confirmation) {
    // A repeated confirmation changes nothing, and must not replace the first one's Undo.
    if (confirmation.count === 0) return;
    const message = i18n.t('review.confirmed', { count: confirmation.count });
    showUndoToast(message, () => undoConfirmation(services, confirmation));
}

export async function confirmWithUndo(services, transactionId) {
    showConfirmation(services, await confirmTransaction(services, transactionId));
}

export async function confirmFullyReadWithUndo(services) {
    showConfirmation(services, await confirmFullyReadCards(services));
}

/** Offers no Undo when the transaction replaces a recorded payment, because that payment is deleted. */
export async function confirmAndTickWithUndo(services, due, transactionId) {
    const pocketChanges = await linkPayment(services, getDueKey(due), transactionId);
    const message = i18n.t('ticks.confirmedAndTicked', { name: due.name });
    if (due.tick) {
        showToast({ message });
        return;
    }
    showUndoToast(message, async () => {
        await untickDue(services, getDueKey(due));
        await undoConfirmation(services, { transactionIds: [transactionId], pocketChanges });
    });
}

export async function deleteWithUndo(services, transactionId) {
    await deleteTransaction(services, transactionId);
    showUndoToast(i18n.t('review.deleted'), () => restoreDeletedTransaction(services, transactionId));
}

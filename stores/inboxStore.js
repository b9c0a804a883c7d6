import { i18n } from '../locales/i18n';
import { isUnlocked } from '../rules/lock';
import { importInboxItem, listInboxItems, queueAlert, queueImages } from '../services/inboxService';
import { createTaskQueue } from '../utils/createTaskQueue';
import { useAppStore } from './appStore';
import { useLockStore } from './lockStore';
import { showImportResults } from './showImportResults';
import { showError, showToast } from './toastStore';

/** Runs are serialized, so that two of them never list the same item. */
const enqueueRun = createTaskQueue();

async function importQueuedItems(services) {
    if (!isUnlocked(useLockStore.getState())) return;
    const items = await listInboxItems(services);
    if (items.length === 0) return;

    const results = [];
    const errors = [];
    for (const [index, item] of items.entries()) {
        if (!useAppStore.getState().isDatabaseOpen) return;
        showToast({ message: i18n.t('inbox.reading', { position: index + 1, total: items.length }) });
        try {
            results.push(await importInboxItem(services, item));
        } catch (error) {
            errors.push(error);
        }
    }

    if (errors.length > 0) {
        showError(errors[0]);
    } else if (services.settings.get().isOnboardingComplete) {
        showImportResults(services, results);
    } else {
        showToast({ message: i18n.t('inbox.savedForLater') });
    }
}

/** Imports everything in the inbox. While the app is locked it does nothing. */
export function processInbox(services) {
    return enqueueRun(() => importQueuedItems(services));
}

/**
 * Resolves as soon as the share is safely queued; the import follows. `share` is `{ uris }` or `{ text, receivedAt? }`.
 */
export async function receiveShare(services, { uris, text, receivedAt }) {
    if (uris) {
        await queueImages(services, uris);
    } else if (!(await queueAlert(services, text, receivedAt))) {
        showToast({ message: i18n.t('inbox.notAnAlert') });
    }
    processInbox(services).catch(showError);
}

/** Resolves when no item is being imported. Once `isDatabaseOpen` is false, a run ends after its current item. */
export function waitForInboxRun() {
    return enqueueRun(() => {});
}

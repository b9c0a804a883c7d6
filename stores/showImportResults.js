import { i18n } from '../locales/i18n';
import { restoreDeletedTransaction } from '../services/transactionService';
import { openTab } from './navigationStore';
import { showError, showToast } from './toastStore';

async function restoreTransactions(services, results) {
    for (const transactionId of new Set(results.map((result) => result.transactionId))) {
        await restoreDeletedTransaction(services, transactionId);
    }
}

/** Summarizes the `results` of picked or shared imports in one toast. */
export function showImportResults(services, results) {
    const filterByOutcome = (outcome) => results.filter((result) => result.outcome === outcome);
    const deletedResults = filterByOutcome('deleted');
    const createdCount = filterByOutcome('created').length;

    if (deletedResults.length > 0) {
        showToast({
            message: i18n.t('scan.imported.deleted'),
            actionLabel: i18n.t('scan.imported.restore'),
            onAction: () => restoreTransactions(services, deletedResults).catch(showError),
        });
    } else if (createdCount > 0) {
        showToast({
            message: i18n.t('scan.imported.created', { count: createdCount }),
            actionLabel: i18n.t('scan.imported.review'),
            onAction: () => openTab('Review'),
        });
    } else {
        const isMerged = filterByOutcome('merged').length > 0;
        showToast({ message: i18n.t(isMerged ? 'scan.imported.merged' : 'scan.imported.duplicate') });
    }
}

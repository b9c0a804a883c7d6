import { eraseBackupKey } from './backupKey';
import { cancelAllReminders } from './reminderService';

/**
 * Deletes everything that the app stores on the device. The backup key goes first, so that the emptied ledger cannot
 * overwrite a backup, and the settings go last, so that the lock outlives a failure.
 */
export async function eraseAllData(services) {
    await eraseBackupKey(services);
    await services.database.erase();
    await services.images.removeAllCopies();
    await services.images.clearTemporaryFiles();
    await services.files.clearTemporaryFiles();
    await cancelAllReminders(services);
    await services.shares.clear();
    await services.widgets.publish(null);
    await services.settings.reset();
}

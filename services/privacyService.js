import { eraseBackupKey } from './backupKey';
import { cancelAllReminders } from './reminderService';

/**
 * Deletes everything that the app stores on the device.
 * The backup key is deleted first, so that the empty ledger cannot overwrite a backup.
 * The settings are reset last, so that the lock stays enabled if an earlier step fails.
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

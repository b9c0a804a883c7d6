/** The durable queue between a share's arrival, which may be while the app is locked, and its import. */
import { isAlertQueued, selectInboxItems } from '../database/inboxQueries';
import { inboxItemsTable } from '../database/tables';
import { parseAlert } from '../rules/alerts';
import { AppError } from '../rules/AppError';
import { MINUTE_MS } from '../rules/dates';
import { importAlert, importImage } from './importService';

/** The same text within this interval is one message delivered twice. Later, it may be a second payment. */
const REDELIVERY_WINDOW_MS = MINUTE_MS;

/** Resolves to false, without storing it, for text that records nothing, such as an OTP. */
export async function queueAlert(services, text, receivedAt = services.clock.now()) {
    if (parseAlert(text, { receivedAt }) === null) return false;
    const redeliveryRange = { startAt: receivedAt - REDELIVERY_WINDOW_MS, endAt: receivedAt + REDELIVERY_WINDOW_MS };
    await services.database.write(
        async (sql) => {
            if (await isAlertQueued(sql, text, redeliveryRange)) return;
            await inboxItemsTable.insert(sql, { id: services.crypto.createId(), alertText: text, receivedAt });
        },
        { notify: false },
    );
    return true;
}

/** Copies the images, because the sender's files may be gone by the time the user unlocks the app. */
export async function queueImages(services, uris) {
    const receivedAt = services.clock.now();
    const fileNames = await Promise.all(uris.map((uri) => services.images.saveCopy({ uri })));
    await services.database.write(
        async (sql) => {
            for (const fileName of fileNames) {
                await inboxItemsTable.insert(sql, { id: services.crypto.createId(), fileName, receivedAt });
            }
        },
        { notify: false },
    );
}

export function listInboxItems(services) {
    return services.database.read(selectInboxItems);
}

/**
 * Imports one item and removes it in the same database transaction, so that it is imported exactly once.
 * After a failed import the item stays queued.
 */
export async function importInboxItem(services, { id, alertText, fileName, receivedAt }) {
    const removeItem = (sql) => inboxItemsTable.remove(sql, id);
    if (alertText !== null) {
        return importAlert(services, alertText, { receivedAt, beforeCommit: removeItem });
    }
    const uri = await services.images.getDisplayUri({ assetId: null, fileName });
    if (uri === null) {
        await services.database.write(removeItem, { notify: false });
        throw new AppError('inbox.errors.shareFailed', `The queued copy ${fileName} does not exist`);
    }
    const result = await importImage(services, { uri }, { origin: 'share', beforeCommit: removeItem });
    await services.images.removeCopy(fileName);
    return result;
}

/** The form rule for a pasted alert. */
export function assertRecordableAlert(services, text) {
    if (parseAlert(text, { receivedAt: services.clock.now() }) === null) {
        throw new AppError('inbox.notAnAlert', 'text does not report exactly one completed payment in baht');
    }
}

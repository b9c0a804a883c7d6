import { createBackupFile, openBackup, restoreBackup } from '../../services/backupService';
import { getBudgetSummary } from '../../services/budgetService';
import { confirmTransaction, deleteTransaction } from '../../services/transactionService';
import {
    createLedgerServices,
    createReading,
    dumpDatabase,
    importSlip,
    listTransactions,
} from '../support/ledgerFixtures';
import { createOrganiserServices } from '../support/splitFixtures';
import { toSatang } from '../support/testServices';

const PASSPHRASE = 'correct horse battery';
const KEPT_READING = createReading({ baht: 400 });
const DELETED_READING = createReading({ baht: 500 });

let newPhone;

async function createOldPhoneBackup() {
    const oldPhone = await createOrganiserServices();
    const kept = await importSlip(oldPhone, KEPT_READING, { assetId: 'photo-1', imageHash: 'kept' });
    const deleted = await importSlip(oldPhone, DELETED_READING, { assetId: 'photo-2', imageHash: 'deleted' });
    await confirmTransaction(oldPhone, kept.transactionId);
    await deleteTransaction(oldPhone, deleted.transactionId);
    return openBackup(oldPhone, (await createBackupFile(oldPhone, PASSPHRASE)).bytes, PASSPHRASE);
}

describe('after a restore and a rescan on a phone that numbers the same photos differently', () => {
    beforeAll(async () => {
        newPhone = await createLedgerServices();
        await restoreBackup(newPhone, await createOldPhoneBackup());
        await importSlip(newPhone, KEPT_READING, { assetId: 'photo-2', imageHash: 'recompressed' });
        await importSlip(newPhone, DELETED_READING, { assetId: 'photo-1', imageHash: 'deleted' });
    });

    test('no payment is repeated and the deleted one stays deleted', async () => {
        expect(await listTransactions(newPhone)).toMatchObject([{ amountSatang: toSatang(400), status: 'confirmed' }]);
    });

    test('left to spend is the same', async () => {
        expect((await getBudgetSummary(newPhone)).leftSatang).toBe(toSatang(4600));
    });

    test('each slip is linked to its photo on this phone', async () => {
        expect((await dumpDatabase(newPhone)).slips).toMatchObject([
            { qrRef: KEPT_READING.qrRef, assetId: 'photo-2' },
            { qrRef: DELETED_READING.qrRef, assetId: 'photo-1' },
        ]);
    });
});

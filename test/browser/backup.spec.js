import { captureSharedFile } from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const PASSPHRASE = 'correct horse battery';
const ROWS = {
    pockets: [{ id: 'bank', name: 'Main', kind: 'bank', openingBalanceSatang: 765_400, balanceAsOf: 0, createdAt: 0 }],
};

async function choosePassphrase(app) {
    await app.fillField('Passphrase', PASSPHRASE);
    await app.fillField('Repeat the passphrase', PASSPHRASE);
    await app.pressButton('Continue');
}

async function enterPassphrase(app, passphrase) {
    await app.fillField('Passphrase', passphrase);
    await app.pressButton('Continue');
}

async function saveBackupFile(app) {
    await app.navigate('Backup');
    await app.pressButton(/^Save a backup file/);
    return captureSharedFile(app, () => choosePassphrase(app));
}

async function pickBackupFile(app, buffer) {
    const [chooser] = await Promise.all([
        app.page.waitForEvent('filechooser'),
        app.pressButton(/^Restore from a file/),
    ]);
    await chooser.setFiles({ name: 'backup.slipjai', mimeType: 'application/octet-stream', buffer });
}

async function enableAutoBackup(app) {
    await app.navigate('Backup');
    await app.getByRole('switch', /^Back up automatically/).click();
    await choosePassphrase(app);
}

async function eraseAllData(app) {
    await app.navigate('Privacy');
    await app.pressButton('Erase all my data');
    await app.pressButton('Erase');
    await app.answerPrompt();
    await expect(app.getByRole('button', /backup/i)).toBeVisible();
}

test('a saved file restores an erased app from the first onboarding screen', async ({ app }) => {
    await app.launch({ rows: ROWS });
    const fileBytes = await saveBackupFile(app);
    await eraseAllData(app);

    await app.pressButton(/backup/i);
    await pickBackupFile(app, fileBytes);
    await enterPassphrase(app, 'a wrong passphrase');
    await expect(app.getByText('That passphrase does not open this backup.')).toBeVisible();
    await enterPassphrase(app, PASSPHRASE);
    await app.pressButton('Restore');

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿7,654.00');
});

test('a fresh install that declines to overwrite the cloud backup can still restore it', async ({ app }) => {
    await app.launch({ rows: ROWS });
    await enableAutoBackup(app);
    await expect(app.getByText(/^Last backup/)).toBeVisible();
    await eraseAllData(app);

    await enableAutoBackup(app);
    await app.getByRole('alertdialog', 'Replace your cloud backup?').getByRole('button', { name: 'Cancel' }).click();
    await app.pressButton(/^Restore from the cloud/);
    await enterPassphrase(app, PASSPHRASE);
    await app.pressButton('Restore');

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿7,654.00');
});

test('a failed backup shows a notice on Home until a retry succeeds', async ({ app }) => {
    await app.launch({ rows: ROWS });
    await enableAutoBackup(app);
    await expect(app.getByText(/^Last backup/)).toBeVisible();
    await app.navigate('Home');
    const notice = app.getByText('The last backup did not go through.');

    await app.callHook('setPhoneState', { isOnline: false });
    await app.setTime('2027-02-11 13:00');
    await expect(notice).toBeVisible();

    await app.callHook('setPhoneState', { isOnline: true });
    await app.setTime('2027-02-11 13:10');
    await expect(notice).toBeHidden();
});

import { TEST_PASSCODE } from '../../dev/standIns/testPasscode';
import { SETTINGS_STORAGE_KEY } from '../../services/createSettings';
import { expect, test } from './support/fixtures';

const LOCK_SWITCH_NAME = /^Lock the app/;

async function launchUnlocked(app, settings) {
    await app.launch({ settings: { lockEnabled: true, ...settings } });
    await app.answerPrompt();
    await expect(app.getByRole('tab', 'Home')).toBeVisible();
}

async function launchWithUnreadableSettings(app) {
    await app.launch();
    await app.page.evaluate((key) => localStorage.setItem(key, '{"lockEnabled":tr'), SETTINGS_STORAGE_KEY);
    await app.page.reload();
}

test('mounts no screen before the first unlock', async ({ app }) => {
    await app.launch({ settings: { lockEnabled: true } });

    await expect(app.getByRole('button', 'Unlock')).toBeVisible();
    await expect(app.root.locator('[role="tab"]')).toHaveCount(0);
});

test('one prompt unlocks, although the prompt makes the app inactive', async ({ app }) => {
    await launchUnlocked(app);

    expect(await app.callHook('getPromptCount')).toBe(1);
});

test('the device passcode is the fallback', async ({ app, page }) => {
    await app.launch({ settings: { lockEnabled: true } });

    await page.getByLabel('Device passcode').fill(TEST_PASSCODE);
    await app.answerPrompt('Enter passcode');

    await expect(app.getByRole('tab', 'Home')).toBeVisible();
});

test('cancelling leaves an Unlock button that opens the next prompt', async ({ app }) => {
    await app.launch({ settings: { lockEnabled: true } });
    await app.answerPrompt('Cancel prompt');

    await app.pressButton('Unlock');

    expect(await app.callHook('getPromptCount')).toBe(2);
});

test('an authenticator error keeps the app locked and says so', async ({ app }) => {
    await app.launch({ settings: { lockEnabled: true } });

    await app.answerPrompt('Sensor error');

    await expect(app.getByText('could not check that it’s you')).toBeVisible();
    await expect(app.getByRole('tab', 'Home')).toBeHidden();
});

test('leaving the app locks it', async ({ app }) => {
    await launchUnlocked(app);

    await app.leaveAndReturn();

    await expect(app.getByRole('button', 'Unlock')).toBeVisible();
});

test('returning within the delay needs no prompt', async ({ app }) => {
    await launchUnlocked(app, { lockDelaySeconds: 60 });

    await app.leaveAndReturn();

    await expect(app.getByRole('tab', 'Home')).toBeVisible();
});

test('setting the clock back ends the delay', async ({ app }) => {
    await launchUnlocked(app, { lockDelaySeconds: 60 });
    await app.callHook('setAppState', 'background');

    await app.setTime('2027-02-10 11:00');

    await expect(app.getByRole('button', 'Unlock')).toBeVisible();
});

test('the app switcher shows the same pixels with and without an open dialog', async ({ app }) => {
    await launchUnlocked(app);
    await app.callHook('setAppState', 'inactive');
    await expect(app.getByTestId('brand-cover')).toBeVisible();
    const expectedPixels = await app.root.screenshot();
    await app.callHook('setAppState', 'active');
    await app.navigate('Privacy');
    await app.pressButton('Erase all my data');

    await app.callHook('setAppState', 'inactive');

    await expect(app.getByRole('alertdialog')).toBeHidden();
    expect((await app.root.screenshot()).equals(expectedPixels)).toBe(true);
});

test('enabling the lock takes a successful authentication', async ({ app }) => {
    await app.launch();
    await app.navigate('Settings');

    await app.getByRole('switch', LOCK_SWITCH_NAME).click();
    await app.answerPrompt();

    await expect(app.getByRole('switch', LOCK_SWITCH_NAME)).toBeChecked();
});

test('a cancelled prompt does not disable the lock', async ({ app }) => {
    await launchUnlocked(app);
    await app.navigate('Settings');

    await app.getByRole('switch', LOCK_SWITCH_NAME).click();
    await app.answerPrompt('Cancel prompt');
    await app.restart();

    await expect(app.getByRole('button', 'Unlock')).toBeVisible();
});

test('the lock cannot be enabled without a device passcode', async ({ app }) => {
    await app.launch();
    await app.callHook('setPhoneState', { hasPasscode: false });
    await app.navigate('Settings');

    await app.getByRole('switch', LOCK_SWITCH_NAME).click();

    await expect(app.getByText('Set a passcode in your phone’s settings first')).toBeVisible();
    await expect(app.getByRole('switch', LOCK_SWITCH_NAME)).not.toBeChecked();
});

test('a removed device passcode opens the app with a notice', async ({ app }) => {
    await launchUnlocked(app);
    await app.callHook('setPhoneState', { hasPasscode: false });

    await app.restart();

    await expect(app.getByText('no longer has a passcode')).toBeVisible();
});

test('unreadable settings keep the app locked', async ({ app }) => {
    await launchWithUnreadableSettings(app);

    await expect(app.getByText('so Slipjai stays locked')).toBeVisible();
    await expect(app.root.locator('[role="tab"]')).toHaveCount(0);
});

test('authenticating replaces unreadable settings and keeps the lock enabled', async ({ app }) => {
    await launchWithUnreadableSettings(app);

    await app.pressButton('Unlock and reset settings');
    await app.answerPrompt();
    await app.pressTab('More');
    await app.navigate('Settings');

    await expect(app.getByRole('switch', LOCK_SWITCH_NAME)).toBeChecked();
});

import { expect, test } from './support/fixtures';

const UNDATED_ALERT = 'ขอบคุณที่ใช้บัตร KTC X-1122 ยอด 640 THB @BOOK SHOP';

async function countRows(app, tableName) {
    return (await app.callHook('selectRows', `SELECT 1 FROM ${tableName}`)).length;
}

async function launchLocked(app) {
    await app.launch({ settings: { lockEnabled: true } });
    await app.answerPrompt('Cancel prompt');
}

async function unlock(app) {
    await app.pressButton('Unlock');
    await app.answerPrompt();
}

test('slips and text shared while locked survive a restart and give one card each', async ({ app }) => {
    await launchLocked(app);
    const uris = [
        await app.callHook('drawSampleSlip', { amountSatang: 50_000 }),
        await app.callHook('drawSampleSlip', { amountSatang: 7500 }),
    ];

    await app.callHook('shareImages', uris);
    await app.callHook('shareText', UNDATED_ALERT);
    await app.restart();
    await expect(app.root).not.toContainText(/\d/);
    expect(await countRows(app, 'transactions')).toBe(0);
    await app.answerPrompt();
    await app.pressTab('Review');

    await expect.poll(() => countRows(app, 'inboxItems')).toBe(0);
    await expect(app.getByTestId('review-card').first()).toBeVisible();
    expect(await app.callHook('selectRows', 'SELECT amountSatang, status FROM transactions ORDER BY 1')).toEqual(
        [7500, 50_000, 64_000].map((amountSatang) => ({ amountSatang, status: 'pending' })),
    );
});

test('every link delivered 20 times while locked draws nothing, then acts once', async ({ app }) => {
    await launchLocked(app);
    const actions = [
        `sms?text=${encodeURIComponent(UNDATED_ALERT)}`,
        'home',
        'review',
        'scan',
        'premium',
        'bills',
        'add',
    ];

    await app.page.evaluate(
        (urls) => urls.forEach((url) => window.slipjai.openLink(url)),
        actions.flatMap((action) => Array(20).fill(`slipjai://${action}`)),
    );
    await expect.poll(() => countRows(app, 'inboxItems')).toBe(1);
    await expect(app.root.locator('[role="tab"]')).toHaveCount(0);
    await unlock(app);

    await expect(app.getByRole('heading', 'Add a payment')).toBeVisible();
    await app.pressButton('Back');
    await app.pressTab('Review');
    await expect(app.getByTestId('review-card')).toHaveText([/฿640\.00/]);
});

test('tapping a widget and cancelling the prompt reveals nothing', async ({ app }) => {
    await app.launch({
        rows: { pockets: [{ id: 'bank', name: 'K PLUS', kind: 'bank', openingBalanceSatang: 765_432, createdAt: 0 }] },
    });
    await app.updateSettings({ lockEnabled: true });
    await app.callHook('setAppState', 'background');
    const widget = app.controls.getByRole('group', { name: 'Lock screen and control centre' });

    await widget.getByRole('button', { name: 'Add payment' }).click();
    await app.callHook('setAppState', 'active');
    await app.answerPrompt('Cancel prompt');

    await expect(widget).not.toContainText(/\d/);
    await expect(app.root.getByText('Add to review')).toHaveCount(0);
    await expect(app.getByText(/7,654/)).toHaveCount(0);
    await unlock(app);
    await expect(app.getByRole('heading', 'Add a payment')).toBeVisible();
});

test('a link waits for onboarding to finish', async ({ app }) => {
    await app.launch({ settings: { isOnboardingComplete: false, onboardingStep: 'finish' } });

    await app.callHook('openLink', 'slipjai://add');
    await app.pressButton('Go to Home');

    await expect(app.getByRole('heading', 'Add a payment')).toBeVisible();
});

test('sharing a deleted slip again offers to restore it', async ({ app }) => {
    await app.launch();
    await app.pressTab('Review');
    const uri = await app.callHook('drawSampleSlip', { amountSatang: 50_000 });
    await app.callHook('shareImages', [uri]);
    await app.pressButton('Edit');
    await app.pressButton('Delete');
    await app.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect.poll(() => countRows(app, 'transactions')).toBe(0);

    await app.callHook('shareImages', [uri]);
    await app.pressButton('Restore');

    await expect(app.getByTestId('review-card')).toHaveText([/฿500\.00/]);
});

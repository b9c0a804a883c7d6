import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { expectBalances, KBANK_POCKET, waitForCards } from './support/reviewSteps';

async function openUnreadableSlip(app) {
    const blankImage = sharp({ create: { width: 300, height: 400, channels: 3, background: 'white' } });
    const base64 = (await blankImage.png().toBuffer()).toString('base64');
    await app.callHook('shareImages', [`data:image/png;base64,${base64}`]);
    await app.pressTab('Review');
    await waitForCards(app, 1);
    await app.swipe(app.getByTestId('review-card'), 'right');
}

test('a user with no pocket adds a payment in Thai digits, into a new cash pocket', async ({ app }) => {
    await app.launch();
    await app.navigate('TransactionForm');

    await app.fillField('Amount', '๖๕');
    await app.pressButton('Save');

    await expectBalances(app, { Cash: '−฿65.00' });
});

test('an unreadable slip is filled in by hand', async ({ app }) => {
    await app.launch({ rows: { pockets: [KBANK_POCKET] } });
    await openUnreadableSlip(app);
    await app.fillField('Amount', '10,000,001');
    await app.pressButton('Save and confirm');
    await expect(app.getByText('The amount can be at most 10,000,000 baht.')).toBeVisible();

    await app.fillField('Amount', '1,200');
    await app.fillField('Fee, if any', '10');
    await app.pickDateOrTime('Date', '2027-02-09');
    await app.selectOption('Pocket', 'K PLUS');
    await app.pressButton('Save and confirm');

    await expectBalances(app, { 'K PLUS': '฿8,790.00' });
});

test('“Send to support” opens a mail to the configured address with the slip attached', async ({ app, page }) => {
    await app.launch({ standInState: { 'slipjai.dev.mail': { supportAddress: 'help@example.com' } } });
    await openUnreadableSlip(app);

    await app.pressButton('Send to support');

    const composer = page.getByRole('dialog', { name: 'System mail composer' });
    await expect(composer).toContainText('To: help@example.com');
    await expect(composer.getByRole('img', { name: 'Attachment' })).toHaveJSProperty('naturalWidth', 300);
});

test('a half-filled form survives a relock', async ({ app }) => {
    await app.launch({ settings: { lockEnabled: true } });
    await app.answerPrompt();
    await app.pressTab('Review');
    await app.pressButton('Add by hand');
    await app.fillField('Amount', '1,234.50');
    await app.fillField('Note', 'Lunch with Bee');

    await app.leaveAndReturn();
    await expect(app.getByRole('textbox', 'Amount')).toBeHidden();
    await app.answerPrompt();

    await expect(app.getByRole('textbox', 'Amount')).toHaveValue('1,234.50');
    await expect(app.getByRole('textbox', 'Note')).toHaveValue('Lunch with Bee');
});

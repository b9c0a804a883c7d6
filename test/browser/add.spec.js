import { expect, test } from './support/fixtures';

const PHRASE_LABEL = 'What did you pay for?';

async function openAddScreen(app, speechState = {}) {
    await app.launch({ standInState: { 'slipjai.dev.speech': speechState } });
    await app.navigate('Add');
}

test('the preview shows the instalments and the new pocket that a phrase implies', async ({ app }) => {
    await openAddScreen(app);

    await app.fillField(PHRASE_LABEL, 'มือถือหมื่นสองบัตรสิบงวด');

    await expect(app.getByTestId('phrase-preview')).toContainText('10 × ฿1,200.00');
    await expect(app.getByTestId('phrase-preview')).toContainText('New pocket');
});

test('without an offline speech model there is only typing', async ({ app }) => {
    await openAddScreen(app, { hasOfflineModel: false });

    await expect(app.getByText(/Please type instead/)).toBeVisible();
    await expect(app.getByRole('button', 'Tap to speak')).toHaveCount(0);
    await expect(app.getByRole('textbox', PHRASE_LABEL)).toBeEditable();
});

test('a spoken amount is masked while amounts are hidden', async ({ app }) => {
    await openAddScreen(app, { spokenText: 'shoes 7654' });
    await app.updateSettings({ hideAmounts: true });

    await app.pressButton('Tap to speak');

    await expect(app.getByTestId('phrase-preview')).toContainText('•••');
    expect(await app.root.innerText()).not.toMatch(/7,?654/);
    await expect(app.getByRole('textbox', PHRASE_LABEL)).toHaveValue('');
});

test('a pasted OTP is refused, and the alert that replaces it gives a card', async ({ app }) => {
    await openAddScreen(app);
    await app.pressButton(/^Paste a bank alert/);

    await app.fillField('Bank message', 'บัตร X-1122 ยอด 640.00 THB OTP=918273');
    await app.pressButton('Add to review');
    await expect(app.getByText(/nothing was stored/)).toBeVisible();
    await app.fillField('Bank message', 'ขอบคุณที่ใช้บัตร KTC X-1122 ยอด 640 THB @BOOK SHOP');
    await app.pressButton('Add to review');

    await expect(app.getByTestId('review-card')).toHaveText([/฿640\.00/]);
});

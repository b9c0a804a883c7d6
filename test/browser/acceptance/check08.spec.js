import { expect, test } from '../support/fixtures';
import { expectBalances, scanSampleSlips } from '../support/reviewSteps';

test('acceptance check 8: a slip for the suffix "123" goes to the existing pocket and creates none', async ({
    app,
}) => {
    await app.launch();
    await app.pressTab('Pockets');
    await app.pressButton('Add');
    await app.fillField('Name', 'Daily account');
    await app.fillField('Last digits of the number', '123');
    await app.pressButton('Save');

    await scanSampleSlips(app, [{ amountSatang: 6500, senderAccount: 'xxx-x-x0123-x' }]);
    await expect(app.getByRole('button', 'Pocket: Daily account')).toBeVisible();
    await app.swipe(app.getByTestId('review-card'), 'right');

    await expectBalances(app, { 'Daily account': '−฿65.00' });
});

import { expect, test } from '../support/fixtures';
import { expectBalances, KBANK_POCKET, scanSampleSlips } from '../support/reviewSteps';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('acceptance check 2: a right swipe confirms the slip and moves the balance, also after a reload', async ({
    app,
}) => {
    await app.launch({ rows: { pockets: [KBANK_POCKET] } });
    await scanSampleSlips(app, [{ amountSatang: 6500 }]);
    await expectBalances(app, { 'K PLUS': '฿10,000.00' });
    await app.pressTab('Review');

    await app.swipe(app.getByTestId('review-card'), 'right');

    await expect(app.getByRole('heading', 'Nothing to review')).toBeVisible();
    await expectBalances(app, { 'K PLUS': '฿9,935.00' });

    await app.restart();

    await expectBalances(app, { 'K PLUS': '฿9,935.00' });
    await expect.poll(() => app.callHook('isScanning')).toBe(false);
    expect(await app.callHook('selectRows', 'SELECT status FROM transactions')).toEqual([{ status: 'confirmed' }]);
});

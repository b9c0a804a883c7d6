import { expect, test } from '../support/fixtures';
import { waitForCards } from '../support/reviewSteps';

const SKIPPED_STEP_COUNT = 5;

test('acceptance check 1: two identical screenshots give one card and one duplicate', async ({ app }) => {
    await app.launch({
        settings: { isOnboardingComplete: false },
        standInState: { 'slipjai.dev.photos': { access: 'undetermined', promptAnswer: 'granted' } },
    });
    const slipUri = await app.callHook('drawSampleSlip', { amountSatang: 12_550 });
    await app.callHook('addPhoto', slipUri, { albumTitle: 'Screenshots' });
    await app.callHook('addPhoto', slipUri, { albumTitle: 'Screenshots' });

    await app.pressButton('Get started');
    await app.pressButton('Allow photo access');
    await expect(app.getByRole('heading', 'Where is your money?')).toBeVisible();
    for (let stepIndex = 0; stepIndex < SKIPPED_STEP_COUNT; stepIndex += 1) {
        await app.pressButton('Skip');
        await app.waitUntilIdle();
    }
    await app.pressButton('Go to Home');
    await app.pressTab('Review');
    await waitForCards(app, 1);

    await expect(app.getByTestId('review-card')).toHaveText([/฿125\.50/]);
    await expect(app.getByTestId('duplicate-card')).toHaveText([/Duplicate.*฿125\.50/]);
});

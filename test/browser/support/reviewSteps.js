import { expect } from './fixtures';

/** The pocket that the sample slips' default sender account belongs to. */
export const KBANK_POCKET = {
    id: 'kbank',
    name: 'K PLUS',
    kind: 'bank',
    bankCode: '004',
    accountSuffix: '1234',
    openingBalanceSatang: 1_000_000,
    createdAt: 0,
};

/** Waits for the scan to end too, because the cards move up when its progress card disappears. */
export async function waitForCards(app, cardCount) {
    await expect(app.getByRole('tab', `Review, ${cardCount} waiting`)).toBeVisible({ timeout: 90_000 });
    await expect.poll(() => app.callHook('isScanning')).toBe(false);
    await app.waitUntilIdle();
}

/** Saves one sample slip for each entry of `fieldsOfSlips` to the photo library, and opens Review. */
export async function scanSampleSlips(app, fieldsOfSlips, { cardCount = fieldsOfSlips.length } = {}) {
    for (const fields of fieldsOfSlips) {
        await app.callHook('addPhoto', await app.callHook('drawSampleSlip', fields));
    }
    await app.pressTab('Review');
    await waitForCards(app, cardCount);
}

/** Opens Pockets and asserts that it lists exactly the pockets of `balancesByName`, with those balances. */
export async function expectBalances(app, balancesByName) {
    await app.pressTab('Pockets');
    await expect(app.getByTestId('pocket-row')).toContainText(Object.keys(balancesByName));
    await expect(app.getByTestId('pocket-balance')).toHaveText(Object.values(balancesByName));
}

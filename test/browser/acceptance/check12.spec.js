import { expect, test } from '../support/fixtures';

test('acceptance check 12: "coffee 65 e-wallet" is a pending 65 in the e-wallet pocket', async ({ app }) => {
    await app.launch({
        standInState: { 'slipjai.dev.speech': { spokenText: 'coffee 65 e-wallet' } },
        rows: {
            pockets: [
                { id: 'bank', name: 'K PLUS', kind: 'bank', createdAt: 0 },
                { id: 'wallet', name: 'TrueMoney', kind: 'ewallet', createdAt: 1 },
            ],
        },
    });
    await app.navigate('Add');

    await app.pressButton('Tap to speak');
    await expect(app.getByTestId('phrase-preview')).toContainText('TrueMoney');
    await app.pressButton('Add to review');

    await expect(app.getByTestId('review-card')).toContainText(['coffee']);
    await expect(app.getByTestId('review-card')).toContainText('฿65.00');
    await expect(app.getByTestId('review-card')).toContainText('TrueMoney');
    expect(await app.callHook('selectRows', 'SELECT status, amountSatang, pocketId FROM transactions')).toEqual([
        { status: 'pending', amountSatang: 6500, pocketId: 'wallet' },
    ]);
});

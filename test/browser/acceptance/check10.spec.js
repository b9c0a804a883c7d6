import { expect, test } from '../support/fixtures';

test('acceptance check 10: hiding amounts masks Home and the widgets', async ({ app }) => {
    await app.launch({
        settings: { premiumUntil: Date.parse('2028-01-01') },
        rows: { pockets: [{ id: 'bank', name: 'K PLUS', kind: 'bank', openingBalanceSatang: 765_432, createdAt: 0 }] },
    });
    const widgets = app.controls.locator('.widgets');
    await expect(app.getByTestId('left-to-spend')).toHaveText('฿7,654.32');
    await expect(widgets).toContainText('฿7,654.32');

    await app.pressButton('Hide amounts');

    await expect(app.getByTestId('left-to-spend')).toHaveText('•••');
    await expect(app.getByTestId('daily-amount')).toHaveText('•••');
    await expect(app.root).not.toContainText('฿');
    await expect(widgets).toContainText('•••');
    await expect(widgets).not.toContainText(/\d/);
    expect(JSON.stringify(await app.callHook('getWidgetTimeline'))).not.toContain('฿');
});

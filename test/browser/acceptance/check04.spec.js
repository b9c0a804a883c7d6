import { addBill, addPocket } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

function listRenderedColors(app) {
    return app.root.evaluate((root) => {
        const styles = [...root.querySelectorAll('*')].map((element) => getComputedStyle(element));
        return [...new Set(styles.flatMap((style) => [style.color, style.backgroundColor, style.borderTopColor]))];
    });
}

function isRed(cssColor) {
    const [red, green, blue] = cssColor.match(/[\d.]+/g).map(Number);
    return red > 1.5 * green && red > 1.5 * blue;
}

test('acceptance check 4: bills above the balance give a daily amount of 0 and no red', async ({ app }) => {
    await app.launch();
    await addPocket(app, { balance: '1,000' });
    await addBill(app, { amount: '2,000', dueDay: '11' });

    await expect(app.getByTestId('left-to-spend')).toHaveText('−฿1,000.00');
    await expect(app.getByTestId('daily-amount')).toHaveText('฿0.00');
    expect((await listRenderedColors(app)).filter(isRed)).toEqual([]);
});

import { expect, test } from '../support/fixtures';

const INCOME_BY_DATE = { '2026-11-15': '20,000', '2026-12-15': '15,000', '2027-01-15': '30,000' };

async function recordPastIncome(app, date, amountText) {
    await app.pressButton('Record past income');
    await app.fillField('Amount', amountText);
    await app.pickDateOrTime('Date', date);
    await app.pressButton('Save');
}

test('acceptance check 5: the variable-income baseline is the lowest of three months', async ({ app }) => {
    await app.launch();
    await app.pressTab('More');
    await app.pressButton(/^Income & paydays/);
    await app.getByRole('switch', /^Variable income/).click();

    for (const [date, amountText] of Object.entries(INCOME_BY_DATE)) {
        await recordPastIncome(app, date, amountText);
    }

    await expect(app.getByTestId('income-baseline')).toHaveText('฿15,000.00');
});

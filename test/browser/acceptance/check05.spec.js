import { expect, test } from '../support/fixtures';

const INCOME_BY_DATE = { '2026-11-15': '20,000', '2026-12-15': '15,000', '2027-01-15': '30,000' };

async function addIncome(app, date, amountText) {
    await app.navigate('TransactionForm');
    await app.getByRole('radio', 'Received').click();
    await app.fillField('Amount', amountText);
    await app.pickDateOrTime('Date', date);
    await app.selectOption('Pocket', 'K PLUS');
    await app.pressButton('Save');
    await expect(app.getByRole('tab', 'More')).toBeVisible();
}

test('acceptance check 5: the variable-income baseline is the lowest of three months', async ({ app }) => {
    await app.launch({ rows: { pockets: [{ id: 'bank', name: 'K PLUS', kind: 'bank', createdAt: 1 }] } });
    for (const [date, amountText] of Object.entries(INCOME_BY_DATE)) {
        await addIncome(app, date, amountText);
    }

    await app.pressTab('More');
    await app.pressButton(/^Income & paydays/);
    await app.getByRole('switch', /^Variable income/).click();

    await expect(app.getByTestId('income-baseline')).toHaveText('฿15,000.00');
});

import { addBill, addPocket } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

test('acceptance check 3: 10,000 less a bill of 3,000 over 7 days is 7,000 left and 1,000 a day', async ({ app }) => {
    await app.launch({ time: '2027-02-19 12:00' });
    await addPocket(app, { balance: '10,000' });
    await addBill(app, { amount: '3,000', dueDay: '25' });

    await app.pressButton(/to month end/);
    await app.pressButton('Add income');
    await app.getByRole('checkbox', '26').click();
    await app.pressButton('Save');
    await app.pressButton('Not yet');
    await expect(app.getByText('Next payday')).toBeVisible();
    await app.pressButton('Back');

    await expect(app.getByRole('button', /7 days to payday/)).toBeVisible();
    await expect(app.getByTestId('left-to-spend')).toHaveText('฿7,000.00');
    await expect(app.getByTestId('daily-amount')).toHaveText('฿1,000.00');
});

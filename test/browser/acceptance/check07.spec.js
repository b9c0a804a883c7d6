import { addPocket } from '../support/budgetSteps';
import { expect, test } from '../support/fixtures';

test('acceptance check 7: ticking one of ten instalments with four paid leaves five', async ({ app }) => {
    await app.launch();
    await addPocket(app, { balance: '10,000' });
    await app.pressTab('Home');
    await app.pressButton('Bills');
    await app.pressButton('Add a plan');
    await app.fillField('Name', 'Phone');
    await app.fillField('Each instalment', '800');
    await app.fillField('Number of instalments', '10');
    await app.fillField('Instalments already paid', '4');
    await app.fillField('Due day of the month', '15');
    await app.selectOption('Bought with', 'K PLUS');
    await app.pressButton('Save');
    await expect(app.getByText('4 of 10 paid')).toBeVisible();

    await app.getByRole('checkbox', 'Phone, 15 Feb').click();
    await app.pressButton(/^Record payment/);

    await expect(app.getByText('5 remaining')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getByTestId('left-to-spend')).toHaveText('฿9,200.00');
});

import { expect } from './fixtures';

/** Each step starts and ends on the tabs. */
export async function addPocket(app, { name = 'K PLUS', balance }) {
    await app.pressTab('Pockets');
    await app.pressButton('Add');
    await app.fillField('Name', name);
    await app.fillField('Balance now', balance);
    await app.pressButton('Save');
    await expect(app.getByTestId('pocket-row').filter({ hasText: name })).toBeVisible();
}

export async function addBill(app, { name = 'Rent', amount, dueDay }) {
    await app.pressTab('Home');
    await app.pressButton(/^Bills/);
    await app.pressButton('Add a bill');
    await app.fillField('Name', name);
    await app.fillField('Amount', amount);
    await app.fillField('Due day of the month', dueDay);
    await app.pressButton('Save');
    await expect(app.getByTestId('due-row').first()).toContainText(name);
    await app.pressButton('Back');
}

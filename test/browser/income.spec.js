import { expect, test } from './support/fixtures';

const POCKET = {
    id: 'bank',
    name: 'K PLUS',
    kind: 'bank',
    bankCode: '004',
    accountSuffix: '6789',
    openingBalanceSatang: 200000,
    balanceAsOf: 1,
    createdAt: 1,
};

test.beforeEach(async ({ app }) => {
    await app.launch({ rows: { pockets: [POCKET] } });
    await app.navigate('Income');
    await app.pressButton('Add income');
    await app.fillField('Amount each time', '๔๐,๐๐๐');
    await app.getByRole('checkbox', '31 / month end').click();
    await app.getByRole('switch', /^Previous working day/).click();
    await app.pressButton('Save');
    await expect(app.getByText('26 Feb 2027')).toBeVisible();
});

test('a moved payday asks for the salary, which counts once confirmed', async ({ app }) => {
    await app.pressButton('Move: Next payday');
    await app.pickDateOrTime('Paid on', '2027-02-25');
    await app.pressButton('Save');
    await expect(app.getByText('Moved from 26 Feb')).toBeVisible();
    await app.navigate('Home');

    await app.setTime('2027-02-25 09:00');
    await app.pressButton(/^Waiting for salary/);
    await expect(app.getByText('Did ฿40,000.00 arrive?')).toBeVisible();
    await app.pressButton('Confirm');
    await app.pressTab('Home');

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿42,000.00');
});

test('an early salary offers to start the cycle', async ({ app }) => {
    await app.navigate('Home');
    await app.setTime('2027-02-24 09:00');
    await app.callHook('shareText', '24/02/70 06:10 บช X-6789 เงินเข้า 40,000.00 คงเหลือ 42,000.00 บ.');

    await app.pressButton(/Start the new cycle now/);
    await app.pressButton('Start cycle');
    await app.navigate('Income');

    await expect(app.getByText('24 Feb 2027')).toBeVisible();
});

test('a balance that rose by the salary before payday asks about it', async ({ app }) => {
    await app.setTime('2027-02-24 09:00');
    await app.navigate('BalanceForm', { pocketId: POCKET.id });

    await app.getByRole('textbox').fill('42,000');
    await app
        .getByRole('radiogroup', /paid early/)
        .getByRole('radio')
        .first()
        .click();
    await app.pressButton('Save');
    await expect(app.getByText('26 Feb 2027')).toBeVisible();
    await app.navigate('Home');

    await expect(app.getByRole('button', /Start the new cycle now/)).toBeVisible();
});

test('saving scrolls to an invalid field that is not a text input', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 560 });
    await app.pressButton('Add income');

    await app.pressButton('Save');

    await expect(app.getByText('Please fill this in.')).toBeInViewport();
});

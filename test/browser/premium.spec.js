import { expect, test } from './support/fixtures';

const PAYMENT = {
    occurredAt: Date.parse('2027-02-05T12:00+07:00'),
    source: 'manual',
    status: 'confirmed',
    createdAt: 1,
};
const rows = {
    pockets: [
        { id: 'bank', name: 'K PLUS', kind: 'bank', createdAt: 1 },
        { id: 'shop', name: 'Shop', kind: 'bank', isBusiness: 1, createdAt: 2 },
    ],
    transactions: [
        { ...PAYMENT, id: 'lunch', pocketId: 'bank', direction: 'out', amountSatang: 12000, categoryId: 'food' },
        { ...PAYMENT, id: 'sale', pocketId: 'shop', direction: 'in', amountSatang: 1740000 },
    ],
};

test('the trial opens the business report until it ends', async ({ app }) => {
    await app.launch({ rows });
    await app.navigate('Business');

    await app.pressButton('See Premium');
    await app.pressButton('Start the 7-day free trial');
    await app.pressButton('Back');
    await expect(app.getByTestId('business-sales')).toHaveText('฿17,400.00');

    await app.setTime('2027-02-18 12:00');
    await expect(app.getByTestId('premium-gate')).toBeVisible();
});

test('hiding amounts covers the charts', async ({ app }) => {
    await app.launch({ rows });
    await app.navigate('Stats');
    await expect(app.getByTestId('cycle-spending')).toHaveText('฿120.00');
    await expect(app.getByTestId('chart')).toHaveCount(2);

    await app.pressButton('Hide amounts');

    await expect(app.getByTestId('chart')).toHaveCount(0);
});

test('a question that fails offline is kept, and counted only when it is answered', async ({ app }) => {
    await app.launch({ rows });
    await app.navigate('Assistant');
    await app.pressButton('Agree and turn on');

    await app.callHook('setPhoneState', { isOnline: false });
    await app.pressButton('Sales this month?');
    await expect(app.getByText('Assistant needs a connection')).toBeVisible();
    await app.callHook('setPhoneState', { isOnline: true });
    await app.pressButton('Send');

    await expect(app.getByText('฿17,400.00')).toBeVisible();
    await expect(app.getByText('2 questions left today')).toBeVisible();
});

test('withdrawing consent clears the conversation', async ({ app }) => {
    await app.launch({ rows, settings: { aiConsent: true } });
    await app.navigate('Assistant');
    await app.pressButton('Sales this month?');
    await app.getByText('฿17,400.00').waitFor();

    await app.pressButton('What is sent');
    await app.pressButton('Withdraw consent');
    await app.pressButton('Agree and turn on');

    await expect(app.getByRole('heading', 'Ask about your money')).toBeVisible();
});

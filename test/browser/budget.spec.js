import { addBill } from './support/budgetSteps';
import { expect, test } from './support/fixtures';

const createdAt = Date.parse('2027-02-01T08:00+07:00');
const BANK = {
    id: 'bank',
    name: 'K PLUS',
    kind: 'bank',
    openingBalanceSatang: 1_000_000,
    balanceAsOf: createdAt,
    createdAt,
};
const RENT = {
    id: 'rent',
    name: 'Rent',
    amountSatang: 300_000,
    dueDay: 20,
    firstDueMonth: '2027-02',
    pocketId: 'bank',
    counterparty: 'Somchai Jaidee',
    createdAt,
};
const RENT_SLIP = {
    id: 'rent-slip',
    pocketId: 'bank',
    direction: 'out',
    amountSatang: 300_000,
    occurredAt: Date.parse('2027-02-09T09:00+07:00'),
    counterparty: 'MR. SOMCHAI J',
    source: 'slip',
    status: 'pending',
    createdAt,
};

async function expectLeftToSpend(app, expectedText) {
    await app.navigate('Home');
    await expect(app.getByTestId('left-to-spend')).toHaveText(expectedText);
}

test('the headline opens its arithmetic, in which the amount owed on a card is negative', async ({ app }) => {
    await app.launch({ rows: { pockets: [BANK], bills: [RENT], transactions: [RENT_SLIP] } });
    await app.navigate('PocketForm');
    await app.fillField('Name', 'Visa');
    await app.getByRole('radio', 'Credit card').click();
    await app.fillField('Amount owed', '๑,๓๐๐');
    await app.pressButton('Save');

    await app.pressButton(/^Left to spend/);

    await expect(app.getByTestId('breakdown-line')).toHaveText([
        'In your pockets฿8,700.00',
        'Set aside−฿3,000.00',
        'Left to spend฿5,700.00',
        /÷ 19 days.*฿300\.00/,
        'K PLUS฿10,000.00',
        'Visa−฿1,300.00',
        'Total฿8,700.00',
        'RentBill due 20 Feb−฿3,000.00',
        'Total−฿3,000.00',
        '1 slipCounted once you confirm฿3,000.00',
    ]);
});

test('a balance that excludes a waiting slip moves when the slip is confirmed', async ({ app }) => {
    const pocket = { ...BANK, openingBalanceSatang: 0, balanceAsOf: null };
    await app.launch({ rows: { pockets: [pocket], transactions: [RENT_SLIP] } });
    await app.pressButton(/K PLUS has no balance yet/);
    await app.fillField('Balance now', '18,000');
    await app.getByRole('radio', 'Not included').click();
    await app.pressButton('Save');
    await expect(app.getByTestId('left-to-spend')).toHaveText('฿18,000.00');

    await app.pressButton(/฿3,000\.00 to\sreview/);
    await app.pressButton('Confirm');

    await expectLeftToSpend(app, '฿15,000.00');
});

test('"Confirm and tick" on a review card pays the bill once', async ({ app }) => {
    await app.launch({ rows: { pockets: [BANK], bills: [RENT], transactions: [RENT_SLIP] } });
    await app.pressTab('Review');

    await app.pressButton(/Confirm and tick/);

    await app.navigate('Bills');
    await expect(app.getByRole('checkbox', 'Rent, 20 Feb')).toBeChecked();
    await expectLeftToSpend(app, '฿7,000.00');
});

test('undoing "Confirm and tick" returns the card with its suggestion', async ({ app }) => {
    await app.launch({ rows: { pockets: [BANK], bills: [RENT], transactions: [RENT_SLIP] } });
    await app.pressTab('Review');
    await app.pressButton(/Confirm and tick/);
    await expect(app.getByTestId('review-card')).toHaveCount(0);

    await app.pressButton('Undo');

    await expect(app.getByRole('button', /Confirm and tick/)).toBeVisible();
});

test('Home flags a matched but unticked bill, and linking ends the double deduction', async ({ app }) => {
    await app.launch({
        rows: { pockets: [BANK], bills: [RENT], transactions: [{ ...RENT_SLIP, status: 'confirmed' }] },
    });
    await expect(app.getByTestId('left-to-spend')).toHaveText('฿4,000.00');

    await app.pressButton(/deducted twice/);
    await app.getByTestId('payment-candidate').click();

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿7,000.00');
    await expect(app.getByText(/deducted twice/)).toHaveCount(0);
});

test('a bill is ticked with another amount, and unticking takes that payment back', async ({ app }) => {
    await app.launch({ rows: { pockets: [BANK], bills: [RENT] } });
    await app.getByRole('checkbox', 'Rent, 20 Feb').click();
    await app.pressButton(/^Another amount or pocket/);
    await app.fillField('Amount', '3,180');
    await app.pressButton('Save and tick');
    await expect(app.getByTestId('left-to-spend')).toHaveText('฿6,820.00');

    await app.pressButton('All bills');
    await app.getByRole('checkbox', 'Rent, 20 Feb').click();
    await app.pressButton(/^Untick/);

    await expectLeftToSpend(app, '฿7,000.00');
});

test('deleting a used pocket moves its balance and its bills', async ({ app }) => {
    const wallet = { ...BANK, id: 'wallet', name: 'TrueMoney', kind: 'ewallet', openingBalanceSatang: 60_000 };
    await app.launch({ rows: { pockets: [BANK, wallet], bills: [{ ...RENT, pocketId: 'wallet' }] } });
    await app.pressTab('Pockets');
    await app.pressButton(/^TrueMoney/);
    await app.pressButton('Edit');
    await app.pressButton('Delete');

    await app.selectOption('Move its balance to', 'K PLUS');
    await app.selectOption('Move its bills and income to', 'K PLUS');
    await app.pressButton('Delete pocket');

    await expect(app.getByTestId('pocket-row')).toHaveText([/K PLUS.*฿10,600\.00/]);
    expect(await app.callHook('selectRows', 'SELECT pocketId FROM bills')).toEqual([{ pocketId: 'bank' }]);
});

test('a savings line of the salary split is ticked with one transfer', async ({ app }) => {
    const savings = { ...BANK, id: 'savings', name: 'Rainy day', isSavings: 1, openingBalanceSatang: 0 };
    await app.launch({ rows: { pockets: [BANK, savings] } });
    await app.pressButton('Salary split');
    await app.pressButton(/^Add a line/);
    await app.fillField('Amount', '4,000');
    await app.selectOption('To', 'Rainy day');
    await app.pressButton('Save');

    await app.getByRole('checkbox', /^Rainy day/).click();
    await app.pressButton(/^Record payment/);

    await expect(app.getByRole('checkbox', /^Rainy day/)).toBeChecked();
    await expectLeftToSpend(app, '฿6,000.00');
    await expect(app.getByTestId('transaction-row')).toHaveText([/K PLUS → Rainy day/]);
});

test('refusing notifications puts the reminder on Bills as a badge', async ({ app }) => {
    await app.launch({ standInState: { 'slipjai.dev.reminders': { permissionAnswer: 'denied' } } });

    await addBill(app, { amount: '8,000', dueDay: '11' });

    await expect(app.getByTestId('bills-badge')).toHaveText('1');
    expect(await app.callHook('listReminders')).toEqual([]);
});

test.describe('tapping a reminder asks for the lock before it opens Bills', () => {
    async function expectLockBeforeBills(app) {
        await expect(app.getByRole('button', 'Unlock')).toBeVisible();
        await expect(app.root.getByText('Bills & instalments')).toHaveCount(0);
        await app.answerPrompt();
        await expect(app.getByRole('heading', 'Bills & instalments')).toBeVisible();
    }

    test.beforeEach(async ({ app }) => {
        await app.launch({
            settings: { lockEnabled: true },
            standInState: { 'slipjai.dev.reminders': { permission: 'granted' } },
            rows: { pockets: [BANK], bills: [RENT] },
        });
        await expect.poll(() => app.callHook('listReminders')).toMatchObject([{ text: 'Rent due tomorrow' }]);
    });

    test('on a cold start', async ({ app }) => {
        await app.callHook('tapReminder');

        await expectLockBeforeBills(app);
    });

    test('on a warm start', async ({ app }) => {
        await app.answerPrompt();
        await expect(app.getByRole('tab', 'Home')).toBeVisible();
        await app.callHook('setAppState', 'background');

        await app.callHook('tapReminder');

        await expectLockBeforeBills(app);
    });
});

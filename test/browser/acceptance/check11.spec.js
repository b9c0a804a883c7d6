import { parseCsv } from '../../support/parseCsv';
import { captureSharedFile } from '../support/exportedFiles';
import { expect, test } from '../support/fixtures';

const EXPENSE = { pocketId: 'bank', direction: 'out', source: 'manual', createdAt: 0 };
const ROWS = {
    pockets: [{ id: 'bank', name: 'Main', kind: 'bank', createdAt: 0 }],
    transactions: [
        {
            ...EXPENSE,
            id: 'temple',
            counterparty: 'Temple',
            amountSatang: 50_000,
            status: 'archived',
            occurredAt: Date.parse('2027-01-05T09:00+07:00'),
        },
        {
            ...EXPENSE,
            id: 'hospital',
            counterparty: 'Hospital',
            amountSatang: 70_000,
            status: 'confirmed',
            occurredAt: Date.parse('2027-02-05T09:00+07:00'),
        },
    ],
};

test('acceptance check 11: donations of 500 and 700 export a yearly total of 1,200', async ({ app }) => {
    await app.launch({ rows: ROWS });
    await app.pressTab('History');
    for (const { counterparty } of ROWS.transactions) {
        await app.pressButton(new RegExp(counterparty));
        await app.selectOption('Tax tag', 'Donation');
        await app.pressButton('Save');
    }
    await app.pressTab('More');
    await app.pressButton(/^Tax deductions/);

    const csvBytes = await captureSharedFile(app, () => app.pressButton('Export CSV'));

    await expect(app.getByTestId('tax-total-donation')).toContainText('฿1,200.00');
    expect(parseCsv(csvBytes).filter((record) => record['Tax tag'] === 'Donation')).toMatchObject([
        { Name: 'Temple', 'Amount (THB)': '500.00' },
        { Name: 'Hospital', 'Amount (THB)': '700.00' },
        { Type: 'Yearly total', 'Amount (THB)': '1200.00' },
    ]);
});

test('acceptance check 11: a search by the donation tag shows the yearly total', async ({ app }) => {
    const transactions = ROWS.transactions.map((transaction) => ({ ...transaction, taxTag: 'donation' }));
    await app.launch({ rows: { ...ROWS, transactions } });

    await app.navigate('History', { taxTag: 'donation' });

    await expect(app.getByText('Yearly total 2027 · ฿1,200.00')).toBeVisible();
});

import { DAY_MS } from '../../rules/dates';
import { parseCsv } from '../support/parseCsv';
import { captureSharedFile } from './support/exportedFiles';
import { expect, test } from './support/fixtures';

/** One expense a day, going back from 10 February. */
function createRows(expenses) {
    return {
        pockets: [{ id: 'bank', name: 'Main', kind: 'bank', createdAt: 0 }],
        transactions: expenses.map((fields, index) => ({
            id: `expense-${index}`,
            pocketId: 'bank',
            direction: 'out',
            amountSatang: 6500,
            occurredAt: Date.parse('2027-02-10T08:00+07:00') - index * DAY_MS,
            source: 'manual',
            status: 'confirmed',
            createdAt: 0,
            ...fields,
        })),
    };
}

test('text, category and date narrow the list and its CSV', async ({ app }) => {
    const expenses = [
        { counterparty: 'ร้านกาแฟป้าแดง', categoryId: 'food' },
        { counterparty: 'เครื่องชงกาแฟ', categoryId: 'shopping' },
        { counterparty: 'ข้าวมันไก่', categoryId: 'food' },
        { counterparty: 'กาแฟโบราณ', categoryId: 'food' },
    ];
    await app.launch({ rows: createRows(expenses) });
    await app.pressTab('History');

    await app.fillField('Search', 'กาแฟ');
    await app.pressButton('Category');
    await app.getByRole('radio', 'Food & drink').click();
    await app.pressButton('Date');
    await app.pickDateOrTime('From', '2027-02-08');
    await app.pressButton('Show these dates');

    await expect(app.getByTestId('transaction-row')).toHaveText([/ร้านกาแฟป้าแดง/]);
    const csvBytes = await captureSharedFile(app, () => app.pressButton('Export CSV'));
    expect(parseCsv(csvBytes)).toMatchObject([{ Name: 'ร้านกาแฟป้าแดง' }]);
});

test('scrolling loads rows past the first page', async ({ app, page }) => {
    await app.launch({
        rows: createRows(Array.from({ length: 50 }, (_, index) => ({ counterparty: `Shop ${index}` }))),
    });
    await app.pressTab('History');
    await app.getByText('Shop 0').hover();

    await expect(async () => {
        // At the end of a page, the wheel scrolls the surrounding dev page away from the list.
        await app.root.hover();
        await page.mouse.wheel(0, 3000);
        await expect(app.getByText('Shop 49')).toBeVisible({ timeout: 500 });
    }).toPass();
});

test('with the lock on, an export happens only after authentication', async ({ app, page }) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await app.launch({ settings: { lockEnabled: true } });
    await app.answerPrompt();
    await app.pressTab('History');
    await app.callHook('insertRows', createRows([{}]));

    await app.pressButton('Export CSV');
    await app.answerPrompt('Cancel prompt');
    await app.pressButton('Export CSV');
    await captureSharedFile(app, () => app.answerPrompt());

    expect(downloads).toHaveLength(1);
});

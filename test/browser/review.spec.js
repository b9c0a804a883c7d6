import { expect, test } from './support/fixtures';
import { expectBalances, KBANK_POCKET, scanSampleSlips } from './support/reviewSteps';

const MORNING_AT = Date.parse('2027-02-10T08:00+07:00');

/** Opens Review on one pending 65-baht payment for each entry of `fieldsOfCards`, in that order. */
async function launchWithCards(app, fieldsOfCards) {
    const transactions = fieldsOfCards.map((fields, index) => ({
        id: `card${index}`,
        pocketId: KBANK_POCKET.id,
        direction: 'out',
        amountSatang: 6500,
        occurredAt: MORNING_AT - index,
        source: 'slip',
        status: 'pending',
        createdAt: 0,
        ...fields,
    }));
    await app.launch({ rows: { pockets: [KBANK_POCKET], transactions } });
    await app.pressTab('Review');
    await app.waitUntilIdle();
}

test('confirming all leaves the doubtful card, and Undo returns the others', async ({ app }) => {
    await launchWithCards(app, [{}, {}, { amountSatang: 8800, doubtfulFields: '["amount"]' }]);

    await app.pressButton('Confirm all 2 fully read');
    await expect(app.getByTestId('review-card')).toHaveText([/฿88\.00.*please check: amount/]);
    await app.pressButton('Undo');

    await expect(app.getByRole('tab', 'Review, 3 waiting')).toBeVisible();
});

test('a category chosen on one card applies to the same recipient’s other card', async ({ app }) => {
    await launchWithCards(app, [{ counterparty: 'Somsri', categoryId: 'shopping' }, { counterparty: 'Somsri' }]);

    await app.pressButton('Category: Shopping');
    await app.getByRole('radio', 'Health').click();

    await expect(app.getByRole('button', 'Category: Health')).toHaveCount(2);
});

test('a short drag that starts on Confirm neither swipes nor presses it', async ({ app, page }) => {
    await launchWithCards(app, [{}]);
    const { x, y } = await app.getByRole('button', 'Confirm').boundingBox();

    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 65, y + 20, { steps: 12 });
    await page.mouse.up();
    await app.waitUntilIdle();

    await expect(app.getByRole('tab', 'Review, 1 waiting')).toBeVisible();
});

test('a swipe on the second page of a long queue confirms the card under the pointer', async ({ app, page }) => {
    await launchWithCards(
        app,
        Array.from({ length: 300 }, (_, index) => ({ counterparty: `Shop ${index}` })),
    );
    const getCard = (index) =>
        app.getByTestId('review-card').filter({ has: page.getByText(`Shop ${index}`, { exact: true }) });
    for (let index = 0; index <= 32; index += 1) {
        await getCard(index).scrollIntoViewIfNeeded();
    }
    await app.waitUntilIdle();

    await app.swipe(getCard(32), 'right');

    await expect
        .poll(() => app.callHook('selectRows', "SELECT counterparty FROM transactions WHERE status = 'confirmed'"))
        .toEqual([{ counterparty: 'Shop 32' }]);
});

test('one tap turns an assumed payment into money received', async ({ app }) => {
    await app.launch();
    await scanSampleSlips(app, [{ amountSatang: 29_000 }]);
    await expect(app.getByText('Paid from a new pocket, KBank ••1234')).toBeVisible();

    await app.pressButton('I received this');
    await expect(app.getByText('+฿290.00')).toBeVisible();
    await app.pressButton('Confirm');

    await expectBalances(app, { PromptPay: '฿290.00' });
});

test('“Not a duplicate” makes a discarded slip a card of its own', async ({ app }) => {
    await app.launch();
    await scanSampleSlips(app, [{ occurredAt: MORNING_AT }, { occurredAt: MORNING_AT }], { cardCount: 1 });
    await app.pressButton('Dismiss');
    await expect(app.getByTestId('duplicate-card')).toHaveCount(0);

    await app.pressButton('Duplicates and deleted');
    await app.pressButton('Compare');
    await app.pressButton('Not a duplicate');

    await expect(app.getByTestId('review-card')).toHaveCount(2);
});

test('a manual entry that resembles a slip counts once after “Yes, same”', async ({ app }) => {
    await app.launch({ rows: { pockets: [KBANK_POCKET] } });
    await scanSampleSlips(app, [{ amountSatang: 6500, occurredAt: MORNING_AT }]);
    await app.pressButton('Confirm');
    await app.pressButton('Add by hand');
    await app.fillField('Amount', '฿65');
    await app.pressButton('Save');

    await app.pressButton('Yes, same');

    await expect(app.getByRole('heading', 'Nothing to review')).toBeVisible();
    await expectBalances(app, { 'K PLUS': '฿9,935.00' });
});

test('a card deleted after a left swipe can be restored', async ({ app }) => {
    await launchWithCards(app, [{ counterparty: 'Somsri' }]);
    await app.swipe(app.getByTestId('review-card'), 'left');
    await app.pressButton('Delete');
    await app.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getByRole('heading', 'Nothing to review')).toBeVisible();

    await app.pressButton('Duplicates and deleted');
    await app.getByRole('radio', 'Deleted').click();
    await app.pressButton('Restore');
    await app.pressButton('Back');

    await expect(app.getByTestId('review-card')).toContainText('Somsri');
});

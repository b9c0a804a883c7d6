import { captureSharedFile, decodeQrAmount } from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const createdAt = Date.parse('2027-02-10T11:00+07:00');
const ROWS = {
    pockets: [{ id: 'cash', name: 'Cash', kind: 'cash', createdAt }],
    splits: [{ id: 'dinner', title: 'Dinner', totalSatang: 60_000, createdAt }],
    splitShares: [{ id: 'share', splitId: 'dinner', friendName: 'Bee', amountSatang: 30_000 }],
};
const PAYMENT = { id: 'payment', pocketId: 'cash', source: 'manual', occurredAt: createdAt, createdAt };

test('hiding amounts covers the QR on screen but not in the shared image', async ({ app }) => {
    await app.launch({ rows: ROWS, settings: { promptPayId: '0957654321', hideAmounts: true } });
    await app.navigate('SplitDetail', { splitId: 'dinner' });
    const screenImage = await app.getByTestId('split-qr').screenshot();

    await app.pressButton('Share QR');
    await expect(app.getByRole('alertdialog', 'This file holds real amounts')).toBeVisible();
    const sharedImage = await captureSharedFile(app, () => app.pressButton('Continue'));

    expect([await decodeQrAmount(screenImage), await decodeQrAmount(sharedImage)]).toEqual([null, '300.00']);
});

test('a share can be settled by hand in cash', async ({ app }) => {
    await app.launch({ rows: ROWS });
    await app.navigate('SplitDetail', { splitId: 'dinner' });

    await app.getByRole('checkbox', 'Bee has settled').click();
    await app.pressButton('Cash');

    await expect(app.getByText('Everyone has settled up.')).toBeVisible();
});

test('a review card asks whose share an unknown sender repays', async ({ app }) => {
    const deposit = {
        ...PAYMENT,
        direction: 'in',
        status: 'pending',
        amountSatang: 30_000,
        counterparty: 'น.ส. มาลี ว.',
    };
    await app.launch({ rows: { ...ROWS, transactions: [deposit] } });
    await app.pressTab('Review');

    await app.pressButton(/Is a friend paying you back/);
    await app.pressButton(/^Bee/);

    await expect(app.getByTestId('review-card')).toContainText('Repays Bee’s share');
});

test('a new split links the recorded payment of the same total', async ({ app }) => {
    const expense = { ...PAYMENT, direction: 'out', status: 'confirmed', amountSatang: 90_000 };
    await app.launch({ rows: { ...ROWS, transactions: [expense] } });
    await app.navigate('SplitForm');

    await app.fillField('Total', '๙๐๐');
    await app.pressButton('Bee');
    await app.pressButton('Create split');

    await expect(app.getByTestId('split-share')).toContainText('฿450.00');
    expect(await app.callHook('selectRows', 'SELECT id FROM transactions')).toEqual([{ id: 'payment' }]);
});

test('a pocket created from the PromptPay form becomes its choice', async ({ app }) => {
    await app.launch();
    await app.navigate('PromptPay');
    await app.pressButton(/^Money arrives in: /);
    await app.pressButton('New pocket');
    await app.fillField('Name', 'K PLUS');

    await app.pressButton('Save');

    await expect(app.getByRole('button', 'Money arrives in: K PLUS')).toBeVisible();
});

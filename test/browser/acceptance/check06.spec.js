import { decodeQrAmount } from '../support/exportedFiles';
import { expect, test } from '../support/fixtures';

test('acceptance check 6: a split of 900 among three encodes 300, and a friend’s slip settles their share', async ({
    app,
}) => {
    await app.launch();
    await app.pressTab('More');
    await app.pressButton(/^Split a bill/);
    await app.pressButton('New split');
    await app.fillField('Total', '900');
    await app.fillField('Friend 1', 'สมชาย');
    await app.pressButton('Add a friend');
    await app.fillField('Friend 2', 'Bee');
    await app.pressButton('Create split');
    await app.pressButton(/Add PromptPay ID/);
    await app.fillField('PromptPay ID', '095 999 5678');
    await app.pressButton('Save');

    expect(await decodeQrAmount(await app.getByTestId('split-qr').screenshot())).toBe('300.00');

    const slipUri = await app.callHook('drawSampleSlip', {
        amountSatang: 30_000,
        senderName: 'นาย สมชาย ใจดี',
        recipientName: 'นาย ธนา สายชล',
        recipientAccount: 'xxx-xxx-5678',
    });
    await app.callHook('shareImages', [slipUri]);

    await expect(app.getByTestId('split-share')).toHaveText([/สมชาย.*Settled/, /Bee.*Not paid yet/]);
});

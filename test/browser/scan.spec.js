import { expect, test } from './support/fixtures';

function launchWithAccess(app, access) {
    return app.launch({ standInState: { 'slipjai.dev.photos': { access } } });
}

async function addSampleSlip(app, fields) {
    return app.callHook('addPhoto', await app.callHook('drawSampleSlip', fields));
}

async function dropImage(app, uri) {
    const dataTransfer = await app.page.evaluateHandle(async (imageUri) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([await (await fetch(imageUri)).blob()], 'slip.jpg', { type: 'image/jpeg' }));
        return transfer;
    }, uri);
    await app.root.dispatchEvent('drop', { dataTransfer });
}

/** Keeps a scan at its first photo until the returned function is called. */
async function blockReaderStartup(context) {
    let releaseReader;
    const release = new Promise((resolve) => {
        releaseReader = resolve;
    });
    await context.route(/readerPage/, (route) => release.then(() => route.continue()));
    return releaseReader;
}

test('a dropped slip becomes a card whose image survives a restart', async ({ app }) => {
    await app.launch();
    await app.pressTab('Review');
    await dropImage(app, await app.callHook('drawSampleSlip', { amountSatang: 6900 }));
    await expect(app.getByTestId('review-card')).toContainText('69.00');

    await app.restart();
    await app.pressTab('Review');
    await app.pressButton('Enlarge slip');

    await expect(app.getByRole('dialog', 'Slip').locator('img')).toHaveJSProperty('naturalWidth', 900);
});

test('deleting the photo keeps its card', async ({ app }) => {
    await app.launch();
    await app.pressTab('Review');
    const assetId = await addSampleSlip(app);
    await expect(app.getByRole('button', 'Enlarge slip')).toBeVisible();

    await app.callHook('removePhoto', assetId);
    await app.leaveAndReturn();

    await expect(app.getByTestId('review-card').getByRole('img', { name: /no longer available/ })).toBeVisible();
});

test('with access denied, a banner links to settings and the picker still works', async ({ app, page }) => {
    await launchWithAccess(app, 'denied');
    await app.pressTab('Review');
    await expect(app.getByRole('button', /Photo access is off.*Open settings/)).toBeVisible();
    const buffer = Buffer.from((await app.callHook('drawSampleSlip', { amountSatang: 24000 })).split(',')[1], 'base64');

    const [picker] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton('Pick slips from photos')]);
    await picker.setFiles({ name: 'slip.jpg', mimeType: 'image/jpeg', buffer });

    await expect(app.getByTestId('review-card')).toContainText('240.00');
});

test('with limited access, a photo is read once it is allowed', async ({ app, page }) => {
    await launchWithAccess(app, 'limited');
    await addSampleSlip(app);
    await app.leaveAndReturn();
    await app.pressTab('Review');
    await page.waitForFunction(() => !window.slipjai.isScanning());
    await expect(app.getByTestId('review-card')).toHaveCount(0);

    await app.pressButton(/Allow more photos/);

    await expect(app.getByTestId('review-card')).toHaveCount(1);
});

test('a paused scan stays paused across a restart, and resumes', async ({ app, context }) => {
    const releaseReader = await blockReaderStartup(context);
    await app.launch();
    await app.pressTab('Review');
    await Promise.all([1000, 2000].map((amountSatang) => addSampleSlip(app, { amountSatang })));
    await app.pressButton('Pause scanning');
    releaseReader();
    await expect(app.getByText(/Scanning is paused/)).toBeVisible();
    await app.restart();

    await app.pressButton(/Resume scanning/);

    await app.pressTab('Review');
    await expect(app.getByTestId('review-card')).toHaveCount(2);
});

test('a corrupt photo is reported and does not stop the scan', async ({ app }) => {
    await app.launch();
    await app.pressTab('Review');

    await addSampleSlip(app);
    await app.callHook('addPhoto', 'data:image/jpeg;base64,/9j/4AAQ');

    await expect(app.getByText(/1 photo could not be opened/)).toBeVisible();
    await expect(app.getByTestId('review-card')).toHaveCount(1);
});

test('the sample library gives four fully read slips and one copy', async ({ app, page }) => {
    await app.launch();
    await app.callHook('setPhoneState', { hasSamplePhotos: true });

    await app.restart();
    await expect(app.getByTestId('scan-progress')).toBeVisible();
    await page.waitForFunction(() => !window.slipjai.isScanning());

    const summaryStatement = `SELECT readState, COUNT(*) AS slipCount, COUNT(DISTINCT imageHash) AS distinctCount
        FROM slips GROUP BY readState`;
    expect(await app.callHook('selectRows', summaryStatement)).toEqual([
        { readState: 'read', slipCount: 5, distinctCount: 4 },
    ]);
});

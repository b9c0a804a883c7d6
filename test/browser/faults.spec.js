import { AppDriver } from '../../dev/node/AppDriver';
import { expect, test } from './support/fixtures';

const ROWS = {
    pockets: [
        {
            id: 'bank',
            name: 'Marker pocket',
            kind: 'bank',
            openingBalanceSatang: 500_000,
            balanceAsOf: 0,
            createdAt: 0,
        },
    ],
};

function executeSql(app, script) {
    return app.page.evaluate(
        (statement) => window.slipjai.services.database.write((sql) => sql.exec(statement)),
        script,
    );
}

async function requestErase(app, promptAnswer) {
    await app.navigate('Privacy');
    await app.pressButton('Erase all my data');
    await app.pressButton('Erase');
    await app.answerPrompt(promptAnswer);
}

/** Runs in the page. Searches the bytes of every file in which SQLite keeps its data. */
async function isTextInStoredFiles(text) {
    async function searchDirectory(directory) {
        for await (const entry of directory.values()) {
            const hasText =
                entry.kind === 'file'
                    ? (await (await entry.getFile()).text()).includes(text)
                    : await searchDirectory(entry);
            if (hasText) return true;
        }
        return false;
    }
    return searchDirectory(await navigator.storage.getDirectory());
}

test('a second tab says that the app is open elsewhere, and opens once the first has closed', async ({
    app,
    context,
}) => {
    await app.launch({ rows: ROWS });
    const secondTab = new AppDriver(await context.newPage(), app.url);

    await secondTab.page.goto(app.url);
    await expect(secondTab.getByText('already open somewhere else')).toBeVisible();
    await app.page.close();
    await secondTab.pressButton('Try again');

    await expect(secondTab.getByTestId('left-to-spend')).toHaveText('฿5,000.00');
});

test('a database from a newer release asks for an update and offers no erase', async ({ app, page }) => {
    await app.launch({ rows: ROWS });
    await executeSql(app, 'PRAGMA user_version = 999');

    await page.reload();

    await expect(app.getByText('saved by a newer Slipjai')).toBeVisible();
    await expect(app.getByRole('button', 'Erase all my data')).toBeHidden();
});

test('a damaged database is reported, and erasing it starts afresh', async ({ app, page }) => {
    await app.launch({ rows: ROWS });
    await executeSql(
        app,
        `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'CREATE' WHERE name = 'pockets'`,
    );

    await page.reload();
    await expect(app.getByText('their file is damaged')).toBeVisible();
    await app.pressButton('Erase all my data');
    await app.pressButton('Erase');
    await app.answerPrompt();

    await expect(app.getByRole('button', 'Skip setup')).toBeVisible();
});

test('a rendering error stays on its screen and offers a way back', async ({ app }) => {
    await app.launch({ rows: ROWS });

    // This screen throws during render when it has no params.
    await app.navigate('PocketDetail');
    await expect(app.getByText('Your saved data is safe')).toBeVisible();
    await app.pressButton('Back');

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿5,000.00');
});

test('erasing leaves none of the user’s text in the database files', async ({ app, page }) => {
    await app.launch({ rows: ROWS });
    expect(await page.evaluate(isTextInStoredFiles, 'Marker pocket')).toBe(true);

    await requestErase(app, 'Biometrics match');

    await expect(app.getByText('All your data has been erased')).toBeVisible();
    expect(await page.evaluate(isTextInStoredFiles, 'Marker pocket')).toBe(false);
});

test('a cancelled prompt erases nothing', async ({ app }) => {
    await app.launch({ rows: ROWS });

    await requestErase(app, 'Cancel prompt');
    await app.restart();

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿5,000.00');
});

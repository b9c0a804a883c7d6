import { getDayStart } from '../../../rules/dates';
import { getVisitsByRoute } from '../../support/routeVisits';
import { expect } from './fixtures';

/** Every seeded amount is this one, 7,654.32 baht, so its digits identify a leak in any format. */
const MARKER_SATANG = 765432;

async function selectId(app, tableAndCondition) {
    const [row] = await app.callHook('selectRows', `SELECT id FROM ${tableAndCondition} LIMIT 1`);
    return row?.id;
}

/** Launches the app with data on every screen: a budget, a slip with its duplicate, a bank alert and notes. */
export async function launchWithEveryFeature(app, settings) {
    await app.launch({ settings: { premiumUntil: getDayStart('2028-01-01'), aiConsent: true, variableIncome: true } });
    await app.page.evaluate(
        (satang) => window.slipjai.loadSampleBudget((baht) => Math.sign(baht) * satang),
        MARKER_SATANG,
    );

    const slipUri = await app.callHook('drawSampleSlip', { amountSatang: MARKER_SATANG });
    await app.callHook('addPhoto', slipUri);
    await app.callHook('addPhoto', slipUri);
    await expect.poll(() => selectId(app, 'evidence WHERE duplicateReason IS NOT NULL')).toBeDefined();
    await app.callHook('shareText', '10/02/70 08:15 บช X-2345 เงินเข้า 7,654.32 คงเหลือ 7,654.32 บ.');
    await expect.poll(() => selectId(app, `transactions WHERE source = 'sms'`)).toBeDefined();
    await app.page.evaluate(() =>
        window.slipjai.services.database.write((sql) => sql.run(`UPDATE transactions SET note = 'Paid 7654 baht'`)),
    );

    await app.getByRole('alert').getByRole('button').click();
    await app.navigate('Assistant');
    await app.getByRole('textbox').fill('Can I spend 7654 this month?');
    await app.getByRole('textbox').press('Enter');
    await expect(app.getByText(/฿\d/).first()).toBeVisible();
    await app.updateSettings(settings);
}

function listRegisteredRoutes(app) {
    return app.page.evaluate(() => {
        const { routeNames, routes } = window.slipjai.navigationRef.getRootState();
        return [...routes[0].state.routeNames, ...routeNames.filter((routeName) => routeName !== 'Tabs')];
    });
}

async function openRoute(app, routeName, params) {
    await app.page.evaluate(() => window.slipjai.navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] }));
    await expect(app.getByRole('tablist')).toBeVisible();
    await app.navigate(routeName, params);
    await app.page.waitForFunction((name) => window.slipjai.navigationRef.getCurrentRoute().name === name, routeName);
    await app.waitUntilIdle();
    await expect(app.getByTestId('error-state'), `${routeName} shows an error`).toHaveCount(0, { timeout: 1000 });
}

/**
 * Opens every route that the navigator has registered and calls `inspectScreen()`, which returns a list of findings.
 * Resolves to all findings, each prefixed with its route. A route that cannot be opened fails the test.
 */
export async function walkEveryRoute(app, inspectScreen) {
    const visitsByRoute = await getVisitsByRoute((tableAndCondition) => selectId(app, tableAndCondition));
    const baseSettings = await app.page.evaluate(() => window.slipjai.services.settings.get());
    const findings = [];

    for (const routeName of await listRegisteredRoutes(app)) {
        for (const [visitIndex, { params, settings }] of (visitsByRoute[routeName] ?? [{}]).entries()) {
            const visitName = `${routeName}-${visitIndex}`;
            await app.updateSettings({ ...baseSettings, ...settings });
            await openRoute(app, routeName, params);
            const screenFindings = await inspectScreen(visitName);
            findings.push(...screenFindings.map((finding) => `${visitName}: ${finding}`));
        }
    }
    return findings;
}

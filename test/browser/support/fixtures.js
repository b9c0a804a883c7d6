import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from '../../../dev/node/AppDriver';

function isForeignUrl(url) {
    return /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(process.env.SLIPJAI_APP_URL).host;
}

/** Every browser test uses this `test`, which fails on any request to another origin and on any uncaught error. */
export const test = baseTest.extend({
    context: async ({ context }, use) => {
        const foreignUrls = [];
        const uncaughtErrors = [];
        await context.route(isForeignUrl, (route) => {
            foreignUrls.push(route.request().url());
            return route.abort();
        });
        // No socket is connected, which also keeps a dev server from hot-reloading the page during a test.
        await context.routeWebSocket(/./, (socket) => {
            if (isForeignUrl(new URL(socket.url()))) foreignUrls.push(socket.url());
        });
        context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));

        await use(context);

        expect(foreignUrls, 'requests that left the app’s origin').toEqual([]);
        expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
    },

    app: async ({ page }, use) => {
        await use(new AppDriver(page, process.env.SLIPJAI_APP_URL));
    },
});

export { expect };

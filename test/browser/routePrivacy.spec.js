import { expect, test } from './support/fixtures';
import { launchWithEveryFeature, walkEveryRoute } from './support/routeWalk';

/** Runs in the page. Inspects covered screens too, and anything drawn as an image, a chart or a QR code. */
function findAmountLeaks(appElement) {
    const amountPattern = /7[, ]?654|฿\s?\d|\d{2}\.\d{2}(?!\d)/;
    const leaks = [];

    // The header gradient and the logo are the only SVGs that carry no data. Each is a single shape.
    function isDataGraphic(element) {
        const shapes = element.querySelectorAll('rect, path, circle');
        const isBrandArtwork = shapes.length === 1 && shapes[0].matches('[fill^="url("], [fill-rule="evenodd"]');
        return element.matches('img, canvas, svg:not(svg *)') && !isBrandArtwork;
    }

    function isUnderOpaqueCover(element) {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [0.1, 0.5, 0.9].every((fraction) => {
            const layers = document.elementsFromPoint(x + width * fraction, y + height * fraction);
            const upperLayers = layers.slice(0, Math.max(0, layers.indexOf(element)));
            return upperLayers.some((layer) => getComputedStyle(layer).backgroundColor.startsWith('rgb('));
        });
    }

    for (const element of appElement.querySelectorAll('*')) {
        const ownText = [...element.childNodes].map((node) => node.nodeValue ?? '').join('');
        const attributeValues = ['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title'].map((name) =>
            element.getAttribute(name),
        );
        leaks.push(...[ownText, element.value, ...attributeValues].filter((text) => amountPattern.test(text)));

        if (isDataGraphic(element) && !isUnderOpaqueCover(element)) {
            leaks.push(`<${element.localName}>`);
        }
    }
    return leaks;
}

async function captureLockedView(app) {
    await expect(app.getByRole('button', 'Unlock')).toBeVisible();
    const visibleImageCount = await app.root.locator('img').filter({ visible: true }).count();
    return [await app.root.innerText(), await app.root.ariaSnapshot(), visibleImageCount].join('\n');
}

test('no route shows an amount, slip, chart or QR code while amounts are hidden', async ({ app }) => {
    await launchWithEveryFeature(app, { hideAmounts: true });

    const leaks = await walkEveryRoute(app, () => app.root.evaluate(findAmountLeaks));

    expect(leaks).toEqual([]);
});

test('the leak detector finds text, field values, images and charts while amounts are shown', async ({ app }) => {
    await launchWithEveryFeature(app, { hideAmounts: false });

    await app.navigate('Stats');
    await expect.poll(() => app.root.evaluate(findAmountLeaks)).toContain('<svg>');
    await app.navigate('Review');
    await app.getByRole('button', 'Edit').first().click();
    await expect
        .poll(() => app.root.evaluate(findAmountLeaks))
        .toEqual(expect.arrayContaining(['฿7,654.32', '7654.32', '<img>']));
});

test('no route draws or announces anything while locked', async ({ app }) => {
    test.slow();
    await launchWithEveryFeature(app, { lockEnabled: true });
    // After a restart no screen is mounted, so this view is the lock screen alone.
    await app.restart();
    const expectedView = await captureLockedView(app);
    await app.answerPrompt();
    await app.pressTab('More');

    const leaks = await walkEveryRoute(app, async () => {
        await app.leaveAndReturn();
        const view = await captureLockedView(app);
        await app.answerPrompt();
        return view === expectedView ? [] : [view];
    });

    expect(leaks).toEqual([]);
});

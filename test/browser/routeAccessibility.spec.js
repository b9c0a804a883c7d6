import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { launchWithEveryFeature, walkEveryRoute } from './support/routeWalk';

const WIDTHS = [430, 360];
const CONFIGURATIONS = [
    { language: 'th', colorScheme: 'light' },
    { language: 'en', colorScheme: 'dark' },
];

/** Runs in the page. Checks touch targets, then enlarges all text as a large system font would and checks clipping. */
function findLayoutFaults(appElement) {
    const MIN_TARGET_SIZE = 44;
    const LARGE_FONT_SCALE = 1.4;
    const elements = [...appElement.querySelectorAll(':not([aria-hidden="true"], [aria-hidden="true"] *)')].filter(
        (element) => element.checkVisibility(),
    );
    const textElements = elements.filter((element) => element.matches('[dir="auto"]:not(input, textarea)'));
    const describeElement = (element) => element.ariaLabel ?? element.textContent;

    function isSmallTarget(element) {
        const { width, height } = element.getBoundingClientRect();
        const isControl = element.matches(
            'button, input, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
        );
        return isControl && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
    }

    function isClipped(element) {
        const bounds = element.getBoundingClientRect();
        for (let ancestor = element.parentElement; ancestor !== appElement; ancestor = ancestor.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(ancestor);
            const ancestorBounds = ancestor.getBoundingClientRect();
            if (overflowX === 'auto') return false;
            if (overflowX === 'hidden' && bounds.right > ancestorBounds.right + 1) return true;
            if (overflowY === 'auto') return false;
            if (overflowY === 'hidden' && bounds.bottom > ancestorBounds.bottom + 1) return true;
        }
        return false;
    }

    const faults = [
        ...elements.filter(isSmallTarget).map((element) => `small touch target "${describeElement(element)}"`),
        ...textElements
            .filter((element) => /^[a-z]\w+(\.\w+)+$|{{|undefined|NaN/.test(element.textContent))
            .map((element) => `untranslated text "${element.textContent}"`),
    ];
    textElements.forEach((element) => element.style.setProperty('zoom', LARGE_FONT_SCALE));
    faults.push(...textElements.filter(isClipped).map((element) => `clipped large text "${element.textContent}"`));
    textElements.forEach((element) => element.style.removeProperty('zoom'));
    return faults;
}

async function findAxeViolations(page) {
    const { violations } = await new AxeBuilder({ page })
        .include('#app')
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id} at ${node.html.slice(0, 160)}`));
}

async function saveScreenshot(page, relativePath) {
    if (process.env.SCREENSHOT_DIRECTORY) {
        await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${relativePath}.png` });
    }
}

for (const { language, colorScheme } of CONFIGURATIONS) {
    test(`every route is accessible in ${language}, ${colorScheme}`, async ({ app, page }) => {
        test.slow();
        await page.emulateMedia({ colorScheme });
        await launchWithEveryFeature(app, { language });

        const faults = await walkEveryRoute(app, async (visitName) => {
            const layoutFaults = [];
            for (const width of WIDTHS) {
                await page.setViewportSize({ width, height: 780 });
                await app.waitUntilIdle();
                await saveScreenshot(page, `${width}-${language}-${colorScheme}/${visitName}`);
                const widthFaults = await app.root.evaluate(findLayoutFaults);
                layoutFaults.push(...widthFaults.map((fault) => `${fault} at ${width} px`));
            }
            return [...layoutFaults, ...(await findAxeViolations(page))];
        });

        expect(faults).toEqual([]);
    });
}

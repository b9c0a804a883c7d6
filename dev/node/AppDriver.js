import { SETTINGS_STORAGE_KEY } from '../../services/createSettings';
import { PURCHASE_STORAGE_KEY } from '../standIns/createLocalEntitlements';

const TAB_NAMES = ['Home', 'History', 'Review', 'Pockets', 'More'];

function getClockOffsetMs(bangkokTime) {
    return Date.parse(`${bangkokTime.replace(' ', 'T')}+07:00`) - Date.now();
}

/** Drives the dev entry in a Playwright page, for the browser tests and the benchmark. */
export class AppDriver {
    constructor(page, url) {
        this.page = page;
        this.url = url;
        this.root = page.locator('#app');
        this.controls = page.locator('#controls');
    }

    /**
     * Starts a fresh install, past onboarding unless `settings` says otherwise, and inserts `rows` (see insertRows).
     * `standInState` maps a stand-in store's persist name to its initial state.
     */
    async launch({ time = '2027-02-10 12:00', settings, standInState, rows } = {}) {
        const allStandInState = {
            'slipjai.dev.phone': { clockOffsetMs: getClockOffsetMs(time), hasSamplePhotos: false },
            ...standInState,
        };
        const storageEntries = [
            [SETTINGS_STORAGE_KEY, { isOnboardingComplete: true, ...settings }],
            [PURCHASE_STORAGE_KEY, settings?.premiumUntil ?? null],
            ...Object.entries(allStandInState).map(([name, state]) => [name, { state, version: 0 }]),
        ];
        await this.page.addInitScript((entries) => {
            if (window === window.top && sessionStorage.getItem('isSeeded') === null) {
                sessionStorage.setItem('isSeeded', 'true');
                entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
            }
        }, storageEntries);
        await this.page.goto(this.url);
        await this.waitUntilStarted();
        if (rows) await this.callHook('insertRows', rows);
    }

    async restart() {
        await this.page.reload();
        await this.waitUntilStarted();
    }

    /** Resolves once the app shows its first screen or asks for authentication. */
    async waitUntilStarted() {
        await this.page.waitForFunction(
            () => window.slipjai?.isNavigationReady() || window.slipjai?.getPromptCount() > 0,
        );
    }

    /** Resolves once the database queue has drained and the focused screen shows no loading state. */
    async waitUntilIdle() {
        await this.page.evaluate(async () => {
            let idleFrameCount = 0;
            while (idleFrameCount < 3) {
                await window.slipjai.services.database.read(() => {});
                await new Promise(requestAnimationFrame);
                const isBusy = document.querySelector('#app [aria-busy="true"]:not([aria-hidden="true"] *)') !== null;
                idleFrameCount = isBusy ? 0 : idleFrameCount + 1;
            }
        });
    }

    /** Calls a function of `window.slipjai` (dev/browser/testHooks.js). */
    callHook(hookName, ...args) {
        return this.page.evaluate(([name, hookArgs]) => window.slipjai[name](...hookArgs), [hookName, args]);
    }

    async navigate(routeName, params) {
        if (TAB_NAMES.includes(routeName)) {
            await this.callHook('openTab', routeName, params);
        } else {
            await this.page.evaluate((args) => window.slipjai.navigationRef.navigate(...args), [routeName, params]);
        }
    }

    updateSettings(changes) {
        return this.page.evaluate((settings) => window.slipjai.services.settings.update(settings), changes);
    }

    /** Sets the phone's clock to Bangkok wall-clock text such as "2027-02-26 09:00" and resumes the app. */
    async setTime(bangkokTime) {
        await this.callHook('setPhoneState', { clockOffsetMs: getClockOffsetMs(bangkokTime) });
        await this.callHook('setAppState', 'active');
    }

    async leaveAndReturn() {
        await this.callHook('setAppState', 'background');
        await this.callHook('setAppState', 'active');
    }

    /** `buttonName` is "Biometrics match", "Cancel prompt" or "Sensor error". */
    answerPrompt(buttonName = 'Biometrics match') {
        return this.page.getByRole('button', { name: buttonName }).click();
    }

    /** Matches only elements in the accessibility tree, which excludes covered screens. */
    getByRole(role, name) {
        return this.root.getByRole(role, { name, exact: typeof name === 'string' });
    }

    getByText(text) {
        return this.#excludeCovered(this.root.getByText(text));
    }

    getByTestId(testId) {
        return this.#excludeCovered(this.root.getByTestId(testId));
    }

    /** A string `name` must equal the button's whole accessible name; a RegExp may match part of it. */
    pressButton(name) {
        return this.getByRole('button', name).click();
    }

    pressTab(title) {
        return this.getByRole('tab', new RegExp(`^${title}`)).click();
    }

    fillField(label, text) {
        return this.getByRole('textbox', label).fill(text);
    }

    /** Opens the SelectField labelled `label` and chooses the option whose name contains `optionName`. */
    async selectOption(label, optionName) {
        await this.pressButton(new RegExp(`^${label}: `));
        await this.getByRole('dialog').getByRole('radio', { name: optionName }).first().click();
    }

    /** Sets the DateTimeField button labelled `label` to "2027-02-15" or "13:20". */
    async pickDateOrTime(label, text) {
        await this.pressButton(new RegExp(`^${label}: `));
        await this.root.getByLabel('System picker').fill(text);
        await this.pressButton('OK');
    }

    /** Drags `locator` to the 'left' or 'right' with the mouse. */
    async swipe(locator, direction) {
        await locator.scrollIntoViewIfNeeded();
        const { x, y, width, height } = await locator.boundingBox();
        const [startFraction, endFraction] = direction === 'right' ? [0.3, 0.98] : [0.7, 0.02];
        await this.page.mouse.move(x + width * startFraction, y + height / 4);
        await this.page.mouse.down();
        await this.page.mouse.move(x + width * endFraction, y + height / 4, { steps: 12 });
        await this.page.mouse.up();
    }

    #excludeCovered(locator) {
        return locator.and(this.root.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
    }
}

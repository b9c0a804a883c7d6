import fc from 'fast-check';
import {
    INITIAL_LOCK_STATE,
    isContentVisible,
    isUnlocked,
    reduceLockState,
    RESUME_TIMEOUT_MS,
    SYSTEM_UI_TIMEOUT_MS,
} from '../../rules/lock';

const DELAY_MS = 60_000;

const createTime = (monotonicMs, wallMs = monotonicMs) => ({ monotonicMs, wallMs });
const loadSettings = (delayMs = 0, isEnabled = true) => ({ type: 'settingsChanged', isEnabled, delayMs });
const changeAppState = (appState, time = createTime(0)) => ({ type: 'appStateChanged', appState, time });
const settlePrompt = (result, time = createTime(0)) => ({ type: 'promptSettled', result, time });

function applyEvents(...events) {
    return events.reduce(reduceLockState, INITIAL_LOCK_STATE);
}

function applyEventsAfterUnlock(delayMs, ...events) {
    return applyEvents(loadSettings(delayMs), settlePrompt('success'), ...events);
}

describe('launch', () => {
    test('shows nothing before settings load', () => {
        expect(isContentVisible(INITIAL_LOCK_STATE)).toBe(false);
    });

    test('opens without a prompt when the lock is disabled', () => {
        expect(applyEvents(loadSettings(0, false))).toMatchObject({ status: 'unlocked', isPromptOpen: false });
    });

    test('locks and prompts when the lock is enabled', () => {
        expect(applyEvents(loadSettings())).toMatchObject({ status: 'locked', isPromptOpen: true });
    });

    test('does not prompt while the app is in the background', () => {
        expect(applyEvents(changeAppState('background'), loadSettings()).isPromptOpen).toBe(false);
    });
});

describe('the prompt', () => {
    test.each(['inactive', 'background'])('does not reopen after a cancel that made the app %s', (appState) => {
        const state = applyEvents(
            loadSettings(),
            changeAppState(appState),
            settlePrompt('failed'),
            changeAppState('active'),
        );

        expect(state).toMatchObject({ status: 'locked', isPromptOpen: false });
    });

    test.each(['inactive', 'background'])('does not relock after a success that made the app %s', (appState) => {
        const state = applyEvents(
            loadSettings(),
            changeAppState(appState),
            settlePrompt('success'),
            changeAppState('active'),
        );

        expect(isUnlocked(state)).toBe(true);
    });

    test('relocks when the app does not resume soon after a success in the background', () => {
        const state = applyEvents(
            loadSettings(),
            changeAppState('background'),
            settlePrompt('success'),
            changeAppState('active', createTime(RESUME_TIMEOUT_MS)),
        );

        expect(state.status).toBe('locked');
    });

    test('opens the app with a notice when the device has no passcode', () => {
        expect(applyEvents(loadSettings(), settlePrompt('noPasscode'))).toMatchObject({
            status: 'unlocked',
            isPasscodeMissing: true,
        });
    });
});

describe('leaving the app', () => {
    test('locks immediately without a delay', () => {
        expect(applyEventsAfterUnlock(0, changeAppState('background')).status).toBe('locked');
    });

    test('covers the content in the app switcher', () => {
        expect(isContentVisible(applyEventsAfterUnlock(0, changeAppState('inactive')))).toBe(false);
    });

    test('holds links and shares until the delay has been checked', () => {
        expect(isUnlocked(applyEventsAfterUnlock(DELAY_MS, changeAppState('background')))).toBe(false);
    });

    test.each([
        ['within the delay', createTime(DELAY_MS - 1), 'unlocked'],
        ['at the delay', createTime(DELAY_MS), 'locked'],
        ['with the wall clock set back', createTime(10 * DELAY_MS, 1000), 'locked'],
        ['after a sleep that stopped the monotonic clock', createTime(1000, 10 * DELAY_MS), 'locked'],
        ['after a sleep, with the wall clock set back into the delay', createTime(5000, 40_000), 'locked'],
    ])('returning %s', (description, returnTime, expectedStatus) => {
        const state = applyEventsAfterUnlock(
            DELAY_MS,
            changeAppState('background'),
            changeAppState('active', returnTime),
        );

        expect(state.status).toBe(expectedStatus);
    });
});

describe('system UI', () => {
    function returnFromSystemUi(elapsedMs) {
        return applyEventsAfterUnlock(
            0,
            { type: 'systemUiOpened' },
            changeAppState('background'),
            { type: 'systemUiClosed' },
            changeAppState('active', createTime(elapsedMs)),
        );
    }

    test('does not relock', () => {
        expect(returnFromSystemUi(30_000).status).toBe('unlocked');
    });

    test('relocks when it was left open beyond the timeout', () => {
        expect(returnFromSystemUi(SYSTEM_UI_TIMEOUT_MS).status).toBe('locked');
    });
});

describe('for any sequence of events', () => {
    const timeArbitrary = fc.oneof(
        fc.nat(600_000).map((elapsedMs) => createTime(elapsedMs)),
        fc.record({ monotonicMs: fc.nat(600_000), wallMs: fc.nat(600_000) }),
    );
    const eventsArbitrary = fc.array(
        fc.oneof(
            fc.record({
                type: fc.constant('settingsChanged'),
                isEnabled: fc.boolean(),
                delayMs: fc.constantFrom(0, DELAY_MS),
            }),
            fc.record({
                type: fc.constant('appStateChanged'),
                appState: fc.constantFrom('active', 'inactive', 'background', 'unknown'),
                time: timeArbitrary,
            }),
            fc.record({
                type: fc.constant('promptSettled'),
                result: fc.constantFrom('success', 'noPasscode', 'failed', 'unknown', undefined),
                time: timeArbitrary,
            }),
            fc.record({ type: fc.constantFrom('promptRequested', 'systemUiOpened', 'systemUiClosed') }),
        ),
        { maxLength: 60, size: 'max' },
    );

    function assertEveryTransition(isValidTransition) {
        const property = fc.property(eventsArbitrary, (events) => {
            let state = applyEvents(loadSettings());
            const invalidEvents = events.filter((event) => {
                const previousState = state;
                state = reduceLockState(previousState, event);
                return !isValidTransition(previousState, event, state);
            });
            expect(invalidEvents).toEqual([]);
        });
        fc.assert(property, { numRuns: 1000 });
    }

    test('only an open prompt that succeeds or finds no passcode unlocks', () => {
        assertEveryTransition((previousState, event, state) => {
            const hasUnlocked = previousState.status === 'locked' && state.status !== 'locked';
            const isAuthenticated = previousState.isPromptOpen && ['success', 'noPasscode'].includes(event.result);
            return !hasUnlocked || isAuthenticated;
        });
    });

    test('an open prompt closes exactly when it settles, so a second one cannot open', () => {
        assertEveryTransition(
            (previousState, event, state) =>
                !previousState.isPromptOpen || state.isPromptOpen === (event.type !== 'promptSettled'),
        );
    });

    test('content is never visible while an enabled lock is out of the foreground', () => {
        assertEveryTransition(
            (previousState, event, state) =>
                !state.isEnabled || state.appState === 'active' || !isContentVisible(state),
        );
    });
});

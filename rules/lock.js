import { MINUTE_MS } from './dates';

export const LOCK_DELAY_OPTIONS_SECONDS = [0, 60, 300];

/** Android backgrounds the app for pickers, share sheets and the passcode screen. This bounds that exemption. */
export const SYSTEM_UI_TIMEOUT_MS = 5 * MINUTE_MS;
/** Android can deliver the passcode screen's result just before the app becomes active again. */
export const RESUME_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_MS = 2000;

export const INITIAL_LOCK_STATE = {
    /** 'loading' until settings are known, then 'locked' or 'unlocked'. */
    status: 'loading',
    isEnabled: true,
    delayMs: 0,
    appState: 'active',
    isPromptOpen: false,
    shouldAutoPrompt: false,
    systemUiCount: 0,
    /** `{ startTime, durationMs }` while the app is in the background and may return without authentication. */
    gracePeriod: null,
    isPasscodeMissing: false,
};

/**
 * The wall clock can be set back and the monotonic clock stops while the device sleeps, so neither is trusted alone:
 * the grace period has expired when they disagree.
 */
function hasGracePeriodExpired({ startTime, durationMs }, time) {
    const wallElapsedMs = time.wallMs - startTime.wallMs;
    const monotonicElapsedMs = time.monotonicMs - startTime.monotonicMs;
    return monotonicElapsedMs >= durationMs || Math.abs(wallElapsedMs - monotonicElapsedMs) > CLOCK_TOLERANCE_MS;
}

function enterLockedState(state) {
    return { ...state, status: 'locked', gracePeriod: null, shouldAutoPrompt: !state.isPromptOpen };
}

function handleSettingsChange(state, { isEnabled, delayMs }) {
    const nextState = { ...state, isEnabled, delayMs };
    if (state.status !== 'loading') {
        return nextState;
    }
    return isEnabled ? enterLockedState(nextState) : { ...nextState, status: 'unlocked' };
}

function handleBackground(state, time) {
    if (!state.isEnabled || state.status === 'loading' || state.gracePeriod) {
        return state;
    }
    const isSystemUiOpen = state.isPromptOpen || state.systemUiCount > 0;
    const durationMs = Math.max(state.delayMs, isSystemUiOpen ? SYSTEM_UI_TIMEOUT_MS : 0);
    if (state.status === 'locked' || durationMs === 0) {
        return enterLockedState(state);
    }
    return { ...state, gracePeriod: { startTime: time, durationMs } };
}

function handleAppStateChange(state, { appState, time }) {
    const nextState = { ...state, appState };
    if (appState === 'background') {
        return handleBackground(nextState, time);
    }
    if (appState !== 'active' || !state.gracePeriod) {
        return nextState;
    }
    const mustLock = state.isEnabled && hasGracePeriodExpired(state.gracePeriod, time);
    return mustLock ? enterLockedState(nextState) : { ...nextState, gracePeriod: null };
}

/** 'noPasscode' passes: removing the device passcode requires knowing it, and without one no prompt can succeed. */
export function isAuthenticated(promptResult) {
    return promptResult === 'success' || promptResult === 'noPasscode';
}

function handlePromptResult(state, { result, time }) {
    if (!state.isPromptOpen) {
        return state;
    }
    const nextState = { ...state, isPromptOpen: false, shouldAutoPrompt: false };
    if (!isAuthenticated(result)) {
        return nextState;
    }
    return {
        ...nextState,
        status: 'unlocked',
        isPasscodeMissing: result === 'noPasscode',
        gracePeriod: state.appState === 'background' ? { startTime: time, durationMs: RESUME_TIMEOUT_MS } : null,
    };
}

function applyEvent(state, event) {
    switch (event.type) {
        case 'settingsChanged':
            return handleSettingsChange(state, event);
        case 'appStateChanged':
            return handleAppStateChange(state, event);
        case 'promptRequested':
            return { ...state, isPromptOpen: true, shouldAutoPrompt: false };
        case 'promptSettled':
            return handlePromptResult(state, event);
        case 'systemUiOpened':
            return { ...state, systemUiCount: state.systemUiCount + 1 };
        case 'systemUiClosed':
            return { ...state, systemUiCount: Math.max(0, state.systemUiCount - 1) };
        default:
            throw new Error(`Unknown lock event type: ${event.type}`);
    }
}

/**
 * The lock's state machine. The caller opens the system prompt whenever `isPromptOpen` changes from false to true,
 * and reports its result with a 'promptSettled' event. An event's `time` is `{ wallMs, monotonicMs }`.
 */
export function reduceLockState(state, event) {
    const nextState = applyEvent(state, event);
    if (nextState.shouldAutoPrompt && nextState.appState === 'active') {
        return applyEvent(nextState, { type: 'promptRequested' });
    }
    return nextState;
}

/** Whether queued links and shares may run. During a grace period they wait, because it may have expired. */
export function isUnlocked(state) {
    return state.status === 'unlocked' && state.gracePeriod === null;
}

export function isContentVisible(state) {
    return state.status === 'unlocked' && (!state.isEnabled || state.appState === 'active');
}

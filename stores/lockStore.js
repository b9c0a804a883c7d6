import { create } from 'zustand';
import { i18n } from '../locales/i18n';
import { AppError } from '../rules/AppError';
import { INITIAL_LOCK_STATE, isAuthenticated, isUnlocked, reduceLockState } from '../rules/lock';
import { useAppStore } from './appStore';

export const useLockStore = create(() => ({ ...INITIAL_LOCK_STATE, promptError: null }));

export function useIsUnlocked() {
    return useLockStore(isUnlocked);
}

async function openPrompt({ authenticator }) {
    let result = 'failed';
    let promptError = null;
    try {
        result = await authenticator.authenticate(i18n.t('lock.prompt'));
    } catch (error) {
        promptError = new AppError('lock.errors.promptFailed', 'authenticate() rejected', { cause: error });
    }
    useLockStore.setState({ promptError });
    dispatchLockEvent({ type: 'promptSettled', result });
    return result;
}

/** Returns the prompt's result promise when the event opens the system prompt, and null otherwise. */
export function dispatchLockEvent(event) {
    const { services } = useAppStore.getState();
    const time = { wallMs: services.clock.now(), monotonicMs: services.clock.getMonotonicMs() };
    const previousState = useLockStore.getState();
    const nextState = reduceLockState(previousState, { ...event, time });
    useLockStore.setState(nextState);
    return nextState.isPromptOpen && !previousState.isPromptOpen ? openPrompt(services) : null;
}

/** Resolves to 'success', 'noPasscode' or 'failed'. A request made while a prompt is open fails. */
export async function requestAuthentication() {
    return (await dispatchLockEvent({ type: 'promptRequested' })) ?? 'failed';
}

/** Resolves to true when the owner authenticates, or when the device has no passcode to authenticate with. */
export async function confirmIdentity() {
    return isAuthenticated(await requestAuthentication());
}

/** For exports: authenticates again only when the user has enabled the lock. */
export async function confirmIdentityIfLockEnabled() {
    return !useLockStore.getState().isEnabled || confirmIdentity();
}

export async function setLockEnabled(services, lockEnabled) {
    const result = await requestAuthentication();
    if (lockEnabled && result === 'noPasscode') {
        throw new AppError('lock.errors.passcodeRequired', 'Cannot set lockEnabled: the device has no passcode');
    }
    if (isAuthenticated(result)) {
        await services.settings.update({ lockEnabled });
    }
}

/** Unreadable settings may have had the lock enabled, so replacing them takes authentication and keeps it enabled. */
export async function replaceUnreadableSettings(services) {
    const result = await requestAuthentication();
    if (isAuthenticated(result)) {
        await services.settings.reset({ isOnboardingComplete: true, lockEnabled: result === 'success' });
    }
}

/** Resolves at once while the app is unlocked, and otherwise at the next unlock. */
export async function waitUntilUnlocked() {
    if (isUnlocked(useLockStore.getState())) return;
    await new Promise((resolve) => {
        const unsubscribe = useLockStore.subscribe((lockState) => {
            if (isUnlocked(lockState)) {
                unsubscribe();
                resolve();
            }
        });
    });
}

import { dispatchLockEvent } from './lockStore';

/** By convention, a service method that opens system UI is named `present…`, `request…` or `purchase`. */
const SYSTEM_UI_METHOD_PATTERN = /^(present|request)[A-Z]|^purchase$/;

function trackMethod(method) {
    return async (...args) => {
        dispatchLockEvent({ type: 'systemUiOpened' });
        try {
            return await method(...args);
        } finally {
            dispatchLockEvent({ type: 'systemUiClosed' });
        }
    };
}

function trackService(service) {
    const trackedEntries = Object.entries(service ?? {})
        .filter(([methodName]) => SYSTEM_UI_METHOD_PATTERN.test(methodName))
        .map(([methodName, method]) => [methodName, trackMethod(method)]);
    return trackedEntries.length === 0 ? service : { ...service, ...Object.fromEntries(trackedEntries) };
}

/** Returns services that report their pickers, share sheets and permission dialogs to the lock, to prevent a relock. */
export function trackSystemUi(services) {
    return Object.fromEntries(Object.entries(services).map(([name, service]) => [name, trackService(service)]));
}

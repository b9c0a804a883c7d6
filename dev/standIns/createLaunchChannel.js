/** Hands events to one subscriber. An event sent before the app subscribes waits, as a launch intent does. */
export function createLaunchChannel() {
    let resolveListener;
    const waitForListener = () => new Promise((resolve) => (resolveListener = resolve));
    let listenerPromise = waitForListener();

    return {
        subscribe(listener) {
            resolveListener(listener);
            return () => {
                listenerPromise = waitForListener();
            };
        },
        send: async (event) => (await listenerPromise)(event),
    };
}

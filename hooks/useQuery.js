import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { invalidateQueries, useAppStore } from '../stores/appStore';
import { useServices } from './useServices';

/** Like React Navigation's useIsFocused, but true outside a screen. */
function useIsScreenFocused() {
    const navigation = useContext(NavigationContext);
    const subscribe = useCallback(
        (listener) => {
            const unsubscribers = ['focus', 'blur'].map((eventName) => navigation?.addListener(eventName, listener));
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
        },
        [navigation],
    );
    return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Calls `load` now and after each revision. Revisions that arrive during a load are coalesced into one reload. */
function watchQuery(load, onSettled) {
    let isActive = true;
    let isLoading = false;
    let loadedRevision = null;

    async function reloadIfStale() {
        if (isLoading) return;
        isLoading = true;
        while (isActive && loadedRevision !== useAppStore.getState().revision) {
            loadedRevision = useAppStore.getState().revision;
            const result = await load().then(
                (data) => ({ data, error: null }),
                (error) => ({ data: undefined, error }),
            );
            if (isActive) onSettled(result);
        }
        isLoading = false;
    }

    const unsubscribe = useAppStore.subscribe(reloadIfStale);
    reloadIfStale();
    return () => {
        isActive = false;
        unsubscribe();
    };
}

/**
 * Runs `loadData(services, ...args)` and keeps the result current while the screen is focused.
 * `loadData` must be a module-level function and `args` must be JSON values.
 * The previous `data` stays available during a reload; `isLoading` is true only before the first result.
 */
export function useQuery(loadData, ...args) {
    const services = useServices();
    const isFocused = useIsScreenFocused();
    const [result, setResult] = useState(null);
    const serializedArgs = JSON.stringify(args);

    useEffect(() => {
        if (!isFocused) return undefined;
        return watchQuery(async () => loadData(services, ...JSON.parse(serializedArgs)), setResult);
    }, [services, loadData, serializedArgs, isFocused]);

    return { data: result?.data, error: result?.error ?? null, isLoading: result === null, reload: invalidateQueries };
}

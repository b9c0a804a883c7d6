import { useRef, useState } from 'react';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

/**
 * Wraps `performAction(services, ...args)` for an event handler. `run` never rejects: a failure goes to `onError`,
 * which shows it as a toast by default. A call made while the previous one is running (a double tap) is ignored.
 */
export function useAction(performAction, { onSuccess, onError = showError } = {}) {
    const services = useServices();
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    async function run(...args) {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            const result = await performAction(services, ...args);
            onSuccess?.(result);
        } catch (error) {
            onError(error);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return { run, isRunning };
}

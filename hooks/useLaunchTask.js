import { useEffect } from 'react';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

/** Runs `runTask(services)` once, on mount. */
export function useLaunchTask(runTask) {
    const services = useServices();

    useEffect(() => {
        runTask(services).catch(showError);
    }, [runTask, services]);
}

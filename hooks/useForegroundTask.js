import { useEffect } from 'react';
import { useAppStore } from '../stores/appStore';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

/** Runs `runTask(services)` at launch, on each resume and when the date changes. */
export function useForegroundTask(runTask) {
    const services = useServices();
    const today = useAppStore((state) => state.today);
    const foregroundCount = useAppStore((state) => state.foregroundCount);

    useEffect(() => {
        runTask(services).catch(showError);
    }, [runTask, services, today, foregroundCount]);
}

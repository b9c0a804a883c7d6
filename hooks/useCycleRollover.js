import { useEffect } from 'react';
import { getCurrentCycle, rollOverCycle } from '../services/cycleService';
import { showError } from '../stores/toastStore';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/** Runs the rollover at launch and whenever another cycle starts, by the calendar or by a moved payday. */
export function useCycleRollover() {
    const services = useServices();
    const { data: cycle, error } = useQuery(getCurrentCycle);
    const cycleStartDate = cycle?.startDate;

    useEffect(() => {
        if (error) showError(error);
        if (cycleStartDate) rollOverCycle(services).catch(showError);
    }, [services, cycleStartDate, error]);
}

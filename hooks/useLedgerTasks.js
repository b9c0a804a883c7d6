import { useEffect } from 'react';
import { mergeDuplicatePockets } from '../services/accountService';
import { showError } from '../stores/toastStore';
import { useServices } from './useServices';

export function useLedgerTasks() {
    const services = useServices();

    useEffect(() => {
        mergeDuplicatePockets(services).catch(showError);
    }, [services]);
}

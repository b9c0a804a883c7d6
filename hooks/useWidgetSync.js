import { useEffect } from 'react';
import { syncWidgets } from '../stores/syncWidgets';
import { useServices } from './useServices';

export function useWidgetSync() {
    const services = useServices();

    useEffect(() => syncWidgets(services), [services]);
}

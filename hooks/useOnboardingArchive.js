import { useEffect } from 'react';
import { archiveDuringScan } from '../stores/onboardingArchive';
import { useServices } from './useServices';

export function useOnboardingArchive() {
    const services = useServices();
    useEffect(() => archiveDuringScan(services), [services]);
}

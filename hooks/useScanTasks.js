import { useEffect } from 'react';
import { removeUnusedImages } from '../services/slipImageService';
import { showError } from '../stores/toastStore';
import { useAutomaticScan } from './useAutomaticScan';
import { useServices } from './useServices';

function useImageCleanup() {
    const services = useServices();

    useEffect(() => {
        removeUnusedImages(services).catch(showError);
    }, [services]);
}

export function useScanTasks() {
    useImageCleanup();
    useAutomaticScan();
}

import { useAppStore } from '../stores/appStore';

/** The services that the entry point handed to App. */
export function useServices() {
    return useAppStore((state) => state.services);
}

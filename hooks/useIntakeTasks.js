import { useIncomingLinks } from './useIncomingLinks';
import { useIncomingShares } from './useIncomingShares';
import { useWidgetSync } from './useWidgetSync';

export function useIntakeTasks() {
    useIncomingShares();
    useIncomingLinks();
    useWidgetSync();
}

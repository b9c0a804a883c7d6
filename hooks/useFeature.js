import { hasFeature } from '../services/premiumService';
import { useAppStore } from '../stores/appStore';

/** Whether the premium `feature` is available. It is checked again on each store change, such as a resume. */
export function useFeature(feature) {
    return useAppStore((state) => hasFeature(state.services, feature));
}

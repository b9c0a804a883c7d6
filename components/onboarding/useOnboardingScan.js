import { useEffect } from 'react';
import { useFeature } from '../../hooks/useFeature';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { ONBOARDING_STEPS } from '../../rules/onboarding';
import { getCurrentCycle } from '../../services/cycleService';
import { useAppStore } from '../../stores/appStore';
import { requestScan } from '../../stores/scanStore';
import { useOnboardingStep } from './useOnboardingStep';

/** After the photo step, scans again on each resume and whenever a payday or premium changes how far back to look. */
export function useOnboardingScan() {
    const services = useServices();
    const isPastPhotoStep = useOnboardingStep().stepIndex > ONBOARDING_STEPS.indexOf('photos');
    const cycleStartDate = useQuery(getCurrentCycle).data?.startDate;
    const hasBackScan = useFeature('backScan');
    const foregroundCount = useAppStore((state) => state.foregroundCount);

    useEffect(() => {
        if (isPastPhotoStep && cycleStartDate) requestScan(services);
    }, [services, isPastPhotoStep, cycleStartDate, hasBackScan, foregroundCount]);
}

import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useSetting';
import { ONBOARDING_STEPS } from '../../rules/onboarding';
import { updateSettings } from '../../services/settingsService';

/** The current step is a stored setting, so an interrupted onboarding resumes at it. */
export function useOnboardingStep() {
    const stepIndex = Math.max(0, ONBOARDING_STEPS.indexOf(useSetting('onboardingStep')));
    const updateAction = useAction(updateSettings);

    return {
        step: ONBOARDING_STEPS[stepIndex],
        stepIndex,
        openNextStep: () => updateAction.run({ onboardingStep: ONBOARDING_STEPS[stepIndex + 1] }),
        openPreviousStep: () => updateAction.run({ onboardingStep: ONBOARDING_STEPS[stepIndex - 1] }),
    };
}

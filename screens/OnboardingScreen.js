import { useEffect } from 'react';
import {
    BillsStep,
    FinishStep,
    IncomeStep,
    PhotosStep,
    PocketsStep,
    useOnboardingScan,
    useOnboardingStep,
    WelcomeStep,
} from '../components/onboarding';
import { useSetting } from '../hooks/useSetting';

const COMPONENTS_BY_STEP = {
    welcome: WelcomeStep,
    photos: PhotosStep,
    pockets: PocketsStep,
    income: IncomeStep,
    cards: PocketsStep,
    apps: PocketsStep,
    bills: BillsStep,
    finish: FinishStep,
};

export default function OnboardingScreen({ navigation }) {
    const { step } = useOnboardingStep();
    const isComplete = useSetting('isOnboardingComplete');
    const StepComponent = COMPONENTS_BY_STEP[step];
    useOnboardingScan();

    // Finishing, skipping and restoring a backup all end here.
    useEffect(() => {
        if (isComplete) navigation.reset({ routes: [{ name: 'Tabs' }] });
    }, [navigation, isComplete]);

    return isComplete ? null : <StepComponent key={step} step={step} />;
}

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../buttons';
import { AppText, Page } from '../common';
import { StepProgress } from './StepProgress';
import { useOnboardingStep } from './useOnboardingStep';

const BackButtonHandler = ({ onBack }) => {
    useBackButton(onBack);
    return null;
};

/** The frame of a step. Without a `footer`, its button reads Skip until the step `isAnswered`. */
export const StepPage = ({ isAnswered, footer, children }) => {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const { step, stepIndex, openNextStep, openPreviousStep } = useOnboardingStep();
    const nextButton = (
        <Button
            variant={isAnswered ? 'primary' : 'neutral'}
            label={t(isAnswered ? 'common.continue' : 'common.skip')}
            onPress={openNextStep}
        />
    );

    return (
        <Page
            title={t(`onboarding.${step}.title`)}
            headerContent={<StepProgress stepNumber={stepIndex} />}
            footer={footer ?? nextButton}
            onBack={openPreviousStep}
        >
            {isFocused && <BackButtonHandler onBack={openPreviousStep} />}
            <AppText color="secondary">{t(`onboarding.${step}.message`)}</AppText>
            {children}
        </Page>
    );
};

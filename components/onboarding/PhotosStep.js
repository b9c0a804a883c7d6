import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFeature } from '../../hooks/useFeature';
import { startScan } from '../../stores/scanStore';
import { Button } from '../buttons';
import { TopicList } from '../cards';
import { Notice } from '../common';
import { StepPage } from './StepPage';
import { useOnboardingStep } from './useOnboardingStep';

const TOPIC_ICONS = { automatic: 'images', onDevice: 'phone-portrait', optional: 'hand-left' };

export const PhotosStep = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasBackScan = useFeature('backScan');
    const { openNextStep } = useOnboardingStep();
    const scanAction = useAction(startScan, { onSuccess: openNextStep });

    const footer = (
        <>
            <Button
                icon="images"
                label={t('onboarding.photos.allow')}
                isBusy={scanAction.isRunning}
                onPress={scanAction.run}
            />
            <Button variant="text" compact label={t('common.skip')} onPress={openNextStep} />
        </>
    );

    return (
        <StepPage footer={footer}>
            <TopicList keyPrefix="onboarding.photos.topics" iconsByTopic={TOPIC_ICONS} />
            {hasBackScan ? (
                <Notice tone="success" message={t('onboarding.photos.premiumRange')} />
            ) : (
                <Notice
                    icon="sparkles"
                    message={t('onboarding.photos.freeRange')}
                    actionLabel={t('premium.open')}
                    onAction={() => navigation.navigate('Premium')}
                />
            )}
        </StepPage>
    );
};

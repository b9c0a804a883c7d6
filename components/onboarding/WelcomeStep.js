import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { createStyles } from '../../hooks/useTheme';
import { completeOnboarding } from '../../services/onboardingService';
import { Button } from '../buttons';
import { TopicList } from '../cards';
import { Column, Row, Toast } from '../common';
import { useOnboardingStep } from './useOnboardingStep';
import { WelcomeHero } from './WelcomeHero';

const TOPIC_ICONS = { slips: 'receipt', budget: 'wallet', privacy: 'shield-checkmark' };

export const WelcomeStep = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const { openNextStep } = useOnboardingStep();
    const skipAction = useAction(completeOnboarding);

    return (
        <Column fill style={{ paddingBottom: insets.bottom }}>
            <ScrollView contentContainerStyle={styles.scrollContent} bounces={false} tabIndex={0}>
                <WelcomeHero />
                <Column style={styles.topics}>
                    <TopicList keyPrefix="onboarding.welcome.topics" iconsByTopic={TOPIC_ICONS} />
                </Column>
            </ScrollView>
            <Column gap="xs" style={styles.actions}>
                <Button label={t('onboarding.welcome.start')} onPress={openNextStep} />
                <Row>
                    <Button
                        variant="text"
                        compact
                        fill
                        label={t('onboarding.welcome.restore')}
                        onPress={() => navigation.navigate('Backup')}
                    />
                    <Button
                        variant="text"
                        compact
                        fill
                        label={t('onboarding.welcome.skipAll')}
                        onPress={skipAction.run}
                    />
                </Row>
            </Column>
            <Toast />
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    scrollContent: { flexGrow: 1 },
    topics: { padding: theme.spacing.lg, paddingBottom: theme.spacing.md },
    actions: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
}));

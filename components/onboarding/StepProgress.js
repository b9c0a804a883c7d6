import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { ONBOARDING_STEPS } from '../../rules/onboarding';
import { Row } from '../common';

const NUMBERED_STEPS = ONBOARDING_STEPS.slice(1);

export const StepProgress = ({ stepNumber }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t('onboarding.progress', { stepNumber, stepCount: NUMBERED_STEPS.length })}
        >
            {NUMBERED_STEPS.map((step, index) => (
                <View key={step} style={[styles.segment, index < stepNumber && styles.reached]} />
            ))}
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    segment: {
        flex: 1,
        height: theme.sizes.progressBar,
        borderRadius: theme.radii.round,
        backgroundColor: theme.colors.gradientPill,
    },
    reached: { backgroundColor: theme.colors.onGradient },
}));

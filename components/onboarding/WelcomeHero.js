import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/useTheme';
import { AppText, Column, GradientSurface, Logo } from '../common';
import { LanguageSwitch } from './LanguageSwitch';

export const WelcomeHero = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <GradientSurface style={[styles.hero, { paddingTop: insets.top }]}>
            <Column align="flex-end" style={styles.languageRow}>
                <LanguageSwitch />
            </Column>
            <Column align="center" style={styles.greeting}>
                <Logo size="thumbnail" />
                <AppText role="heading" variant="h1" color="onGradient" align="center">
                    {t('onboarding.welcome.title')}
                </AppText>
                <AppText color="onGradient" align="center">
                    {t('app.tagline')}
                </AppText>
            </Column>
        </GradientSurface>
    );
};

const useStyles = createStyles((theme) => ({
    hero: { flexGrow: 1, borderBottomLeftRadius: theme.radii.header, borderBottomRightRadius: theme.radii.header },
    languageRow: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.md },
    greeting: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.spacing.xl,
        paddingBottom: theme.spacing.xxxl,
    },
}));

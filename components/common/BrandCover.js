import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { GradientSurface } from './GradientSurface';
import { Logo } from './Logo';

/** The opaque full-screen surface for launch, the lock and the app switcher. */
export const BrandCover = ({ children }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <GradientSurface testID="brand-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
            <Column align="center">
                <Logo size="logo" />
                <AppText role="heading" variant="h1" color="onGradient">
                    {t('app.name')}
                </AppText>
                <AppText variant="label" color="onGradient" align="center">
                    {t('app.tagline')}
                </AppText>
            </Column>
            {children}
        </GradientSurface>
    );
};

const useStyles = createStyles((theme) => ({
    cover: { justifyContent: 'center', gap: theme.spacing.xxxl, padding: theme.spacing.xxxl },
}));

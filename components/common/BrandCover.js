import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH } from '../../config/logo';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { GradientSurface } from './GradientSurface';

/** The opaque full-screen surface for launch, the lock and the app switcher. */
export const BrandCover = ({ children }) => {
    const { t } = useTranslation();
    const { colors, sizes } = useTheme();
    const styles = useStyles();

    return (
        <GradientSurface testID="brand-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
            <Column align="center">
                <Svg width={sizes.logo} height={sizes.logo} viewBox="0 0 100 100" aria-hidden>
                    <Path d={LOGO_PATH} fill={colors.onGradient} fillRule="evenodd" />
                </Svg>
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

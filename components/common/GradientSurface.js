import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyles, useTheme } from '../../hooks/useTheme';

/** A view with the brand gradient as its background. */
export const GradientSurface = ({ style, children, ...viewProps }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const gradientId = useId();

    return (
        <View style={[styles.surface, style]} {...viewProps}>
            <View style={StyleSheet.absoluteFill} aria-hidden>
                <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                    <Defs>
                        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                            <Stop offset="0" stopColor={colors.gradientTop} />
                            <Stop offset="1" stopColor={colors.gradientBottom} />
                        </LinearGradient>
                    </Defs>
                    <Rect width="1" height="1" fill={`url(#${gradientId})`} />
                </Svg>
            </View>
            {children}
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    surface: { overflow: 'hidden', backgroundColor: theme.colors.gradientTop },
}));

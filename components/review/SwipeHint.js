import { StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { SWIPE_THRESHOLD } from '../../utils/swipe';
import { Icon } from '../common';

/** The surface that a swipe in `direction` (left or right) uncovers. It is opaque from SWIPE_THRESHOLD on. */
export const SwipeHint = ({ offsetX, direction, icon, tone }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const sign = direction === 'right' ? 1 : -1;
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(sign * offsetX.get(), [0, SWIPE_THRESHOLD], [0, 1], Extrapolation.CLAMP),
    }));
    const fillStyle = { backgroundColor: colors[`${tone}Fill`] };

    return (
        <Animated.View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.hint, styles[direction], fillStyle, fadeStyle]}
        >
            <Icon name={icon} size="xl" color={`${tone}Text`} />
        </Animated.View>
    );
};

const useStyles = createStyles((theme) => ({
    hint: { justifyContent: 'center', padding: theme.spacing.xxxl, borderRadius: theme.radii.xl },
    right: { alignItems: 'flex-start' },
    left: { alignItems: 'flex-end' },
}));

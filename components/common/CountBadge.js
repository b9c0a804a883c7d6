import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';

const MAX_COUNT = 99;
const MAX_FONT_SCALE = 1.2;

/** A count on the top right corner of its parent. It renders nothing for 0. */
export const CountBadge = ({ count, testID }) => {
    const styles = useStyles();

    if (count === 0) return null;
    return (
        <View style={styles.badge} testID={testID}>
            <AppText variant="caption" weight="bold" color="warningText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </AppText>
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    badge: {
        position: 'absolute',
        top: -theme.spacing.xs,
        right: -theme.spacing.sm,
        minWidth: theme.sizes.badge,
        alignItems: 'center',
        paddingHorizontal: theme.spacing.xs,
        borderRadius: theme.radii.round,
        borderWidth: theme.sizes.hairline,
        borderColor: theme.colors.amber,
        backgroundColor: theme.colors.warningFill,
    },
}));

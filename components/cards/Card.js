import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../common/Column';

/** A padded surface whose children are spaced by `gap`. With `onPress` it is one button and holds no other control. */
export const Card = ({ gap = 'md', onPress, style, ...columnProps }) => {
    const styles = useStyles();
    const surface = <Column gap={gap} style={[styles.card, style]} {...columnProps} />;

    return onPress ? <Touchable onPress={onPress}>{surface}</Touchable> : surface;
};

const useStyles = createStyles((theme) => ({
    card: {
        ...theme.shadows.card,
        padding: theme.spacing.lg,
        borderRadius: theme.radii.xl,
        backgroundColor: theme.colors.card,
    },
}));

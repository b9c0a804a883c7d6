import { createStyles } from '../../hooks/useTheme';
import { Amount, AppText, Column } from '../common';

/** A labelled amount on the header gradient. Siblings in a Row share its width. */
export const HeaderTile = ({ label, satang }) => {
    const styles = useStyles();

    return (
        <Column fill style={styles.tile}>
            <AppText variant="caption" color="onGradient">
                {label}
            </AppText>
            <Amount variant="h4" color="onGradient" satang={satang} />
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    tile: {
        alignSelf: 'stretch',
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.sm,
        borderRadius: theme.radii.lg,
        backgroundColor: theme.colors.gradientPill,
    },
}));

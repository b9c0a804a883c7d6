import { createStyles } from '../../hooks/useTheme';

/** The outlined box that text inputs and picker buttons share. */
export const useFieldStyles = createStyles((theme) => ({
    box: {
        minHeight: theme.sizes.field,
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.sm,
        borderWidth: theme.sizes.hairline,
        borderColor: theme.colors.outline,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.card,
    },
    focused: {
        borderColor: theme.colors.accent,
        outlineColor: theme.colors.accent,
        outlineStyle: 'solid',
        outlineWidth: theme.sizes.hairline,
    },
    invalid: { borderColor: theme.colors.red, outlineColor: theme.colors.red },
}));

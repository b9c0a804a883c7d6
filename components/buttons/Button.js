import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { GradientSurface } from '../common/GradientSurface';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

const TEXT_COLOR_BY_VARIANT = {
    primary: 'onGradient',
    secondary: 'accent',
    neutral: 'text',
    danger: 'red',
    text: 'accent',
};

/** `variant` is primary, secondary, neutral, danger or text. `fill` shares a Row's width with sibling buttons. */
export const Button = ({
    label,
    accessibilityLabel,
    icon,
    variant = 'primary',
    compact = false,
    fill = false,
    isBusy = false,
    disabled = false,
    onPress,
}) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const textColor = TEXT_COLOR_BY_VARIANT[variant];
    const Surface = variant === 'primary' ? GradientSurface : View;

    return (
        <Touchable
            label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            onPress={onPress}
            style={fill && styles.fill}
        >
            <Surface style={[styles.surface, compact && styles.compact, styles[variant]]}>
                {isBusy && <ActivityIndicator color={colors[textColor]} aria-hidden />}
                {!isBusy && icon && <Icon name={icon} color={textColor} />}
                <AppText
                    variant={compact ? 'label' : 'body'}
                    weight={compact ? 'semibold' : 'bold'}
                    color={textColor}
                    align="center"
                    style={styles.label}
                >
                    {label}
                </AppText>
            </Surface>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    fill: { flex: 1 },
    surface: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.sm,
        minHeight: theme.sizes.button,
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.sm,
        borderRadius: theme.radii.lg,
    },
    compact: { minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing.md, borderRadius: theme.radii.md },
    label: { flexShrink: 1 },
    primary: theme.shadows.card,
    secondary: {
        backgroundColor: theme.colors.tint,
        borderColor: theme.colors.infoFill,
        borderWidth: theme.sizes.hairline,
    },
    neutral: { backgroundColor: theme.colors.neutralFill },
    danger: { borderColor: theme.colors.red, borderWidth: theme.sizes.hairline },
    text: { paddingHorizontal: theme.spacing.xs },
}));

import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

/** A pill-shaped choice. `role` is radio or checkbox for a selectable chip, and button otherwise. */
export const Chip = ({ label, icon, role = 'button', isSelected = false, onPress }) => {
    const styles = useStyles();
    const textColor = isSelected ? 'onAccent' : 'text';

    return (
        <Touchable
            role={role}
            label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={onPress}
            style={styles.shrinkable}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size="sm" color={isSelected ? 'onAccent' : 'secondary'} />}
                <AppText variant="detail" weight="semibold" color={textColor} style={styles.shrinkable}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    shrinkable: { flexShrink: 1 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.xs,
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.sm,
        borderRadius: theme.radii.xl,
        backgroundColor: theme.colors.neutralFill,
    },
    selected: { backgroundColor: theme.colors.accent },
}));

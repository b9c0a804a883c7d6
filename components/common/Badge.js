import { createStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** A small status label. `tone` is info, success, warning or neutral. */
export const Badge = ({ label, icon, tone = 'neutral' }) => {
    const { colors } = useTheme();
    const styles = useStyles();

    return (
        <Row style={styles.container}>
            <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
                {icon && <Icon name={icon} size="sm" color={`${tone}Text`} />}
                <AppText variant="caption" weight="semibold" color={`${tone}Text`} style={styles.container}>
                    {label}
                </AppText>
            </Row>
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    container: { flexShrink: 1 },
    badge: {
        flexShrink: 1,
        paddingHorizontal: theme.spacing.sm,
        paddingVertical: theme.sizes.border,
        borderRadius: theme.radii.md,
    },
}));

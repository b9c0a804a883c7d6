import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons';
import { AppText, Icon, Row } from '../common';

/** A pill that shows the value of the field `label` and changes it when pressed. */
export const FieldChip = ({ label, valueText, icon, needsAttention = false, onPress }) => {
    const styles = useStyles();
    const color = needsAttention ? 'warningText' : 'text';

    return (
        <Touchable label={`${label}: ${valueText}`} onPress={onPress} style={styles.shrinkable}>
            <Row gap="xs" style={[styles.chip, needsAttention && styles.highlighted]}>
                <Icon name={icon} size="sm" color={needsAttention ? color : 'accent'} />
                <AppText variant="detail" weight="semibold" color={color} numberOfLines={1} style={styles.shrinkable}>
                    {valueText}
                </AppText>
            </Row>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    shrinkable: { flexShrink: 1 },
    chip: {
        paddingLeft: theme.spacing.sm,
        paddingRight: theme.spacing.md,
        paddingVertical: theme.spacing.xs,
        borderRadius: theme.radii.round,
        borderWidth: theme.sizes.hairline,
        borderColor: theme.colors.skeleton,
    },
    highlighted: { borderColor: theme.colors.amber, backgroundColor: theme.colors.warningFill },
}));

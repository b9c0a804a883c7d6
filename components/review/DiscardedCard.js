import { createStyles } from '../../hooks/useTheme';
import { AppText, Column, Icon, Row } from '../common';
import { PaymentSummary } from './PaymentSummary';

/** The flat grey card of a payment that is not counted. `children` go beneath its summary. */
export const DiscardedCard = ({ payment, badgeLabel, badgeIcon, testID, children }) => {
    const styles = useStyles();

    // The shared Badge's neutral fill is this card's own background, so this one is inverted.
    const badge = (
        <Row gap="xs" style={styles.badge}>
            <Icon name={badgeIcon} size="sm" color="neutralFill" />
            <AppText variant="caption" weight="semibold" color="neutralFill">
                {badgeLabel}
            </AppText>
        </Row>
    );

    return (
        <Column gap="sm" testID={testID} style={styles.card}>
            <PaymentSummary payment={payment} badge={badge} isFaded />
            {children}
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    card: { padding: theme.spacing.lg, borderRadius: theme.radii.xl, backgroundColor: theme.colors.neutralFill },
    badge: {
        alignSelf: 'flex-start',
        marginBottom: theme.spacing.xs,
        paddingHorizontal: theme.spacing.sm,
        paddingVertical: theme.sizes.border,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.neutralText,
    },
}));

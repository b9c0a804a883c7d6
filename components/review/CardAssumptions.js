import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { createStyles } from '../../hooks/useTheme';
import { setDirection } from '../../services/reviewService';
import { Touchable } from '../buttons';
import { AppText, Column, Row } from '../common';

/** The new pockets that confirming creates, and an assumed direction with the one tap that reverses it. */
export const CardAssumptions = ({ card }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const directionAction = useAction(setDirection);
    const { direction, isDirectionAssumed, proposedPocket, proposedToPocket } = card;
    const oppositeDirection = direction === 'in' ? 'out' : 'in';
    const assumptions = [
        proposedPocket && t(`review.newPocket.${direction}`, { name: proposedPocket.name }),
        proposedToPocket && t('review.newPocket.in', { name: proposedToPocket.name }),
        isDirectionAssumed && !proposedPocket && t(`review.assumedDirection.${direction}`),
    ].filter(Boolean);

    if (assumptions.length === 0) return null;
    return (
        <Row gap="sm" style={styles.panel}>
            <Column fill style={styles.texts}>
                <AppText variant="detail" color="secondary">
                    {assumptions.join('\n')}
                </AppText>
            </Column>
            {isDirectionAssumed && (
                <Touchable onPress={() => directionAction.run(card.id, oppositeDirection)} style={styles.action}>
                    <AppText variant="detail" weight="bold" color="accent" align="right">
                        {t(`review.switchDirection.${oppositeDirection}`)}
                    </AppText>
                </Touchable>
            )}
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    panel: {
        marginTop: theme.spacing.xs,
        paddingHorizontal: theme.spacing.md,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.tint,
    },
    texts: { paddingVertical: theme.spacing.sm },
    action: { maxWidth: '50%' },
}));

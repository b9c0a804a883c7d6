import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../hooks/useTheme';
import { Button } from '../buttons';
import { ListRow } from '../cards';
import { Amount, AppText, Badge, Column, Row } from '../common';

/** Transactions that can be linked to a due, under a title with one text action. */
export const CandidateList = ({ title, candidates, actionLabel, onAction, onSelect }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatDateTime } = useFormatters();

    return (
        <Column style={styles.list}>
            <Row>
                <Column fill>
                    <AppText variant="label" weight="semibold" color="secondary">
                        {candidates.length > 0 ? title : t('ticks.noCandidates')}
                    </AppText>
                </Column>
                <Button variant="text" compact label={actionLabel} onPress={onAction} />
            </Row>
            {candidates.map((candidate) => (
                <ListRow
                    key={candidate.id}
                    testID="payment-candidate"
                    icon="link"
                    title={candidate.counterparty || t(`directions.${candidate.direction}`)}
                    detail={formatDateTime(candidate.occurredAt)}
                    trailing={<Amount variant="label" satang={candidate.amountSatang} />}
                    onPress={() => onSelect(candidate)}
                >
                    {candidate.status === 'pending' && <Badge tone="warning" label={t('ticks.pending')} />}
                </ListRow>
            ))}
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    list: {
        paddingHorizontal: theme.spacing.md,
        paddingVertical: theme.spacing.xs,
        borderRadius: theme.radii.lg,
        backgroundColor: theme.colors.tint,
    },
}));

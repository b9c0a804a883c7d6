import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { useFormatters } from '../../hooks/useFormatters';
import { toBangkokDate } from '../../rules/dates';
import { Card, Divider, ListRow } from '../cards';
import { Amount, AppText, Badge, Column, Notice, PrivateText, Row } from '../common';

/** The result of interpretPhrase, including each inferred value. */
export const EntryCard = ({ entry }) => {
    const { t } = useTranslation();
    const { formatAmount, formatDate } = useFormatters();
    const { item, direction, amountSatang, occurredAt, pocket, toPocket, plan } = entry;
    const isIncome = direction === 'in';

    return (
        <Card testID="phrase-preview" gap="sm" aria-live="polite">
            <Row>
                <Column fill>
                    {Boolean(item) && <PrivateText variant="h4">{item}</PrivateText>}
                    <AppText variant="detail" color="secondary">
                        {`${t(`directions.${direction}`)} · ${formatDate(toBangkokDate(occurredAt))}`}
                    </AppText>
                </Column>
                <Amount
                    satang={amountSatang}
                    variant="h2"
                    color={isIncome ? 'green' : 'accent'}
                    showPlusSign={isIncome}
                />
            </Row>
            {entry.isAmountAmbiguous && <Notice tone="warning" message={t('add.severalAmounts')} />}
            <Divider />
            <Column>
                <ListRow
                    icon={POCKET_KIND_ICONS[pocket.kind]}
                    title={pocket.name}
                    detail={t(
                        entry.isPocketAssumed ? 'add.pocketAssumed' : `add.pocketRoles.${isIncome ? 'in' : 'out'}`,
                    )}
                >
                    {!pocket.id && <Badge tone="info" icon="add" label={t('add.newPocket')} />}
                </ListRow>
                {toPocket && (
                    <ListRow
                        icon={POCKET_KIND_ICONS[toPocket.kind]}
                        title={toPocket.name}
                        detail={t('add.pocketRoles.in')}
                    />
                )}
                {plan && (
                    <ListRow
                        icon="repeat"
                        title={t('add.planTerms', {
                            instalmentCount: plan.totalCount,
                            amount: formatAmount(amountSatang),
                        })}
                        detail={t('add.planDetail', { total: formatAmount(plan.totalSatang) })}
                    />
                )}
            </Column>
        </Card>
    );
};

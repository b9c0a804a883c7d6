import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../hooks/useTheme';
import { getDueId } from '../../rules/dues';
import { DetailRow, ListCard, ListRow } from '../cards';
import { Column, ProgressBar } from '../common';
import { DueRow } from './DueRow';

export const PlanCard = ({ plan, cycle }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const { formatAmount } = useFormatters();
    const { paidCount, totalCount, remainingCount, pocket } = plan;
    const progressText = t('plans.paidOf', { paidCount, totalCount });
    const isPaidOff = remainingCount === 0;
    const debtText = isPaidOff ? t('plans.paidOff') : t('plans.toGo', { amount: formatAmount(plan.remainingSatang) });

    return (
        <ListCard testID="plan-card">
            <Column gap="xs" style={styles.summary}>
                <ListRow
                    icon={POCKET_KIND_ICONS[pocket?.kind ?? 'paylater']}
                    title={plan.name}
                    detail={[pocket?.name, debtText].filter(Boolean).join(' · ')}
                    onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
                />
                <ProgressBar
                    fraction={paidCount / totalCount}
                    label={progressText}
                    color={isPaidOff ? 'green' : 'accent'}
                />
                <DetailRow label={progressText} value={t('plans.remaining', { remainingCount })} />
            </Column>
            {plan.dues.map((due) => (
                <DueRow key={getDueId(due)} due={due} cycle={cycle} showName={false} />
            ))}
        </ListCard>
    );
};

const useStyles = createStyles((theme) => ({ summary: { paddingBottom: theme.spacing.md } }));

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { getProposedPlan } from '../../services/planService';
import { describeError } from '../../utils/describeError';
import { CardNote } from './CardNote';

/** Says that confirming a voice entry starts an instalment plan. Renders nothing for other entries. */
export const ProposedPlanNote = ({ card }) => {
    const { t } = useTranslation();
    const { formatAmount } = useFormatters();
    const { data: plan, error } = useQuery(getProposedPlan, card.id);

    if (error) return <CardNote icon="alert-circle-outline" color="amber" text={describeError(t, error)} />;
    if (!plan) return null;
    const text = t('review.startsPlan', { totalCount: plan.totalCount, amount: formatAmount(card.amountSatang) });
    return <CardNote icon="calendar-outline" color="accent" text={text} />;
};

import { useTranslation } from 'react-i18next';
import { Section } from '../common';
import { PlanCard } from './PlanCard';

/** Running plans first, then those that are paid off. */
export const PlanList = ({ plans, cycle }) => {
    const { t } = useTranslation();
    const runningPlans = plans.filter((plan) => plan.remainingCount > 0);
    const paidOffPlans = plans.filter((plan) => plan.remainingCount === 0);

    if (plans.length === 0) return null;
    return (
        <Section title={t('plans.title')}>
            {[...runningPlans, ...paidOffPlans].map((plan) => (
                <PlanCard key={plan.id} plan={plan} cycle={cycle} />
            ))}
        </Section>
    );
};

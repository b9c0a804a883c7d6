import { useTranslation } from 'react-i18next';
import { PlanForm } from '../components/bills';
import { QueryPage } from '../components/common';
import { useQuery } from '../hooks/useQuery';
import { getBudgetSummary } from '../services/budgetService';

export default function PlanFormScreen({ route }) {
    const { t } = useTranslation();
    const { planId, defaults } = route.params ?? {};
    const query = useQuery(getBudgetSummary);
    const title = t(planId ? 'plans.form.editTitle' : 'plans.add');

    return (
        <QueryPage query={query} title={title}>
            {({ plans, pockets }) => (
                <PlanForm
                    title={title}
                    plan={plans.find(({ id }) => id === planId)}
                    defaults={defaults}
                    pockets={pockets}
                />
            )}
        </QueryPage>
    );
}

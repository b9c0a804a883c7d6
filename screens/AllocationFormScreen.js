import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { AllocationForm } from '../components/salarySplit';
import { useQuery } from '../hooks/useQuery';
import { getBudgetSummary } from '../services/budgetService';

export default function AllocationFormScreen({ route }) {
    const { t } = useTranslation();
    const { allocationId, defaults } = route.params ?? {};
    const query = useQuery(getBudgetSummary);
    const title = t(allocationId ? 'salarySplit.editLine' : 'salarySplit.addLine');

    return (
        <QueryPage query={query} title={title}>
            {({ allocations, pockets }) => (
                <AllocationForm
                    title={title}
                    allocation={allocations.find(({ id }) => id === allocationId)}
                    defaults={defaults}
                    pockets={pockets}
                />
            )}
        </QueryPage>
    );
}

import { useTranslation } from 'react-i18next';
import { BillForm } from '../components/bills';
import { QueryPage } from '../components/common';
import { useQuery } from '../hooks/useQuery';
import { getBudgetSummary } from '../services/budgetService';

export default function BillFormScreen({ route }) {
    const { t } = useTranslation();
    const { billId, defaults } = route.params ?? {};
    const query = useQuery(getBudgetSummary);
    const title = t(billId ? 'bills.form.editTitle' : 'bills.add');

    return (
        <QueryPage query={query} title={title}>
            {({ bills, pockets }) => (
                <BillForm
                    title={title}
                    bill={bills.find(({ id }) => id === billId)}
                    defaults={defaults}
                    pockets={pockets}
                />
            )}
        </QueryPage>
    );
}

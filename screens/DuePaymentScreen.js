import { useTranslation } from 'react-i18next';
import { DuePaymentForm } from '../components/bills';
import { QueryPage } from '../components/common';
import { useQuery } from '../hooks/useQuery';
import { getTickOptions } from '../services/dueMatchService';

export default function DuePaymentScreen({ route }) {
    const { t } = useTranslation();
    const query = useQuery(getTickOptions, route.params.dueKey);
    const title = t('ticks.actions.record.title');

    return (
        <QueryPage query={query} title={title}>
            {({ due }) => <DuePaymentForm title={title} due={due} />}
        </QueryPage>
    );
}

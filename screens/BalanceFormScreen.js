import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { BalanceForm } from '../components/pockets';
import { useQuery } from '../hooks/useQuery';
import { getBalanceQuestions } from '../services/balanceService';

export default function BalanceFormScreen({ route }) {
    const { t } = useTranslation();
    const query = useQuery(getBalanceQuestions, route.params.pocketId);
    const title = t('balance.title');

    return (
        <QueryPage query={query} title={title}>
            {(questions) => <BalanceForm title={title} {...questions} />}
        </QueryPage>
    );
}

import { useTranslation } from 'react-i18next';
import { Page, QueryPage } from '../components/common';
import { SplitDetailPage } from '../components/splits';
import { useQuery } from '../hooks/useQuery';
import { getSplitDetail } from '../services/splitService';

export default function SplitDetailScreen({ route }) {
    const { t } = useTranslation();
    const splitQuery = useQuery(getSplitDetail, route.params.splitId);
    const title = t('menu.Splits.title');

    return (
        <QueryPage query={splitQuery} title={title}>
            {(split) => (split ? <SplitDetailPage split={split} /> : <Page title={title} />)}
        </QueryPage>
    );
}

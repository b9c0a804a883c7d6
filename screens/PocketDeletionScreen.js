import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { PocketDeletionForm } from '../components/pockets';
import { useQuery } from '../hooks/useQuery';
import { getDeletionImpact } from '../services/pocketDeletion';

export default function PocketDeletionScreen({ route }) {
    const { t } = useTranslation();
    const query = useQuery(getDeletionImpact, route.params.pocketId);
    const title = t('pockets.deletion.title');

    return (
        <QueryPage query={query} title={title}>
            {(impact) => <PocketDeletionForm title={title} {...impact} />}
        </QueryPage>
    );
}

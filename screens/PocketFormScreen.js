import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { PocketForm } from '../components/pockets';
import { useQuery } from '../hooks/useQuery';
import { listActivePockets } from '../services/pocketService';

export default function PocketFormScreen({ route }) {
    const { t } = useTranslation();
    const { pocketId, defaults } = route.params ?? {};
    const query = useQuery(listActivePockets);
    const title = t(pocketId ? 'pockets.form.editTitle' : 'common.newPocket');

    return (
        <QueryPage query={query} title={title}>
            {(pockets) => (
                <PocketForm title={title} pocket={pockets.find(({ id }) => id === pocketId)} defaults={defaults} />
            )}
        </QueryPage>
    );
}

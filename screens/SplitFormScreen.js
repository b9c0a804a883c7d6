import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { SplitForm } from '../components/splits';
import { useQuery } from '../hooks/useQuery';
import { getSplitFormDefaults } from '../services/splitService';

export default function SplitFormScreen() {
    const { t } = useTranslation();
    const defaultsQuery = useQuery(getSplitFormDefaults);

    return (
        <QueryPage query={defaultsQuery} title={t('splits.create')}>
            {(defaults) => <SplitForm {...defaults} />}
        </QueryPage>
    );
}

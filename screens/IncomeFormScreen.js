import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { IncomeForm } from '../components/income';
import { useQuery } from '../hooks/useQuery';
import { getIncomeSourceDraft } from '../services/incomeService';

/** Route params: `incomeSourceId` to edit, or `defaults` for a new income source. */
export default function IncomeFormScreen({ route: { params = {} } }) {
    const { t } = useTranslation();
    const sourceQuery = useQuery(getIncomeSourceDraft, params);
    const title = t(params.incomeSourceId ? 'income.form.editTitle' : 'income.add');

    return (
        <QueryPage query={sourceQuery} title={title}>
            {(source) => <IncomeForm title={title} source={source} />}
        </QueryPage>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Page, QueryPage } from '../components/common';
import { TransactionForm } from '../components/transaction';
import { useQuery } from '../hooks/useQuery';
import { useServices } from '../hooks/useServices';
import { listCategories } from '../services/categoryService';
import { listActivePockets } from '../services/pocketService';
import { getTransactionDetail } from '../services/transactionService';
import { createBlankTransaction } from '../utils/transactionForm';

async function loadFormData(services, { transactionId, defaults, openedAt }) {
    const pockets = await listActivePockets(services);
    const transaction = transactionId
        ? await getTransactionDetail(services, transactionId)
        : { ...createBlankTransaction({ now: openedAt, pockets }), ...defaults };
    return { transaction, pockets, categories: await listCategories(services) };
}

export default function TransactionFormScreen({ route }) {
    const { t } = useTranslation();
    const { clock } = useServices();
    const [openedAt] = useState(() => clock.now());
    const { transactionId, defaults } = route.params ?? {};
    const query = useQuery(loadFormData, { transactionId, defaults, openedAt });
    const title = t(transactionId ? 'transactionForm.editTitle' : 'transactionForm.addTitle');

    return (
        <QueryPage query={query} title={title}>
            {(formData) =>
                formData.transaction ? (
                    <TransactionForm key={formData.transaction.id} title={title} {...formData} />
                ) : (
                    <Page title={title}>
                        <Notice message={t('ledger.errors.transactionMissing')} />
                    </Page>
                )
            }
        </QueryPage>
    );
}

import { useTranslation } from 'react-i18next';
import { HeaderFigure } from '../components/budget';
import { HideAmountsButton } from '../components/buttons';
import { Page, QueryView } from '../components/common';
import { PocketList } from '../components/pockets';
import { useQuery } from '../hooks/useQuery';
import { sumSpendableBalances } from '../rules/pockets';
import { listPocketBalances } from '../services/pocketService';

export default function PocketsScreen({ navigation }) {
    const { t } = useTranslation();
    const query = useQuery(listPocketBalances);

    return (
        <Page
            title={t('tabs.Pockets')}
            actions={<HideAmountsButton />}
            onAdd={() => navigation.navigate('PocketForm')}
            headerContent={
                query.data?.length > 0 && (
                    <HeaderFigure label={t('pockets.spendingTotal')} satang={sumSpendableBalances(query.data)} />
                )
            }
        >
            <QueryView query={query}>{(pockets) => <PocketList pockets={pockets} />}</QueryView>
        </Page>
    );
}

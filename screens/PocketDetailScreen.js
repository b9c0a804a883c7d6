import { useTranslation } from 'react-i18next';
import { HeaderFigure, TransactionSection } from '../components/budget';
import { RoundButton } from '../components/buttons';
import { Page, QueryPage } from '../components/common';
import { CsvExportButton } from '../components/history';
import { describeAccount, PocketSummaryCard } from '../components/pockets';
import { useQuery } from '../hooks/useQuery';
import { getPocketDetail } from '../services/pocketService';

export default function PocketDetailScreen({ navigation, route }) {
    const { t, i18n } = useTranslation();
    const { pocketId } = route.params;
    const query = useQuery(getPocketDetail, pocketId);
    const editButton = (
        <RoundButton
            variant="header"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PocketForm', { pocketId })}
        />
    );

    return (
        <QueryPage query={query} title={t('common.pocket')}>
            {({ pocket, transactions }) => (
                <Page
                    title={pocket.name}
                    subtitle={describeAccount(i18n, pocket)}
                    actions={editButton}
                    headerContent={
                        <HeaderFigure
                            label={t('balance.current')}
                            satang={pocket.balanceSatang}
                            testID="pocket-balance"
                        />
                    }
                >
                    <PocketSummaryCard pocket={pocket} />
                    <TransactionSection
                        title={t('pockets.transactions')}
                        transactions={transactions}
                        pocketId={pocketId}
                    />
                    {transactions.length > 0 && <CsvExportButton filters={{ pocketId }} />}
                </Page>
            )}
        </QueryPage>
    );
}

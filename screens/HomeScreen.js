import { useTranslation } from 'react-i18next';
import { BackupNotice } from '../components/backup';
import { TransactionSection } from '../components/budget';
import { HideAmountsButton } from '../components/buttons';
import { Page, QueryView } from '../components/common';
import {
    BudgetNotices,
    HomeEmptyState,
    HomeShortcuts,
    HomeTiles,
    LeftToSpendHeadline,
    UpcomingBills,
} from '../components/home';
import { PaydayNotice } from '../components/income';
import { ScanStatus } from '../components/scan';
import { useQuery } from '../hooks/useQuery';
import { getHomeOverview } from '../services/homeService';

export default function HomeScreen() {
    const { t } = useTranslation();
    const query = useQuery(getHomeOverview);
    const summary = query.data?.summary;

    const renderEmpty = () => (
        <>
            <ScanStatus />
            <HomeEmptyState />
            <HomeShortcuts />
        </>
    );

    const renderOverview = (overview) => (
        <>
            <HomeTiles summary={summary} pending={overview.pending} />
            <HomeShortcuts billBadgeCount={overview.billBadgeCount} />
            <ScanStatus />
            <PaydayNotice />
            <BudgetNotices overview={overview} />
            <BackupNotice />
            <UpcomingBills dues={overview.upcomingDues} cycle={summary.cycle} />
            <TransactionSection title={t('home.recent')} transactions={overview.recentTransactions} />
        </>
    );

    return (
        <Page
            title={t('app.name')}
            actions={<HideAmountsButton />}
            headerContent={summary && <LeftToSpendHeadline summary={summary} />}
        >
            <QueryView query={query}>{query.data?.isEmpty ? renderEmpty : renderOverview}</QueryView>
        </Page>
    );
}

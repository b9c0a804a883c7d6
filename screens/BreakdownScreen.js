import { useTranslation } from 'react-i18next';
import { BalanceSection, ExclusionSection, ReservationSection, ResultCard } from '../components/breakdown';
import { HideAmountsButton } from '../components/buttons';
import { Page, QueryView } from '../components/common';
import { useQuery } from '../hooks/useQuery';
import { getHomeOverview } from '../services/homeService';

export default function BreakdownScreen() {
    const { t } = useTranslation();
    const query = useQuery(getHomeOverview);

    return (
        <Page title={t('breakdown.title')} actions={<HideAmountsButton />}>
            <QueryView query={query}>
                {({ summary, pending }) => (
                    <>
                        <ResultCard summary={summary} />
                        <BalanceSection summary={summary} />
                        <ReservationSection summary={summary} />
                        <ExclusionSection summary={summary} pending={pending} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}

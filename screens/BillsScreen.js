import { useTranslation } from 'react-i18next';
import { AddCommitmentButtons, BillList, PlanList, ReminderNotice } from '../components/bills';
import { HeaderFigure } from '../components/budget';
import { EmptyState, Page, QueryView } from '../components/common';
import { useQuery } from '../hooks/useQuery';
import { getBillsOverview } from '../services/billService';

export default function BillsScreen() {
    const { t } = useTranslation();
    const query = useQuery(getBillsOverview);
    const hasCommitments = query.data?.billDues.length > 0 || query.data?.plans.length > 0;

    const renderEmpty = () => (
        <EmptyState icon="calendar-outline" title={t('bills.empty.title')} message={t('bills.empty.message')} />
    );

    const renderCommitments = ({ billDues, plans, cycle }) => (
        <>
            <BillList dues={billDues} cycle={cycle} />
            <PlanList plans={plans} cycle={cycle} />
            <ReminderNotice />
        </>
    );

    return (
        <Page
            title={t('menu.Bills.title')}
            headerContent={
                hasCommitments && <HeaderFigure label={t('bills.reserved')} satang={query.data.reservedSatang} />
            }
            footer={<AddCommitmentButtons />}
        >
            <QueryView query={query}>{hasCommitments ? renderCommitments : renderEmpty}</QueryView>
        </Page>
    );
}

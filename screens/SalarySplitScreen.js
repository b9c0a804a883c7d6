import { useTranslation } from 'react-i18next';
import { Notice, Page, QueryView } from '../components/common';
import { AllocationSection } from '../components/salarySplit';
import { useQuery } from '../hooks/useQuery';
import { getSalarySplit } from '../services/allocationService';

export default function SalarySplitScreen({ navigation }) {
    const { t } = useTranslation();
    const query = useQuery(getSalarySplit);

    return (
        <Page title={t('menu.SalarySplit.title')} subtitle={t('menu.SalarySplit.detail')}>
            <QueryView query={query}>
                {({ cycle, paydays }) => (
                    <>
                        {paydays.map((payday) => (
                            <AllocationSection key={payday.payDay} payday={payday} hasPayday={cycle.hasPayday} />
                        ))}
                        <Notice tone="neutral" message={t('salarySplit.explanation')} />
                        {!cycle.hasPayday && (
                            <Notice
                                icon="calendar"
                                message={t('salarySplit.noPayday')}
                                actionLabel={t('salarySplit.setPayday')}
                                onAction={() => navigation.navigate('Income')}
                            />
                        )}
                    </>
                )}
            </QueryView>
        </Page>
    );
}

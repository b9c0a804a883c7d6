import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { getMonth } from '../../rules/dates';
import { getBusinessStats } from '../../services/statsService';
import { useAppStore } from '../../stores/appStore';
import { QueryView } from '../common';
import { DailyChartSection } from '../stats';
import { BusinessTotalsCard } from './BusinessTotalsCard';
import { MonthSelector } from './MonthSelector';
import { PromptPayNotice } from './PromptPayNotice';

export const BusinessReport = () => {
    const { t } = useTranslation();
    const currentMonth = useAppStore((state) => getMonth(state.today));
    const [month, setMonth] = useState(currentMonth);
    const statsQuery = useQuery(getBusinessStats, month);

    return (
        <>
            <PromptPayNotice />
            <MonthSelector month={month} lastMonth={currentMonth} onChange={setMonth} />
            <QueryView query={statsQuery}>
                {({ totals, days }) => (
                    <>
                        <BusinessTotalsCard totals={totals} />
                        {totals.salesSatang > 0 && (
                            <DailyChartSection
                                title={t('business.salesByDay')}
                                days={days}
                                totalName="salesSatang"
                                color="green"
                            />
                        )}
                    </>
                )}
            </QueryView>
        </>
    );
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HideAmountsButton } from '../components/buttons';
import { Page } from '../components/common';
import { ChipGroup } from '../components/inputs';
import { PremiumGate } from '../components/premium';
import { CurrentCycleView, CycleSummaryView, SixMonthView } from '../components/stats';

const VIEW_NAMES = ['currentCycle', 'lastCycle', 'sixMonths'];

export default function StatsScreen() {
    const { t } = useTranslation();
    const [viewName, setViewName] = useState('currentCycle');
    const viewOptions = VIEW_NAMES.map((value) => ({ value, label: t(`stats.views.${value}`) }));

    return (
        <Page title={t('menu.Stats.title')} subtitle={t('stats.subtitle')} actions={<HideAmountsButton />}>
            <ChipGroup label={t('stats.period')} options={viewOptions} value={viewName} onChange={setViewName} />
            {viewName === 'currentCycle' && <CurrentCycleView />}
            {viewName === 'lastCycle' && (
                <PremiumGate feature="cycleSummary">
                    <CycleSummaryView />
                </PremiumGate>
            )}
            {viewName === 'sixMonths' && (
                <PremiumGate feature="sixMonthStats">
                    <SixMonthView />
                </PremiumGate>
            )}
        </Page>
    );
}

import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { hasPersonalActivity } from '../../rules/stats';
import { getCycleSummary } from '../../services/statsService';
import { Card } from '../cards';
import { EmptyState, QueryView, Section } from '../common';
import { CategoryCard } from './CategoryCard';
import { CycleTotalsCard } from './CycleTotalsCard';
import { ObservationRow } from './ObservationRow';

export const CycleSummaryView = () => {
    const { t } = useTranslation();
    const summaryQuery = useQuery(getCycleSummary);

    if (summaryQuery.data && !hasPersonalActivity(summaryQuery.data.totals)) {
        return (
            <EmptyState
                icon="newspaper-outline"
                title={t('stats.noSummary.title')}
                message={t('stats.noSummary.message')}
            />
        );
    }
    return (
        <QueryView query={summaryQuery}>
            {(summary) => (
                <>
                    <CycleTotalsCard stats={summary} />
                    <Section title={t('stats.observationsTitle')}>
                        <Card>
                            {summary.observations.map((observation) => (
                                <ObservationRow key={observation.kind} observation={observation} />
                            ))}
                        </Card>
                    </Section>
                    {summary.categories.length > 0 && (
                        <Section title={t('stats.byCategory')}>
                            <CategoryCard categories={summary.categories} />
                        </Section>
                    )}
                </>
            )}
        </QueryView>
    );
};

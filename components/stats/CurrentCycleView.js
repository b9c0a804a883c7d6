import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { getCycleStats } from '../../services/statsService';
import { Button } from '../buttons';
import { EmptyState, QueryView, Section } from '../common';
import { CategoryCard } from './CategoryCard';
import { CycleTotalsCard } from './CycleTotalsCard';
import { DailyChartSection } from './DailyChartSection';

export const CurrentCycleView = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const statsQuery = useQuery(getCycleStats);

    return (
        <QueryView query={statsQuery}>
            {(stats) => (
                <>
                    <CycleTotalsCard stats={stats} />
                    {stats.categories.length > 0 ? (
                        <>
                            <Section title={t('stats.byCategory')}>
                                <CategoryCard categories={stats.categories} />
                            </Section>
                            <DailyChartSection
                                title={t('stats.byDay')}
                                days={stats.days}
                                totalName="spendingSatang"
                                color="accent"
                            />
                        </>
                    ) : (
                        <EmptyState
                            icon="pie-chart-outline"
                            title={t('stats.empty.title')}
                            message={t('stats.empty.message')}
                        >
                            <Button
                                icon="add"
                                label={t('stats.empty.action')}
                                onPress={() => navigation.navigate('Add')}
                            />
                        </EmptyState>
                    )}
                </>
            )}
        </QueryView>
    );
};

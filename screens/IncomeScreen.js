import { useTranslation } from 'react-i18next';
import { Button } from '../components/buttons';
import { Page, QueryView, Section } from '../components/common';
import { IncomeSourceList, IncomeSuggestionCard, PaydaysSection, VariableIncomeSection } from '../components/income';
import { useQuery } from '../hooks/useQuery';
import { getIncomeOverview } from '../services/incomeService';

export default function IncomeScreen({ navigation }) {
    const { t } = useTranslation();
    const overviewQuery = useQuery(getIncomeOverview);
    const addButton = <Button icon="add" label={t('income.add')} onPress={() => navigation.navigate('IncomeForm')} />;

    return (
        <Page title={t('menu.Income.title')} footer={addButton}>
            <QueryView query={overviewQuery}>
                {({ sources, paydays, suggestions }) => (
                    <>
                        {sources.length > 0 && <IncomeSourceList sources={sources} />}
                        <PaydaysSection paydays={paydays} />
                        <VariableIncomeSection />
                        {suggestions.length > 0 && (
                            <Section title={t('income.suggestions')}>
                                {suggestions.map((suggestion) => (
                                    <IncomeSuggestionCard key={suggestion.id} suggestion={suggestion} />
                                ))}
                            </Section>
                        )}
                    </>
                )}
            </QueryView>
        </Page>
    );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { getIncomeOverview } from '../../services/incomeService';
import { Button } from '../buttons';
import { QueryView } from '../common';
import { IncomeSourceList, IncomeSuggestionCard, VariableIncomeSection } from '../income';
import { ScanStatus } from '../scan';
import { LinkList } from '../settings';
import { StepPage } from './StepPage';

export const IncomeStep = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isIncomeVariable = useSetting('variableIncome');
    const overviewQuery = useQuery(getIncomeOverview);

    return (
        <StepPage isAnswered={isIncomeVariable || overviewQuery.data?.sources.length > 0}>
            <QueryView query={overviewQuery}>
                {({ sources, suggestions }) => (
                    <>
                        {sources.length > 0 && <IncomeSourceList sources={sources} />}
                        {suggestions.map((suggestion) => (
                            <IncomeSuggestionCard key={suggestion.id} suggestion={suggestion} />
                        ))}
                    </>
                )}
            </QueryView>
            <Button
                variant="secondary"
                icon="add"
                label={t('income.add')}
                onPress={() => navigation.navigate('IncomeForm')}
            />
            <VariableIncomeSection />
            <LinkList iconsByRoute={{ PromptPay: 'qr-code' }} />
            <ScanStatus />
        </StepPage>
    );
};

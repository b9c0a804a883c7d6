import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { getBillSetup } from '../../services/onboardingService';
import { Button } from '../buttons';
import { ListCard, ListRow } from '../cards';
import { QueryView } from '../common';
import { SuggestionCard } from '../income';
import { ScanStatus } from '../scan';
import { StepPage } from './StepPage';

export const BillsStep = () => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { formatAmount } = useFormatters();
    const setupQuery = useQuery(getBillSetup);
    const isAnswered = setupQuery.data?.bills.length > 0 || setupQuery.data?.plans.length > 0;
    const describeDue = ({ amountSatang, dueDay }) =>
        `${formatAmount(amountSatang)} · ${t('income.payDay', { day: dueDay })}`;

    return (
        <StepPage isAnswered={isAnswered}>
            <QueryView query={setupQuery}>
                {({ bills, plans, suggestions }) => (
                    <>
                        {isAnswered && (
                            <ListCard>
                                {bills.map((bill) => (
                                    <ListRow
                                        key={bill.id}
                                        icon="receipt"
                                        title={bill.name}
                                        detail={describeDue(bill)}
                                        onPress={() => navigate('BillForm', { billId: bill.id })}
                                    />
                                ))}
                                {plans.map((plan) => (
                                    <ListRow
                                        key={plan.id}
                                        icon="layers"
                                        title={plan.name}
                                        detail={describeDue(plan)}
                                        onPress={() => navigate('PlanForm', { planId: plan.id })}
                                    />
                                ))}
                            </ListCard>
                        )}
                        {suggestions.map(({ id, defaults, slip, slipCount }) => (
                            <SuggestionCard
                                key={id}
                                title={defaults.name}
                                detail={describeDue(defaults)}
                                evidence={t('onboarding.slipCount', { count: slipCount })}
                                slip={slip}
                                onAdd={() => navigate('BillForm', { defaults })}
                            />
                        ))}
                    </>
                )}
            </QueryView>
            <Button
                variant="secondary"
                icon="add"
                label={t('onboarding.bills.addBill')}
                onPress={() => navigate('BillForm')}
            />
            <Button
                variant="secondary"
                icon="add"
                label={t('onboarding.bills.addPlan')}
                onPress={() => navigate('PlanForm')}
            />
            <ScanStatus />
        </StepPage>
    );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { getIncomeBaseline } from '../../services/baselineService';
import { updateSettings } from '../../services/settingsService';
import { Button } from '../buttons';
import { ListCard } from '../cards';
import { QueryView } from '../common';
import { SwitchRow } from '../inputs';
import { BaselineCard } from './BaselineCard';

const BaselineView = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const baselineQuery = useQuery(getIncomeBaseline);

    return (
        <>
            <QueryView query={baselineQuery}>{(baseline) => <BaselineCard baseline={baseline} />}</QueryView>
            <Button
                variant="secondary"
                compact
                icon="time-outline"
                label={t('income.baseline.addPastIncome')}
                onPress={() => navigation.navigate('TransactionForm', { defaults: { direction: 'in' } })}
            />
        </>
    );
};

export const VariableIncomeSection = () => {
    const { t } = useTranslation();
    const isEnabled = useSetting('variableIncome');
    const updateAction = useAction(updateSettings);

    return (
        <>
            <ListCard>
                <SwitchRow
                    icon="pulse"
                    title={t('income.baseline.toggle')}
                    detail={t('income.baseline.toggleHint')}
                    value={isEnabled}
                    onChange={(variableIncome) => updateAction.run({ variableIncome })}
                />
            </ListCard>
            {isEnabled && <BaselineView />}
        </>
    );
};

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useSetting } from '../../hooks/useSetting';
import { getIncomeBaseline } from '../../services/baselineService';
import { updateSettings } from '../../services/settingsService';
import { ListCard } from '../cards';
import { QueryView } from '../common';
import { SwitchRow } from '../inputs';
import { BaselineCard } from './BaselineCard';

export const VariableIncomeSection = () => {
    const { t } = useTranslation();
    const isEnabled = useSetting('variableIncome');
    const updateAction = useAction(updateSettings);
    const baselineQuery = useQuery(getIncomeBaseline);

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
            {isEnabled && (
                <QueryView query={baselineQuery}>{(baseline) => <BaselineCard baseline={baseline} />}</QueryView>
            )}
        </>
    );
};

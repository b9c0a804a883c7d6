import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { INCOME_KIND_ICONS } from '../../config/incomeKinds';
import { SuggestionCard } from './SuggestionCard';
import { useIncomeDescription } from './useIncomeDescription';

export const IncomeSuggestionCard = ({ suggestion: { defaults, depositCount, slip } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const describeIncome = useIncomeDescription();
    const kind = t(`income.kinds.${defaults.kind}`);

    return (
        <SuggestionCard
            icon={INCOME_KIND_ICONS[defaults.kind]}
            title={defaults.counterparty ? t('income.fromSender', { kind, sender: defaults.counterparty }) : kind}
            detail={describeIncome(defaults)}
            evidence={t('income.depositCount', { count: depositCount })}
            slip={slip}
            onAdd={() => navigation.navigate('IncomeForm', { defaults })}
        />
    );
};

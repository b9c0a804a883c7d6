import { useNavigation } from '@react-navigation/native';
import { INCOME_KIND_ICONS } from '../../config/incomeKinds';
import { ListCard, ListRow } from '../cards';
import { useIncomeDescription } from './useIncomeDescription';

export const IncomeSourceList = ({ sources }) => {
    const navigation = useNavigation();
    const describeIncome = useIncomeDescription();

    return (
        <ListCard>
            {sources.map((source) => (
                <ListRow
                    key={source.id}
                    icon={INCOME_KIND_ICONS[source.kind]}
                    iconColor="green"
                    title={source.name}
                    detail={describeIncome(source)}
                    onPress={() => navigation.navigate('IncomeForm', { incomeSourceId: source.id })}
                />
            ))}
        </ListCard>
    );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAllocationStatus } from '../../rules/dues';
import { DueTickButton } from '../bills';
import { ListRow } from '../cards';
import { Amount } from '../common';

export const AllocationRow = ({ line }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ListRow
            testID="allocation-row"
            title={line.toPocket.name}
            detail={t(`salarySplit.status.${getAllocationStatus(line)}`)}
            trailing={<Amount variant="label" satang={line.due?.tick?.paidSatang ?? line.amountSatang} />}
            control={line.due && <DueTickButton due={line.due} />}
            onPress={() => navigation.navigate('AllocationForm', { allocationId: line.id })}
        />
    );
};

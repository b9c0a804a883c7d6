import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DueTickButton } from '../bills';
import { ListRow } from '../cards';
import { Amount } from '../common';

function getLineStatus({ due, toPocket }) {
    if (!due) return 'upcoming';
    if (due.tick) return due.tick.method === 'skipped' ? 'skipped' : 'done';
    return toPocket.isSavings ? 'reserved' : 'open';
}

export const AllocationRow = ({ line }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ListRow
            testID="allocation-row"
            title={line.toPocket.name}
            detail={t(`salarySplit.status.${getLineStatus(line)}`)}
            trailing={<Amount variant="label" satang={line.due?.tick?.paidSatang ?? line.amountSatang} />}
            control={line.due && <DueTickButton due={line.due} />}
            onPress={() => navigation.navigate('AllocationForm', { allocationId: line.id })}
        />
    );
};

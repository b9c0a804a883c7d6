import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { listActivePockets } from '../../services/pocketService';
import { toPocketOption } from '../../utils/selectOptions';
import { ErrorNotice } from '../common/ErrorNotice';
import { SelectField } from './SelectField';

/** Chooses a pocket id. `filter(pocket)` narrows the list and `extraOptions` come before it. */
export const PocketField = ({ filter = () => true, extraOptions = [], ...fieldProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: pockets = [], error } = useQuery(listActivePockets);
    const pocketOptions = pockets.filter(filter).map((pocket) => toPocketOption(t, pocket));

    return (
        <>
            <SelectField
                label={t('common.pocket')}
                options={[...extraOptions, ...pocketOptions]}
                creation={{ label: t('common.newPocket'), onPress: () => navigation.push('PocketForm') }}
                {...fieldProps}
            />
            <ErrorNotice error={error} />
        </>
    );
};

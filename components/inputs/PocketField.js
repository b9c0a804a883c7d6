import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { useQuery } from '../../hooks/useQuery';
import { listActivePockets } from '../../services/pocketService';
import { SelectField } from './SelectField';

/** Chooses a pocket id. `filter(pocket)` narrows the list and `extraOptions` come before it. */
export const PocketField = ({ filter = () => true, extraOptions = [], ...fieldProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: pockets = [] } = useQuery(listActivePockets);
    const pocketOptions = pockets.filter(filter).map((pocket) => ({
        value: pocket.id,
        label: pocket.name,
        detail: t(`pocketKinds.${pocket.kind}`),
        icon: POCKET_KIND_ICONS[pocket.kind],
    }));

    return (
        <SelectField
            label={t('common.pocket')}
            options={[...extraOptions, ...pocketOptions]}
            creation={{ label: t('common.newPocket'), onPress: () => navigation.push('PocketForm') }}
            {...fieldProps}
        />
    );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../cards';

/** One row for each route in `iconsByRoute`, titled by `menu.<route>`. */
export const LinkList = ({ iconsByRoute }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ListCard>
            {Object.entries(iconsByRoute).map(([routeName, icon]) => (
                <ListRow
                    key={routeName}
                    icon={icon}
                    title={t(`menu.${routeName}.title`)}
                    detail={t(`menu.${routeName}.detail`)}
                    onPress={() => navigation.navigate(routeName)}
                />
            ))}
        </ListCard>
    );
};

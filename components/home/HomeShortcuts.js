import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../common';
import { HomeShortcut } from './HomeShortcut';

const ICONS_BY_ROUTE = { Add: 'add', Bills: 'calendar-number', Pockets: 'wallet', SalarySplit: 'git-branch' };

export const HomeShortcuts = ({ billBadgeCount }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Row gap="xs" align="stretch">
            {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
                <HomeShortcut
                    key={routeName}
                    icon={icon}
                    label={t(`home.shortcuts.${routeName}`)}
                    dueCount={routeName === 'Bills' ? billBadgeCount : 0}
                    onPress={() => navigation.navigate(routeName)}
                />
            ))}
        </Row>
    );
};

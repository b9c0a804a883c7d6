import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../components/buttons';
import { AppText, CountBadge, Icon } from '../components/common';
import { useQuery } from '../hooks/useQuery';
import { createStyles } from '../hooks/useTheme';
import { getPendingSummary } from '../services/reviewService';

const TAB_ICONS = { Home: 'home', History: 'time', Review: 'receipt', Pockets: 'wallet', More: 'grid' };
const MAX_FONT_SCALE = 1.2;

const RaisedTabIcon = ({ name, count }) => {
    const styles = useStyles();

    return (
        <View style={styles.raisedDisc}>
            <Icon name={name} size="lg" color="onAccent" />
            <CountBadge count={count} />
        </View>
    );
};

const TabButton = ({ routeName, isSelected, pendingCount, onPress }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const icon = TAB_ICONS[routeName];
    const title = t(`tabs.${routeName}`);
    const color = isSelected ? 'accent' : 'muted';
    const isRaised = routeName === 'Review';
    const label = isRaised && pendingCount > 0 ? t('tabs.withPendingCount', { title, pendingCount }) : title;

    return (
        <Touchable role="tab" label={label} aria-selected={isSelected} style={styles.tab} onPress={onPress}>
            {isRaised ? (
                <RaisedTabIcon name={icon} count={pendingCount} />
            ) : (
                <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
            )}
            <AppText
                variant="caption"
                weight="semibold"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
                {title}
            </AppText>
        </Touchable>
    );
};

export const TabBar = ({ state, navigation, insets }) => {
    const styles = useStyles();
    const pendingCount = useQuery(getPendingSummary).data?.count ?? 0;

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => (
                <TabButton
                    key={route.key}
                    routeName={route.name}
                    isSelected={index === state.index}
                    pendingCount={pendingCount}
                    onPress={() => navigation.navigate(route.name)}
                />
            ))}
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    bar: {
        flexDirection: 'row',
        borderTopColor: theme.colors.divider,
        borderTopWidth: theme.sizes.hairline,
        backgroundColor: theme.colors.card,
    },
    tab: {
        flex: 1,
        height: theme.sizes.tabBar,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingBottom: theme.spacing.sm,
    },
    raisedDisc: {
        ...theme.shadows.floating,
        width: theme.sizes.raisedTab,
        height: theme.sizes.raisedTab,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.round,
        borderWidth: theme.spacing.xs,
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.accent,
    },
}));

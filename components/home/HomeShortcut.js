import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons';
import { AppText, IconDisc } from '../common';

export const HomeShortcut = ({ icon, label, dueCount = 0, onPress }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <Touchable
            label={dueCount > 0 ? t('home.shortcuts.withDueCount', { label, dueCount }) : label}
            style={styles.shortcut}
            onPress={onPress}
        >
            <View>
                <IconDisc name={icon} size="discLarge" />
                {dueCount > 0 && (
                    <View style={styles.badge} testID="bills-badge">
                        <AppText variant="caption" weight="bold" color="onAccent">
                            {dueCount}
                        </AppText>
                    </View>
                )}
            </View>
            <AppText variant="caption" weight="semibold" align="center">
                {label}
            </AppText>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    shortcut: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: theme.spacing.xs },
    badge: {
        position: 'absolute',
        top: -theme.spacing.xs,
        right: -theme.spacing.xs,
        minWidth: theme.sizes.badge,
        alignItems: 'center',
        paddingHorizontal: theme.spacing.xs,
        borderRadius: theme.radii.round,
        backgroundColor: theme.colors.accent,
    },
}));

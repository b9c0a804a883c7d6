import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons';
import { AppText, CountBadge, IconDisc } from '../common';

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
                <CountBadge count={dueCount} testID="bills-badge" />
            </View>
            <AppText variant="caption" weight="semibold" align="center">
                {label}
            </AppText>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    shortcut: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: theme.spacing.xs },
}));

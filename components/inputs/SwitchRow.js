import { Switch, View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { ListRow } from '../cards/ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export const SwitchRow = ({ value, onChange, ...rowProps }) => {
    const { colors } = useTheme();
    const styles = useStyles();

    const indicator = (
        <View aria-hidden inert style={styles.indicator}>
            <Switch
                value={value}
                trackColor={{ false: colors.outline, true: colors.accent }}
                thumbColor={colors.onGradient}
                activeThumbColor={colors.onGradient}
            />
        </View>
    );

    return (
        <ListRow
            role="switch"
            aria-checked={value}
            trailing={indicator}
            onPress={() => onChange(!value)}
            {...rowProps}
        />
    );
};

const useStyles = createStyles(() => ({ indicator: { pointerEvents: 'none' } }));

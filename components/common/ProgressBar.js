import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';

/** `fraction` is clamped to the range 0 to 1. `label` is for screen readers. */
export const ProgressBar = ({ fraction, label, color = 'accent' }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    track: { height: theme.sizes.progressBar, borderRadius: theme.radii.round, backgroundColor: theme.colors.skeleton },
    fill: { height: '100%', borderRadius: theme.radii.round },
}));

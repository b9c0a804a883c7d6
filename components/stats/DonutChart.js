import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { createStyles } from '../../hooks/useTheme';
import { sumSatang } from '../../rules/money';
import { ChartFrame } from './ChartFrame';

// In units of the 100 × 100 view box.
const RADIUS = 44;
const STROKE_WIDTH = 11;
const SLICE_GAP = 1.2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function calculateArcs(slices) {
    const lengthPerSatang = CIRCUMFERENCE / sumSatang(slices);
    const gap = slices.length > 1 ? SLICE_GAP : 0;
    return slices.map(({ color, amountSatang }, index) => ({
        color,
        length: Math.max(0, amountSatang * lengthPerSatang - gap),
        startDegrees: (360 * sumSatang(slices.slice(0, index))) / sumSatang(slices) - 90,
    }));
}

/** A ring of `slices`, each `{ color, amountSatang }`, clockwise from the top, with `children` at its centre. */
export const DonutChart = ({ label, slices, children }) => {
    const styles = useStyles();

    return (
        <ChartFrame label={label}>
            <View style={styles.chart}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100">
                    <G fill="none" strokeWidth={STROKE_WIDTH}>
                        {calculateArcs(slices).map(({ color, length, startDegrees }) => (
                            <Circle
                                key={color}
                                cx="50"
                                cy="50"
                                r={RADIUS}
                                stroke={color}
                                strokeDasharray={[length, CIRCUMFERENCE]}
                                transform={`rotate(${startDegrees} 50 50)`}
                            />
                        ))}
                    </G>
                </Svg>
                <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
            </View>
        </ChartFrame>
    );
};

const useStyles = createStyles((theme) => ({
    chart: { alignSelf: 'center', width: theme.sizes.chart, height: theme.sizes.chart },
    center: { alignItems: 'center', justifyContent: 'center', padding: theme.spacing.xxxl },
}));

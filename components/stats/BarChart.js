import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { Amount, AppText, Column, Row } from '../common';
import { ChartFrame } from './ChartFrame';

const PLOT_HEIGHT_RATIO = 0.6;
/** The part of each group's width that its bars fill. */
const GROUP_FILL_RATIO = 0.66;
const GRID_LINE_FRACTIONS = [0, 0.5, 1];

function toPercent(fraction) {
    return `${fraction * 100}%`;
}

/** Each bar's position and size as fractions of the plot. */
function calculateBars(groups, maxSatang) {
    return groups.flatMap((amounts, groupIndex) => {
        const width = GROUP_FILL_RATIO / amounts.length / groups.length;
        const groupLeft = (groupIndex + (1 - GROUP_FILL_RATIO) / 2) / groups.length;
        return amounts
            .map((satang, seriesIndex) => ({
                seriesIndex,
                width,
                left: groupLeft + seriesIndex * width,
                height: satang / maxSatang,
            }))
            .filter((bar) => bar.height > 0);
    });
}

/**
 * `groups` holds one array of satang amounts for each position, in the order of `seriesColors`.
 * `axisLabels` names either every group, or only the first and the last.
 */
export const BarChart = ({ label, groups, seriesColors, axisLabels }) => {
    const { colors, sizes } = useTheme();
    const plotHeight = sizes.chart * PLOT_HEIGHT_RATIO;
    const maxSatang = Math.max(0, ...groups.flat());

    return (
        <ChartFrame label={label}>
            <Column gap="xs">
                <Amount satang={maxSatang} variant="caption" weight="regular" color="muted" />
                <Svg width="100%" height={plotHeight}>
                    {GRID_LINE_FRACTIONS.map(toPercent).map((y) => (
                        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.skeleton} />
                    ))}
                    {calculateBars(groups, maxSatang).map((bar) => {
                        const height = Math.max(sizes.border, bar.height * plotHeight);
                        return (
                            <Rect
                                key={bar.left}
                                x={toPercent(bar.left)}
                                y={plotHeight - height}
                                width={toPercent(bar.width)}
                                height={height}
                                rx={sizes.border}
                                fill={seriesColors[bar.seriesIndex]}
                            />
                        );
                    })}
                </Svg>
                <Row gap="xs" justify={axisLabels.length === groups.length ? 'space-around' : 'space-between'}>
                    {axisLabels.map((axisLabel) => (
                        <AppText key={axisLabel} variant="caption" color="muted">
                            {axisLabel}
                        </AppText>
                    ))}
                </Row>
            </Column>
        </ChartFrame>
    );
};
